import { getClientKeyPrefix } from '../../gateways/fileStore.js';
import { NotFoundError } from '../../http/errors.js';
import { consumeRateLimit } from '../../http/rateLimits.js';
import { PDF_CONTENT_TYPE, renderPdf } from '../../pdf/renderPdf.js';
import { addDuration } from '../../utils/dates.js';
import { generateToken, hashToken } from '../../utils/tokens.js';
import { findClientImport } from '../clients/clientImport.repository.js';
import { findClient } from '../clients/clients.repository.js';
import { isErasedEmail } from '../clients/erasedClients.js';
import { listDevices } from '../devices/devices.repository.js';
import { findAccount } from '../ledger/accounts.repository.js';
import { lockAccount } from '../ledger/ledger.service.js';
import { getProgramSettings } from '../programSettings/programSettings.service.js';
import { getProgramTerm } from '../programTerms/programTerms.service.js';
import { listVehicles } from '../vehicles/vehicles.repository.js';
import {
  listAppointmentHistory,
  listCollectedPayments,
  listCredits,
  listTrainingHistory,
} from './accountHistory.repository.js';
import { buildAccountRecordContent, formatRecordNo } from './accountRecordContent.js';
import {
  deleteAccountRecord,
  findUnexpiredRecord,
  findUnexpiredRecordByToken,
  insertAccountRecord,
  listExpiredRecords,
} from './accountRecords.repository.js';

export const RECORD_LIFETIME_DAYS = 90;

const CREATION_LIMIT = { name: 'account_record', maxCount: 10, windowSeconds: 60 * 60 };
const DELETION_BATCH_SIZE = 100;

function getStorageKey({ id, clientId }) {
  return `${getClientKeyPrefix(clientId)}/account-records/${id}.pdf`;
}

async function loadAccountSnapshot(transaction, clientId) {
  // The lock keeps the balance, the totals and the listed payments consistent with each other.
  await lockAccount(transaction, clientId);
  return {
    settings: await getProgramSettings(transaction),
    client: await findClient(transaction, clientId),
    importedAt: (await findClientImport(transaction, clientId))?.createdAt,
    account: await findAccount(transaction, clientId),
    vehicles: await listVehicles(transaction, clientId),
    devices: await listDevices(transaction, clientId),
    term: await getProgramTerm(transaction, clientId),
    payments: await listCollectedPayments(transaction, clientId),
    credits: await listCredits(transaction, clientId),
    appointments: await listAppointmentHistory(transaction, clientId),
    training: await listTrainingHistory(transaction, clientId),
  };
}

async function deleteRecordWithFile({ database, fileStore }, record) {
  await fileStore.deleteFile(getStorageKey(record));
  await deleteAccountRecord(database, record.id);
}

function isClientErased(database, clientId) {
  return database.runTransaction(async (transaction) => {
    await lockAccount(transaction, clientId);
    return isErasedEmail((await findClient(transaction, clientId)).email);
  });
}

/** The verification token appears only in the PDF. The database holds its hash. */
export async function createAccountRecord({ config, database, fileStore }, clientId) {
  await consumeRateLimit(database, CREATION_LIMIT, clientId);
  const snapshot = await database.runTransaction((transaction) =>
    loadAccountSnapshot(transaction, clientId),
  );

  const token = generateToken();
  const createdAt = new Date();
  const expiresAt = addDuration(createdAt, { days: RECORD_LIFETIME_DAYS });
  // The row precedes the file, so that a crash cannot leave a file that never expires.
  const record = await insertAccountRecord(database, {
    clientId,
    tokenHash: hashToken(token),
    createdAt,
    expiresAt,
  });

  const verificationUrl = `${config.publicUrl}/verify/${token}`;
  const content = buildAccountRecordContent(snapshot, record, verificationUrl);
  const bytes = await renderPdf(snapshot.settings, content);
  await fileStore.putBuffer(getStorageKey(record), bytes, { contentType: PDF_CONTENT_TYPE });

  // An erasure that committed during rendering has missed this record.
  if (await isClientErased(database, clientId)) {
    await deleteRecordWithFile({ database, fileStore }, record);
    throw new NotFoundError(`clientId=${clientId} was erased`);
  }
  return { id: record.id, recordNo: formatRecordNo(record), createdAt, expiresAt };
}

export async function openRecordFile({ database, fileStore }, clientId, recordId) {
  const record = await findUnexpiredRecord(database, clientId, recordId);
  if (!record) throw new NotFoundError(`recordId=${recordId} does not exist or has expired`);
  return {
    stream: await fileStore.getStream(getStorageKey(record)),
    contentType: PDF_CONTENT_TYPE,
    fileName: `account-record-${formatRecordNo(record)}.pdf`,
  };
}

/** Resolves to null for an unknown or expired `token`. */
export async function openRecordFileByToken({ database, fileStore }, token) {
  const record = await findUnexpiredRecordByToken(database, hashToken(token));
  if (!record) return null;
  return {
    stream: await fileStore.getStream(getStorageKey(record)),
    contentType: PDF_CONTENT_TYPE,
  };
}

export async function deleteExpiredRecords({ database, fileStore }) {
  let records;
  do {
    records = await listExpiredRecords(database, DELETION_BATCH_SIZE);
    for (const record of records) await deleteRecordWithFile({ database, fileStore }, record);
  } while (records.length === DELETION_BATCH_SIZE);
}
