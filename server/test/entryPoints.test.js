import { Agent } from 'node:http';
import request from 'supertest';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createProductionEnvironment, startProductionProcess } from '../bench/productionProcess.js';
import { startLocalSmtpServer } from '../dev/gateways/localSmtpServer.js';
import { startStubHttpServer } from './support/stubHttpServer.js';
import { database, dependencies, fileDirectory } from './support/testServer.js';

const POLL_OPTIONS = { timeout: 20_000 };

async function startEntryPoint(entryPath, variables = {}) {
  const smtpServer = await startLocalSmtpServer([]);
  onTestFinished(smtpServer.close);
  const environment = createProductionEnvironment({
    databaseUrl: dependencies.config.database.url,
    smtpUrl: smtpServer.url,
    hyperswitchUrl: (await startStubHttpServer({ status: 503 })).url,
    fileStoreDirectory: fileDirectory,
  });
  const child = await startProductionProcess(entryPath, {
    environment: { ...environment, ...variables },
    logDirectory: fileDirectory,
  });
  onTestFinished(child.kill);
  return child;
}

describe.each(['src/server.js', 'src/worker.js'])('%s', (entryPath) => {
  it('starts, and exits with code 0 on SIGTERM', async () => {
    const child = await startEntryPoint(entryPath);

    expect(await child.stop()).toBe(0);
  });

  it('names each missing variable', async () => {
    await expect(startEntryPoint(entryPath, { SECRET_KEY: '', MAIL_FROM: '' })).rejects.toThrow(
      'Invalid configuration:\n  SECRET_KEY is required\n  MAIL_FROM is required',
    );
  });
});

describe('a server that receives SIGTERM during a request', () => {
  function getStatus(server, path, agent) {
    return request(server.url)
      .get(path)
      .agent(agent)
      .then(
        (response) => response.status,
        () => null,
      );
  }

  function findBlockedQuery() {
    return database.queryRow(
      "SELECT pid FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
    );
  }

  /** A table lock blocks the request until the server has stopped listening. */
  async function stopDuringRequest(server, agent) {
    let statusPromise;
    await database.runTransaction(async (transaction) => {
      await transaction.executeStatement('LOCK TABLE schema_migrations');
      statusPromise = getStatus(server, '/ready', agent);
      await expect.poll(findBlockedQuery, POLL_OPTIONS).not.toBeNull();
      server.stop();
      await expect.poll(() => getStatus(server, '/health', new Agent()), POLL_OPTIONS).toBeNull();
    });
    return statusPromise;
  }

  it('completes the request', async () => {
    const server = await startEntryPoint('src/server.js');

    expect(await stopDuringRequest(server, new Agent())).toBe(200);
  });

  it('closes the connection although a proxy keeps using it', async () => {
    const server = await startEntryPoint('src/server.js');
    const agent = new Agent({ keepAlive: true });
    await stopDuringRequest(server, agent);

    await getStatus(server, '/health', agent);

    expect(await getStatus(server, '/health', agent)).toBeNull();
  });
});
