import ScreenLayout from '../../components/common/ScreenLayout';

export default function HelpScreen() {
  return <ScreenLayout title="Help" />;
}
