import { ConfigError, loadDatabaseConfig } from '../config.js';
import { createDatabase } from '../db/database.js';
import { runEntryPoint } from '../entryPoint.js';
import { listStaffKeys, revokeStaffKey } from '../features/staffKeys/staffKeys.repository.js';
import { createStaffKey } from '../features/staffKeys/staffKeys.service.js';
import { idSchema } from '../http/schemas.js';
import { createLogger } from '../logger.js';

const USAGE = 'Usage: npm run staff-key -- create <name> | list | revoke <id>';

async function runCommand(database, [commandName, argument]) {
  if (commandName === 'create' && argument) {
    const { id, token } = await createStaffKey(database, argument);
    console.log(`id:  ${id}\nkey: ${token}\nOnly its hash is stored, so copy the key now.`);
  } else if (commandName === 'list') {
    console.table(await listStaffKeys(database));
  } else if (commandName === 'revoke' && idSchema.safeParse(argument).success) {
    const rowCount = await revokeStaffKey(database, argument);
    if (rowCount === 0) throw new ConfigError(`No active staff key has id=${argument}`);
    console.log(`Revoked ${argument}`);
  } else {
    throw new ConfigError(USAGE);
  }
}

await runEntryPoint(async () => {
  const logger = createLogger({ level: 'warn' });
  const database = createDatabase({ ...loadDatabaseConfig(), logger });
  await runCommand(database, process.argv.slice(2)).finally(database.close);
});
