import ScreenLayout from '../../components/common/ScreenLayout';

export default function ProgramScreen() {
  return <ScreenLayout title="Program" />;
}
