import ScreenLayout from '../../components/common/ScreenLayout';

export default function CheckInScreen() {
  return <ScreenLayout title="CheckIn" />;
}
