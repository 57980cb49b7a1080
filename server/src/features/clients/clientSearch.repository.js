import { createPage } from '../../db/pagination.js';
import { CLIENT_COLUMNS } from './clients.repository.js';

const SELECT_CLIENTS_SQL = `SELECT ${CLIENT_COLUMNS}, sequence_number FROM clients`;
const PAGE_SQL = 'sequence_number < $1 ORDER BY sequence_number DESC LIMIT $2';

// MATERIALIZED makes the plan use the search indexes. Otherwise LIMIT favours a scan of every
// client in sequence_number order.
const SEARCH_SQL = `
  WITH matches AS MATERIALIZED (
    ${SELECT_CLIENTS_SQL}
    WHERE build_search_vector(first_name, last_name, email, phone, licence_number)
        @@ (SELECT build_search_query($3))
      OR id = ANY (ARRAY(
        SELECT client_id FROM vehicles
        WHERE vin = normalize_identifier($3) OR normalize_identifier(plate) = normalize_identifier($3)
        UNION ALL
        SELECT client_id FROM devices WHERE normalize_identifier(serial) = normalize_identifier($3)))
  )
  SELECT ${CLIENT_COLUMNS}, sequence_number FROM matches
  WHERE state = coalesce($4, state) AND ${PAGE_SQL}`;

// A formatted phone number would otherwise be split into several words.
function compactPhoneNumber(search) {
  return /^[\d\s()+.-]+$/.test(search) ? search.replace(/\D/g, '') : search;
}

function listMatchingRows(database, { search, state, cursor, limit }) {
  const pageValues = [cursor, limit + 1];
  if (search) {
    return database.queryRows(SEARCH_SQL, [...pageValues, compactPhoneNumber(search), state]);
  }
  if (state) {
    const sql = `${SELECT_CLIENTS_SQL} WHERE state = $3 AND ${PAGE_SQL}`;
    return database.queryRows(sql, [...pageValues, state]);
  }
  return database.queryRows(`${SELECT_CLIENTS_SQL} WHERE ${PAGE_SQL}`, pageValues);
}

export async function searchClients(database, query) {
  return createPage(await listMatchingRows(database, query), query.limit);
}
