// Importing this module gives the test file its own database and server. Before each test the
// database holds only the program settings, and the clock is stopped at START_TIME.
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { runOnce } from 'graphile-worker';
import { afterAll, beforeEach, inject, vi } from 'vitest';
import { createDatabaseIfMissing, dropDatabase, getDatabaseUrl } from '../../dev/databaseAdmin.js';
import { createDevConfig } from '../../dev/devConfig.js';
import { createFakePaymentProcessor } from '../../dev/gateways/fakePaymentProcessor.js';
import { createFakeSenders } from '../../dev/gateways/fakeSenders.js';
import { createApp } from '../../src/app.js';
import { createDatabase } from '../../src/db/database.js';
import { createDirectoryFileStore } from '../../src/gateways/fileStore.js';
import { createRunnerOptions } from '../../src/jobs/jobRunner.js';
import { createLogger } from '../../src/logger.js';
import { addDuration } from '../../src/utils/dates.js';
import { setFactoryDependencies } from '../factories/factoryContext.js';
import { setProgramSettings } from '../factories/programSettings.js';
import { deleteAllRows } from './deleteAllRows.js';

/** Monday, 10:00 AM in the program's time zone. */
export const START_TIME = '2027-01-11T15:00:00.000Z';

export const sentMessages = [];
export const logLines = [];
export const fileDirectory = await mkdtemp(path.join(tmpdir(), 'pacewell-test-'));

const databaseUrl = getDatabaseUrl(`pacewell_test_${randomBytes(6).toString('hex')}`);
await createDatabaseIfMissing(databaseUrl, { templateName: inject('templateName') });

const config = createDevConfig({ databaseUrl });
const logger = createLogger({
  level: 'debug',
  destination: { write: (line) => logLines.push(line) },
});

export const database = createDatabase({ ...config.database, logger });
export const paymentProcessor = createFakePaymentProcessor();
export const dependencies = {
  config,
  logger,
  database,
  paymentProcessor,
  fileStore: createDirectoryFileStore(fileDirectory),
};
setFactoryDependencies(dependencies);

export const server = createApp(dependencies).listen(0, '127.0.0.1');
await once(server, 'listening');

export function setTime(instant) {
  vi.setSystemTime(instant);
}

/** @param {import('luxon').DurationLikeObject} duration */
export function advanceTime(duration) {
  setTime(addDuration(new Date(), duration));
}

/** Runs every enqueued job that is due. A job that fails is rescheduled, as in production. */
export async function runDueJobs() {
  await runOnce(createRunnerOptions(dependencies));
  // runOnce resolves before the last job's result is stored. vi.waitUntil would advance the clock.
  while (
    await database.queryRow('SELECT 1 FROM graphile_worker.jobs WHERE locked_at IS NOT NULL')
  ) {
    await setTimeout(5);
  }
}

/** graphile-worker schedules a retry by PostgreSQL's clock, so `advanceTime` cannot reach it. */
export async function retryFailedJobs() {
  await database.executeStatement(
    `SELECT 1 FROM graphile_worker.reschedule_jobs(
       ARRAY(SELECT id FROM graphile_worker.jobs WHERE attempts > 0), run_at => $1)`,
    [new Date()],
  );
  await runDueJobs();
}

/** Calls a job's handler directly, as its schedule would. */
export function runJob(jobName, payload = {}) {
  return createRunnerOptions(dependencies).taskList[jobName](payload);
}

export function listSentMessages(channel) {
  return sentMessages.filter((message) => message.channel === channel);
}

/** The one-time code in the newest email. */
export function getLastOneTimeCode() {
  return listSentMessages('email')
    .at(-1)
    .text.match(/^\d{6}$/m)[0];
}

export async function resetTestState() {
  vi.useFakeTimers({ toFake: ['Date'] });
  setTime(START_TIME);
  Object.assign(dependencies, createFakeSenders(sentMessages));
  sentMessages.length = 0;
  logLines.length = 0;
  paymentProcessor.charges.clear();
  paymentProcessor.refunds.clear();
  await rm(fileDirectory, { recursive: true, force: true });
  await mkdir(fileDirectory);
  await deleteAllRows(database);
  await setProgramSettings();
}

beforeEach(resetTestState);

afterAll(async () => {
  server.close();
  await database.close();
  await dropDatabase(databaseUrl);
  await rm(fileDirectory, { recursive: true, force: true });
});
