import { constants } from 'node:os';
import { createExtractor } from '@seedleaf/extraction';
import { buildApp } from './buildApp.js';
import { buildWorker } from './buildWorker.js';
import { systemClock } from './infrastructure/clock.js';
import { attributeErrorTo, openStorage } from './openStorage.js';

async function startWorker(dependencies) {
  const extractor = createExtractor({
    modelDirectory: dependencies.config.ocrModelDirectory,
    // OCR occupies two cores for seconds, and must not delay requests on the same machine.
    priority: constants.priority.PRIORITY_BELOW_NORMAL,
  });
  await extractor.warmUp().catch(attributeErrorTo('OCR_MODEL_DIRECTORY'));
  const worker = buildWorker({ ...dependencies, extractor });
  worker.start();
  return {
    async close() {
      await worker.stop();
      await extractor.close();
    },
  };
}

async function startApi(dependencies) {
  const { host, port } = dependencies.config;
  const app = await buildApp(dependencies).ready();
  await app.listen({ host, port }).catch(attributeErrorTo('HOST or PORT'));
  return app;
}

/**
 * Migrates, then runs jobs if `config.runsJobs` and serves the API if `servesApi`. `close` lets
 * the requests and jobs in progress finish.
 */
export async function startServer({ config, mailer, logger, servesApi = true }) {
  const storage = await openStorage({ config, logger });
  const dependencies = { ...storage, clock: systemClock, config, mailer, logger };
  const worker = config.runsJobs ? await startWorker(dependencies) : null;
  const app = servesApi ? await startApi(dependencies) : null;
  return {
    url: app?.listeningOrigin,
    async close() {
      await Promise.all([app?.close(), worker?.close()]);
      await storage.close();
    },
  };
}
