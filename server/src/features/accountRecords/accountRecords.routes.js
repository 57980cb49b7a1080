import { z } from 'zod';
import { renderHtmlPage } from '../../http/htmlPage.js';
import { idParamsSchema } from '../../http/schemas.js';
import { sendFile } from '../../http/sendFile.js';
import { PDF_CONTENT_TYPE } from '../../pdf/renderPdf.js';
import { formatPhoneNumber } from '../../utils/phoneNumbers.js';
import { PAYMENT_STATES } from '../clients/clientStates.js';
import { getProgramSettings } from '../programSettings/programSettings.service.js';
import { accountRecordSchema } from './accountRecords.schemas.js';
import {
  createAccountRecord,
  openRecordFile,
  openRecordFileByToken,
  RECORD_LIFETIME_DAYS,
} from './accountRecords.service.js';

function renderInvalidLinkPage({ name, supportPhone }) {
  return renderHtmlPage({
    programName: name,
    tag: { label: 'Not verified', variant: 'warning' },
    title: 'This link has expired or is not valid',
    paragraphs: [
      `An account record can be checked for ${RECORD_LIFETIME_DAYS} days after it is issued.`,
    ],
    steps: [
      'If you typed the link, check each character. Capital letters matter.',
      'If the date beside the link has passed, ask the driver for a new record.',
      `To confirm a record another way, call ${formatPhoneNumber(supportPhone)}.`,
    ],
  });
}

export const accountRecordsRoutes = [
  {
    method: 'post',
    path: '/account-records',
    operationId: 'createAccountRecord',
    summary: 'Create a verifiable PDF of the account',
    access: 'client',
    allowedStates: PAYMENT_STATES,
    status: 201,
    response: accountRecordSchema,
    errors: { 429: ['RATE_LIMITED'] },
    handler: ({ client }, dependencies) => createAccountRecord(dependencies, client.id),
  },
  {
    method: 'get',
    path: '/account-records/:id/file',
    operationId: 'getAccountRecordFile',
    summary: 'Download an account record',
    access: 'client',
    params: idParamsSchema,
    responseTypes: [PDF_CONTENT_TYPE],
    handler: async ({ client, params, response }, dependencies) =>
      sendFile(response, await openRecordFile(dependencies, client.id, params.id)),
  },
  {
    method: 'get',
    path: '/verify/:token',
    operationId: 'verifyAccountRecord',
    summary: 'Get the original of an account record, by the link that is printed on it',
    description: 'An unknown or expired token gets an HTML page with status 404.',
    access: 'public',
    params: z.object({ token: z.string().max(200) }),
    responseTypes: [PDF_CONTENT_TYPE],
    async handler({ params, response }, dependencies) {
      response.set('X-Robots-Tag', 'noindex');
      const file = await openRecordFileByToken(dependencies, params.token);
      if (file) {
        await sendFile(response, file);
        return;
      }
      const settings = await getProgramSettings(dependencies.database);
      response.status(404).send(renderInvalidLinkPage(settings));
    },
  },
];
