import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { expect, it } from 'vitest';
import { createStaff } from '../factories/staff.js';
import { requestAs } from '../support/api.js';
import { dependencies } from '../support/testServer.js';

function runStaffKeyCommand(...commandArguments) {
  return promisify(execFile)(process.execPath, ['src/commands/staffKey.js', ...commandArguments], {
    env: { DATABASE_URL: dependencies.config.database.url },
  });
}

it('creates a key that the staff API accepts', async () => {
  const { stdout } = await runStaffKeyCommand('create', 'Back office');

  const [, token] = stdout.match(/^key: (\S+)$/m);
  expect((await requestAs({ token }).get('/staff/audit-records')).status).toBe(200);
});

it('revokes a key', async () => {
  const staff = await createStaff();

  await runStaffKeyCommand('revoke', staff.id);

  expect((await requestAs(staff).get('/staff/audit-records')).status).toBe(401);
});

it('prints its usage for an unknown command', async () => {
  await expect(runStaffKeyCommand('rotate')).rejects.toThrow('Usage:');
});
