import AppointmentDetails from '../../components/appointments/AppointmentDetails';
import AppointmentList from '../../components/appointments/AppointmentList';
import BookVisitButton from '../../components/appointments/BookVisitButton';
import CheckInButton from '../../components/appointments/CheckInButton';
import EnrolmentNotice from '../../components/appointments/EnrolmentNotice';
import NoAppointmentCard from '../../components/appointments/NoAppointmentCard';
import Button from '../../components/common/Button';
import QueryView from '../../components/common/QueryView';
import ScreenLayout from '../../components/common/ScreenLayout';
import Skeleton from '../../components/common/Skeleton';
import { OPEN_STATES } from '../../constants/clientStates';
import { ROUTES } from '../../constants/routes';
import { useAppointment, useAppointments } from '../../hooks/useAppointments';
import { useHome } from '../../hooks/useHome';
import { useNow } from '../../hooks/useNow';
import { isUpcoming } from '../../utils/appointments';

export default function AppointmentScreen({ navigation, route }) {
  const now = useNow();
  const clientState = useHome().data?.client.state;
  const appointmentQuery = useAppointment(route.params?.appointmentId);
  const appointment = appointmentQuery.data;
  const allAppointments = useAppointments().data ?? [];

  const otherAppointments = allAppointments.filter(({ id }) => id !== appointment?.id);
  const upcomingAppointments = otherAppointments.filter((other) => isUpcoming(other, now));
  const pastAppointments = otherAppointments.filter((other) => !isUpcoming(other, now));
  const isShowingUpcoming = Boolean(appointment) && isUpcoming(appointment, now);
  const openCheckIn = () => navigation.navigate(ROUTES.CHECK_IN);

  function renderFooter() {
    if (isShowingUpcoming && appointment.status === 'checked_in') {
      return <Button label="Show check-in code" icon="qr-code-outline" onPress={openCheckIn} />;
    }
    if (isShowingUpcoming) {
      return <CheckInButton appointment={appointment} now={now} onCheckedIn={openCheckIn} />;
    }
    const canBook = OPEN_STATES.includes(clientState) && upcomingAppointments.length === 0;
    if (appointment === undefined || !canBook) return null;
    return <BookVisitButton clientState={clientState} centreId={allAppointments[0]?.centre.id} />;
  }

  return (
    <ScreenLayout title="Appointment" isRefreshable footer={renderFooter()}>
      {isShowingUpcoming && clientState === 'prospect' && <EnrolmentNotice />}
      <QueryView
        query={appointmentQuery}
        subject="your appointment"
        skeleton={<Skeleton blockHeights={[210]} />}
      >
        {() =>
          appointment ? (
            <AppointmentDetails key={appointment.id} appointment={appointment} now={now} />
          ) : (
            <NoAppointmentCard clientState={clientState} />
          )
        }
      </QueryView>
      <AppointmentList title="Your next visit" appointments={upcomingAppointments} now={now} />
      <AppointmentList title="Past appointments" appointments={pastAppointments} now={now} />
    </ScreenLayout>
  );
}
