import closeWithGrace from 'close-with-grace';
import { readConfig } from './config.js';
import { createLogger } from './infrastructure/logger.js';
import { createSmtpMailer } from './infrastructure/mailer.js';
import { startServer } from './startServer.js';

// Longer than the extraction of one report may take.
const DRAIN_TIMEOUT_MS = 140_000;
const STOP_SIGNALS = ['SIGINT', 'SIGTERM'];

function registerShutdown(server, logger) {
  const skip = [...STOP_SIGNALS, 'unhandledRejection'];
  let isDraining = false;
  const { close } = closeWithGrace(
    { delay: DRAIN_TIMEOUT_MS, logger: false, skip },
    async ({ err }) => {
      isDraining = true;
      logger[err ? 'error' : 'info']({ err }, 'draining');
      await server.close();
      logger.info('stopped');
    },
  );
  // By default a second signal exits at once, but npm repeats a signal sent to the process group.
  for (const signal of STOP_SIGNALS) process.on(signal, () => isDraining || close());
  // The scheduler of pg-boss does not await its last query, which rejects when PostgreSQL restarts.
  process.on('unhandledRejection', (err) => logger.error({ err }, 'unhandled rejection'));
}

/** Runs a production process on real dependencies until SIGTERM or SIGINT drains it. */
export async function runProcess({ servesApi }) {
  try {
    const config = readConfig(servesApi ? process.env : { ...process.env, RUN_JOBS: 'true' });
    const logger = createLogger(config.logLevel);
    const mailer = createSmtpMailer(config.mail);
    const server = await startServer({ config, mailer, logger, servesApi });
    registerShutdown(server, logger);
    logger.info({ url: server.url, runsJobs: config.runsJobs }, 'started');
  } catch (error) {
    console.error(`Seedleaf did not start.\n${error.message}`);
    process.exit(1);
  }
}
