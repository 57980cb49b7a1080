import { useState } from 'react';
import { formatVisitTime } from '../../utils/appointments';
import { DATE_FORMATS, formatCentreTime } from '../../utils/dates';
import { isInsideChangeDeadline } from '../../utils/slots';
import ConfirmSheet from '../common/ConfirmSheet';
import ErrorNotice from '../common/ErrorNotice';
import SubmitButton from '../common/SubmitButton';

/** The Book button, which asks first when `slot` is too near to be changed afterwards. */
export default function BookingFooter({ slot, isReschedule, mutation, onSubmit }) {
  const [warnedSlotId, setWarnedSlotId] = useState(null);
  const verb = isReschedule ? 'Move to' : 'Book';

  function handlePress() {
    if (isInsideChangeDeadline(slot, new Date())) setWarnedSlotId(slot.id);
    else onSubmit();
  }

  function handleConfirm() {
    setWarnedSlotId(null);
    onSubmit();
  }

  return (
    <>
      <ErrorNotice error={mutation.error} />
      <SubmitButton
        label={
          slot
            ? `${verb} ${formatCentreTime(slot.startsAt, DATE_FORMATS.weekdayTime)}`
            : 'Select a time'
        }
        offlineReason="Reconnect to book."
        isDisabled={!slot}
        isLoading={mutation.isPending}
        onPress={handlePress}
      />
      <ConfirmSheet
        isOpen={slot?.id === warnedSlotId}
        onClose={() => setWarnedSlotId(null)}
        icon="time-outline"
        variant="warning"
        title="This time can't be changed"
        message={
          slot &&
          `${formatVisitTime(slot)} is less than 24 hours away. Once it's booked, you can't reschedule or cancel it in the app.`
        }
        confirmLabel="Book this time"
        cancelLabel="Choose another time"
        onConfirm={handleConfirm}
      />
    </>
  );
}
