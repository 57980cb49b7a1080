import { sendReceiptEmail } from './receipts.service.js';

export const receiptsJobs = [
  {
    name: 'send_receipt_email',
    handler: ({ paymentId }, dependencies) => sendReceiptEmail(dependencies, paymentId),
  },
];
