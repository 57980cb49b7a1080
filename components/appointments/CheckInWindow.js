import { getAppointmentPhase } from '../../utils/appointments';
import { DATE_FORMATS, formatCentreTime, formatTimeUntil } from '../../utils/dates';
import AppText from '../common/AppText';
import IconTile from '../common/IconTile';
import PhaseNotice from './PhaseNotice';
import VisitChecklist from './VisitChecklist';
import VisitPass from './VisitPass';

function describeWindow(phase, { checkInOpensAt, endsAt }, now) {
  const closingTime = formatCentreTime(endsAt, DATE_FORMATS.time);
  if (phase === 'ended') {
    return {
      icon: 'alert-circle-outline',
      variant: 'warning',
      title: 'Check-in has closed',
      message: `It closed at ${closingTime}. If you're at the centre, speak to the desk.`,
    };
  }
  if (phase === 'check_in_open') {
    return {
      icon: 'qr-code-outline',
      variant: 'success',
      title: 'Ready when you arrive',
      message: `Check in at the centre to get your code for the desk. Check-in closes at ${closingTime}.`,
    };
  }
  return {
    icon: 'time-outline',
    variant: 'info',
    title: `Check-in opens in ${formatTimeUntil(checkInOpensAt, now)}`,
    message: `You can get your code for the desk from ${formatCentreTime(checkInOpensAt, DATE_FORMATS.time)}, an hour before your visit.`,
  };
}

/** A booked appointment before, during or after its check-in window. */
export default function CheckInWindow({ appointment, now }) {
  const phase = getAppointmentPhase(appointment, now);
  const { icon, variant, title, message } = describeWindow(phase, appointment, now);

  return (
    <>
      <VisitPass appointment={appointment} now={now}>
        <IconTile icon={icon} variant={variant} size={84} />
        <AppText role="heading" variant="section" isCentered>
          {title}
        </AppText>
        <AppText isCentered>{message}</AppText>
      </VisitPass>
      <PhaseNotice phase={phase} centre={appointment.centre} />
      {phase !== 'ended' && <VisitChecklist appointment={appointment} />}
    </>
  );
}
