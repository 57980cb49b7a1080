import ScreenLayout from '../../components/common/ScreenLayout';

export default function CentresScreen() {
  return <ScreenLayout title="Centres" />;
}
