import { DateTime } from 'luxon';
import { findAppointment } from '../../src/features/appointments/appointments.repository.js';
import { listActiveCentres } from '../../src/features/centres/centres.repository.js';
import { findClientByEmail } from '../../src/features/clients/clients.repository.js';
import { DEFAULT_REMINDER_SETTINGS } from '../../src/features/reminders/reminders.schemas.js';
import { syncReminderJobs } from '../../src/features/reminders/reminders.service.js';
import { releaseSlot } from '../../src/features/slots/slots.repository.js';
import { addDuration } from '../../src/utils/dates.js';
import { insertRow } from './insertRow.js';
import { PROGRAM_SETTINGS } from './programSettings.js';
import { TEST_LOGINS } from './testLogins.js';

const CENTRE_NAMES = { pending: 'Alexandria', checkin: 'Fairfax', overdue: 'Falls Church' };
const DEFAULT_CENTRE_NAME = 'Arlington Central';

function getVisitStart(instant) {
  return DateTime.fromJSDate(instant, { zone: PROGRAM_SETTINGS.timeZone })
    .set({ hour: 11 })
    .startOf('hour');
}

function getFutureWeekdayStart(minDayCount) {
  let start = getVisitStart(new Date()).plus({ days: minDayCount });
  while (start.isWeekend) start = start.plus({ days: 1 });
  return start;
}

async function seedAppointment(database, { loginName, client, start, ...columns }) {
  const centres = await listActiveCentres(database);
  const centreName = CENTRE_NAMES[loginName] ?? DEFAULT_CENTRE_NAME;
  const centre = centres.find(({ name }) => name === centreName) ?? centres[0];
  const startsAt = start.toJSDate();
  const slot = await database.queryRow(
    `INSERT INTO slots (centre_id, starts_at, ends_at, capacity, booked) VALUES ($1, $2, $3, 3, 1)
     ON CONFLICT (centre_id, starts_at)
       DO UPDATE SET capacity = slots.capacity + 1, booked = slots.booked + 1
     RETURNING id`,
    [centre.id, startsAt, addDuration(startsAt, { minutes: 90 })],
  );
  const { id } = await insertRow(database, 'appointments', {
    clientId: client.id,
    slotId: slot.id,
    service: 'installation',
    status: 'booked',
    createdAt: client.createdAt,
    ...DEFAULT_REMINDER_SETTINGS,
    ...columns,
  });
  await syncReminderJobs(database, await findAppointment(database, id));
}

async function seedCompletedVisits(database, loginName, client) {
  const { installedAt, removedAt } = client.device;
  const visit = { loginName, client, status: 'completed' };
  await seedAppointment(database, { ...visit, start: getVisitStart(installedAt) });
  if (removedAt) {
    await seedAppointment(database, {
      ...visit,
      start: getVisitStart(removedAt),
      service: 'removal',
    });
  }
}

export async function seedAppointments({ database, clients }) {
  for (const [loginName, client] of Object.entries(clients)) {
    if (client.device) await seedCompletedVisits(database, loginName, client);
  }
  await seedAppointment(database, {
    loginName: 'active',
    client: clients.active,
    start: getFutureWeekdayStart(12),
    service: 'repair',
    reminderChannels: ['email', 'sms'],
    reminderLeads: [1440, 120],
  });
  await seedAppointment(database, {
    loginName: 'pending',
    client: clients.pending,
    start: getFutureWeekdayStart(4),
  });
}

/** Replaces the unresolved appointments of the `checkin` login with one in 30 minutes. */
export async function refreshAppointments(database) {
  const client = await findClientByEmail(database, TEST_LOGINS.checkin.client.email);
  if (client?.state !== 'enrolled_pending') return;

  const replacedAppointments = await database.queryRows(
    `DELETE FROM appointments WHERE client_id = $1 AND status IN ('booked', 'checked_in')
     RETURNING slot_id`,
    [client.id],
  );
  for (const { slotId } of replacedAppointments) await releaseSlot(database, slotId);
  const start = DateTime.now().plus({ minutes: 30 }).startOf('minute');
  await seedAppointment(database, { loginName: 'checkin', client, start });
}
