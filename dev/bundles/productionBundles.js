import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { exportApp } from '../launcher/expo.js';

export const PLATFORMS = ['android', 'ios'];
export const API_URL = 'https://api.seedleaf.invalid';
export const MAX_BYTECODE_BYTES = 5_500_000;

/** Exports the production entry, and returns the Hermes `bytecode` and its `sources` by platform. */
export async function buildProductionBundles() {
  const outputDirectory = await mkdtemp(join(tmpdir(), 'seedleaf-bundles-'));
  const readOutput = (path) => readFile(join(outputDirectory, path));
  try {
    const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
    await exportApp([...platformArguments, '--source-maps', '--output-dir', outputDirectory], {
      apiUrl: API_URL,
      projectDirectory: fileURLToPath(new URL('../../mobile-app', import.meta.url)),
    });
    const { fileMetadata } = JSON.parse(await readOutput('metadata.json'));
    const bundles = {};
    for (const [platform, { bundle: bundlePath }] of Object.entries(fileMetadata)) {
      const { sources } = JSON.parse(await readOutput(`${bundlePath}.map`));
      bundles[platform] = { bytecode: await readOutput(bundlePath), sources };
    }
    return bundles;
  } finally {
    await rm(outputDirectory, { recursive: true });
  }
}
