import { parseCronItems, run } from 'graphile-worker';
import { jobs } from '../features/jobs.js';
import { PermanentDeliveryError } from '../gateways/deliveryErrors.js';
import { createJobLogger } from './jobLogger.js';

/**
 * @typedef {object} Job
 * @property {string} name
 * @property {string} [schedule] A cron expression in UTC, for a recurring job.
 * @property {(payload: object, dependencies: object) => Promise<void>} handler A rejection
 *   schedules a retry, unless it is a PermanentDeliveryError.
 */

async function runJobHandler(job, payload, dependencies) {
  try {
    await job.handler(payload, dependencies);
  } catch (error) {
    if (!(error instanceof PermanentDeliveryError)) throw error;
    dependencies.logger.error({ err: error, jobName: job.name }, 'gateway rejected the message');
  }
}

export function createRunnerOptions(dependencies) {
  return {
    pgPool: dependencies.database.pool,
    logger: createJobLogger(dependencies.logger),
    noHandleSignals: true,
    useNodeTime: true,
    taskList: Object.fromEntries(
      jobs.map((job) => [job.name, (payload) => runJobHandler(job, payload, dependencies)]),
    ),
  };
}

export function startJobRunner(dependencies) {
  const cronItems = jobs
    .filter((job) => job.schedule)
    .map((job) => ({ task: job.name, match: job.schedule, options: { maxAttempts: 1 } }));
  return run({
    ...createRunnerOptions(dependencies),
    concurrency: dependencies.config.workerConcurrency,
    parsedCronItems: parseCronItems(cronItems),
  });
}
