import { ConfigError } from '../../src/config.js';
import {
  findProgramSettings,
  upsertProgramSettings,
} from '../../src/features/programSettings/programSettings.repository.js';
import { PROGRAM_SETTINGS } from './programSettings.js';
import { refreshAppointments, seedAppointments } from './seedAppointments.js';
import { seedBillingHistory } from './seedBillingHistory.js';
import { seedCentres, seedFutureSlots } from './seedCentres.js';
import { seedClients } from './seedClients.js';
import { seedDocuments } from './seedDocuments.js';
import { seedMessages } from './seedMessages.js';
import { seedProgramTerms } from './seedProgramTerms.js';
import { seedTraining } from './seedTraining.js';

const FIRST_START_STEPS = [
  seedCentres,
  seedBillingHistory,
  seedAppointments,
  seedDocuments,
  seedTraining,
  seedProgramTerms,
  seedMessages,
];

/** Marks an empty database as a development one, and refuses an unmarked one that has tables. */
export async function markDevelopmentDatabase(database) {
  const { name, isMarked, hasTables } = await database.queryRow(
    `SELECT current_database() AS name,
       to_regclass('development_marker') IS NOT NULL AS is_marked,
       EXISTS (SELECT FROM pg_stat_user_tables) AS has_tables`,
  );
  if (isMarked) return;
  if (hasTables) {
    throw new ConfigError(
      `Database "${name}" holds other data, so it is not seeded. Name a new one in DATABASE_URL.`,
    );
  }
  await database.executeStatement('CREATE TABLE development_marker ()');
}

/** Seeds a new database in one transaction, and renews the time-dependent data at each start. */
export async function seedDatabase({ database: { runTransaction }, fileStore }) {
  await runTransaction(async (database) => {
    if (!(await findProgramSettings(database))) {
      await upsertProgramSettings(database, PROGRAM_SETTINGS);
      const clients = await seedClients(database);
      for (const runStep of FIRST_START_STEPS) await runStep({ database, fileStore, clients });
    }
    await seedFutureSlots(database);
    await refreshAppointments(database);
  });
}
