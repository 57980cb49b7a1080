import { createSinglePage } from '../../db/pagination.js';
import { requireRecord } from '../../http/errors.js';
import { assertTimeZoneSupported } from '../timeZones/timeZones.service.js';
import { findCentre, insertCentre, listActiveCentres, updateCentre } from './centres.repository.js';
import { locatePostcode } from './postcodes.js';
import { listUtcOffsets } from './utcOffsets.js';

export function formatCentre(centre) {
  return { ...centre, utcOffsets: listUtcOffsets(centre.timeZone) };
}

export async function searchCentres(database, postcode) {
  const origin = postcode ? locatePostcode(postcode) : null;
  const centres = await listActiveCentres(database);
  return { ...createSinglePage(centres.map(formatCentre)), origin };
}

export async function getCentre(database, centreId) {
  const centre = requireRecord(await findCentre(database, centreId), `centreId=${centreId}`);
  return formatCentre(centre);
}

export async function publishCentre(database, centre) {
  await assertTimeZoneSupported(database, centre.timeZone);
  return formatCentre(await insertCentre(database, centre));
}

export async function editCentre(database, centreId, changes) {
  if (changes.timeZone) await assertTimeZoneSupported(database, changes.timeZone);
  const centre = await updateCentre(database, centreId, changes);
  return formatCentre(requireRecord(centre, `centreId=${centreId}`));
}
