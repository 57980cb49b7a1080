// Bounds the concurrent processor calls and database connections of one cron run.
const BATCH_SIZE = 5;

/** Calls `processItem` for every item of an oldest-first list, concurrently within a page. */
export async function processInBatches(listPage, processItem) {
  let cursor = 0;
  while (cursor !== null) {
    const { items, nextCursor } = await listPage({ cursor, limit: BATCH_SIZE });
    await Promise.all(items.map((item) => processItem(item)));
    cursor = nextCursor;
  }
}
