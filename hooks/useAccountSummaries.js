import { getDocumentStatus, listRequiredDocumentTypes } from '../utils/documents';
import { getGaugeReading } from '../utils/programTerm';
import { formatCount, formatVehicleName } from '../utils/text';
import { useDocuments } from './useDocuments';
import { useProgramSettings } from './useProgramSettings';
import { useProgramTerm } from './useProgramTerm';
import { useVehicles } from './useVehicles';

function summarizeTerm(term) {
  const { value, caption } = getGaugeReading(term);
  return value ? `${value} ${caption}` : caption;
}

function summarizeVehicles(vehicles) {
  if (vehicles.length === 0) return 'None yet';
  return vehicles.length === 1
    ? formatVehicleName(vehicles[0])
    : formatCount(vehicles.length, 'vehicle');
}

function summarizeDocuments(documents, settings) {
  const statuses = listRequiredDocumentTypes(settings).map((type) =>
    getDocumentStatus(documents, type),
  );
  const neededCount = statuses.filter((status) => ['missing', 'rejected'].includes(status)).length;
  if (neededCount > 0) return `${neededCount} to upload`;
  return statuses.includes('uploaded') ? 'In review' : 'All approved';
}

/** One line about each record on the Account tab, or undefined until its data has loaded. */
export function useAccountSummaries() {
  const term = useProgramTerm().data;
  const vehicles = useVehicles().data;
  const documents = useDocuments().data;
  const settings = useProgramSettings().data;

  return {
    program: term && summarizeTerm(term),
    vehicles: vehicles && summarizeVehicles(vehicles),
    documents: documents && settings && summarizeDocuments(documents, settings),
  };
}
