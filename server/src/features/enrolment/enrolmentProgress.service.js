import { ID_DOCUMENT_TYPES } from '../documents/documentTypes.js';
import { findEnrolmentProgress } from './enrolment.repository.js';
import {
  areAllFieldsValid,
  parsePersonalAnswers,
  parseVehicleAnswers,
} from './enrolmentAnswers.js';

const STEPS = [1, 2, 3, 4, 5];

/** Resolves to the prospect's parsed answers, and the steps that are and are not complete. */
export async function evaluateEnrolment(database, clientId) {
  const progress = await findEnrolmentProgress(database, clientId);
  const personalDetails = parsePersonalAnswers(progress.answers, progress);
  const vehicle = parseVehicleAnswers(progress.answers);
  const isProvided = (documentType) => progress.providedDocumentTypes.includes(documentType);

  const isCompleteByStep = {
    1: areAllFieldsValid(personalDetails),
    2: areAllFieldsValid(vehicle),
    3: ID_DOCUMENT_TYPES.every(isProvided),
    4: progress.requiredDocumentTypes.every(isProvided),
    5: progress.hasUpcomingAppointment,
  };
  return {
    personalDetails,
    vehicle,
    completedSteps: STEPS.filter((step) => isCompleteByStep[step]),
    incompleteSteps: STEPS.filter((step) => !isCompleteByStep[step]),
  };
}

/** Resolves to the numbers, from 1 to 5, of the wizard steps that the prospect has completed. */
export async function listCompletedSteps(database, clientId) {
  return (await evaluateEnrolment(database, clientId)).completedSteps;
}
