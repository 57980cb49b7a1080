// With exponential backoff, 15 attempts span about 34 hours.
const DEFAULT_MAX_ATTEMPTS = 15;

/**
 * Enqueues a job that commits or rolls back with `transaction`. A payload holds ids, and the job
 * re-reads their records. A `jobKey` replaces the scheduled job that has the same key.
 */
export async function enqueueJob(transaction, name, payload, options = {}) {
  const { runAt = new Date(), jobKey = null, maxAttempts = DEFAULT_MAX_ATTEMPTS } = options;
  const { priority = 0 } = options;
  await transaction.executeStatement(
    `SELECT 1 FROM graphile_worker.add_job(
       $1, $2::json, run_at => $3, job_key => $4, max_attempts => $5, priority => $6)`,
    [name, JSON.stringify(payload), runAt, jobKey, maxAttempts, priority],
  );
}

/** A `priority` for bulk work. Jobs with a lower number, such as the default 0, run first. */
export const BULK_PRIORITY = 10;

export async function removeJob(transaction, jobKey) {
  await transaction.executeStatement('SELECT 1 FROM graphile_worker.remove_job($1)', [jobKey]);
}
