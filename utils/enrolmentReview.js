import { DOCUMENT_TYPES, ID_DOCUMENT_TYPES } from '../constants/documentTypes';
import { formatVisitTime } from './appointments';
import { formatDate } from './dates';
import { getDocumentStatus } from './documents';
import { createPersonalDetailsFormSchema } from './personalDetailsForm';
import { formatFullName, formatVehicleName, joinDetails } from './text';
import { vehicleFormSchema } from './vehicleForm';

const FIELD_NOUNS = {
  firstName: 'first name',
  lastName: 'last name',
  dob: 'date of birth',
  licenceNumber: 'licence number',
  phone: 'mobile number',
  addressLine: 'street address',
  city: 'city',
  region: 'state',
  postalCode: 'postcode',
  make: 'make',
  model: 'model',
  year: 'year',
  plate: 'plate',
  vin: 'VIN',
};

/** The `documentTypes` that are missing or rejected, and have no upload in progress. */
export function listNeededTypes(documentTypes, { documents, uploads }) {
  return documentTypes.filter(
    (type) =>
      ['missing', 'rejected'].includes(getDocumentStatus(documents, type)) &&
      !isUploading(uploads, type),
  );
}

function isUploading(uploads, type) {
  return uploads.some((upload) => upload.type === type && !upload.error);
}

function summarizeForm(schema, draft, describeValues) {
  const { data: values, error } = schema.safeParse(draft);
  if (values) return { isComplete: true, text: describeValues(values) };

  const fieldNames = Object.keys(schema.shape);
  if (!fieldNames.some((name) => draft[name])) return { isComplete: false, text: 'Not started' };
  const nouns = fieldNames
    .filter((name) => error.issues.some(({ path }) => path[0] === name))
    .map((name) => FIELD_NOUNS[name]);
  return { isComplete: false, text: `Add or fix: ${nouns.join(', ')}` };
}

function describePersonalDetails(details) {
  const identity = joinDetails(formatFullName(details), formatDate(details.dob));
  return `${identity}\nLicence ${details.licenceNumber}`;
}

function describeVehicle(vehicle) {
  return joinDetails(formatVehicleName(vehicle), vehicle.plate);
}

function summarizeDocuments(documentTypes, { documents, uploads }, completeText) {
  const nouns = listNeededTypes(documentTypes, { documents, uploads }).map(
    (type) => DOCUMENT_TYPES[type].noun,
  );
  if (nouns.length > 0) return { isComplete: false, text: `Still needed: ${nouns.join(', ')}` };
  if (documentTypes.some((type) => isUploading(uploads, type))) {
    return { isComplete: false, text: 'Still uploading. Keep the app open.' };
  }
  return { isComplete: true, text: completeText };
}

function summarizeAppointment(appointment) {
  if (!appointment) return { isComplete: false, text: 'Choose a centre and a time' };
  return { isComplete: true, text: `${formatVisitTime(appointment)}\n${appointment.centre.name}` };
}

/** Summarizes each step as `{ step, text }`: its answers if complete, or else what it lacks. */
export function reviewEnrolment({ draft, documents, uploads, appointment, settings }) {
  const { country, requiredDocumentTypes } = settings;
  const typeCount = requiredDocumentTypes.length;
  const uploadedText = typeCount > 0 ? `${typeCount} of ${typeCount} uploaded` : 'None needed';
  const personalDetailsSchema = createPersonalDetailsFormSchema(country);
  const documentState = { documents, uploads };

  const summaries = [
    { step: 1, ...summarizeForm(personalDetailsSchema, draft, describePersonalDetails) },
    { step: 2, ...summarizeForm(vehicleFormSchema, draft, describeVehicle) },
    { step: 3, ...summarizeDocuments(ID_DOCUMENT_TYPES, documentState, 'Front and back uploaded') },
    { step: 4, ...summarizeDocuments(requiredDocumentTypes, documentState, uploadedText) },
    { step: 5, ...summarizeAppointment(appointment) },
  ];
  return {
    completeSummaries: summaries.filter((summary) => summary.isComplete),
    incompleteSummaries: summaries.filter((summary) => !summary.isComplete),
  };
}
