import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import pino from 'pino';
import { buildApp } from '../src/buildApp.js';
import { buildWorker } from '../src/buildWorker.js';
import { jobs } from '../src/moduleRegistry.js';
import { openStorage } from '../src/openStorage.js';
import { createInjector } from './apiClient.js';
import { createTestDatabase } from './databases.js';
import { registerResponseCheck } from './responseCheck.js';
import { createAccountFactory } from './testAccounts.js';

/** The real API and worker on the storage that `config` names. Jobs run only when told to. */
export async function openInProcessServer({
  config,
  clock,
  extractor,
  logger = pino({ level: 'error' }, process.stderr),
}) {
  const storage = await openStorage({ config, logger, hasTimers: false });
  const sentMail = [];
  const mailer = { sendMail: async (mail) => sentMail.push(mail) };
  const dependencies = { ...storage, config, clock, extractor, mailer, logger };
  const worker = buildWorker(dependencies);
  const { context } = worker;
  const routes = [];
  const app = buildApp(dependencies);
  app.addHook('onRoute', (route) => routes.push(route));
  registerResponseCheck(app);
  await app.ready();

  return {
    ...createAccountFactory(context, createInjector(app)),
    app,
    routes,
    worker,
    context,
    config,
    clock,
    sentMail,
    runJobs: worker.drainQueues,
    runJob: (name, data = {}) => jobs.find((job) => job.name === name).handle(context, data),
    async close() {
      await Promise.all([app.close(), worker.stop()]);
      await extractor?.close?.();
      await storage.close();
    },
  };
}

/** An in-process server on a new database and file directory, which `close` deletes. */
export async function openTemporaryServer(options) {
  const { databaseUrl, drop } = await createTestDatabase();
  const directory = await mkdtemp(path.join(tmpdir(), 'seedleaf-files-'));
  const deleteStorage = () =>
    Promise.all([drop(), rm(directory, { recursive: true, force: true })]);
  const config = {
    databaseUrl,
    files: { directory, encryptionKey: randomBytes(32) },
    ...options.config,
  };
  const server = await openInProcessServer({ ...options, config }).catch(async (error) => {
    await deleteStorage();
    throw error;
  });
  return { ...server, close: () => server.close().finally(deleteStorage) };
}
