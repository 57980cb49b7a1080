import { ConflictError, ValidationError } from '../../http/errors.js';
import { hashToken } from '../../utils/tokens.js';
import { cancelUpcomingAppointment } from '../appointments/appointments.service.js';
import { markDeviceActive, upsertDevice } from '../devices/devices.repository.js';
import { deleteDraft } from '../enrolment/enrolment.repository.js';
import { updateNextBillingDate } from '../ledger/accounts.repository.js';
import { lockAccount, postLedgerEntry } from '../ledger/ledger.service.js';
import { DEEP_LINKS } from '../notifications/deepLinks.js';
import { createNotification } from '../notifications/notifications.service.js';
import { getProgramDate } from '../programSettings/programSettings.service.js';
import { clearAwaitingDevice, insertVehicle } from '../vehicles/vehicles.repository.js';
import { findClientImport, insertClientImport } from './clientImport.repository.js';
import { updateClientDetails, updateClientState } from './clients.repository.js';
import { findOrCreateClient } from './clients.service.js';

async function importDevice(transaction, clientId, { serial, installedAt, vehicle }) {
  const { id: vehicleId } = await insertVehicle(transaction, clientId, vehicle);
  const deviceId = await upsertDevice(transaction, { clientId, vehicleId, serial });
  await markDeviceActive(transaction, deviceId, new Date(installedAt));
  await clearAwaitingDevice(transaction, vehicleId);
}

async function importBilling(transaction, clientId, input) {
  const today = await getProgramDate(transaction);
  // The billing job posts every cycle from nextBillingDate, so an earlier date would post past fees.
  if (input.nextBillingDate < today) {
    throw new ValidationError({ nextBillingDate: `must not be before today=${today}` });
  }
  await updateNextBillingDate(transaction, clientId, input.nextBillingDate);
  if (input.openingBalanceCents === 0) return;
  await postLedgerEntry(transaction, {
    clientId,
    kind: 'opening_balance',
    amountCents: input.openingBalanceCents,
    description: 'Balance brought forward',
    dueDate: input.openingBalanceDueDate,
  });
}

async function convertProspect(transaction, clientId, input) {
  // A driver who signed in before the import may have started an enrolment that they do not need.
  await deleteDraft(transaction, clientId);
  await cancelUpcomingAppointment(transaction, clientId);

  await updateClientDetails(transaction, clientId, input);
  await updateClientState(transaction, clientId, input.state);
  for (const device of input.devices) await importDevice(transaction, clientId, device);
  await importBilling(transaction, clientId, input);
}

/** Resolves to the client's id. Repeating an identical `input` has no effect. */
export async function importClient(transaction, input) {
  const { clientId, isNewClient } = await findOrCreateClient(transaction, input.email);
  const { clientState } = await lockAccount(transaction, clientId);

  const requestHash = hashToken(JSON.stringify(input));
  const previousImport = await findClientImport(transaction, clientId);
  if (previousImport?.requestHash.equals(requestHash)) return clientId;
  if (clientState !== 'prospect') {
    throw new ConflictError('CLIENT_EXISTS', `email belongs to clientId=${clientId}`, { clientId });
  }

  await convertProspect(transaction, clientId, input);
  await insertClientImport(transaction, clientId, requestHash);
  await createNotification(transaction, {
    clientId,
    kind: 'account',
    title: 'Your account is ready',
    body: 'We added your vehicle, device and balance to the app. You do not need to enrol again.',
    deepLink: DEEP_LINKS.home,
    // A bulk import sends no email to drivers who have never opened the app.
    isEmailed: !isNewClient,
  });
  return clientId;
}
