import { getAppointmentPhase, isUpcoming } from '../../utils/appointments';
import { canScheduleReminder } from '../../utils/reminders';
import AppointmentCard from './AppointmentCard';
import ChangeActions from './ChangeActions';
import PhaseNotice from './PhaseNotice';
import ReminderSettings from './ReminderSettings';
import VisitChecklist from './VisitChecklist';

export default function AppointmentDetails({ appointment, now }) {
  const phase = getAppointmentPhase(appointment, now);

  return (
    <>
      <AppointmentCard appointment={appointment} />
      <PhaseNotice phase={phase} centre={appointment.centre} />
      {canScheduleReminder(appointment, now) && <ReminderSettings appointment={appointment} />}
      {phase === 'changeable' && <ChangeActions appointment={appointment} />}
      {isUpcoming(appointment, now) && <VisitChecklist appointment={appointment} />}
    </>
  );
}
