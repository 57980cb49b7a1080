import BookVisitButton from '../../components/appointments/BookVisitButton';
import CheckInButton from '../../components/appointments/CheckInButton';
import CheckInCode from '../../components/appointments/CheckInCode';
import CheckInWindow from '../../components/appointments/CheckInWindow';
import EnrolmentNotice from '../../components/appointments/EnrolmentNotice';
import NoAppointmentCard from '../../components/appointments/NoAppointmentCard';
import Button from '../../components/common/Button';
import QueryFallback from '../../components/common/QueryFallback';
import ScreenHeader from '../../components/common/ScreenHeader';
import ScreenLayout from '../../components/common/ScreenLayout';
import Skeleton from '../../components/common/Skeleton';
import { OPEN_STATES } from '../../constants/clientStates';
import { useAppointments } from '../../hooks/useAppointments';
import { useHome } from '../../hooks/useHome';
import { useNow } from '../../hooks/useNow';
import { findCheckInAppointment, isUpcoming } from '../../utils/appointments';

export default function CheckInScreen({ navigation }) {
  const now = useNow();
  const clientState = useHome().data?.client.state;
  const appointmentsQuery = useAppointments();
  const appointments = appointmentsQuery.data;
  const appointment = appointments && findCheckInAppointment(appointments, now);
  const isCheckedIn = appointment?.status === 'checked_in';
  const hasUpcomingVisit = Boolean(appointment) && isUpcoming(appointment, now);

  function renderContent() {
    if (!appointments) {
      const skeleton = <Skeleton blockHeights={[340, 64]} rowCount={0} />;
      return <QueryFallback query={appointmentsQuery} subject="your visit" skeleton={skeleton} />;
    }
    if (!appointment) return <NoAppointmentCard clientState={clientState} />;
    if (isCheckedIn) return <CheckInCode appointment={appointment} now={now} />;
    return <CheckInWindow appointment={appointment} now={now} />;
  }

  function renderFooter() {
    if (isCheckedIn) return <Button label="Done" onPress={() => navigation.goBack()} />;
    if (hasUpcomingVisit) return <CheckInButton appointment={appointment} now={now} />;
    if (!appointments || !OPEN_STATES.includes(clientState)) return null;
    return <BookVisitButton clientState={clientState} centreId={appointment?.centre.id} />;
  }

  return (
    <ScreenLayout
      isRefreshable
      header={<ScreenHeader title="Check-in" hasCloseButton />}
      footer={renderFooter()}
    >
      {hasUpcomingVisit && clientState === 'prospect' && <EnrolmentNotice />}
      {renderContent()}
    </ScreenLayout>
  );
}
