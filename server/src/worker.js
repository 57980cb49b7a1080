import closeWithGrace from 'close-with-grace';
import { loadProductionConfig } from './config.js';
import { createProductionDependencies } from './dependencies.js';
import { runEntryPoint, SHUTDOWN_TIMEOUT_MS } from './entryPoint.js';
import { startJobRunner } from './jobs/jobRunner.js';

await runEntryPoint(async () => {
  const dependencies = createProductionDependencies(loadProductionConfig());
  const { database, logger } = dependencies;

  const jobRunner = await startJobRunner(dependencies);

  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger }, async ({ err: error }) => {
    if (error) logger.error({ err: error }, 'uncaught error');
    await jobRunner.stop();
    await database.close();
  });
  logger.info('worker started');
});
