import ScreenLayout from '../../components/common/ScreenLayout';

export default function DocumentsScreen() {
  return <ScreenLayout title="Documents" />;
}
