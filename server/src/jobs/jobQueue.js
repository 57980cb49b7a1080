// With exponential backoff, 15 attempts span about 34 hours.
const MAX_ATTEMPTS = 15;

/** A `priority` for bulk work. Jobs with a lower number, such as the default 0, run first. */
export const BULK_PRIORITY = 10;

/**
 * Enqueues a job that commits or rolls back with `transaction`. A payload holds ids, and the job
 * re-reads their records. A `jobKey` replaces the scheduled job that has the same key.
 */
export async function enqueueJob(
  transaction,
  name,
  payload,
  { runAt = new Date(), jobKey = null, priority = 0 } = {},
) {
  await transaction.executeStatement(
    `SELECT 1 FROM graphile_worker.add_job(
       $1, $2::json, run_at => $3, job_key => $4, max_attempts => $5, priority => $6)`,
    [name, JSON.stringify(payload), runAt, jobKey, MAX_ATTEMPTS, priority],
  );
}

/** Enqueues one job at BULK_PRIORITY for each of `payloads`, in one statement. */
export async function enqueueBulkJobs(transaction, name, payloads) {
  if (payloads.length === 0) return;
  await transaction.executeStatement(
    `SELECT 1 FROM graphile_worker.add_jobs(ARRAY(
       SELECT ($1, payload, NULL, $3, $4, NULL, $5, NULL)::graphile_worker.job_spec
       FROM json_array_elements($2::json) AS payload))`,
    [name, JSON.stringify(payloads), new Date(), MAX_ATTEMPTS, BULK_PRIORITY],
  );
}

export async function removeJob(transaction, jobKey) {
  await transaction.executeStatement('SELECT 1 FROM graphile_worker.remove_job($1)', [jobKey]);
}
