import { Logger } from 'graphile-worker';

// graphile-worker reports every completed job at `info`.
const PINO_LEVELS = { error: 'error', warning: 'warn', info: 'debug', debug: 'debug' };

/** Forwards graphile-worker's messages without their metadata, which holds job payloads. */
export function createJobLogger(logger) {
  return new Logger((scope) => (level, message) => {
    logger[PINO_LEVELS[level]]({ jobName: scope.taskIdentifier }, message);
  });
}
