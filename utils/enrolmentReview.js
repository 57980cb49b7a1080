import { DOCUMENT_TYPES, ID_DOCUMENT_TYPES } from '../constants/documentTypes';
import { formatVisitTime } from './appointments';
import { formatDate } from './dates';
import { getDocumentStatus } from './documents';
import { createPersonalDetailsFormSchema } from './personalDetailsForm';
import { formatFullName, formatVehicleName, joinDetails } from './text';
import { vehicleFormSchema } from './vehicleForm';

const INVALID_FORM_SUMMARY = { isComplete: false, text: 'Some details are missing or need a fix' };

/** The `documentTypes` that are missing or rejected. */
export function listOutstandingTypes(documents, documentTypes) {
  return documentTypes.filter((type) =>
    ['missing', 'rejected'].includes(getDocumentStatus(documents, type)),
  );
}

function summarizePersonalDetails(draft, country) {
  const details = createPersonalDetailsFormSchema(country).safeParse(draft).data;
  if (!details) return INVALID_FORM_SUMMARY;
  const identity = joinDetails(formatFullName(details), formatDate(details.dob));
  return { isComplete: true, text: `${identity}\nLicence ${details.licenceNumber}` };
}

function summarizeVehicle(draft) {
  const vehicle = vehicleFormSchema.safeParse(draft).data;
  if (!vehicle) return INVALID_FORM_SUMMARY;
  return { isComplete: true, text: joinDetails(formatVehicleName(vehicle), vehicle.plate) };
}

function summarizeDocuments(documents, documentTypes, completeText) {
  const nouns = listOutstandingTypes(documents, documentTypes).map(
    (type) => DOCUMENT_TYPES[type].noun,
  );
  if (nouns.length > 0) return { isComplete: false, text: `Still needed: ${nouns.join(', ')}` };
  return { isComplete: true, text: completeText };
}

function summarizeAppointment(appointment) {
  if (!appointment) return { isComplete: false, text: 'Choose a centre and a time' };
  return { isComplete: true, text: `${formatVisitTime(appointment)}\n${appointment.centre.name}` };
}

/** Summarizes each step as `{ step, text }`: its answers if complete, or else what it lacks. */
export function reviewEnrolment({ draft, documents, appointment, settings }) {
  const { country, requiredDocumentTypes } = settings;
  const typeCount = requiredDocumentTypes.length;
  const uploadedText = typeCount > 0 ? `${typeCount} of ${typeCount} uploaded` : 'None needed';

  const summaries = [
    { step: 1, ...summarizePersonalDetails(draft, country) },
    { step: 2, ...summarizeVehicle(draft) },
    { step: 3, ...summarizeDocuments(documents, ID_DOCUMENT_TYPES, 'Front and back uploaded') },
    { step: 4, ...summarizeDocuments(documents, requiredDocumentTypes, uploadedText) },
    { step: 5, ...summarizeAppointment(appointment) },
  ];
  return {
    completeSummaries: summaries.filter((summary) => summary.isComplete),
    incompleteSummaries: summaries.filter((summary) => !summary.isComplete),
  };
}
