import { requireRecord } from '../../http/errors.js';
import { PDF_CONTENT_TYPE, renderPdf } from '../../pdf/renderPdf.js';
import { findClient } from '../clients/clients.repository.js';
import { sendEmail } from '../emails/emails.service.js';
import { findPayment, findPaymentDetails } from '../payments/payments.repository.js';
import { getProgramSettings } from '../programSettings/programSettings.service.js';
import { buildReceiptContent, buildReceiptEmail } from './receiptContent.js';

/** Loads what a receipt shows, which excludes the unlock code. */
export async function getReceipt(database, clientId, paymentId) {
  const payment = requireRecord(
    await findPaymentDetails(database, clientId, paymentId),
    `paymentId=${paymentId}`,
  );
  return {
    payment,
    client: await findClient(database, clientId),
    settings: await getProgramSettings(database),
  };
}

export async function renderReceiptFile(receipt) {
  return {
    fileName: `receipt-${receipt.payment.receiptNo}.pdf`,
    bytes: await renderPdf(receipt.settings, buildReceiptContent(receipt)),
  };
}

export async function sendReceiptEmail(dependencies, paymentId) {
  const { database } = dependencies;
  const { clientId } = await findPayment(database, paymentId);
  const receipt = await getReceipt(database, clientId, paymentId);
  const { fileName, bytes } = await renderReceiptFile(receipt);
  await sendEmail(dependencies, {
    to: receipt.client.email,
    ...buildReceiptEmail(receipt),
    attachments: [{ filename: fileName, content: bytes, contentType: PDF_CONTENT_TYPE }],
  });
}
