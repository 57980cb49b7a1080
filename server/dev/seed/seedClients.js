import { insertAccount } from '../../src/features/ledger/accounts.repository.js';
import { addDuration } from '../../src/utils/dates.js';
import { insertRow } from './insertRow.js';
import { TEST_LOGINS } from './testLogins.js';

const ENROLMENT_LEAD_DAYS = 7;

function subtractDays(dayCount) {
  return addDuration(new Date(), { days: -dayCount });
}

function seedDevice(database, vehicle, { serial, installedDaysAgo, removedDaysAgo }) {
  return insertRow(database, 'devices', {
    clientId: vehicle.clientId,
    vehicleId: vehicle.id,
    serial,
    status: removedDaysAgo ? 'removed' : 'active',
    installedAt: subtractDays(installedDaysAgo),
    removedAt: removedDaysAgo ? subtractDays(removedDaysAgo) : null,
    createdAt: subtractDays(installedDaysAgo),
  });
}

async function seedClient(database, login) {
  const createdAt = subtractDays((login.device?.installedDaysAgo ?? 0) + ENROLMENT_LEAD_DAYS);
  const client = await insertRow(database, 'clients', { ...login.client, createdAt });
  await insertAccount(database, client.id);
  const vehicleValues = {
    ...login.vehicle,
    clientId: client.id,
    isAwaitingDevice: !login.device,
    createdAt,
  };
  const vehicle = await insertRow(database, 'vehicles', vehicleValues);
  const device = login.device ? await seedDevice(database, vehicle, login.device) : null;
  return { ...client, vehicle, device };
}

/** Resolves to the client rows by login name, each with its `vehicle` and `device`. */
export async function seedClients(database) {
  const clients = {};
  for (const [loginName, login] of Object.entries(TEST_LOGINS)) {
    clients[loginName] = await seedClient(database, login);
  }
  return clients;
}
