import { requireRecord } from '../../http/errors.js';
import { insertAccount } from '../ledger/accounts.repository.js';
import { findClient, findClientByEmail, insertProspect } from './clients.repository.js';

export async function getClient(database, clientId) {
  return requireRecord(await findClient(database, clientId), `clientId=${clientId}`);
}

/** A new client is a prospect with an empty account. */
export async function findOrCreateClient(transaction, email) {
  const newClient = await insertProspect(transaction, email);
  if (newClient) await insertAccount(transaction, newClient.id);
  const client = newClient ?? (await findClientByEmail(transaction, email));
  return { clientId: client.id, isNewClient: newClient !== null };
}
