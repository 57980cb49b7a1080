import { createHash, randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { fileTypeFromFile } from 'file-type';
import { getClientKeyPrefix } from '../../gateways/fileStore.js';
import { UnprocessableError } from '../../http/errors.js';
import { FileTooLargeError } from '../../http/multipart.js';
import { sendFile } from '../../http/sendFile.js';
import { LIMITS } from '../../limits.js';
import { joinPages } from './joinPages.js';

const EXTENSIONS_BY_MIME_TYPE = {
  'application/pdf': 'pdf',
  'image/jpeg': 'jpg',
  'image/png': 'png',
  'image/heic': 'heic',
  // A HEIC photo whose major brand is the generic `mif1`.
  'image/heif': 'heic',
};

export const DOCUMENT_MIME_TYPES = Object.keys(EXTENSIONS_BY_MIME_TYPE);

export function createStorageKey(clientId) {
  return `${getClientKeyPrefix(clientId)}/documents/${randomUUID()}`;
}

async function detectMimeType(file) {
  // file-type rejects on some malformed archives, which are unsupported too.
  const fileType = await fileTypeFromFile(file.path).catch(() => undefined);
  if (!DOCUMENT_MIME_TYPES.includes(fileType?.mime)) {
    const detail = `detected type=${fileType?.mime ?? 'unknown'} is not JPEG, PNG, HEIC or PDF`;
    throw new UnprocessableError('FILE_TYPE_UNSUPPORTED', detail);
  }
  return fileType.mime;
}

/** Resolves to the `{ path, size, mime }` to store: one file unchanged, or several as one PDF. */
export async function prepareDocumentFile(uploadedFiles) {
  const mimeTypes = await Promise.all(uploadedFiles.map(detectMimeType));
  if (uploadedFiles.length === 1) return { ...uploadedFiles[0], mime: mimeTypes[0] };

  if (mimeTypes.some((mimeType) => mimeType !== 'image/jpeg')) {
    throw new UnprocessableError('PAGE_NOT_JPEG', `page types=${mimeTypes} must all be image/jpeg`);
  }
  const pdfFile = await joinPages(uploadedFiles);
  if (pdfFile.size > LIMITS.maxDocumentBytes) throw new FileTooLargeError(LIMITS.maxDocumentBytes);
  return { ...pdfFile, mime: 'application/pdf' };
}

export async function sendDocumentFile(response, fileStore, { type, storageKey, mime, sizeBytes }) {
  await sendFile(response, {
    stream: await fileStore.getStream(storageKey),
    contentType: mime,
    fileName: `${type}.${EXTENSIONS_BY_MIME_TYPE[mime]}`,
    sizeBytes,
  });
}

export async function hashUploadedFiles(uploadedFiles) {
  const hash = createHash('sha256');
  for (const file of uploadedFiles) {
    for await (const chunk of createReadStream(file.path)) hash.update(chunk);
  }
  return hash.digest();
}
