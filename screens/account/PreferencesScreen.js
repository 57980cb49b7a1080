import ScreenLayout from '../../components/common/ScreenLayout';

export default function PreferencesScreen() {
  return <ScreenLayout title="Preferences" />;
}
