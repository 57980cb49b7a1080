import { addDays, addDuration, getToday } from '../../server/src/utils/dates.js';
import { createAppointment } from '../../server/test/factories/appointments.js';
import { createCentre, createSlot } from '../../server/test/factories/centres.js';
import { createClient } from '../../server/test/factories/clients.js';
import { createDevice } from '../../server/test/factories/devices.js';
import { createDocument } from '../../server/test/factories/documents.js';
import { createPaymentMethod } from '../../server/test/factories/paymentMethods.js';
import { createPayment, createUnlockCode } from '../../server/test/factories/payments.js';
import { expect, test } from '../support/screenshotFixtures.js';

async function bookVisit(client, sample, timeUntilStart) {
  const centre = await createCentre({ name: sample.centreName, active: false });
  const startsAt = addDuration(new Date().setMinutes(0, 0, 0), timeUntilStart);
  await createAppointment(client, await createSlot({ centreId: centre.id, startsAt }));
}

const CLIENT_FACTORIES = {
  async installed(sample) {
    const client = await createClient({ ...sample.name, balanceCents: sample.amountCents });
    await bookVisit(client, sample, { days: 33 });
    return client;
  },
  async overdue(sample) {
    const client = await createClient({
      ...sample.name,
      balanceCents: sample.amountCents,
      dueDate: addDays(getToday('utc'), -20),
      compliance: 'overdue',
    });
    const method = await createPaymentMethod(client);
    await createUnlockCode(await createDevice(client), method);
    await createPayment(method, { status: 'failed', isAutopay: true });
    return client;
  },
  async 'awaiting-installation'(sample) {
    const client = await createClient({
      ...sample.name,
      state: 'enrolled_pending',
      balanceCents: sample.amountCents,
    });
    await createDocument(client, { status: 'rejected' });
    await bookVisit(client, sample, { days: 5 });
    return client;
  },
  async 'check-in-open'(sample) {
    const client = await createClient({
      ...sample.name,
      state: 'enrolled_pending',
      balanceCents: 8900,
    });
    await createPayment(await createPaymentMethod(client), { status: 'pending' });
    await bookVisit(client, sample, { minutes: 30 });
    return client;
  },
  prospect: () => createClient({ state: 'prospect' }),
  suspended: (sample) =>
    createClient({ ...sample.name, state: 'suspended', balanceCents: sample.amountCents }),
  closed: (sample) => createClient({ ...sample.name, state: 'closed', balanceCents: -1000 }),
};

for (const [stateName, createStateClient] of Object.entries(CLIENT_FACTORIES)) {
  test(`home, ${stateName}`, async ({ app, sample, captureScreen }) => {
    await app.launchAs(await createStateClient(sample));
    await expect(app.getText('Your account')).toBeVisible();
    await captureScreen(`home-${stateName}`, { isFullLength: true });
  });
}

test('home, without data', async ({ app, captureQueryStates }) => {
  await captureQueryStates('home', '/home', async () => app.launchAs(await createClient()));
});
