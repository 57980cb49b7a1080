import { ValidationError } from '../../http/errors.js';
import { findTimeZone } from './timeZones.repository.js';

/** Node accepts aliases, such as `PST`, that `AT TIME ZONE` refuses or reads as another zone. */
export async function assertTimeZoneSupported(database, timeZone) {
  if (!(await findTimeZone(database, timeZone))) {
    throw new ValidationError({ timeZone: 'must be a name in pg_timezone_names' });
  }
}
