import { describe, expect, it } from 'vitest';
import { createClient } from '../factories/clients.js';
import { listOperations } from './operations.js';
import { createSampleAccount } from './sampleAccount.js';
import { createSampleInput, sendInput } from './sampleRequests.js';

const SHARED_COLLECTION_PATTERN = /^\/(centres|training-videos)\//;

function takesOwnedId(operation) {
  const { path, body = {} } = createSampleInput(operation);
  const hasOwnedPathId = 'id' in path && !SHARED_COLLECTION_PATTERN.test(operation.path);
  return (
    hasOwnedPathId || Object.keys(body).some((name) => name.endsWith('Id') && name !== 'slotId')
  );
}

describe.each(listOperations('client').filter(takesOwnedId))('$method $path', (operation) => {
  it("finds the owner's record and replies 404 to another client", async () => {
    const { caller: owner, ids } = await createSampleAccount(operation);
    const input = createSampleInput(operation, ids);

    const otherResponse = await sendInput(
      await createClient({ balanceCents: 5000 }),
      operation,
      input,
    );
    const ownerResponse = await sendInput(owner, operation, input);

    expect(otherResponse.status).toBe(404);
    expect(ownerResponse.status).not.toBe(404);
  });
});
