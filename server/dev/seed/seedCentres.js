import { insertCentre } from '../../src/features/centres/centres.repository.js';
import { CENTRES } from './centres.js';

const SLOT_DAY_COUNT = 21;
const SLOT_DURATION = '90 minutes';

export async function seedCentres({ database }) {
  for (const centre of CENTRES) await insertCentre(database, centre);
}

/** Fills the opening hours of the next three weeks with slots. About one in six is full. */
export async function seedFutureSlots(database) {
  await database.executeStatement(
    `INSERT INTO slots (centre_id, starts_at, ends_at, capacity, booked)
     SELECT id, local_start AT TIME ZONE time_zone,
       (local_start + $3::interval) AT TIME ZONE time_zone,
       3, CASE WHEN get_byte(sha256((phone || local_start)::bytea), 0) % 6 = 0 THEN 3 ELSE 0 END
     FROM service_centres,
       generate_series(0, $2::integer) AS day_offset,
       LATERAL (SELECT ($1::timestamptz AT TIME ZONE time_zone)::date + day_offset AS date) AS day,
       jsonb_to_record(hours_json -> to_char(day.date, 'dy')) AS hours (opens time, closes time),
       generate_series(day.date + opens, day.date + closes - $3::interval, $3) AS local_start
     WHERE active AND local_start AT TIME ZONE time_zone > $1
     ON CONFLICT (centre_id, starts_at) DO NOTHING`,
    [new Date(), SLOT_DAY_COUNT, SLOT_DURATION],
  );
}
