import ScreenLayout from '../../components/common/ScreenLayout';

export default function AccountScreen() {
  return <ScreenLayout title="Account" />;
}
