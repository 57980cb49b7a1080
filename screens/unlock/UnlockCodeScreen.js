import ScreenLayout from '../../components/common/ScreenLayout';

export default function UnlockCodeScreen() {
  return <ScreenLayout title="UnlockCode" />;
}
