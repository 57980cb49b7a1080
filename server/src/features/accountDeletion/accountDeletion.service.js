import { ConflictError, requireRecord } from '../../http/errors.js';
import { enqueueJob } from '../../jobs/jobQueue.js';
import { deleteClientAccountRecords } from '../accountRecords/accountRecords.repository.js';
import { findUpcomingAppointment } from '../appointments/appointments.repository.js';
import {
  cancelAppointment,
  cancelUpcomingAppointment,
} from '../appointments/appointments.service.js';
import { deleteClientSessions } from '../auth/sessions.repository.js';
import { disableAutopay } from '../autopay/autopay.service.js';
import {
  deleteClient,
  eraseContactDetails,
  findClient,
  updateClientState,
} from '../clients/clients.repository.js';
import { deleteClientDocuments } from '../documents/documents.repository.js';
import { lockAccount } from '../ledger/ledger.service.js';
import { deleteClientNotes } from '../notes/notes.repository.js';
import { DEEP_LINKS } from '../notifications/deepLinks.js';
import { deleteClientNotifications } from '../notifications/notifications.repository.js';
import { createNotification } from '../notifications/notifications.service.js';
import {
  listPaymentMethods,
  markMethodRemoved,
} from '../paymentMethods/paymentMethods.repository.js';
import { enqueueCardDeletion } from '../paymentMethods/processorCards.service.js';
import { savePreferences } from '../preferences/preferences.repository.js';
import {
  deletePendingRequest,
  findDeletionRequest,
  findDeletionStatus,
  findOpenObligations,
  insertDeletionRequest,
  markRequestCompleted,
} from './accountDeletion.repository.js';

const NO_SUBSCRIPTIONS = { newsletters: false, promotions: false, updates: false };

export async function getAccountDeletion(database, clientId) {
  return (await findDeletionStatus(database, clientId)) ?? { status: 'none', requestedAt: null };
}

async function deleteProspect(transaction, clientId) {
  const appointment = await findUpcomingAppointment(transaction, clientId);
  if (appointment) await cancelAppointment(transaction, appointment);
  await deleteClient(transaction, clientId);
  await enqueueJob(transaction, 'delete_client_files', { clientId });
}

/** Deletes a prospect at once. For any other client it records one request, for staff to complete. */
export function requestAccountDeletion(database, clientId) {
  return database.runTransaction(async (transaction) => {
    const { clientState } = await lockAccount(transaction, clientId);
    if (clientState === 'prospect') {
      await deleteProspect(transaction, clientId);
      return { status: 'completed', requestedAt: new Date() };
    }

    const newRequest = await insertDeletionRequest(transaction, clientId);
    if (newRequest) {
      await createNotification(transaction, {
        clientId,
        kind: 'account',
        title: 'We have your deletion request',
        body: 'Staff will delete your account once your device is removed and your balance is settled. Until then it works as usual, and you can cancel the request in the app.',
        deepLink: DEEP_LINKS.privacy,
        isEmailed: true,
      });
    }
    return getAccountDeletion(transaction, clientId);
  });
}

export async function cancelAccountDeletion(database, clientId) {
  await deletePendingRequest(database, clientId);
  return getAccountDeletion(database, clientId);
}

async function assertNoOpenObligations(transaction, { clientId, balanceCents }) {
  const { hasDevice, hasPendingPayment } = await findOpenObligations(transaction, clientId);
  if (hasDevice) {
    throw new ConflictError(
      'DEVICE_NOT_REMOVED',
      `clientId=${clientId} has a pending or active device`,
    );
  }
  if (hasPendingPayment) {
    throw new ConflictError(
      'PAYMENT_PENDING',
      `clientId=${clientId} has a pending payment or refund`,
    );
  }
  if (balanceCents !== 0) {
    throw new ConflictError('BALANCE_NOT_SETTLED', `balanceCents=${balanceCents} is not 0`);
  }
}

async function removeSavedCards(transaction, clientId) {
  await disableAutopay(transaction, clientId);
  for (const method of await listPaymentMethods(transaction, clientId)) {
    await markMethodRemoved(transaction, method.id);
    await enqueueCardDeletion(transaction, method);
  }
}

async function eraseClient(transaction, clientId) {
  const { email } = await findClient(transaction, clientId);
  await cancelUpcomingAppointment(transaction, clientId);
  await removeSavedCards(transaction, clientId);
  await savePreferences(transaction, clientId, NO_SUBSCRIPTIONS);
  await deleteClientAccountRecords(transaction, clientId);
  await deleteClientSessions(transaction, clientId);
  await deleteClientDocuments(transaction, clientId);
  await deleteClientNotes(transaction, clientId);
  await eraseContactDetails(transaction, clientId);
  await updateClientState(transaction, clientId, 'closed');
  // This follows the calls above, so that it also erases the notifications that they create.
  await deleteClientNotifications(transaction, clientId);
  await enqueueJob(transaction, 'delete_client_files', { clientId });
  await enqueueJob(transaction, 'send_deletion_confirmation', { email });
}

async function getDeletionRequest(database, requestId) {
  return requireRecord(await findDeletionRequest(database, requestId), `requestId=${requestId}`);
}

/** A repeated call changes nothing. */
export function completeDeletionRequest(database, requestId) {
  return database.runTransaction(async (transaction) => {
    const { clientId } = await getDeletionRequest(transaction, requestId);
    const account = await lockAccount(transaction, clientId);
    const completedRequest = await markRequestCompleted(transaction, requestId);
    if (!completedRequest) return getDeletionRequest(transaction, requestId);

    await assertNoOpenObligations(transaction, account);
    await eraseClient(transaction, clientId);
    return completedRequest;
  });
}
