export function findTimeZone(database, timeZone) {
  return database.queryRow('SELECT name FROM pg_timezone_names WHERE name = $1', [timeZone]);
}
