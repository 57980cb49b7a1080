import { PROGRAM_SETTINGS } from '../../server/dev/seed/programSettings.js';
import { addDays, getToday } from '../../server/src/utils/dates.js';
import { VEHICLE_INPUT } from '../../server/test/factories/devices.js';

export function getProgramDate(daysFromToday) {
  return addDays(getToday(PROGRAM_SETTINGS.timeZone), daysFromToday);
}

export async function openAccountRow({ app, page }, client, title) {
  await app.launchAs(client);
  await app.openTab('Account');
  await page.getByRole('button', { name: title }).click();
}

export async function fillVehicleForm(app, overrides) {
  const { make, model, year, plate, vin } = { ...VEHICLE_INPUT, ...overrides };
  await app.getField('Make').fill(make);
  await app.getField('Model').fill(model);
  await app.getField('Year').fill(String(year));
  await app.getField('Plate').fill(plate);
  await app.getField('VIN').fill(vin);
}
