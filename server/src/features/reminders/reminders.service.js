import { UnprocessableError } from '../../http/errors.js';
import { enqueueJob, removeJob } from '../../jobs/jobQueue.js';
import { addDuration, hasPassed } from '../../utils/dates.js';
import { findAppointment } from '../appointments/appointments.repository.js';
import { sendEmail } from '../emails/emails.service.js';
import {
  getProgramSettings,
  listReminderChannels,
} from '../programSettings/programSettings.service.js';
import { buildReminderEmail, renderReminderSms, renderReminderSpeech } from './reminderMessages.js';
import { REMINDER_CHANNELS, REMINDER_LEAD_MINUTES } from './reminders.schemas.js';

const ALL_REMINDERS = REMINDER_CHANNELS.flatMap((channel) =>
  REMINDER_LEAD_MINUTES.map((leadMinutes) => ({ channel, leadMinutes })),
);

function isReminderEnabled({ status, reminderChannels, reminderLeads }, { channel, leadMinutes }) {
  return (
    status === 'booked' && reminderChannels.includes(channel) && reminderLeads.includes(leadMinutes)
  );
}

export function assertChannelsConfigured(dependencies, channels) {
  const configuredChannels = listReminderChannels(dependencies);
  const channel = channels.find((candidate) => !configuredChannels.includes(candidate));
  if (channel) {
    throw new UnprocessableError(
      'REMINDER_CHANNEL_UNAVAILABLE',
      `channel=${channel} has no gateway`,
    );
  }
}

/**
 * Keeps one job per enabled channel and lead, so that a failing gateway delays no other channel.
 * An enabled reminder whose time has passed is not enqueued, and keeps any retry in progress.
 */
export async function syncReminderJobs(transaction, appointment) {
  const { id: appointmentId, slotId, startsAt } = appointment;
  for (const reminder of ALL_REMINDERS) {
    const jobKey = `reminder:${appointmentId}:${reminder.channel}:${reminder.leadMinutes}`;
    const runAt = addDuration(startsAt, { minutes: -reminder.leadMinutes });
    if (!isReminderEnabled(appointment, reminder)) {
      await removeJob(transaction, jobKey);
    } else if (!hasPassed(runAt)) {
      const payload = { appointmentId, slotId, ...reminder };
      await enqueueJob(transaction, 'send_reminder', payload, { jobKey, runAt });
    }
  }
}

function isReminderCurrent(appointment, reminder) {
  return (
    appointment?.slotId === reminder.slotId &&
    isReminderEnabled(appointment, reminder) &&
    !hasPassed(appointment.startsAt)
  );
}

export async function sendReminder(dependencies, reminder) {
  const { database, smsSender, voiceSender } = dependencies;
  const { appointmentId, channel } = reminder;
  if (!listReminderChannels(dependencies).includes(channel)) return;
  const appointment = await findAppointment(database, appointmentId);
  if (!isReminderCurrent(appointment, reminder)) return;

  const { client, reminderPhone, isSmsStopped } = appointment;
  const settings = await getProgramSettings(database);
  if (channel === 'email') {
    await sendEmail(dependencies, { to: client.email, ...buildReminderEmail(appointment) });
  } else if (channel === 'sms' && reminderPhone && !isSmsStopped) {
    await smsSender.sendSms({ to: reminderPhone, text: renderReminderSms(settings, appointment) });
  } else if (channel === 'voice' && reminderPhone) {
    const text = renderReminderSpeech(settings, appointment);
    await voiceSender.startCall({ to: reminderPhone, text });
  }
}
