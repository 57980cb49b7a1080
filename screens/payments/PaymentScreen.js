import ScreenLayout from '../../components/common/ScreenLayout';

export default function PaymentScreen() {
  return <ScreenLayout title="Payment" />;
}
