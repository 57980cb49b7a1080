import ScreenLayout from '../../components/common/ScreenLayout';

export default function MakePaymentScreen() {
  return <ScreenLayout title="MakePayment" />;
}
