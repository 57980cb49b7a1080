import { ConfigError } from './config.js';

/** Exceeds every gateway timeout, so that a request or job in progress can finish. */
export const SHUTDOWN_TIMEOUT_MS = 60_000;

/** Runs `main`, and reports a ConfigError as its message without a stack trace. */
export async function runEntryPoint(main) {
  try {
    await main();
  } catch (error) {
    if (!(error instanceof ConfigError)) throw error;
    console.error(error.message);
    process.exit(1);
  }
}
