import { clientSchema } from '../clients/clients.schemas.js';
import { draftChangesSchema, draftSchema } from './enrolment.schemas.js';
import { getDraft, submitEnrolment, updateDraft } from './enrolment.service.js';

export const enrolmentRoutes = [
  {
    method: 'get',
    path: '/enrolment/draft',
    operationId: 'getEnrolmentDraft',
    summary: 'Read the enrolment draft',
    description: 'The draft is empty before its first change and after submission.',
    access: 'client',
    response: draftSchema,
    handler: ({ client }, { database }) => getDraft(database, client.id),
  },
  {
    method: 'patch',
    path: '/enrolment/draft',
    operationId: 'updateEnrolmentDraft',
    summary: 'Merge changed answers into the enrolment draft',
    access: 'client',
    allowedStates: ['prospect'],
    body: draftChangesSchema,
    response: draftSchema,
    handler: ({ client, body }, { database }) => updateDraft(database, client.id, body),
  },
  {
    method: 'post',
    path: '/enrolment/submit',
    operationId: 'submitEnrolment',
    summary: 'Submit the enrolment',
    description: 'Safe to repeat. ENROLMENT_INCOMPLETE lists the `incompleteSteps`, from 1 to 5.',
    access: 'client',
    response: clientSchema,
    errors: { 422: ['ENROLMENT_INCOMPLETE'] },
    handler: ({ client }, { database }) => submitEnrolment(database, client.id),
  },
];
