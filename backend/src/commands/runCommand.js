import { parseArgs } from 'node:util';
import { readDatabaseUrl } from '../config.js';
import { systemClock } from '../infrastructure/clock.js';
import { createLogger } from '../infrastructure/logger.js';
import { openDatabase } from '../openStorage.js';

function parseOptions(optionsSchema) {
  const optionNames = Object.keys(optionsSchema.shape);
  const { values } = parseArgs({
    options: Object.fromEntries(optionNames.map((name) => [name, { type: 'string' }])),
  });
  const { data, error } = optionsSchema.safeParse(values);
  if (!error) return data;
  throw new Error(error.issues.map(({ path, message }) => `--${path[0]}: ${message}`).join('\n'));
}

/** Prints what `callback(context, options)` returns, or its error message with exit code 1. */
export async function runCommand(optionsSchema, callback) {
  let database;
  try {
    const options = parseOptions(optionsSchema);
    const databaseUrl = readDatabaseUrl(process.env);
    database = await openDatabase({ databaseUrl }, createLogger('error'));
    console.log(await callback({ database, clock: systemClock }, options));
  } catch (error) {
    console.error(error.message);
    process.exitCode = 1;
  } finally {
    await database?.end();
  }
}
