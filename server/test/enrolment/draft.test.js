import { expect, it } from 'vitest';
import { createClient } from '../factories/clients.js';
import { createDraft } from '../factories/enrolment.js';
import { requestAs } from '../support/api.js';

const createProspect = () => createClient({ state: 'prospect' });

function patchDraft(client, changes) {
  return requestAs(client).patch('/enrolment/draft').send(changes);
}

async function getDraft(client) {
  return (await requestAs(client).get('/enrolment/draft')).body;
}

it("starts empty at step 1, whatever other clients' drafts hold", async () => {
  await createDraft(await createProspect());
  const client = await createProspect();

  expect(await getDraft(client)).toEqual({
    clientId: client.id,
    step: 1,
    answersJson: {},
    updatedAt: null,
  });
});

it('stores incomplete answers as typed', async () => {
  const client = await createProspect();
  const answersJson = { phone: '(703) 55', vin: '1hg cm', year: '20', city: '' };

  await patchDraft(client, { answersJson });

  expect((await getDraft(client)).answersJson).toEqual(answersJson);
});

it('keeps the answers and the step that a change omits', async () => {
  const client = await createProspect();
  await patchDraft(client, { step: 2, answersJson: { firstName: 'Ana', make: 'Kia' } });

  const { body } = await patchDraft(client, { answersJson: { make: 'Ford' } });

  expect(body).toMatchObject({ step: 2, answersJson: { firstName: 'Ana', make: 'Ford' } });
});

it('merges concurrent changes from two phones', async () => {
  const client = await createProspect();

  await Promise.all([
    patchDraft(client, { answersJson: { firstName: 'Ana' } }),
    patchDraft(client, { answersJson: { make: 'Kia' } }),
  ]);

  expect((await getDraft(client)).answersJson).toEqual({ firstName: 'Ana', make: 'Kia' });
});

it('copies only valid personal answers to the profile', async () => {
  const client = await createProspect();

  await patchDraft(client, {
    answersJson: { firstName: 'Ana', phone: '703.555.0142', dob: '1990-02-31' },
  });

  const { body } = await requestAs(client).get('/me');
  expect(body).toMatchObject({ firstName: 'Ana', phone: '+17035550142', dob: null });
});

it('reports the completed steps on Home', async () => {
  const client = await createProspect();
  await createDraft(client, { lastName: '' });

  const { body } = await requestAs(client).get('/home');

  expect(body.completedEnrolmentSteps).toEqual([2]);
});

it('refuses a change after submission', async () => {
  const client = await createClient({ state: 'enrolled_pending' });

  const { body } = await patchDraft(client, { answersJson: { firstName: 'Ana' } });

  expect(body.code).toBe('STATE_NOT_ALLOWED');
});

it.each([
  ['step 6', { step: 6 }],
  ['a NUL character', { answersJson: { city: 'a\0b' } }],
  ['an answer of 201 characters', { answersJson: { city: 'a'.repeat(201) } }],
  ['an answer that is not text', { answersJson: { year: 2021 } }],
])('refuses %s', async (description, changes) => {
  const { body } = await patchDraft(await createProspect(), changes);

  expect(body.code).toBe('VALIDATION_FAILED');
});
