import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import { formatVehicleName } from '../../src/features/vehicles/vehicleNames.js';
import { FONT_PATHS } from '../../src/pdf/pdfStyles.js';
import { addMonths, formatDate, getLocalDate } from '../../src/utils/dates.js';

const PAPER_DESCRIPTIONS = {
  court_order: ({ licenceNumber }, issueDate) => ({
    issuer: 'Example County General District Court',
    title: 'Order to install a speed assist device',
    fields: {
      'Case number': `GT-${licenceNumber.slice(-6)}`,
      'Licence number': licenceNumber,
      Entered: formatDate(issueDate),
      Condition: 'To drive only a vehicle that has an approved speed assist device.',
    },
  }),
  insurance: ({ vehicle }, issueDate) => ({
    issuer: 'Blue Heron Mutual Insurance',
    title: 'Insurance identification card',
    fields: {
      'Policy number': `BH-${vehicle.vin.slice(-6)}`,
      Effective: formatDate(issueDate),
      Expires: formatDate(addMonths(issueDate, 12)),
    },
  }),
  registration: ({ vehicle }, issueDate) => ({
    issuer: 'Department of Motor Vehicles',
    title: 'Vehicle registration card',
    fields: { Plate: vehicle.plate, Expires: formatDate(addMonths(issueDate, 24)) },
  }),
};

/** Resolves to a one-page specimen PDF that names `client` and their vehicle. */
export function renderPaperDocument(type, client) {
  const { firstName, lastName, vehicle } = client;
  const issueDate = addMonths(getLocalDate(client.createdAt, 'utc'), -1);
  const { issuer, title, fields } = PAPER_DESCRIPTIONS[type](client, issueDate);
  const ownerFields = {
    Name: `${firstName} ${lastName}`,
    Vehicle: formatVehicleName(vehicle),
    VIN: vehicle.vin,
  };

  const pdf = new PDFDocument({ size: 'LETTER', font: FONT_PATHS.regular });
  pdf.fontSize(11).text(issuer.toUpperCase()).fontSize(22).text(title).moveDown();
  for (const [label, value] of Object.entries({ ...ownerFields, ...fields })) {
    pdf.fontSize(9).fillColor('gray').text(label);
    pdf.fontSize(13).fillColor('black').text(value).moveDown();
  }
  pdf.fontSize(9).fillColor('gray').text('Specimen. Not a real document.').end();
  return buffer(pdf);
}
