import { buildDeepLink, DEEP_LINKS } from '../../src/features/notifications/deepLinks.js';
import { formatCardLabel } from '../../src/features/paymentMethods/cards.js';
import { formatVehicleName } from '../../src/features/vehicles/vehicleNames.js';
import { addDuration, formatDate, formatDateTime } from '../../src/utils/dates.js';
import { formatCents } from '../../src/utils/money.js';
import { PROGRAM_SETTINGS } from './programSettings.js';

function describePayment(payment) {
  const amount = formatCents(payment.amountCents, PROGRAM_SETTINGS.currency);
  const cardLabel = formatCardLabel(payment);
  if (payment.status === 'failed') {
    return {
      title: "Payment didn't go through",
      body: `We couldn't charge ${amount} to ${cardLabel}.`,
    };
  }
  const body = `Thank you. We received ${amount} from ${cardLabel}.`;
  return payment.purpose === 'unlock'
    ? { title: 'Your code is ready', body, deepLink: DEEP_LINKS.unlockCodes }
    : { title: 'Payment received', body };
}

async function listPaymentNotifications(database, client) {
  const payments = await database.queryRows(
    `SELECT payments.id, amount_cents, purpose, status, payments.created_at, brand, last4
     FROM payments JOIN payment_methods ON payment_methods.id = payments.method_id
     WHERE payments.client_id = $1`,
    [client.id],
  );
  return payments.map((payment) => ({
    kind: 'payment',
    deepLink: buildDeepLink(DEEP_LINKS.payment, payment.id),
    createdAt: payment.createdAt,
    ...describePayment(payment),
  }));
}

// The `checkin` login's appointment is replaced at each start, and does not exist at this step.
async function listBookingNotifications(database, client) {
  const appointments = await database.queryRows(
    `SELECT appointments.id, service, starts_at, name, time_zone
     FROM appointments
       JOIN slots ON slots.id = appointments.slot_id
       JOIN service_centres ON service_centres.id = slots.centre_id
     WHERE client_id = $1 AND status = 'booked'`,
    [client.id],
  );
  return appointments.map(({ id, service, startsAt, name, timeZone }) => ({
    kind: 'appointment',
    title: 'Appointment booked',
    body: `Your ${service} is on ${formatDateTime(startsAt, timeZone)} at ${name}.`,
    deepLink: buildDeepLink(DEEP_LINKS.appointment, id),
    createdAt: client.device ? addDuration(new Date(), { hours: -3 }) : client.createdAt,
  }));
}

async function listRejectionNotifications(database, client) {
  const documents = await database.queryRows(
    "SELECT type, reject_reason, reviewed_at FROM documents WHERE client_id = $1 AND status = 'rejected'",
    [client.id],
  );
  return documents.map(({ type, rejectReason, reviewedAt }) => ({
    kind: 'document',
    title: 'A document needs another upload',
    body: `We couldn't accept your ${type}. ${rejectReason}`,
    deepLink: DEEP_LINKS.documents,
    createdAt: reviewedAt,
  }));
}

async function listOverdueNotifications(database, client) {
  const accounts = await database.queryRows(
    "SELECT next_due_date FROM accounts WHERE client_id = $1 AND compliance = 'overdue'",
    [client.id],
  );
  return accounts.map(({ nextDueDate }) => ({
    kind: 'account',
    title: 'Your payment is overdue',
    body: `It was due on ${formatDate(nextDueDate)}. Pay it to return to good standing, or call us for help.`,
    deepLink: DEEP_LINKS.makePayment,
    createdAt: addDuration(nextDueDate, { days: 1, hours: 5 }),
  }));
}

function listDeviceNotifications({ device, vehicle }) {
  const events = [
    { title: 'Your device is installed', createdAt: device?.installedAt },
    { title: 'Your device was removed', createdAt: device?.removedAt },
  ];
  return events
    .filter((event) => event.createdAt)
    .map((event) => ({
      ...event,
      kind: 'account',
      body: `Device ${device.serial}, in your ${formatVehicleName(vehicle)}.`,
      deepLink: DEEP_LINKS.vehicles,
    }));
}

/** The notifications that the client's seeded records would have caused. */
export async function listPastNotifications(database, client) {
  return [
    ...(await listPaymentNotifications(database, client)),
    ...(await listBookingNotifications(database, client)),
    ...(await listRejectionNotifications(database, client)),
    ...(await listOverdueNotifications(database, client)),
    ...listDeviceNotifications(client),
  ];
}
