import { once } from 'node:events';
import cors from 'cors';
import express from 'express';
import { createApp } from '../src/app.js';
import { ConfigError } from '../src/config.js';
import { createDatabase } from '../src/db/database.js';
import { migrateDatabase } from '../src/db/migrations.js';
import { revokeStaffKey } from '../src/features/staffKeys/staffKeys.repository.js';
import { createStaffKey } from '../src/features/staffKeys/staffKeys.service.js';
import { createDirectoryFileStore } from '../src/gateways/fileStore.js';
import { createSmtpMailer } from '../src/gateways/smtpMailer.js';
import { startJobRunner } from '../src/jobs/jobRunner.js';
import { createLogger } from '../src/logger.js';
import { createDevConsole } from './console/devConsole.js';
import { createDatabaseIfMissing } from './databaseAdmin.js';
import { createDevConfig } from './devConfig.js';
import { createFaultInjection } from './faultInjection.js';
import { createFakePaymentProcessor } from './gateways/fakePaymentProcessor.js';
import { createFakeSenders } from './gateways/fakeSenders.js';
import { startLocalSmtpServer } from './gateways/localSmtpServer.js';
import { markDevelopmentDatabase, seedDatabase } from './seed/seedDatabase.js';

async function startHttpServer(app, port, host) {
  const server = app.listen(port, host);
  await once(server, 'listening').catch((error) => {
    throw new ConfigError(
      `Cannot listen on port ${port} (${error.code}). Free it, or set PORT and DEV_CONSOLE_PORT.`,
    );
  });
  return {
    url: `http://localhost:${server.address().port}`,
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}

/** Starts the API, its worker and the dev console on seeded data and fake gateways. */
export async function startDevServer({ databaseUrl, port, consolePort, fileDirectory, onEmail }) {
  const config = createDevConfig({ databaseUrl, port });
  const logger = createLogger({ level: config.logLevel });
  await createDatabaseIfMissing(databaseUrl);
  const database = createDatabase({ ...config.database, logger });
  await markDevelopmentDatabase(database);
  await migrateDatabase({ url: databaseUrl, logger });

  const sentMessages = [];
  const smtpServer = await startLocalSmtpServer(sentMessages, onEmail);
  const dependencies = {
    config,
    logger,
    database,
    ...createFakeSenders(sentMessages),
    mailer: createSmtpMailer({ url: smtpServer.url, from: 'Pacewell <no-reply@example.com>' }),
    paymentProcessor: createFakePaymentProcessor(),
    fileStore: createDirectoryFileStore(fileDirectory),
  };
  await seedDatabase(dependencies);

  const faultInjection = createFaultInjection();
  const allowPreviewOrigin = cors({ exposedHeaders: ['Retry-After'], maxAge: 3600 });
  const api = express().use(
    allowPreviewOrigin,
    faultInjection.injectFault,
    createApp(dependencies),
  );
  const apiServer = await startHttpServer(api, config.port);

  const staffKey = await createStaffKey(database, 'Dev console');
  const staffApi = { apiUrl: apiServer.url, staffToken: staffKey.token };
  const devConsole = createDevConsole({ ...staffApi, sentMessages, faultInjection });
  const consoleServer = await startHttpServer(devConsole, consolePort, '127.0.0.1');
  const jobRunner = await startJobRunner(dependencies);

  async function stopDevServer() {
    apiServer.close();
    consoleServer.close();
    await jobRunner.stop();
    await revokeStaffKey(database, staffKey.id);
    await smtpServer.close();
    await database.close();
  }

  return {
    ...staffApi,
    consoleUrl: consoleServer.url,
    dependencies,
    sentMessages,
    setFaultMode: faultInjection.setFaultMode,
    stopDevServer,
  };
}
