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
  if (reminderChannels.length === 0)
    return "Reminders are off, so we won't remind you of this visit.";
  if (reminderLeads.some((leadMinutes) => isLeadInFuture(startsAt, leadMinutes, now))) return null;
  return 'Your visit is less than a day away. Turn on the 2-hour reminder to hear from us before it.';
}

/** Explains why `channel` cannot reach the client yet. Otherwise returns null. */
export function getChannelWarning({ reminderChannels, reminderPhone, isSmsStopped }, channel) {
  const needsPhone = channel !== 'email' && reminderChannels.includes(channel);
  if (needsPhone && !reminderPhone) return 'Starts once you submit your enrolment';
  if (channel === 'sms' && isSmsStopped) return 'Texts are stopped. Reply START to our last text.';
  return null;
}
