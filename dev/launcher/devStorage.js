import { hash } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { homedir } from 'node:os';
import path from 'node:path';
import { createExtractor } from '@seedleaf/extraction';
import {
  createDatabase,
  dropDatabase,
  getDatabaseUrl,
  queryServer,
} from '../../backend/testing/databases.js';
import { openInProcessServer } from '../../backend/testing/inProcessServer.js';
import { createTestClock } from '../../backend/testing/testClock.js';
import { seedDemoData } from '../seed/index.js';

const DATABASE_NAME = 'seedleaf_dev';

function getStorageConfig() {
  const databaseUrl = getDatabaseUrl(DATABASE_NAME);
  // The files belong to the database, which outlives a checkout.
  const serverName = encodeURIComponent(new URL(databaseUrl).host);
  const directory = path.join(homedir(), '.cache', DATABASE_NAME, serverName);
  return {
    databaseUrl,
    files: { directory, encryptionKey: hash('sha256', DATABASE_NAME, 'buffer') },
  };
}

// The database's comment is set last, so an interrupted seed is redone.
async function isSeeded() {
  const { rowCount } = await queryServer(
    `select from pg_database where datname = $1 and shobj_description(oid, 'pg_database') = 'seeded'`,
    [DATABASE_NAME],
  );
  return rowCount > 0;
}

async function recreateStorage(config) {
  console.log(`Creating ${DATABASE_NAME} with a demo couple...`);
  await dropDatabase(DATABASE_NAME);
  await rm(config.files.directory, { recursive: true, force: true });
  await createDatabase(DATABASE_NAME);
  const clock = createTestClock(new Date());
  const server = await openInProcessServer({ config, clock, extractor: createExtractor() });
  await seedDemoData(server, Intl.DateTimeFormat().resolvedOptions().timeZone).finally(
    server.close,
  );
  await queryServer(`comment on database ${DATABASE_NAME} is 'seeded'`);
}

/** Returns `{ databaseUrl, files }` of the dev storage, which it seeds if new or `shouldReset`. */
export async function prepareDevStorage({ shouldReset }) {
  const config = getStorageConfig();
  if (shouldReset || !(await isSeeded())) await recreateStorage(config);
  return config;
}
