import { formatDate, formatLocalDate, formatTimestamp, hasPassed } from '../../utils/dates.js';
import { formatCents } from '../../utils/money.js';
import { formatCardLabel } from '../paymentMethods/cards.js';
import { PURPOSE_LABELS } from '../receipts/receiptContent.js';
import { formatVehicleName } from '../vehicles/vehicleNames.js';

const SERVICE_LABELS = { installation: 'Installation', repair: 'Repair', removal: 'Removal' };
const APPOINTMENT_STATUS_LABELS = {
  booked: 'Booked',
  checked_in: 'Checked in',
  completed: 'Completed',
  cancelled: 'Cancelled',
  no_show: 'Missed',
};

export function buildVehiclesSection({ settings: { timeZone }, vehicles, devices }) {
  function listVehicleRows(vehicle) {
    const description = `${formatVehicleName(vehicle)}, plate ${vehicle.plate}\nVIN ${vehicle.vin}`;
    const installedDevices = devices.filter(
      (device) => device.vehicleId === vehicle.id && device.installedAt,
    );
    if (installedDevices.length === 0) return [[description, 'None', 'Not installed', '']];
    return installedDevices.map(({ serial, installedAt, removedAt }) => [
      description,
      serial,
      formatLocalDate(installedAt, timeZone),
      removedAt ? formatLocalDate(removedAt, timeZone) : 'Still installed',
    ]);
  }

  return {
    title: 'Vehicles and devices',
    columns: [
      { label: 'Vehicle', weight: 3 },
      { label: 'Device serial', weight: 1.2 },
      { label: 'Installed', weight: 1 },
      { label: 'Removed', weight: 1, align: 'right' },
    ],
    rows: vehicles.flatMap(listVehicleRows),
    emptyText: 'No vehicle is on record.',
  };
}

export function buildTermSection({ settings, term }) {
  return {
    title: 'Program term',
    columns: [
      { label: 'Recorded', weight: 1 },
      { label: 'Change and reason', weight: 3.2 },
      { label: 'Start', weight: 1 },
      { label: 'Expected end', weight: 1, align: 'right' },
    ],
    rows: term.changes
      .toReversed()
      .map((change) => [
        formatLocalDate(change.createdAt, settings.timeZone),
        `${change.summary}. ${change.reason.replace(/\s+/g, ' ')}`,
        formatDate(change.startDate),
        change.endDate ? formatDate(change.endDate) : 'No end date',
      ]),
    emptyText: 'No term is on record.',
    note: 'The last row is the current term. The court or DMV decides the final date.',
  };
}

export function buildPaymentsSection({ settings: { timeZone, currency }, payments, term }) {
  return {
    title: 'Card payments',
    columns: [
      { label: 'Date', weight: 1.05 },
      { label: 'Receipt no.', weight: 1.45 },
      { label: 'For', weight: 1.2 },
      { label: 'Card', weight: 1.75 },
      { label: 'Status', weight: 0.75 },
      { label: 'Amount', weight: 1, align: 'right' },
    ],
    rows: payments.map((payment) => [
      formatLocalDate(payment.createdAt, timeZone),
      payment.receiptNo,
      PURPOSE_LABELS[payment.purpose],
      formatCardLabel(payment),
      payment.status === 'refunded' ? 'Refunded' : 'Paid',
      formatCents(payment.amountCents, currency),
    ]),
    totalRow: ['Total paid', '', '', '', '', formatCents(term.costs.paidCents, currency)],
    emptyText: 'No card payment is on record.',
    note: 'The total excludes refunded payments. Declined and pending payments are not listed.',
  };
}

export function buildCreditsSection({ settings: { timeZone, currency }, credits, term }) {
  return {
    title: 'Other payments and credits',
    columns: [
      { label: 'Date', weight: 1 },
      { label: 'Description', weight: 4.2 },
      { label: 'Amount', weight: 1, align: 'right' },
    ],
    rows: credits.map((credit) => [
      formatLocalDate(credit.createdAt, timeZone),
      credit.description.replace(/\s+/g, ' '),
      formatCents(credit.amountCents, currency),
    ]),
    totalRow: ['Total', '', formatCents(term.costs.creditedCents, currency)],
  };
}

function describeAppointmentStatus({ status, endsAt }) {
  const isUnresolved = status === 'booked' && hasPassed(endsAt);
  return isUnresolved ? 'Not recorded' : APPOINTMENT_STATUS_LABELS[status];
}

export function buildAppointmentsSection({ appointments }) {
  return {
    title: 'Appointments',
    columns: [
      { label: 'Date and time', weight: 2 },
      { label: 'Service centre', weight: 2.2 },
      { label: 'Service', weight: 1 },
      { label: 'Outcome', weight: 1, align: 'right' },
    ],
    rows: appointments.map((appointment) => [
      formatTimestamp(appointment.startsAt, appointment.timeZone),
      appointment.centreName,
      SERVICE_LABELS[appointment.service],
      describeAppointmentStatus(appointment),
    ]),
    emptyText: 'No appointment is on record.',
  };
}

export function buildTrainingSection({ settings, training }) {
  return {
    title: 'Training',
    columns: [
      { label: 'Video', weight: 4.3 },
      { label: 'Required', weight: 1 },
      { label: 'Completed', weight: 1, align: 'right' },
    ],
    rows: training.map(({ title, required, completedAt }) => [
      title,
      required ? 'Yes' : 'No',
      completedAt ? formatLocalDate(completedAt, settings.timeZone) : 'Not yet',
    ]),
    emptyText: 'The program requires no training videos.',
  };
}
