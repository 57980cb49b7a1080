import { useMutation } from '@tanstack/react-query';
import { useAdapters } from '../context/AdaptersContext';
import { showErrorToast, showSuccessToast } from '../services/feedback';
import { buildCalendarEvent } from '../utils/appointments';

/** `data` is `denied` when the calendar permission was refused. */
export function useAddToCalendar() {
  const { calendar } = useAdapters();

  return useMutation({
    mutationFn: (appointment) => calendar.addEvent(buildCalendarEvent(appointment)),
    onSuccess(result) {
      if (result === 'saved') showSuccessToast('Added to your calendar');
    },
    onError: () => showErrorToast("We couldn't open a calendar on this phone."),
    meta: { skipsInvalidation: true },
  });
}
