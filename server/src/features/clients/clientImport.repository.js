export async function insertClientImport(transaction, clientId, requestHash) {
  await transaction.executeStatement(
    'INSERT INTO client_imports (client_id, request_hash, created_at) VALUES ($1, $2, $3)',
    [clientId, requestHash, new Date()],
  );
}

export function findClientImport(database, clientId) {
  return database.queryRow(
    'SELECT request_hash, created_at FROM client_imports WHERE client_id = $1',
    [clientId],
  );
}
