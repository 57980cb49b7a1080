import { expect, it, vi } from 'vitest';
import { createBatchedLookup } from '../../src/db/batchedLookup.js';

it('passes the keys of concurrent calls to one findAll call', async () => {
  const findAll = vi.fn(async (keys) => keys);
  const findOne = createBatchedLookup(findAll);

  await Promise.all([findOne('a'), findOne('b')]);

  expect(findAll.mock.calls).toEqual([[['a', 'b']]]);
});

it('starts a new batch for a call made while findAll is running', async () => {
  let secondLookup;
  const findOne = createBatchedLookup(async (keys) => {
    const results = keys.map((key) => key.toUpperCase());
    secondLookup ??= findOne('b');
    return results;
  });

  await findOne('a');

  expect(await secondLookup).toBe('B');
});

it('rejects every call of a failed batch', async () => {
  const findOne = createBatchedLookup(vi.fn().mockRejectedValue(new Error('connection lost')));

  const results = await Promise.allSettled([findOne('a'), findOne('b')]);

  expect(results.map((result) => result.status)).toEqual(['rejected', 'rejected']);
});
