import { consumeRateLimit } from '../../http/rateLimits.js';
import { idParamsSchema } from '../../http/schemas.js';
import { PDF_CONTENT_TYPE } from '../../pdf/renderPdf.js';
import { getReceipt, renderReceiptFile } from './receipts.service.js';

// Each request renders a PDF, which costs far more CPU time than any other read.
const DOWNLOAD_LIMIT = { name: 'receipt_download', maxCount: 15, windowSeconds: 60 };

export const receiptsRoutes = [
  {
    method: 'get',
    path: '/payments/:id/receipt',
    operationId: 'getPaymentReceipt',
    summary: 'Download the receipt of a payment in any status',
    access: 'client',
    params: idParamsSchema,
    responseTypes: [PDF_CONTENT_TYPE],
    errors: { 429: ['RATE_LIMITED'] },
    async handler({ client, params, response }, { database }) {
      await consumeRateLimit(database, DOWNLOAD_LIMIT, client.id);
      const receipt = await getReceipt(database, client.id, params.id);
      const { fileName, bytes } = await renderReceiptFile(receipt);
      response.attachment(fileName).send(bytes);
    },
  },
];
