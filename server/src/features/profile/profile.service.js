import { ConflictError, UnprocessableError } from '../../http/errors.js';
import { consumeRateLimit } from '../../http/rateLimits.js';
import { enqueueJob } from '../../jobs/jobQueue.js';
import { sendOneTimeCode, verifyOneTimeCode } from '../auth/oneTimeCodes.service.js';
import { deleteClientSessions } from '../auth/sessions.repository.js';
import { updateClientDetails } from '../clients/clients.repository.js';
import { getClient } from '../clients/clients.service.js';
import { assertNotErased } from '../clients/erasedClients.js';
import { mergeDraft } from '../enrolment/enrolment.repository.js';
import { lockAccount } from '../ledger/ledger.service.js';
import { DEEP_LINKS } from '../notifications/deepLinks.js';
import { createNotification } from '../notifications/notifications.service.js';

// The limit on one-time codes is per address, which does not bound a client who varies it.
const EMAIL_CHANGE_LIMIT = { name: 'email_change', maxCount: 10, windowSeconds: 60 * 60 };

function getEmailChangeScope(clientId) {
  return `email_change:${clientId}`;
}

async function saveDetails(transaction, { clientId, clientState }, details) {
  // Submission copies the draft to the client, which would otherwise revert this change.
  if (clientState === 'prospect') await mergeDraft(transaction, clientId, { answersJson: details });
  return updateClientDetails(transaction, clientId, details);
}

/** Revokes every session but `exceptSessionId`. Has no effect if the client already has `email`. */
async function replaceEmail(transaction, clientId, { email, exceptSessionId }) {
  const { email: previousEmail } = await getClient(transaction, clientId);
  if (email === previousEmail) return;

  try {
    await updateClientDetails(transaction, clientId, { email });
  } catch (error) {
    if (error.constraint !== 'clients_email_key') throw error;
    throw new ConflictError('EMAIL_IN_USE', 'email belongs to another client');
  }
  await deleteClientSessions(transaction, clientId, { exceptSessionId });
  await enqueueJob(transaction, 'send_email_change_notice', { previousEmail });
}

export function updateContactDetails(database, clientId, details) {
  return database.runTransaction(async (transaction) =>
    saveDetails(transaction, await lockAccount(transaction, clientId), details),
  );
}

/** Behaves the same whether or not another client has `email`. */
export async function startEmailChange(dependencies, clientId, email) {
  const { database } = dependencies;
  if (email === (await getClient(database, clientId)).email) {
    throw new UnprocessableError('EMAIL_UNCHANGED', "email is the client's current address");
  }
  await consumeRateLimit(database, EMAIL_CHANGE_LIMIT, clientId);
  await sendOneTimeCode(dependencies, {
    email,
    scope: getEmailChangeScope(clientId),
    subject: 'Confirm your new email address',
    instruction: 'Enter this code in the app to use this address for your Pacewell account.',
  });
}

export async function completeEmailChange(dependencies, client, { email, code }) {
  await verifyOneTimeCode(dependencies, { email, scope: getEmailChangeScope(client.id), code });

  return dependencies.database.runTransaction(async (transaction) => {
    await lockAccount(transaction, client.id);
    await replaceEmail(transaction, client.id, { email, exceptSessionId: client.sessionId });
    return getClient(transaction, client.id);
  });
}

export function correctClientDetails(database, clientId, { email, ...details }) {
  return database.runTransaction(async (transaction) => {
    const account = await lockAccount(transaction, clientId);
    assertNotErased(await getClient(transaction, clientId));
    if (email) await replaceEmail(transaction, clientId, { email });
    await createNotification(transaction, {
      clientId,
      kind: 'account',
      title: 'Your details were updated',
      body: 'Program staff updated your profile. Please check that everything is right.',
      deepLink: DEEP_LINKS.profile,
      isEmailed: true,
    });
    return saveDetails(transaction, account, details);
  });
}
