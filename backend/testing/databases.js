import { randomBytes } from 'node:crypto';
import pg from 'pg';

const DEFAULT_SERVER_URL = 'postgres://postgres:postgres@localhost:5432';

/** Takes only the server's address and credentials from DATABASE_URL, never its database. */
export function getDatabaseUrl(databaseName) {
  const url = new URL(process.env.DATABASE_URL || DEFAULT_SERVER_URL);
  url.pathname = `/${databaseName}`;
  return url.href;
}

/** Runs `sql` in the server's maintenance database. */
export async function queryServer(sql, values) {
  const connectionString = getDatabaseUrl('postgres');
  const client = new pg.Client({ connectionString, connectionTimeoutMillis: 10_000 });
  await client.connect().catch((cause) => {
    throw new Error(
      `Cannot use PostgreSQL at ${client.host}:${client.port} (${cause.message || cause.code}). ` +
        'Start PostgreSQL 15 or later and set DATABASE_URL to postgres://USER:PASSWORD@HOST:PORT, ' +
        'for a user that may create databases.',
    );
  });
  try {
    return await client.query(sql, values);
  } finally {
    await client.end();
  }
}

export function createDatabase(databaseName, templateName = 'template0') {
  const [name, template] = [databaseName, templateName].map(pg.escapeIdentifier);
  return queryServer(`create database ${name} template ${template} encoding 'UTF8'`);
}

export function dropDatabase(databaseName) {
  return queryServer(`drop database if exists ${pg.escapeIdentifier(databaseName)} with (force)`);
}

export async function createTestDatabase(templateName) {
  const databaseName = `seedleaf_test_${randomBytes(6).toString('hex')}`;
  await createDatabase(databaseName, templateName);
  const databaseUrl = getDatabaseUrl(databaseName);
  return { databaseName, databaseUrl, drop: () => dropDatabase(databaseName) };
}
