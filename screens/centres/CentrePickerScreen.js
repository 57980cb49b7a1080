import ScreenLayout from '../../components/common/ScreenLayout';

export default function CentrePickerScreen() {
  return <ScreenLayout title="CentrePicker" />;
}
