import { generateDigits } from '../../src/utils/tokens.js';
import { createRow } from './factoryContext.js';

/** A request body for a vehicle that differs from that of `createVehicle`. */
export const VEHICLE_INPUT = {
  make: 'Subaru',
  model: 'Outback',
  year: 2019,
  plate: 'WCA-5567',
  vin: '4S4BSANC2K3286140',
};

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
