import { after, before, beforeEach } from 'node:test';
import { openTemporaryServer } from './inProcessServer.js';
import { createTestClock, TEST_START_TIME } from './testClock.js';

/**
 * Opens one temporary server for the tests of the calling file or suite, and resets its clock
 * before each. The returned object is filled in before the first test.
 */
export function useTestServer(options = {}) {
  const clock = createTestClock();
  const server = { clock };
  before(async () => Object.assign(server, await openTemporaryServer({ ...options, clock })));
  beforeEach(() => clock.set(TEST_START_TIME));
  after(() => server.close?.());
  return server;
}
