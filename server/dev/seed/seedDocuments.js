import { readFile } from 'node:fs/promises';
import { createStorageKey } from '../../src/features/documents/documentFiles.js';
import { listRequiredDocumentTypes } from '../../src/features/documents/documentTypes.js';
import { addDuration } from '../../src/utils/dates.js';
import { insertRow } from './insertRow.js';
import { renderPaperDocument } from './paperDocuments.js';
import { PROGRAM_SETTINGS } from './programSettings.js';

// Every other document is approved.
const REVIEWS_BY_LOGIN = {
  pending: {
    insurance: { status: 'rejected', rejectReason: 'The policy dates are cut off.' },
    registration: { status: 'uploaded', reviewedAt: null },
  },
};

/** Resolves to the JPEG bytes of a specimen ID. */
export function readIdPhoto(type) {
  return readFile(new URL(`documents/${type}.jpg`, import.meta.url));
}

async function createFile(type, client) {
  return type.startsWith('id_')
    ? { mime: 'image/jpeg', bytes: await readIdPhoto(type) }
    : { mime: 'application/pdf', bytes: await renderPaperDocument(type, client) };
}

export async function seedDocuments({ database, fileStore, clients }) {
  for (const [loginName, client] of Object.entries(clients)) {
    for (const type of listRequiredDocumentTypes(PROGRAM_SETTINGS)) {
      const { mime, bytes } = await createFile(type, client);
      const storageKey = createStorageKey(client.id);
      await fileStore.putBuffer(storageKey, bytes, { contentType: mime });
      await insertRow(database, 'documents', {
        clientId: client.id,
        type,
        storageKey,
        mime,
        sizeBytes: bytes.length,
        status: 'approved',
        uploadedAt: client.createdAt,
        reviewedAt: addDuration(client.createdAt, { days: 1 }),
        ...REVIEWS_BY_LOGIN[loginName]?.[type],
      });
    }
  }
}
