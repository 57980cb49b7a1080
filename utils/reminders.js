import dayjs from 'dayjs';

export const REMINDER_LEADS = [
  { leadMinutes: 1440, label: '24 hours before' },
  { leadMinutes: 120, label: '2 hours before' },
];

function isLeadInFuture(startsAt, leadMinutes, now) {
  return dayjs(startsAt).subtract(leadMinutes, 'minute').isAfter(now);
}

export function canScheduleReminder({ status, startsAt }, now) {
  return (
    status === 'booked' &&
    REMINDER_LEADS.some(({ leadMinutes }) => isLeadInFuture(startsAt, leadMinutes, now))
  );
}

/** Explains settings under which no further reminder will be sent. Otherwise returns null. */
export function getReminderWarning({ startsAt, reminderChannels, reminderLeads }, now) {
  if (reminderChannels.length === 0) {
    return "Reminders are off, so we won't remind you of this visit.";
  }
  if (reminderLeads.some((leadMinutes) => isLeadInFuture(startsAt, leadMinutes, now))) return null;
  return 'Your visit is less than a day away. Turn on the 2-hour reminder to hear from us before it.';
}

/** Whether a chosen channel needs a phone number that the client has not given. */
export function isReminderPhoneMissing({ reminderChannels, reminderPhone }) {
  return !reminderPhone && reminderChannels.some((channel) => channel !== 'email');
}
