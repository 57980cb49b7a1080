import { ConflictError } from '../../http/errors.js';

const SELECT_DEVICES_SQL = `
  SELECT devices.id, vehicle_id, serial, status, installed_at, removed_at,
    json_build_object(
      'id', vehicles.id, 'make', make, 'model', model, 'year', year, 'plate', plate, 'vin', vin
    ) AS vehicle
  FROM devices JOIN vehicles ON vehicles.id = devices.vehicle_id`;

/** Oldest first, removed devices included. */
export function listDevices(database, clientId) {
  return database.queryRows(
    `${SELECT_DEVICES_SQL} WHERE devices.client_id = $1 ORDER BY devices.sequence_number`,
    [clientId],
  );
}

export function findDevice(database, clientId, deviceId) {
  return database.queryRow(
    `${SELECT_DEVICES_SQL} WHERE devices.client_id = $1 AND devices.id = $2`,
    [clientId, deviceId],
  );
}

export function findActiveDeviceInVehicle(database, vehicleId) {
  return database.queryRow(`${SELECT_DEVICES_SQL} WHERE vehicle_id = $1 AND status = 'active'`, [
    vehicleId,
  ]);
}

/**
 * Inserts a pending device, or replaces the serial of the vehicle's current one.
 * Resolves to its id.
 */
export async function upsertDevice(transaction, { clientId, vehicleId, serial }) {
  try {
    const { id } = await transaction.queryRow(
      `INSERT INTO devices (client_id, vehicle_id, serial, status, created_at)
       VALUES ($1, $2, $3, 'pending', $4)
       ON CONFLICT (vehicle_id) WHERE status <> 'removed' DO UPDATE SET serial = $3
       RETURNING id`,
      [clientId, vehicleId, serial, new Date()],
    );
    return id;
  } catch (error) {
    // The account lock does not cover other clients, so only the index can detect this conflict.
    if (error.constraint !== 'devices_serial_index') throw error;
    throw new ConflictError('SERIAL_IN_USE', `serial=${serial} is assigned to another vehicle`);
  }
}

export async function markDeviceActive(transaction, deviceId, installedAt) {
  await transaction.executeStatement(
    "UPDATE devices SET status = 'active', installed_at = $2 WHERE id = $1",
    [deviceId, installedAt],
  );
}

export async function markDeviceRemoved(transaction, deviceId) {
  await transaction.executeStatement(
    "UPDATE devices SET status = 'removed', removed_at = $2 WHERE id = $1",
    [deviceId, new Date()],
  );
}
