import { httpClient } from './httpClient';

const UPLOAD_TIMEOUT_MS = 300_000;

/** @returns {Promise<import('./schema').Document[]>} Newest first. */
export async function listDocuments() {
  return (await httpClient.get('/documents')).items;
}

/**
 * @param {{ type: import('./schema').DocumentType, replacesId?: string, parts: object[] }} upload
 * @param {{ signal: AbortSignal, onProgress: (fraction: number) => void }} options
 * @returns {Promise<import('./schema').Document>}
 */
export function uploadDocument({ type, replacesId, parts }, { signal, onProgress }) {
  const formData = new FormData();
  formData.append('type', type);
  if (replacesId) formData.append('replacesId', replacesId);
  for (const part of parts) formData.append('file', part);

  return httpClient.postForm('/documents', formData, {
    signal,
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: ({ progress = 0 }) => onProgress(Math.min(progress, 1)),
  });
}

export function getDocumentFilePath(documentId) {
  return `/documents/${documentId}/file`;
}
