import ScreenLayout from '../../components/common/ScreenLayout';

export default function AddVehicleScreen() {
  return <ScreenLayout title="AddVehicle" />;
}
