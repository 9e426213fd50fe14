import assert from 'node:assert/strict';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, before, describe, it } from 'node:test';
import { fileURLToPath } from 'node:url';
import { exportApp } from '../launcher/expo.js';

const PLATFORMS = ['android', 'ios'];
const API_URL = 'https://api.seedleaf.invalid';
const MAX_BYTECODE_BYTES = 5_500_000;
const DEVELOPMENT_SOURCE =
  /^\/(dev|backend|extraction|e2e|benchmarks|(domain|mobile-app)\/testing)\/|\.test\.jsx?$/;

describe('the production bundles', () => {
  let outputDirectory;

  before(async () => {
    outputDirectory = await mkdtemp(join(tmpdir(), 'seedleaf-bundles-'));
    const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
    await exportApp([...platformArguments, '--source-maps', '--output-dir', outputDirectory], {
      apiUrl: API_URL,
      projectDirectory: fileURLToPath(new URL('../../mobile-app', import.meta.url)),
    });
  });

  after(() => rm(outputDirectory, { recursive: true, force: true }));

  const readOutput = (path) => readFile(join(outputDirectory, path));

  async function getBundlePath(platform) {
    return JSON.parse(await readOutput('metadata.json')).fileMetadata[platform].bundle;
  }

  for (const platform of PLATFORMS) {
    it(`hold the device services and no development code on ${platform}`, async () => {
      const { sources } = JSON.parse(await readOutput(`${await getBundlePath(platform)}.map`));
      // This also shows that paths start at the repository root, as DEVELOPMENT_SOURCE assumes.
      assert.ok(sources.includes('/mobile-app/src/device/deviceServices.js'));
      assert.ok(sources.includes('/domain/src/index.js'));
      assert.deepEqual(
        sources.filter((source) => DEVELOPMENT_SOURCE.test(source)),
        [],
      );
    });

    it(`hold the API address in at most 5.5 MB of bytecode on ${platform}`, async (test) => {
      const bytecode = await readOutput(await getBundlePath(platform));
      test.diagnostic(`${platform}: ${bytecode.length} bytes`);
      assert.ok(bytecode.includes(API_URL));
      assert.ok(bytecode.length <= MAX_BYTECODE_BYTES, `The bundle has ${bytecode.length} bytes.`);
    });
  }
});
