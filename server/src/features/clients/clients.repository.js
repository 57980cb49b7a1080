import { buildErasedEmail } from './erasedClients.js';

export const CLIENT_COLUMNS = `id, auth_subject, state, email, first_name, last_name, dob, phone,
  address_line, city, region, postal_code, licence_number, created_at`;

/** Resolves to null if a client already has `email`. */
export function insertProspect(transaction, email) {
  return transaction.queryRow(
    `INSERT INTO clients (email, state, created_at) VALUES ($1, 'prospect', $2)
     ON CONFLICT (email) DO NOTHING
     RETURNING id`,
    [email, new Date()],
  );
}

export function findClient(database, clientId) {
  return database.queryRow(`SELECT ${CLIENT_COLUMNS} FROM clients WHERE id = $1`, [clientId]);
}

export function findClientByEmail(database, email) {
  return database.queryRow(`SELECT ${CLIENT_COLUMNS} FROM clients WHERE email = $1`, [email]);
}

/** Updates the fields that `details` defines and keeps the others. */
export function updateClientDetails(transaction, clientId, details) {
  return transaction.queryRow(
    `UPDATE clients SET
       email = coalesce($2, email),
       first_name = coalesce($3, first_name),
       last_name = coalesce($4, last_name),
       dob = coalesce($5, dob),
       phone = coalesce($6, phone),
       address_line = coalesce($7, address_line),
       city = coalesce($8, city),
       region = coalesce($9, region),
       postal_code = coalesce($10, postal_code),
       licence_number = coalesce($11, licence_number)
     WHERE id = $1
     RETURNING ${CLIENT_COLUMNS}`,
    [
      clientId,
      details.email,
      details.firstName,
      details.lastName,
      details.dob,
      details.phone,
      details.addressLine,
      details.city,
      details.region,
      details.postalCode,
      details.licenceNumber,
    ],
  );
}

export async function updateClientState(transaction, clientId, state) {
  await transaction.executeStatement('UPDATE clients SET state = $2 WHERE id = $1', [
    clientId,
    state,
  ]);
}

/** Every table that can hold a prospect's rows cascades from `clients`. */
export async function deleteClient(transaction, clientId) {
  await transaction.executeStatement('DELETE FROM clients WHERE id = $1', [clientId]);
}

export async function eraseContactDetails(transaction, clientId) {
  await transaction.executeStatement(
    `UPDATE clients
     SET email = $2, phone = NULL, address_line = NULL, city = NULL, region = NULL, postal_code = NULL
     WHERE id = $1`,
    [clientId, buildErasedEmail(clientId)],
  );
}
