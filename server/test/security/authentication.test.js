import { describe, expect, it } from 'vitest';
import { revokeStaffKey } from '../../src/features/staffKeys/staffKeys.repository.js';
import { createClient } from '../factories/clients.js';
import { createStaff } from '../factories/staff.js';
import { advanceTime, database } from '../support/testServer.js';
import { listOperations } from './operations.js';
import { createSampleInput, sendInput } from './sampleRequests.js';

async function listOperationsOpenTo(caller, access) {
  const openOperations = [];
  for (const operation of listOperations(access)) {
    const { status } = await sendInput(caller, operation, createSampleInput(operation));
    if (status !== 401) openOperations.push(`${operation.method} ${operation.path}: ${status}`);
  }
  return openOperations;
}

describe('every client operation', () => {
  it('refuses a missing token', async () => {
    expect(await listOperationsOpenTo(null, 'client')).toEqual([]);
  });

  it('refuses an expired session', async () => {
    const client = await createClient();
    advanceTime({ days: 90 });

    expect(await listOperationsOpenTo(client, 'client')).toEqual([]);
  });

  it('refuses a staff key', async () => {
    expect(await listOperationsOpenTo(await createStaff(), 'client')).toEqual([]);
  });
});

describe('every staff operation', () => {
  it('refuses a missing token', async () => {
    expect(await listOperationsOpenTo(null, 'staff')).toEqual([]);
  });

  it('refuses a revoked key', async () => {
    const staff = await createStaff();
    await revokeStaffKey(database, staff.id);

    expect(await listOperationsOpenTo(staff, 'staff')).toEqual([]);
  });

  it('refuses a client session', async () => {
    expect(await listOperationsOpenTo(await createClient(), 'staff')).toEqual([]);
  });
});

it('gives no client operation a staff path', () => {
  expect(listOperations('client').filter(({ path }) => path.startsWith('/staff'))).toEqual([]);
});

it('leaves only the reviewed operations public', () => {
  const publicOperations = listOperations('public').map(({ method, path }) => `${method} ${path}`);

  expect(publicOperations.sort()).toEqual([
    'get /account-deletion',
    'get /health',
    'get /program-settings',
    'get /ready',
    'get /training-videos/{id}/media',
    'get /unsubscribe/{token}',
    'get /verify/{token}',
    'get /webhooks/kannel',
    'post /auth/start',
    'post /auth/verify',
    'post /unsubscribe/{token}',
    'post /webhooks/payments',
  ]);
});
