import assert from 'node:assert/strict';
import { before, describe, it } from 'node:test';
import {
  API_URL,
  buildProductionBundles,
  MAX_BYTECODE_BYTES,
  PLATFORMS,
} from './productionBundles.js';

const DEVELOPMENT_SOURCE =
  /^\/(dev|backend|extraction|e2e|benchmarks|(domain|mobile-app)\/testing)\/|\.test\.jsx?$/;

describe('the production bundles', () => {
  let bundles;
  before(async () => (bundles = await buildProductionBundles()));

  for (const platform of PLATFORMS) {
    it(`hold the device services and no development code on ${platform}`, () => {
      const { sources } = bundles[platform];
      // This also shows that paths start at the repository root, as DEVELOPMENT_SOURCE assumes.
      assert.ok(sources.includes('/mobile-app/src/device/deviceServices.js'));
      assert.ok(sources.includes('/domain/src/index.js'));
      assert.deepEqual(
        sources.filter((source) => DEVELOPMENT_SOURCE.test(source)),
        [],
      );
    });

    it(`hold the API address in at most 5.5 MB of bytecode on ${platform}`, (test) => {
      const { bytecode } = bundles[platform];
      test.diagnostic(`${platform}: ${bytecode.length} bytes`);
      assert.ok(bytecode.includes(API_URL));
      assert.ok(bytecode.length <= MAX_BYTECODE_BYTES, `The bundle has ${bytecode.length} bytes.`);
    });
  }
});
