import ScreenLayout from '../../components/common/ScreenLayout';

export default function NotificationScreen() {
  return <ScreenLayout title="Notification" />;
}
