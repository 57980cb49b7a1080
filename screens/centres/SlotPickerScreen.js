import BookingFlow from '../../components/appointments/BookingFlow';
import ClientStateGuard from '../../components/common/ClientStateGuard';
import Notice from '../../components/common/Notice';
import QueryFallback from '../../components/common/QueryFallback';
import ScreenHeader from '../../components/common/ScreenHeader';
import ScreenLayout from '../../components/common/ScreenLayout';
import { OPEN_STATES } from '../../constants/clientStates';
import { ROUTES } from '../../constants/routes';
import { useUpcomingAppointment } from '../../hooks/useAppointments';
import { useHome } from '../../hooks/useHome';
import { formatVisitTime, getBookingTitle } from '../../utils/appointments';

function describeCurrentVisit(appointment, isRescheduleRequested) {
  const visit = `${formatVisitTime(appointment)} at ${appointment.centre.name}`;
  return isRescheduleRequested
    ? `You keep ${visit} until you confirm a new time.`
    : `Your ${appointment.service} is already booked for ${visit}. You can have one visit at a time, so choosing a time here moves it.`;
}

/** A client has at most one upcoming appointment, so with one this screen reschedules it. */
export default function SlotPickerScreen({ navigation, route }) {
  const { centreId, appointmentId, service } = route.params ?? {};
  const clientState = useHome().data?.client.state;
  const upcomingQuery = useUpcomingAppointment();
  const appointment = upcomingQuery.data;
  const header = <ScreenHeader title={appointment ? 'Reschedule' : getBookingTitle(clientState)} />;

  if (appointment === undefined) {
    return (
      <ScreenLayout header={header}>
        <QueryFallback query={upcomingQuery} subject="your appointments" />
      </ScreenLayout>
    );
  }

  const intro = appointment && (
    <Notice
      icon="calendar"
      message={describeCurrentVisit(appointment, appointment.id === appointmentId)}
    />
  );

  return (
    <ClientStateGuard allowedStates={OPEN_STATES} title="Book a visit">
      <BookingFlow
        header={header}
        intro={intro}
        centreId={centreId}
        initialService={service}
        appointment={appointment}
        onBooked={({ id }) => navigation.popTo(ROUTES.APPOINTMENT, { appointmentId: id })}
      />
    </ClientStateGuard>
  );
}
