import { test as base, expect } from '@playwright/test';
import { getToday } from '@seedleaf/domain';
import { createExtractor } from '@seedleaf/extraction';
import { openTemporaryServer } from '../../backend/testing/inProcessServer.js';
import { seedDemoData } from '../../dev/seed/index.js';
import { startWebServer } from './webServer.js';

function createRunningClock() {
  let offsetMs = 0;
  return {
    now: () => new Date(Date.now() + offsetMs),
    set: (time) => (offsetMs = new Date(time) - Date.now()),
    advance: (durationMs) => (offsetMs += durationMs),
  };
}

export const test = base.extend({
  realExtractor: [
    // Playwright reads a fixture's dependencies from this pattern.
    // eslint-disable-next-line no-empty-pattern
    async ({}, provide) => {
      const extractor = createExtractor();
      await provide(extractor);
      await extractor.close();
    },
    { scope: 'worker' },
  ],

  /** The real API and a running worker on a database of this test's own. */
  server: async ({ realExtractor, timezoneId }, provide) => {
    let extractor = realExtractor;
    const clock = createRunningClock();
    const server = await openTemporaryServer({
      clock,
      extractor: { extract: (fileBuffers) => extractor.extract(fileBuffers) },
    });
    server.worker.start();
    const webServer = await startWebServer(server.app);
    await provide({
      ...server,
      url: webServer.url,
      today: getToday(clock.now(), timezoneId),
      createMember: (fields) => server.createMember({ timeZone: timezoneId, ...fields }),
      setExtractor: (replacement) => (extractor = replacement),
      seedDemoData: () => seedDemoData(server, timezoneId),
    });
    webServer.close();
    await server.close();
  },

  baseURL: ({ server }, provide) => provide(server.url),

  /** Fails the test on an uncaught error in a page, or on a request to any other origin. */
  context: async ({ context, baseURL }, provide) => {
    const violations = [];
    context.on('weberror', (webError) => violations.push(`Uncaught ${webError.error().stack}`));
    await context.route(
      (url) => url.origin !== baseURL,
      (route) => {
        violations.push(`Request to ${route.request().url()}`);
        return route.abort();
      },
    );
    await context.routeWebSocket(/./, (socket) => violations.push(`WebSocket to ${socket.url()}`));
    await provide(context);
    expect(violations).toEqual([]);
  },
});
