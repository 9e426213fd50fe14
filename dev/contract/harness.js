import { beforeEach, describe } from 'node:test';
import { TEST_START_TIME } from '../../backend/testing/testClock.js';
import { useTestServer } from '../../backend/testing/testServer.js';
import { createStubExtractor } from '../fake-server/extractor.js';
import { createFakeServer } from '../fake-server/index.js';

/** Runs the tests of `defineTests(server)` against the fake server and against the real backend. */
export function describeContract(name, defineTests) {
  describe(`${name} (fake server)`, () => {
    const server = createFakeServer();
    beforeEach(() => {
      server.clock.set(TEST_START_TIME);
      server.setExtraction(null);
    });
    defineTests(server);
  });

  describe(`${name} (real backend)`, () => {
    const extractor = createStubExtractor();
    const server = useTestServer({ extractor });
    beforeEach(() => extractor.setExtraction(null));
    defineTests(Object.assign(server, { setExtraction: extractor.setExtraction }));
  });
}
