import ScreenLayout from '../../components/common/ScreenLayout';

export default function AccountDeletionScreen() {
  return <ScreenLayout title="AccountDeletion" />;
}
