import ScreenLayout from '../../components/common/ScreenLayout';

export default function TrainingScreen() {
  return <ScreenLayout title="Training" />;
}
