import { expect, it } from 'vitest';
import { refreshAppointments } from '../../dev/seed/seedAppointments.js';
import { TEST_LOGINS } from '../../dev/seed/testLogins.js';
import { createCentre } from '../factories/centres.js';
import { createClient } from '../factories/clients.js';
import { requestAs } from '../support/api.js';
import { listRows } from '../support/queries.js';
import { database, setTime } from '../support/testServer.js';

async function createCheckInLogin(state) {
  await createCentre();
  return createClient({ email: TEST_LOGINS.checkin.client.email, state });
}

it('leaves the check-in login one appointment, 30 minutes after the last start', async () => {
  const client = await createCheckInLogin('enrolled_pending');
  await refreshAppointments(database);
  setTime('2027-01-11T15:10:00Z');

  await refreshAppointments(database);

  expect((await requestAs(client).get('/appointments')).body.items).toMatchObject([
    { status: 'booked', startsAt: '2027-01-11T10:40:00-05:00' },
  ]);
});

it('books nothing for the check-in login once it is installed', async () => {
  await createCheckInLogin('installed');

  await refreshAppointments(database);

  expect(await listRows('appointments')).toEqual([]);
});
