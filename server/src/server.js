import { once } from 'node:events';
import closeWithGrace from 'close-with-grace';
import { createApp } from './app.js';
import { loadProductionConfig } from './config.js';
import { createProductionDependencies } from './dependencies.js';
import { runEntryPoint, SHUTDOWN_TIMEOUT_MS } from './entryPoint.js';

/** Resolves when every request in progress has finished. */
async function closeServer(server) {
  // close() leaves busy keep-alive connections open, and a proxy would reuse them indefinitely.
  server.prependListener('request', (request, response) => {
    response.setHeader('Connection', 'close');
  });
  await once(server.close(), 'close');
}

await runEntryPoint(async () => {
  const dependencies = createProductionDependencies(loadProductionConfig());
  const { config, database, logger } = dependencies;

  const server = createApp(dependencies).listen(config.port, config.listenAddress);
  await once(server, 'listening');

  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger }, async ({ err: error }) => {
    if (error) logger.error({ err: error }, 'uncaught error');
    await closeServer(server);
    await database.close();
  });
  logger.info({ port: server.address().port }, 'server listening');
});
