import { ConflictError } from '../../http/errors.js';
import { LIMITS } from '../../limits.js';
import { listDevices } from '../devices/devices.repository.js';
import { lockAccount } from '../ledger/ledger.service.js';
import { insertVehicle, listVehicles } from './vehicles.repository.js';

/** Each vehicle has its newest `device`, or null. */
export async function listVehiclesWithDevice(database, clientId) {
  const vehicles = await listVehicles(database, clientId);
  const devices = (await listDevices(database, clientId)).map(({ vehicle, ...device }) => device);
  return vehicles.map((vehicle) => ({
    ...vehicle,
    device: devices.findLast((device) => device.vehicleId === vehicle.id) ?? null,
  }));
}

export function addVehicle(database, clientId, vehicleInput) {
  return database.runTransaction(async (transaction) => {
    await lockAccount(transaction, clientId);
    const vehicles = await listVehicles(transaction, clientId);
    if (vehicles.length >= LIMITS.maxVehicles) {
      throw new ConflictError('VEHICLE_LIMIT_REACHED', `vehicleCount=${vehicles.length}`);
    }
    const vehicle = await insertVehicle(transaction, clientId, vehicleInput);
    if (!vehicle) throw new ConflictError('VEHICLE_EXISTS', 'client has a vehicle with this vin');
    return { ...vehicle, device: null };
  });
}
