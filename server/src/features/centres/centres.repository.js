const INPUT_COLUMNS =
  'name, lat, lng, address_text, phone, time_zone, hours_json, services, active';
const CENTRE_COLUMNS = `id, ${INPUT_COLUMNS}`;

function listInputValues(centre) {
  const { name, lat, lng, addressText, phone, timeZone, hoursJson, services, active } = centre;
  return [name, lat, lng, addressText, phone, timeZone, hoursJson, services, active];
}

export function listActiveCentres(database) {
  return database.queryRows(
    `SELECT ${CENTRE_COLUMNS} FROM service_centres WHERE active ORDER BY name, id`,
  );
}

export function listAllCentres(database) {
  return database.queryRows(`SELECT ${CENTRE_COLUMNS} FROM service_centres ORDER BY name, id`);
}

export function findCentre(database, centreId) {
  return database.queryRow(`SELECT ${CENTRE_COLUMNS} FROM service_centres WHERE id = $1`, [
    centreId,
  ]);
}

export function insertCentre(database, centre) {
  return database.queryRow(
    `INSERT INTO service_centres (${INPUT_COLUMNS}) VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
     RETURNING ${CENTRE_COLUMNS}`,
    listInputValues(centre),
  );
}

/** An absent property of `changes` leaves its column unchanged. */
export function updateCentre(database, centreId, changes) {
  return database.queryRow(
    `UPDATE service_centres
     SET name = coalesce($2, name), lat = coalesce($3, lat), lng = coalesce($4, lng),
       address_text = coalesce($5, address_text), phone = coalesce($6, phone),
       time_zone = coalesce($7, time_zone), hours_json = coalesce($8, hours_json),
       services = coalesce($9, services), active = coalesce($10, active)
     WHERE id = $1
     RETURNING ${CENTRE_COLUMNS}`,
    [centreId, ...listInputValues(changes)],
  );
}
