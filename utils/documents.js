import { ID_DOCUMENT_TYPES } from '../constants/documentTypes';

export const PDF_MIME_TYPE = 'application/pdf';

const BYTES_PER_KB = 1024;
const BYTES_PER_MB = 1024 * 1024;
const STATUSES_BY_URGENCY = ['rejected', 'missing', 'uploaded', 'approved'];
const EXTENSIONS_BY_MIME_TYPE = {
  [PDF_MIME_TYPE]: 'pdf',
  'image/jpeg': 'jpg',
  'image/png': 'png',
  'image/heic': 'heic',
  'image/heif': 'heic',
};

/** Both sides of the ID, then the types that the program requires. */
export function listRequiredDocumentTypes(settings) {
  return [...ID_DOCUMENT_TYPES, ...settings.requiredDocumentTypes];
}

/** @param {import('../api/schema').Document[]} documents Newest first. */
export function findNewestDocument(documents, type) {
  return documents.find((record) => record.type === type);
}

/** @returns {'missing' | 'uploaded' | 'approved' | 'rejected'} */
export function getDocumentStatus(documents, type) {
  return findNewestDocument(documents, type)?.status ?? 'missing';
}

/** The types that need the client come first. */
export function sortTypesByUrgency(types, documents) {
  const getRank = (type) => STATUSES_BY_URGENCY.indexOf(getDocumentStatus(documents, type));
  return [...types].sort((first, second) => getRank(first) - getRank(second));
}

/** Whether a newer document of the same type exists. Documents of type `other` are independent. */
export function isSuperseded(record, documents) {
  return record.type !== 'other' && findNewestDocument(documents, record.type).id !== record.id;
}

/** The list as the server holds it after `uploadedRecord` is created. */
export function addUploadedDocument(documents, uploadedRecord, replacesId) {
  const isReplaced = ({ id, type, status }) =>
    type === uploadedRecord.type &&
    status !== 'approved' &&
    (type !== 'other' || id === replacesId);
  const keptDocuments = documents.filter(
    (record) => record.id !== uploadedRecord.id && !isReplaced(record),
  );
  return [uploadedRecord, ...keptDocuments];
}

export function getMaxPageCount(type, limits) {
  return ID_DOCUMENT_TYPES.includes(type) ? 1 : limits.maxDocumentPages;
}

export function createFileName(baseName, mimeType) {
  return `${baseName}.${EXTENSIONS_BY_MIME_TYPE[mimeType]}`;
}

/** `412 KB`, `1.4 MB` */
export function formatFileSize(sizeBytes) {
  if (sizeBytes < BYTES_PER_MB) return `${Math.ceil(sizeBytes / BYTES_PER_KB)} KB`;
  return `${Number((sizeBytes / BYTES_PER_MB).toFixed(1))} MB`;
}
