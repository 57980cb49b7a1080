import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createClient, PERSONAL_DETAILS } from '../factories/clients.js';
import { createProspectReadyToSubmit } from '../factories/enrolment.js';
import { createStaff } from '../factories/staff.js';
import { requestAs } from '../support/api.js';
import { listNotifications } from '../support/queries.js';

function patchProfile(client, details) {
  return requestAs(client).patch('/me').send(details);
}

async function patchAsStaff(client, details) {
  return requestAs(await createStaff())
    .patch(`/staff/clients/${client.id}`)
    .send(details);
}

describe('PATCH /me', () => {
  it.each(['installed', 'closed'])('updates only the given fields in state %s', async (state) => {
    const client = await createClient({ state });

    await patchProfile(client, { city: 'Reston' });

    const { body } = await requestAs(client).get('/me');
    expect(body).toMatchObject({ ...PERSONAL_DETAILS, city: 'Reston' });
  });

  it('stores HTML, quotes and emoji as text', async () => {
    const addressLine = `<b>12 O'Neil "Court"</b> 🏠`;

    const { body } = await patchProfile(await createClient(), { addressLine });

    expect(body.addressLine).toBe(addressLine);
  });

  it("keeps a prospect's change through submission", async () => {
    const client = await createProspectReadyToSubmit();
    await patchProfile(client, { phone: '+12025550188' });

    const { body } = await requestAs(client).post('/enrolment/submit');

    expect(body.phone).toBe('+12025550188');
  });

  it.each([
    { firstName: 'Ana' },
    { dob: '1990-02-21' },
    { licenceNumber: 'A1' },
    { email: 'ana@example.org' },
    { phone: '555-0142' },
    { city: ' ' },
  ])('refuses %j', async (details) => {
    const { body } = await patchProfile(await createClient(), details);

    expect(body.code).toBe('VALIDATION_FAILED');
  });
});

describe('PATCH /staff/clients/:id', () => {
  it('corrects the name, date of birth and licence number', async () => {
    const details = { lastName: 'Reyes', dob: '1990-02-21', licenceNumber: 'B20417733' };

    const { body } = await patchAsStaff(await createClient(), details);

    expect(body).toMatchObject({ ...PERSONAL_DETAILS, ...details });
  });

  it('notifies the client', async () => {
    const client = await createClient();

    await patchAsStaff(client, { lastName: 'Reyes' });

    expect(await listNotifications(client)).toMatchObject([{ deepLink: 'pacewell://profile' }]);
  });

  it('revokes the sessions when the email changes', async () => {
    const client = await createClient();

    await patchAsStaff(client, { email: 'ana@example.org' });

    expect((await requestAs(client).get('/me')).status).toBe(401);
  });

  it('keeps the sessions when the email is sent unchanged', async () => {
    const client = await createClient();

    await patchAsStaff(client, { email: client.email, city: 'Reston' });

    expect((await requestAs(client).get('/me')).status).toBe(200);
  });

  it("refuses another client's email", async () => {
    const { email } = await createClient();

    const { body } = await patchAsStaff(await createClient(), { email });

    expect(body.code).toBe('EMAIL_IN_USE');
  });

  it('refuses an empty correction', async () => {
    const { body } = await patchAsStaff(await createClient(), {});

    expect(body.code).toBe('VALIDATION_FAILED');
  });

  it('replies 404 for an unknown client', async () => {
    const { status } = await patchAsStaff({ id: randomUUID() }, { city: 'Reston' });

    expect(status).toBe(404);
  });
});
