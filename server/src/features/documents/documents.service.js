import { ConflictError } from '../../http/errors.js';
import { storeTemporaryFile } from '../../http/multipart.js';
import { enqueueJob, removeJob } from '../../jobs/jobQueue.js';
import { LIMITS } from '../../limits.js';
import { addDuration } from '../../utils/dates.js';
import { assertClientState, OPEN_STATES } from '../clients/clientStates.js';
import { lockAccount } from '../ledger/ledger.service.js';
import { createStorageKey, hashUploadedFiles, prepareDocumentFile } from './documentFiles.js';
import {
  countDocuments,
  deleteReplacedDocuments,
  insertDocument,
  isStorageKeyReferenced,
} from './documents.repository.js';

// Longer than any write to the file store.
const UNRECORDED_FILE_LIFETIME = { hours: 1 };

function enqueueFileDeletion(database, storageKey, runAt) {
  const options = { runAt, jobKey: storageKey };
  return enqueueJob(database, 'delete_unreferenced_document_file', { storageKey }, options);
}

export async function deleteUnreferencedFile({ database, fileStore }, storageKey) {
  if (!(await isStorageKeyReferenced(database, storageKey))) await fileStore.deleteFile(storageKey);
}

async function recordDocument(transaction, upload) {
  assertClientState(await lockAccount(transaction, upload.clientId), OPEN_STATES);
  for (const replacedKey of await deleteReplacedDocuments(transaction, upload)) {
    await enqueueFileDeletion(transaction, replacedKey, new Date());
  }
  if ((await countDocuments(transaction, upload.clientId)) >= LIMITS.maxDocuments) {
    const detail = `clientId=${upload.clientId} has maxDocuments=${LIMITS.maxDocuments}`;
    throw new ConflictError('DOCUMENT_LIMIT_REACHED', detail);
  }
  await removeJob(transaction, upload.storageKey);
  return insertDocument(transaction, upload);
}

/** Stores `uploadedFiles` as one document. A failure leaves neither a record nor a file. */
export async function uploadDocument(dependencies, { clientId, type, replacesId, uploadedFiles }) {
  const { database, fileStore } = dependencies;
  const file = await prepareDocumentFile(uploadedFiles);
  const storageKey = createStorageKey(clientId);
  const upload = {
    clientId,
    type,
    replacesId,
    storageKey,
    mime: file.mime,
    sizeBytes: file.size,
    contentHash: await hashUploadedFiles(uploadedFiles),
  };

  // This job deletes the file if the process dies before the record commits.
  await enqueueFileDeletion(
    database,
    storageKey,
    addDuration(new Date(), UNRECORDED_FILE_LIFETIME),
  );
  try {
    await storeTemporaryFile(fileStore, storageKey, file, file.mime);
    return await database.runTransaction((transaction) => recordDocument(transaction, upload));
  } catch (error) {
    await deleteUnreferencedFile(dependencies, storageKey);
    throw error;
  }
}
