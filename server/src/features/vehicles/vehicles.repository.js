import { createPage } from '../../db/pagination.js';

const VEHICLE_COLUMNS = 'vehicles.id, make, model, year, plate, vin';

export function insertVehicle(transaction, clientId, { make, model, year, plate, vin }) {
  return transaction.queryRow(
    `INSERT INTO vehicles (client_id, make, model, year, plate, vin, is_awaiting_device, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, true, $7)
     RETURNING ${VEHICLE_COLUMNS}`,
    [clientId, make, model, year, plate, vin, new Date()],
  );
}

export function findVehicle(database, clientId, vehicleId) {
  return database.queryRow(
    `SELECT ${VEHICLE_COLUMNS} FROM vehicles WHERE client_id = $1 AND id = $2`,
    [clientId, vehicleId],
  );
}

/** Oldest first. */
export function listVehicles(database, clientId) {
  return database.queryRows(
    `SELECT ${VEHICLE_COLUMNS} FROM vehicles WHERE client_id = $1 ORDER BY sequence_number`,
    [clientId],
  );
}

export async function listVehiclesAwaitingDevice(database, { cursor, limit }) {
  const rows = await database.queryRows(
    `SELECT ${VEHICLE_COLUMNS}, vehicles.sequence_number, vehicles.created_at,
       json_build_object(
         'id', clients.id, 'state', state, 'firstName', first_name, 'lastName', last_name) AS client
     FROM vehicles JOIN clients ON clients.id = vehicles.client_id
     WHERE is_awaiting_device AND vehicles.sequence_number < $1 AND state <> 'closed'
     ORDER BY vehicles.sequence_number DESC LIMIT $2`,
    [cursor, limit + 1],
  );
  return createPage(rows, limit);
}

export async function clearAwaitingDevice(transaction, vehicleId) {
  await transaction.executeStatement(
    'UPDATE vehicles SET is_awaiting_device = false WHERE id = $1',
    [vehicleId],
  );
}

export function updateVehicle(transaction, vehicleId, { make, model, year, plate, vin }) {
  return transaction.queryRow(
    `UPDATE vehicles SET make = $2, model = $3, year = $4, plate = $5, vin = $6 WHERE id = $1
     RETURNING ${VEHICLE_COLUMNS}`,
    [vehicleId, make, model, year, plate, vin],
  );
}

export async function deleteVehicle(transaction, vehicleId) {
  await transaction.executeStatement('DELETE FROM vehicles WHERE id = $1', [vehicleId]);
}
