import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test as baseTest, expect } from '@playwright/test';
import express from 'express';
import { dropDatabase, getDatabaseUrl } from '../../server/dev/databaseAdmin.js';
import { startDevServer } from '../../server/dev/devServer.js';
import { setFactoryDependencies } from '../../server/test/factories/factoryContext.js';
import { setProgramSettings } from '../../server/test/factories/programSettings.js';
import { createAppDriver } from './appDriver.js';

const PREVIEW_DIRECTORY = path.join(import.meta.dirname, '../../dev/preview/dist');

export { expect };

export const test = baseTest.extend({
  /** The real server and worker on a new, seeded database, which the server's factories write to. */
  server: [
    async ({}, provide) => {
      const databaseUrl = getDatabaseUrl(`pacewell_e2e_${randomBytes(6).toString('hex')}`);
      const fileDirectory = await mkdtemp(path.join(tmpdir(), 'pacewell-e2e-'));
      const server = await startDevServer({ databaseUrl, port: 0, consolePort: 0, fileDirectory });
      setFactoryDependencies(server.dependencies);
      await provide(server);
      await server.stopDevServer();
      await dropDatabase(databaseUrl);
      await rm(fileDirectory, { recursive: true });
    },
    { scope: 'worker', auto: true, timeout: 120_000 },
  ],

  previewUrl: [
    async ({ server }, provide) => {
      const staticServer = express().use(express.static(PREVIEW_DIRECTORY)).listen(0, '127.0.0.1');
      await once(staticServer, 'listening');
      await provide(`http://127.0.0.1:${staticServer.address().port}/?api=${server.apiUrl}`);
      staticServer.close();
    },
    { scope: 'worker' },
  ],

  /** Drives the preview. An uncaught error in the page fails the test. */
  app: async ({ page, server, previewUrl }, provide) => {
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error.stack));
    await provide(createAppDriver({ page, server, previewUrl }));
    server.setFaultMode('none');
    await setProgramSettings();
    expect(pageErrors).toEqual([]);
  },
});
