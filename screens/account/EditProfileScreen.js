import ScreenLayout from '../../components/common/ScreenLayout';

export default function EditProfileScreen() {
  return <ScreenLayout title="EditProfile" />;
}
