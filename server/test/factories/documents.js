import { createStorageKey } from '../../src/features/documents/documentFiles.js';
import { createRow, getFactoryDependencies } from './factoryContext.js';

/** A PDF header, padded to `sizeBytes`. */
export function createPdfBytes(sizeBytes = 1024) {
  const bytes = Buffer.alloc(sizeBytes, ' ');
  bytes.write('%PDF-1.4\n');
  return bytes;
}

/** Inserts an EXIF segment with orientation 6, which displays the pixels rotated 90° clockwise. */
export function addExifRotation(jpegBytes) {
  const segmentHeader = 'ffe10022457869660000';
  const tiffHeader = '4d4d002a00000008';
  const orientationDirectory = '000101120003000000010006000000000000';
  const segment = Buffer.from(segmentHeader + tiffHeader + orientationDirectory, 'hex');
  return Buffer.concat([jpegBytes.subarray(0, 2), segment, jpegBytes.subarray(2)]);
}

export async function createDocument(client, overrides = {}) {
  const { bytes = createPdfBytes(), mime = 'application/pdf', ...columns } = overrides;
  const storageKey = createStorageKey(client.id);
  await getFactoryDependencies().fileStore.putBuffer(storageKey, bytes, { contentType: mime });
  return createRow('documents', {
    clientId: client.id,
    type: 'insurance',
    storageKey,
    mime,
    sizeBytes: bytes.length,
    status: 'uploaded',
    rejectReason: overrides.status === 'rejected' ? 'The policy dates are cut off.' : null,
    uploadedAt: new Date(),
    ...columns,
  });
}

/** Both sides of the ID and every document that the default settings require. */
export async function createRequiredDocuments(client, overrides = {}) {
  for (const type of ['id_front', 'id_back', 'court_order', 'insurance', 'registration']) {
    await createDocument(client, { type, ...overrides });
  }
}
