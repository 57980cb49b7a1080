import ScreenLayout from '../../components/common/ScreenLayout';

export default function TrainingVideoScreen() {
  return <ScreenLayout title="TrainingVideo" />;
}
