import { expect, it } from 'vitest';
import { seedCentres, seedFutureSlots } from '../../dev/seed/seedCentres.js';
import { listRows } from '../support/queries.js';
import { database } from '../support/testServer.js';

async function seedSlots() {
  await seedCentres({ database });
  await seedFutureSlots(database);
  return listRows('slots');
}

it('creates both open and full slots', async () => {
  const slots = await seedSlots();

  expect(new Set(slots.map((slot) => slot.booked === slot.capacity)).size).toBe(2);
});

it('adds no slot when it runs again', async () => {
  const slots = await seedSlots();

  await seedFutureSlots(database);

  expect(await listRows('slots')).toHaveLength(slots.length);
});
