import { generateDigits } from '../../src/utils/tokens.js';
import { createRow } from './factoryContext.js';

export function createVehicle(client, overrides = {}) {
  return createRow('vehicles', {
    clientId: client.id,
    make: 'Honda',
    model: 'Civic',
    year: 2021,
    plate: 'TKD-4821',
    vin: `2HGFC2F59${generateDigits(8)}`,
    createdAt: new Date(),
    ...overrides,
  });
}

/** An active device, in a new vehicle unless `vehicleId` is given. */
export async function createDevice(client, overrides = {}) {
  const { status = 'active' } = overrides;
  return createRow('devices', {
    clientId: client.id,
    vehicleId: overrides.vehicleId ?? (await createVehicle(client)).id,
    serial: `SA-${generateDigits(8)}`,
    status,
    installedAt: status === 'pending' ? null : new Date(),
    removedAt: status === 'removed' ? new Date() : null,
    createdAt: new Date(),
    ...overrides,
  });
}
