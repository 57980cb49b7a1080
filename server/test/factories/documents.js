import { randomUUID } from 'node:crypto';
import { getClientKeyPrefix } from '../../src/gateways/fileStore.js';
import { createRow, getFactoryDependencies } from './factoryContext.js';

const PDF_BYTES = Buffer.from('%PDF-1.4\n%%EOF\n');

export async function createDocument(client, overrides = {}) {
  const storageKey = `${getClientKeyPrefix(client.id)}/documents/${randomUUID()}`;
  const mime = 'application/pdf';
  await getFactoryDependencies().fileStore.putBuffer(storageKey, PDF_BYTES, { contentType: mime });
  return createRow('documents', {
    clientId: client.id,
    type: 'insurance',
    storageKey,
    mime,
    sizeBytes: PDF_BYTES.length,
    status: 'uploaded',
    rejectReason: overrides.status === 'rejected' ? 'The policy dates are cut off.' : null,
    uploadedAt: new Date(),
    ...overrides,
  });
}

/** Both sides of the ID and every document that the default settings require. */
export async function createRequiredDocuments(client, overrides = {}) {
  for (const type of ['id_front', 'id_back', 'court_order', 'insurance', 'registration']) {
    await createDocument(client, { type, ...overrides });
  }
}
