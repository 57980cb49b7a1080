import ScreenLayout from '../../components/common/ScreenLayout';

export default function InboxScreen() {
  return <ScreenLayout title="Inbox" />;
}
