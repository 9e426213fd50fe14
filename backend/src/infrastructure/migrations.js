import { fileURLToPath } from 'node:url';
import Postgrator from 'postgrator';
import { runWithStartupLock } from './database.js';

const MIGRATION_PATTERN = fileURLToPath(new URL('../../migrations/*.sql', import.meta.url));

/** Applies the pending migrations in one transaction. Fails if an applied one was edited. */
export function migrateDatabase(databasePool) {
  return runWithStartupLock(databasePool, (client) =>
    new Postgrator({
      driver: 'pg',
      database: client.database,
      migrationPattern: MIGRATION_PATTERN,
      schemaTable: 'schema_versions',
      newline: 'LF',
      execQuery: (sql) => client.query(sql),
    }).migrate(),
  );
}
