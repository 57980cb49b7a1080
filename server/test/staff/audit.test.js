import { expect, it } from 'vitest';
import { PROGRAM_SETTINGS } from '../../dev/seed/programSettings.js';
import { createClient } from '../factories/clients.js';
import { createStaff } from '../factories/staff.js';
import { requestAs } from '../support/api.js';

function putSettings(staff, overrides) {
  return requestAs(staff)
    .put('/staff/program-settings')
    .send({ ...PROGRAM_SETTINGS, ...overrides });
}

async function getAuditPage(staff, query = {}) {
  return (await requestAs(staff).get('/staff/audit-records').query(query)).body;
}

it('records a staff write with its key', async () => {
  const staff = await createStaff();

  await putSettings(staff);

  expect((await getAuditPage(staff)).items).toMatchObject([
    { staffKeyId: staff.id, operationId: 'saveProgramSettings', outcome: 'succeeded' },
  ]);
});

it('records a refused staff write as failed', async () => {
  const staff = await createStaff();
  await createClient({ balanceCents: 5000 });

  await putSettings(staff, { currency: 'CAD' });

  expect((await getAuditPage(staff)).items).toMatchObject([{ outcome: 'failed' }]);
});

it('returns each record once across pages', async () => {
  const staff = await createStaff();
  await Promise.all([putSettings(staff), putSettings(staff), putSettings(staff)]);

  const firstPage = await getAuditPage(staff, { limit: 2 });
  const lastPage = await getAuditPage(staff, { limit: 2, cursor: firstPage.nextCursor });

  const recordIds = [...firstPage.items, ...lastPage.items].map((record) => record.id);
  expect([recordIds.length, new Set(recordIds).size, lastPage.nextCursor]).toEqual([3, 3, null]);
});
