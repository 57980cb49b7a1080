import ScreenLayout from '../../components/common/ScreenLayout';

export default function VehiclesScreen() {
  return <ScreenLayout title="Vehicles" />;
}
