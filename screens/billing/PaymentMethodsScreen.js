import ScreenLayout from '../../components/common/ScreenLayout';

export default function PaymentMethodsScreen() {
  return <ScreenLayout title="PaymentMethods" />;
}
