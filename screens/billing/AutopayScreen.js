import ScreenLayout from '../../components/common/ScreenLayout';

export default function AutopayScreen() {
  return <ScreenLayout title="Autopay" />;
}
