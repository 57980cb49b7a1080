import ScreenLayout from '../../components/common/ScreenLayout';

export default function BalanceScreen() {
  return <ScreenLayout title="Balance" />;
}
