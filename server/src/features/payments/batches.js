// Bounds the concurrent processor calls and database connections of one cron run.
const BATCH_SIZE = 5;

/**
 * Calls `processRow` for every row, concurrently within a batch.
 *
 * @param {(page: { cursor: number, limit: number }) => Promise<object[]>} listRows Resolves to the
 *   rows after `cursor`, in ascending `sequenceNumber` order.
 */
export async function processInBatches(listRows, processRow) {
  let rows = await listRows({ cursor: 0, limit: BATCH_SIZE });
  while (rows.length > 0) {
    await Promise.all(rows.map((row) => processRow(row)));
    rows = await listRows({ cursor: rows.at(-1).sequenceNumber, limit: BATCH_SIZE });
  }
}
