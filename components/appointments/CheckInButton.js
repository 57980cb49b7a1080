import { useCheckIn } from '../../hooks/useAppointments';
import { playSuccessHaptic } from '../../services/feedback';
import { countDaysUntil, DATE_FORMATS, formatCentreTime, hasPassed } from '../../utils/dates';
import Button from '../common/Button';
import ErrorNotice from '../common/ErrorNotice';
import SubmitButton from '../common/SubmitButton';

/** Checks in, or says when check-in opens. */
export default function CheckInButton({ appointment, now, onCheckedIn }) {
  const checkInMutation = useCheckIn();
  const { id, checkInOpensAt } = appointment;

  if (!hasPassed(checkInOpensAt, now)) {
    const format = countDaysUntil(checkInOpensAt, now) === 0 ? '[at] h:mm A' : DATE_FORMATS.weekday;
    return (
      <Button label={`Check-in opens ${formatCentreTime(checkInOpensAt, format)}`} isDisabled />
    );
  }

  function handleSuccess() {
    playSuccessHaptic();
    onCheckedIn?.();
  }

  return (
    <>
      <ErrorNotice error={checkInMutation.error} />
      <SubmitButton
        label="Check in"
        icon="qr-code-outline"
        offlineReason="Reconnect to check in, or give your name at the desk."
        isLoading={checkInMutation.isPending}
        onPress={() => checkInMutation.mutate(id, { onSuccess: handleSuccess })}
      />
    </>
  );
}
