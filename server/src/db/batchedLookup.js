import { setImmediate } from 'node:timers/promises';

/**
 * Returns a function that looks up one key. The calls in one turn of the event loop share one call
 * of `findAll(keys)`, which resolves to a result for each key, in order. Nothing is cached.
 */
export function createBatchedLookup(findAll) {
  let openBatch = null;

  async function runBatch(keys) {
    await setImmediate();
    openBatch = null;
    return findAll(keys);
  }

  return async function findOne(key) {
    if (!openBatch) {
      const keys = [];
      openBatch = { keys, resultsPromise: runBatch(keys) };
    }
    const index = openBatch.keys.length;
    openBatch.keys.push(key);
    return (await openBatch.resultsPromise)[index];
  };
}
