import ScreenLayout from '../../components/common/ScreenLayout';

export default function BuyUnlockCodeScreen() {
  return <ScreenLayout title="BuyUnlockCode" />;
}
