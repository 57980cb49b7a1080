import { createDetailSection } from '../../pdf/pdfSection.js';
import { formatTimestamp } from '../../utils/dates.js';
import { formatCents } from '../../utils/money.js';
import { formatAddress, formatFullName, formatGreeting } from '../clients/clientFormatting.js';
import { formatCardLabel } from '../paymentMethods/cards.js';

export const PURPOSE_LABELS = {
  balance: 'Account balance',
  enrolment: 'Enrolment fee',
  unlock: 'Unlock code',
};

// Only a payment that was collected has a document that is titled "receipt".
const STATUS_WORDING = {
  succeeded: {
    title: 'Payment receipt',
    label: 'Paid',
    variant: 'success',
    message: 'Thank you. We received this payment.',
  },
  refunded: {
    title: 'Refund receipt',
    label: 'Refunded',
    message: 'This payment was refunded in full. Your bank can take up to 10 days to show it.',
  },
  pending: {
    title: 'Pending payment',
    label: 'Pending',
    variant: 'warning',
    message: 'The bank has not confirmed this payment yet. This is not proof of payment.',
  },
  failed: {
    title: 'Failed payment',
    label: 'Not paid',
    variant: 'danger',
    message: 'This payment did not go through. This is not proof of payment.',
  },
};

function formatBalance(balanceCents, currency) {
  const amount = formatCents(Math.abs(balanceCents), currency);
  return balanceCents < 0 ? `${amount} credit` : amount;
}

function listPaymentDetails(payment, { currency, timeZone }) {
  const { isAutopay, balanceAfterCents } = payment;
  const details = [
    { label: 'Date', value: formatTimestamp(payment.createdAt, timeZone) },
    { label: 'For', value: PURPOSE_LABELS[payment.purpose] },
    { label: 'Card', value: `${formatCardLabel(payment.card)}${isAutopay ? ', by autopay' : ''}` },
    { label: 'Amount', value: formatCents(payment.amountCents, currency) },
  ];
  if (payment.status === 'succeeded' && balanceAfterCents !== null) {
    details.push({ label: 'Balance after', value: formatBalance(balanceAfterCents, currency) });
  }
  if (payment.refundStatus === 'pending') details.push({ label: 'Refund', value: 'In progress' });
  return details;
}

/** @returns {import('../../pdf/renderPdf.js').PdfContent} */
export function buildReceiptContent({ settings, client, payment }) {
  const { title, label, variant, message } = STATUS_WORDING[payment.status];
  const clientName = formatFullName(client);
  return {
    title,
    reference: { label: 'Receipt no.', value: payment.receiptNo },
    clientName,
    introduction: message,
    highlights: [
      { label: 'Amount', value: formatCents(payment.amountCents, settings.currency) },
      { label: 'Status', value: label, variant },
    ],
    sections: [
      createDetailSection({ title: 'Payment', details: listPaymentDetails(payment, settings) }),
      createDetailSection({
        title: 'Client',
        details: [
          { label: 'Name', value: clientName },
          { label: 'Address', value: formatAddress(client) },
          { label: 'Email', value: client.email },
        ],
        note: `Issued on ${formatTimestamp(new Date(), settings.timeZone)}.`,
      }),
    ],
  };
}

/** @returns {import('../emails/emails.layout.js').EmailContent} */
export function buildReceiptEmail({ settings, client, payment }) {
  const { title, message } = STATUS_WORDING[payment.status];
  return {
    subject: `Your ${title.toLowerCase()}`,
    paragraphs: [formatGreeting(client), message],
    details: [
      { label: 'Receipt no.', value: payment.receiptNo },
      ...listPaymentDetails(payment, settings),
    ],
    footnote: 'A PDF copy is attached for your records.',
  };
}
