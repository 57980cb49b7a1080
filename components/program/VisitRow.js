import { useNavigation } from '@react-navigation/native';
import { ROUTES } from '../../constants/routes';
import { SERVICE_LABELS } from '../../constants/services';
import { useUpcomingAppointment } from '../../hooks/useAppointments';
import { formatVisitTime } from '../../utils/appointments';
import ListRow from '../common/ListRow';

/** Leads to booking `service`, or to the upcoming appointment, because a client has at most one. */
export default function VisitRow({ service }) {
  const navigation = useNavigation();
  const appointment = useUpcomingAppointment().data;

  if (!appointment) {
    return (
      <ListRow
        icon="calendar-outline"
        variant="success"
        title={`Book the ${service}`}
        subtitle="Pick a centre and time"
        onPress={() => navigation.navigate(ROUTES.SLOT_PICKER, { service })}
      />
    );
  }
  return (
    <ListRow
      icon="calendar-outline"
      variant="success"
      title={
        appointment.service === service
          ? `${SERVICE_LABELS[service]} booked`
          : `Book the ${service} after your next visit`
      }
      subtitle={formatVisitTime(appointment)}
      onPress={() => navigation.navigate(ROUTES.APPOINTMENT, { appointmentId: appointment.id })}
    />
  );
}
