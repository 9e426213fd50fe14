import { createDatabasePool } from './infrastructure/database.js';
import { openFileStore } from './infrastructure/fileStore.js';
import { startJobQueue } from './infrastructure/jobQueue.js';
import { migrateDatabase } from './infrastructure/migrations.js';
import { jobs } from './moduleRegistry.js';

/** Returns a rejection handler that rethrows with the name of the setting at fault. */
export const attributeErrorTo = (settingName) => (cause) => {
  throw new Error(`${settingName} cannot be used: ${cause.message || cause.code}`, { cause });
};

/** Connects to `config.databaseUrl` and migrates it. */
export async function openDatabase(config, logger) {
  const databasePool = createDatabasePool({ ...config, logger });
  await databasePool.query('select 1').catch(attributeErrorTo('DATABASE_URL'));
  await migrateDatabase(databasePool).catch(async (error) => {
    await databasePool.end();
    throw error;
  });
  return databasePool;
}

/** Opens the state that API and worker processes share: database, job queue and file store. */
export async function openStorage({ config, logger, hasTimers }) {
  const fileStore = await openFileStore(config.files).catch(
    attributeErrorTo('FILE_STORAGE_DIRECTORY'),
  );
  const databasePool = await openDatabase(config, logger);
  const jobQueue = await startJobQueue({ databasePool, jobs, logger, hasTimers });
  return {
    databasePool,
    jobQueue,
    fileStore,
    async close() {
      await jobQueue.stop();
      await databasePool.end();
    },
  };
}
