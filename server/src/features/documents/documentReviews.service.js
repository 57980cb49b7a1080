import { ConflictError, requireRecord } from '../../http/errors.js';
import { lockAccount } from '../ledger/ledger.service.js';
import { DEEP_LINKS } from '../notifications/deepLinks.js';
import { createNotification } from '../notifications/notifications.service.js';
import {
  findNewestDocumentId,
  findStoredDocument,
  updateDocumentReview,
} from './documents.repository.js';

// `titleName` appears in pushes and email subjects, so it never mentions a court.
const DOCUMENT_NAMES = {
  id_front: { titleName: 'Your ID', bodyName: 'the front of your ID' },
  id_back: { titleName: 'Your ID', bodyName: 'the back of your ID' },
  court_order: { titleName: 'A document', bodyName: 'your court order or DMV notice' },
  insurance: { titleName: 'Insurance', bodyName: 'your proof of insurance' },
  registration: { titleName: 'Registration', bodyName: 'your vehicle registration' },
  other: { titleName: 'A document', bodyName: 'the extra document you sent' },
};

function describeReview({ type, status, rejectReason }) {
  const { titleName, bodyName } = DOCUMENT_NAMES[type];
  if (status === 'approved') {
    return { title: 'Document approved', body: `We checked and accepted ${bodyName}.` };
  }
  return {
    title: `${titleName} needs another upload`,
    body: `We couldn't accept ${bodyName}. ${rejectReason}`,
    isEmailed: true,
  };
}

export async function getStoredDocument(database, documentId) {
  return requireRecord(await findStoredDocument(database, documentId), `documentId=${documentId}`);
}

/**
 * Sets or corrects a document's review, and notifies the client. A repeated review has no effect.
 * @param {{ status: 'approved' | 'rejected', rejectReason: string | null }} review
 */
export async function reviewDocument(database, documentId, review) {
  const { clientId } = await getStoredDocument(database, documentId);

  return database.runTransaction(async (transaction) => {
    await lockAccount(transaction, clientId);
    // An upload may have replaced the document before the lock was acquired.
    const { storageKey, ...document } = await getStoredDocument(transaction, documentId);
    if (document.status === review.status && document.rejectReason === review.rejectReason) {
      return document;
    }
    const newestId = await findNewestDocumentId(transaction, document);
    if (document.type !== 'other' && newestId !== documentId) {
      const detail = `documentId=${documentId} is older than documentId=${newestId}`;
      throw new ConflictError('DOCUMENT_SUPERSEDED', detail);
    }

    const reviewedDocument = await updateDocumentReview(transaction, documentId, review);
    await createNotification(transaction, {
      clientId,
      kind: 'document',
      deepLink: DEEP_LINKS.documents,
      ...describeReview(reviewedDocument),
    });
    return reviewedDocument;
  });
}
