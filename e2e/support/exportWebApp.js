import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { exportApp } from '../../dev/launcher/expo.js';

/**
 * Exports the dev entry for the web into WEB_APP_DIRECTORY, and returns a function that deletes
 * the export. If that variable is already set, its export is used.
 */
export default async function exportWebApp() {
  if (process.env.WEB_APP_DIRECTORY) return () => {};
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'seedleaf-web-'));
  await exportApp(['--platform', 'web', '--output-dir', outputDirectory], { apiUrl: '/api' });
  process.env.WEB_APP_DIRECTORY = outputDirectory;
  return () => rm(outputDirectory, { recursive: true });
}
