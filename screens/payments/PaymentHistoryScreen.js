import ScreenLayout from '../../components/common/ScreenLayout';

export default function PaymentHistoryScreen() {
  return <ScreenLayout title="PaymentHistory" />;
}
