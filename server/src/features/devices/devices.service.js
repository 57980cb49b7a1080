import { ConflictError, requireRecord } from '../../http/errors.js';
import { startBilling } from '../billing/billing.service.js';
import { updateClientState } from '../clients/clients.repository.js';
import { assertClientState, ENROLLED_STATES } from '../clients/clientStates.js';
import { lockAccount } from '../ledger/ledger.service.js';
import { DEEP_LINKS } from '../notifications/deepLinks.js';
import { createNotification } from '../notifications/notifications.service.js';
import { formatVehicleName } from '../vehicles/vehicleNames.js';
import { clearAwaitingDevice } from '../vehicles/vehicles.repository.js';
import { assertVehicleExists } from '../vehicles/vehicles.service.js';
import {
  findActiveDeviceInVehicle,
  findDevice,
  markDeviceActive,
  markDeviceRemoved,
  upsertDevice,
} from './devices.repository.js';

/** The `errors` of a route that calls `addDevice` or `installDevice`. */
export const ADD_DEVICE_ERRORS = {
  403: ['STATE_NOT_ALLOWED'],
  409: ['VEHICLE_HAS_DEVICE', 'SERIAL_IN_USE'],
};

async function getDevice(database, clientId, deviceId) {
  return requireRecord(await findDevice(database, clientId, deviceId), `deviceId=${deviceId}`);
}

function notifyDeviceChange(transaction, clientId, { title, body }) {
  return createNotification(transaction, {
    clientId,
    kind: 'account',
    title,
    body,
    deepLink: DEEP_LINKS.vehicles,
    isEmailed: true,
  });
}

/** Assigns a pending device to the vehicle. Idempotent for the same `serial`. */
export async function addDevice(transaction, { clientId, vehicleId, serial }) {
  assertClientState(await lockAccount(transaction, clientId), ENROLLED_STATES);
  await assertVehicleExists(transaction, clientId, vehicleId);
  const activeDevice = await findActiveDeviceInVehicle(transaction, vehicleId);
  if (activeDevice && activeDevice.serial !== serial) {
    throw new ConflictError(
      'VEHICLE_HAS_DEVICE',
      `vehicleId=${vehicleId} has active deviceId=${activeDevice.id}`,
    );
  }
  const deviceId = await upsertDevice(transaction, { clientId, vehicleId, serial });
  return getDevice(transaction, clientId, deviceId);
}

/** Records the installation of a pending device. Idempotent. */
export async function activateDevice(transaction, { clientId, deviceId }) {
  const account = await lockAccount(transaction, clientId);
  assertClientState(account, ENROLLED_STATES);
  const device = await getDevice(transaction, clientId, deviceId);
  if (device.status === 'active') return device;
  if (device.status === 'removed') {
    throw new ConflictError('DEVICE_REMOVED', `deviceId=${deviceId} has status=removed`);
  }

  await markDeviceActive(transaction, deviceId, new Date());
  await clearAwaitingDevice(transaction, device.vehicleId);
  if (account.clientState === 'enrolled_pending') {
    await updateClientState(transaction, clientId, 'installed');
  }
  await startBilling(transaction, clientId);
  await notifyDeviceChange(transaction, clientId, {
    title: 'Your device is installed',
    body: `Device ${device.serial} is now active in your ${formatVehicleName(device.vehicle)}.`,
  });
  return getDevice(transaction, clientId, deviceId);
}

/** Adds a device and activates it. Idempotent for the same `serial`. */
export async function installDevice(transaction, { clientId, vehicleId, serial }) {
  const device = await addDevice(transaction, { clientId, vehicleId, serial });
  return activateDevice(transaction, { clientId, deviceId: device.id });
}

/** Idempotent. The client's state does not change, because a replacement can follow. */
export async function removeDevice(transaction, { clientId, deviceId }) {
  await lockAccount(transaction, clientId);
  const device = await getDevice(transaction, clientId, deviceId);
  if (device.status === 'removed') return device;

  await markDeviceRemoved(transaction, deviceId);
  if (device.status === 'active') {
    await notifyDeviceChange(transaction, clientId, {
      title: 'Your device was removed',
      body: `Device ${device.serial} was removed from your ${formatVehicleName(device.vehicle)}. No more monthly fees are added for it.`,
    });
  }
  return getDevice(transaction, clientId, deviceId);
}
