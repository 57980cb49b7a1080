import { ConflictError, requireRecord } from '../../http/errors.js';
import { LIMITS } from '../../limits.js';
import { assertClientState, ENROLLED_STATES } from '../clients/clientStates.js';
import { listDevices } from '../devices/devices.repository.js';
import { lockAccount } from '../ledger/ledger.service.js';
import {
  deleteVehicle,
  findVehicle,
  insertVehicle,
  listVehicles,
  updateVehicle,
} from './vehicles.repository.js';

/** Each vehicle has its newest `device`, or null. */
export async function listVehiclesWithDevice(database, clientId) {
  const vehicles = await listVehicles(database, clientId);
  const devices = (await listDevices(database, clientId)).map(({ vehicle, ...device }) => device);
  return vehicles.map((vehicle) => ({
    ...vehicle,
    device: devices.findLast((device) => device.vehicleId === vehicle.id) ?? null,
  }));
}

export async function assertVehicleExists(database, clientId, vehicleId) {
  requireRecord(await findVehicle(database, clientId, vehicleId), `vehicleId=${vehicleId}`);
}

function assertVinUnused(vehicles, vin) {
  const duplicate = vehicles.find((vehicle) => vehicle.vin === vin);
  if (duplicate) {
    throw new ConflictError('VEHICLE_EXISTS', `vehicleId=${duplicate.id} has this vin`);
  }
}

export function addVehicle(database, clientId, vehicleInput) {
  return database.runTransaction(async (transaction) => {
    assertClientState(await lockAccount(transaction, clientId), ENROLLED_STATES);
    const vehicles = await listVehicles(transaction, clientId);
    if (vehicles.length >= LIMITS.maxVehicles) {
      throw new ConflictError('VEHICLE_LIMIT_REACHED', `vehicleCount=${vehicles.length}`);
    }
    assertVinUnused(vehicles, vehicleInput.vin);
    const vehicle = await insertVehicle(transaction, clientId, vehicleInput);
    return { ...vehicle, device: null };
  });
}

export function correctVehicle(database, { clientId, vehicleId }, vehicleInput) {
  return database.runTransaction(async (transaction) => {
    await lockAccount(transaction, clientId);
    await assertVehicleExists(transaction, clientId, vehicleId);
    const vehicles = await listVehicles(transaction, clientId);
    const otherVehicles = vehicles.filter((vehicle) => vehicle.id !== vehicleId);
    assertVinUnused(otherVehicles, vehicleInput.vin);
    return updateVehicle(transaction, vehicleId, vehicleInput);
  });
}

/** A vehicle that ever had a device is part of the account record, so it is kept. */
export function deleteUnusedVehicle(database, { clientId, vehicleId }) {
  return database.runTransaction(async (transaction) => {
    await lockAccount(transaction, clientId);
    await assertVehicleExists(transaction, clientId, vehicleId);
    const devices = await listDevices(transaction, clientId);
    if (devices.some((device) => device.vehicleId === vehicleId)) {
      throw new ConflictError('VEHICLE_HAS_DEVICE', `vehicleId=${vehicleId} has device history`);
    }
    await deleteVehicle(transaction, vehicleId);
  });
}
