import { DOCUMENT_TYPES } from '../constants/documentTypes';
import { findNewestDocument } from './documents';

/**
 * One item of a document list. With neither a `record` nor an `upload`, the type is missing.
 *
 * @typedef {object} DocumentEntry
 * @property {string} key
 * @property {import('../api/schema').DocumentType} type
 * @property {import('../api/schema').Document} [record]
 * @property {import('../context/DocumentUploadContext').Upload} [upload]
 */

/** @returns {DocumentEntry[]} One entry for each of `types`. */
export function listTypeEntries(types, documents, uploads) {
  return types.map((type) => ({
    key: type,
    type,
    record: findNewestDocument(documents, type),
    upload: uploads.find((upload) => upload.type === type),
  }));
}

function listOtherEntries(documents, uploads) {
  const uploadEntries = uploads.map((upload) => ({ key: upload.id, type: upload.type, upload }));
  const recordEntries = documents
    .filter((record) => !uploads.some((upload) => upload.replacesId === record.id))
    .map((record) => ({ key: record.id, type: record.type, record }));
  return [...uploadEntries, ...recordEntries].filter(({ type }) => type === 'other');
}

/** @returns {DocumentEntry[]} Each `other` document, and any of a type that is not required. */
export function listOptionalEntries(requiredTypes, documents, uploads) {
  const optionalTypes = Object.keys(DOCUMENT_TYPES).filter(
    (type) => type !== 'other' && !requiredTypes.includes(type),
  );
  const typeEntries = listTypeEntries(optionalTypes, documents, uploads);
  return [
    ...listOtherEntries(documents, uploads),
    ...typeEntries.filter(({ record, upload }) => record || upload),
  ];
}
