import { readdir } from 'node:fs/promises';
import { readIdPhoto } from '../../dev/seed/seedDocuments.js';
import { createPdfBytes } from '../factories/documents.js';
import { requestAs } from '../support/api.js';
import { fileDirectory } from '../support/testServer.js';

/** 1000 x 660 pixels. */
export const JPEG_BYTES = await readIdPhoto('id_front');

/** Every part claims to be a text file, because the server must ignore that claim. */
export function postDocument(client, { files = [createPdfBytes()], ...fields } = {}) {
  const request = requestAs(client)
    .post('/documents')
    .field({ type: 'insurance', ...fields });
  for (const bytes of files) {
    request.attach('file', bytes, { filename: 'résumé.txt', contentType: 'text/plain' });
  }
  return request;
}

export async function downloadDocument(client, documentId) {
  return (await requestAs(client).get(`/documents/${documentId}/file`).responseType('blob')).body;
}

export async function countStoredFiles() {
  const entries = await readdir(fileDirectory, { recursive: true, withFileTypes: true });
  return entries.filter((entry) => entry.isFile()).length;
}
