import ScreenLayout from '../../components/common/ScreenLayout';

export default function CentreScreen() {
  return <ScreenLayout title="Centre" />;
}
