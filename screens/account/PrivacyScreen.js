import ScreenLayout from '../../components/common/ScreenLayout';

export default function PrivacyScreen() {
  return <ScreenLayout title="Privacy" />;
}
