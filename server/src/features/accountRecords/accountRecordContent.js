import { createDetailSection } from '../../pdf/pdfSection.js';
import { formatDate, formatLocalDate, formatTimestamp } from '../../utils/dates.js';
import { formatCents } from '../../utils/money.js';
import { formatAddress, formatFullName } from '../clients/clientFormatting.js';
import {
  buildAppointmentsSection,
  buildCreditsSection,
  buildPaymentsSection,
  buildTermSection,
  buildTrainingSection,
  buildVehiclesSection,
} from './historySections.js';

const STATE_LABELS = {
  enrolled_pending: 'Awaiting installation',
  installed: 'Active',
  suspended: 'Suspended',
  closed: 'Closed',
};
const PAYMENT_STANDINGS = {
  good: { value: 'Up to date', variant: 'success' },
  overdue: { value: 'Overdue', variant: 'danger' },
};

/** `AR-000042` */
export function formatRecordNo({ sequenceNumber }) {
  return `AR-${String(sequenceNumber).padStart(6, '0')}`;
}

function describeFirstInstallation(devices, timeZone) {
  const instants = devices.map((device) => device.installedAt).filter(Boolean);
  return instants.length > 0
    ? formatLocalDate(new Date(Math.min(...instants)), timeZone)
    : 'Not yet';
}

function describeTermEnd({ status, endDate }) {
  if (status === 'not_set') return 'Not on record';
  return endDate ? formatDate(endDate) : 'No end date';
}

function listHighlights({ settings, client, account, devices, term }) {
  return [
    { label: 'Account', value: STATE_LABELS[client.state] },
    { label: 'First installation', value: describeFirstInstallation(devices, settings.timeZone) },
    { label: 'Expected end of term', value: describeTermEnd(term) },
    { label: 'Payment standing', ...PAYMENT_STANDINGS[account.compliance] },
  ];
}

function describeBalance({ balanceCents, pastDueCents, nextDueDate, compliance, currency }) {
  const amount = formatCents(Math.abs(balanceCents), currency);
  if (balanceCents < 0) return `${amount} in credit`;
  if (balanceCents === 0) return 'Nothing is owed';
  const dueDate = formatDate(nextDueDate);
  return compliance === 'overdue'
    ? `${amount}, of which ${formatCents(pastDueCents, currency)} is past due (since ${dueDate})`
    : `${amount}, next due ${dueDate}`;
}

function buildClientSection({ settings, client, account, importedAt }) {
  return createDetailSection({
    title: 'Client',
    details: [
      { label: 'Name', value: formatFullName(client) },
      { label: 'Date of birth', value: formatDate(client.dob) },
      { label: 'Licence number', value: client.licenceNumber },
      { label: 'Address', value: formatAddress(client) },
      { label: 'Account balance', value: describeBalance(account) },
    ],
    note:
      importedAt &&
      `This account moved from an earlier system on ${formatLocalDate(importedAt, settings.timeZone)}. Earlier payments, appointments and training are not listed.`,
  });
}

/** @returns {import('../../pdf/renderPdf.js').PdfContent} */
export function buildAccountRecordContent(snapshot, record, verificationUrl) {
  const { name: programName, timeZone } = snapshot.settings;
  const clientName = formatFullName(snapshot.client);
  return {
    title: 'Account record',
    reference: { label: 'Record no.', value: formatRecordNo(record) },
    clientName,
    introduction: `This is the speed assist device account of ${clientName} with ${programName}, as of ${formatTimestamp(record.createdAt, timeZone)}. It states the program's records and is not a finding of legal compliance.`,
    highlights: listHighlights(snapshot),
    linkPanel: {
      title: 'Check that this copy is genuine',
      text: `Scan the code or open the link to get the original from the program's server, and compare the two. The link works until ${formatLocalDate(record.expiresAt, timeZone)}.`,
      url: verificationUrl,
    },
    sections: [
      buildClientSection(snapshot),
      buildVehiclesSection(snapshot),
      buildTermSection(snapshot),
      buildTrainingSection(snapshot),
      buildAppointmentsSection(snapshot),
      buildPaymentsSection(snapshot),
      ...(snapshot.credits.length > 0 ? [buildCreditsSection(snapshot)] : []),
    ],
  };
}
