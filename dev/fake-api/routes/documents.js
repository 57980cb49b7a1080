import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { CLIENT_ID, createId, createPage, findById, getInstantFromNow } from '../fixtureValues.js';

function createDocument(fields) {
  return {
    clientId: CLIENT_ID,
    mime: 'application/pdf',
    sizeBytes: 421_888,
    status: 'uploaded',
    rejectReason: null,
    uploadedAt: getInstantFromNow(-2, 'day'),
    reviewedAt: fields.status ? getInstantFromNow(-1, 'day') : null,
    ...fields,
  };
}

/** The registration is missing. */
export function createFixtures() {
  return {
    documents: [
      {
        id: createId(303),
        type: 'insurance',
        status: 'rejected',
        rejectReason: 'The policy dates are cut off.',
      },
      { id: createId(302), type: 'court_order' },
      { id: createId(301), type: 'id_back', status: 'approved', mime: 'image/jpeg' },
      { id: createId(300), type: 'id_front', status: 'approved', mime: 'image/jpeg' },
    ].map(createDocument),
    uploadedBytesById: {},
  };
}

function storeUpload({ store, body, files = [] }) {
  const record = createDocument({
    id: randomUUID(),
    type: body.type,
    uploadedAt: new Date().toISOString(),
  });
  if (files.length === 1) {
    Object.assign(record, { mime: files[0].mimetype, sizeBytes: files[0].size });
    store.uploadedBytesById[record.id] = files[0].buffer;
  }
  const isKept = ({ id, type, status }) =>
    status === 'approved' || (type === 'other' ? id !== body.replacesId : type !== body.type);
  store.documents = [record, ...store.documents.filter(isKept)];
  return record;
}

function readDocumentFile({ store, params }) {
  const { id, type, mime } = findById(store.documents, params.id);
  const samplePath =
    mime === 'image/jpeg'
      ? `server/dev/seed/documents/${type}.jpg`
      : 'dev/fake-api/sampleDocument.pdf';
  return store.uploadedBytesById[id] ?? readFileSync(samplePath);
}

export const routes = [
  { method: 'get', path: '/documents', handler: ({ store }) => createPage(store.documents) },
  {
    method: 'post',
    path: '/documents',
    status: 201,
    sample: { body: { type: 'insurance' } },
    handler: storeUpload,
  },
  {
    method: 'get',
    path: '/documents/:id/file',
    contentType: 'application/octet-stream',
    sample: { params: { id: createId(300) } },
    handler: readDocumentFile,
  },
];
