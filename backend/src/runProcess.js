import closeWithGrace from 'close-with-grace';
import { readConfig } from './config.js';
import { createLogger } from './infrastructure/logger.js';
import { createSmtpMailer } from './infrastructure/mailer.js';
import { startServer } from './startServer.js';

const DRAIN_TIMEOUT_MS = 90_000;

/** Runs a production process on real dependencies until SIGTERM or SIGINT drains it. */
export async function runProcess({ servesApi }) {
  try {
    const config = readConfig(servesApi ? process.env : { ...process.env, RUN_JOBS: 'true' });
    const logger = createLogger(config.logLevel);
    const mailer = createSmtpMailer(config.mail);
    const server = await startServer({ config, mailer, logger, servesApi });
    closeWithGrace({ delay: DRAIN_TIMEOUT_MS, logger: false }, async ({ err, signal }) => {
      logger[err ? 'error' : 'info']({ err, signal }, 'draining');
      await server.close();
    });
    logger.info({ servesApi, runsJobs: config.runsJobs }, 'started');
  } catch (error) {
    console.error(`Seedleaf did not start.\n${error.message}`);
    process.exit(1);
  }
}
