import { listRequiredDocumentTypes } from '../documents/documentTypes.js';

function listRejectedDocumentSteps(summary) {
  return listRequiredDocumentTypes(summary)
    .filter((documentType) => summary.documentsByType[documentType]?.status === 'rejected')
    .map((documentType) => ({
      type: 'replace_document',
      isDone: false,
      documentType,
      rejectReason: summary.documentsByType[documentType].rejectReason,
    }));
}

function createCountedStep(type, { doneCount, totalCount }) {
  return { type, isDone: doneCount === totalCount, doneCount, totalCount };
}

function listDocumentSteps(summary) {
  const rejectedSteps = listRejectedDocumentSteps(summary);
  if (rejectedSteps.length > 0) return rejectedSteps;

  const requiredTypes = listRequiredDocumentTypes(summary);
  const doneCount = requiredTypes.filter((type) => type in summary.documentsByType).length;
  return [createCountedStep('upload_documents', { doneCount, totalCount: requiredTypes.length })];
}

function listStepsBeforeInstallation(summary) {
  const { nextAppointment, training, balanceCents } = summary;
  return [
    { type: 'book_installation', isDone: nextAppointment !== null },
    ...listDocumentSteps(summary),
    ...(training.totalCount > 0 ? [createCountedStep('watch_training', training)] : []),
    { type: 'pay_enrolment_fee', isDone: balanceCents <= 0 },
  ];
}

/** What the client should do next. Only the checklist before installation includes finished steps. */
export function listNextSteps(summary) {
  if (summary.state === 'closed') return [];
  const autopaySteps = summary.isAutopayDeclined ? [{ type: 'fix_autopay', isDone: false }] : [];
  const stateSteps =
    summary.state === 'enrolled_pending'
      ? listStepsBeforeInstallation(summary)
      : listRejectedDocumentSteps(summary);
  return [...autopaySteps, ...stateSteps];
}
