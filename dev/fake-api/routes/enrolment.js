import { CLIENT_ID } from '../fixtureValues.js';

export function createFixtures() {
  return { enrolmentDraft: { clientId: CLIENT_ID, step: 1, answersJson: {}, updatedAt: null } };
}

function mergeDraft({ store: { enrolmentDraft }, body }) {
  return Object.assign(enrolmentDraft, {
    step: body.step ?? enrolmentDraft.step,
    answersJson: { ...enrolmentDraft.answersJson, ...body.answersJson },
    updatedAt: new Date().toISOString(),
  });
}

export const routes = [
  { method: 'get', path: '/enrolment/draft', handler: ({ store }) => store.enrolmentDraft },
  {
    method: 'patch',
    path: '/enrolment/draft',
    sample: { body: { step: 2, answersJson: { firstName: 'Dana' } } },
    handler: mergeDraft,
  },
  {
    method: 'post',
    path: '/enrolment/submit',
    handler: ({ store }) => Object.assign(store.client, { state: 'enrolled_pending' }),
  },
];
