import { createTestClock } from '../../backend/testing/testClock.js';
import { createClientFactory } from './clients.js';
import { createContext } from './context.js';
import { createStubExtractor } from './extractor.js';
import { createJobRunner } from './jobRunner.js';
import { createRouter } from './router.js';
import { modules } from './routes/index.js';

export { createAxiosAdapter } from './axiosAdapter.js';
export { createExtractedRow } from './extractor.js';

/** An in-memory Seedleaf API with the interface of the backend's test server, plus `switches`. */
export function createFakeServer() {
  const switches = {
    /** Delays each response. The request itself is handled at once. */
    latencyMs: 0,
    /** Fails each request before it is handled. */
    isOffline: false,
    /** Answers each request with this status, such as 500, without handling it. */
    errorStatus: null,
    /** Handles each request, then fails it as if its response were lost. */
    dropsResponses: false,
    /** Gives every extracted row a confidence of 0.5. */
    hasLowConfidenceRows: false,
  };
  const clock = createTestClock();
  const extractor = createStubExtractor(switches);
  const context = createContext({ modules, clock, extractor });
  const { app, handleRequest } = createRouter(context);
  app.get('/health', { roles: ['anonymous'] }, () => ({ status: 'ok' }));
  for (const module of modules) module.registerRoutes?.(app, context);

  return {
    ...createClientFactory(context, handleRequest),
    ...createJobRunner(context, modules),
    clock,
    context,
    handleRequest,
    requests: [],
    sentMail: context.sentMail,
    setExtraction: extractor.setExtraction,
    switches,
  };
}
