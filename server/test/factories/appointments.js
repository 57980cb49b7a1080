import { createRow, getFactoryDependencies } from './factoryContext.js';

/** Inserts the appointment and counts it in the slot. It schedules no reminder. */
export async function createAppointment(client, slot, overrides = {}) {
  if (overrides.status !== 'cancelled') {
    const { database } = getFactoryDependencies();
    await database.executeStatement('UPDATE slots SET booked = booked + 1 WHERE id = $1', [
      slot.id,
    ]);
  }
  return createRow('appointments', {
    clientId: client.id,
    slotId: slot.id,
    service: 'installation',
    status: 'booked',
    reminderChannels: ['email'],
    reminderLeads: [1440],
    createdAt: new Date(),
    ...overrides,
  });
}
