import ScreenLayout from '../../components/common/ScreenLayout';

export default function EmailChangeScreen() {
  return <ScreenLayout title="EmailChange" />;
}
