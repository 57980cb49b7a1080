import { useNavigation } from '@react-navigation/native';
import { ROUTES } from '../../constants/routes';
import { useUpcomingAppointment } from '../../hooks/useAppointments';
import AppointmentCard from '../appointments/AppointmentCard';
import BookingFlow from '../appointments/BookingFlow';
import VisitChecklist from '../appointments/VisitChecklist';
import Button from '../common/Button';
import ListRow from '../common/ListRow';
import QueryView from '../common/QueryView';
import RowGroup from '../common/RowGroup';
import ScreenLayout from '../common/ScreenLayout';
import TextButton from '../common/TextButton';
import StepIntro from './StepIntro';

function BookedVisit({ appointment }) {
  const navigation = useNavigation();

  return (
    <>
      <AppointmentCard appointment={appointment} />
      <RowGroup>
        <ListRow
          icon="alarm-outline"
          title="Reminders and changes"
          subtitle="Choose how we remind you, or move your visit"
          onPress={() => navigation.navigate(ROUTES.APPOINTMENT, { appointmentId: appointment.id })}
        />
      </RowGroup>
      <VisitChecklist appointment={appointment} />
    </>
  );
}

export default function BookingStep({ header, onContinue }) {
  const appointmentQuery = useUpcomingAppointment();

  if (appointmentQuery.data === null) {
    return (
      <BookingFlow
        header={header}
        intro={
          <StepIntro stepNumber={5} title="Book your installation">
            Choose a centre, then a time.
          </StepIntro>
        }
        onBooked={onContinue}
        secondaryAction={<TextButton label="Do this later" onPress={onContinue} />}
      />
    );
  }
  return (
    <ScreenLayout
      header={header}
      isRefreshable
      footer={<Button label="Continue" onPress={onContinue} />}
    >
      <StepIntro stepNumber={5} title="Your installation" />
      <QueryView query={appointmentQuery} subject="your visit">
        {(appointment) => <BookedVisit appointment={appointment} />}
      </QueryView>
    </ScreenLayout>
  );
}
