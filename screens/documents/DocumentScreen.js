import ScreenLayout from '../../components/common/ScreenLayout';

export default function DocumentScreen() {
  return <ScreenLayout title="Document" />;
}
