import { once } from 'node:events';
import closeWithGrace from 'close-with-grace';
import { createApp } from './app.js';
import { loadProductionConfig } from './config.js';
import { createProductionDependencies } from './dependencies.js';
import { runEntryPoint, SHUTDOWN_TIMEOUT_MS } from './entryPoint.js';

await runEntryPoint(async () => {
  const dependencies = createProductionDependencies(loadProductionConfig());
  const { config, database, logger } = dependencies;

  const server = createApp(dependencies).listen(config.port);
  await once(server, 'listening');
  logger.info({ port: server.address().port }, 'server listening');

  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger }, async ({ err: error }) => {
    if (error) logger.error({ err: error }, 'uncaught error');
    await once(server.close(), 'close');
    await database.close();
  });
});
