import ScreenLayout from '../../components/common/ScreenLayout';

export default function AppointmentScreen() {
  return <ScreenLayout title="Appointment" />;
}
