import ScreenLayout from '../../components/common/ScreenLayout';

export default function SlotPickerScreen() {
  return <ScreenLayout title="SlotPicker" />;
}
