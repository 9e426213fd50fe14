import cors from '@fastify/cors';
import { createNotFoundError } from '@seedleaf/domain';
import Fastify from 'fastify';
import { MINUTE_MS } from './infrastructure/clock.js';
import { registerAuthorization } from './infrastructure/http/authorization.js';
import { handleError } from './infrastructure/http/errors.js';
import { registerRateLimits } from './infrastructure/http/rateLimits.js';
import { RequestLogController } from './infrastructure/http/requestLog.js';
import { setResponseHeaders } from './infrastructure/http/responseHeaders.js';
import { registerOpenApi, registerSystemRoutes } from './infrastructure/http/systemRoutes.js';
import { registerValidation } from './infrastructure/http/validation.js';
import { createContext, modules } from './moduleRegistry.js';
import { createAuthenticator } from './modules/auth/service.js';

/** Builds the API without listening. `config` may hold `tls`, `proxyAddresses` and `corsOrigins`. */
export function buildApp({ databasePool, jobQueue, fileStore, clock, config, logger }) {
  const context = createContext({ databasePool, jobQueue, fileStore, clock });
  const app = Fastify({
    loggerInstance: logger,
    logController: new RequestLogController(),
    https: config.tls,
    trustProxy: config.proxyAddresses ?? false,
    connectionTimeout: 2 * MINUTE_MS,
    requestTimeout: 15 * MINUTE_MS,
    exposeHeadRoutes: false,
    frameworkErrors: handleError,
  });

  app.addHook('onRequest', setResponseHeaders);
  // `close` ends only idle connections. A busy one would stay open for the keep-alive timeout.
  app.addHook('preClose', async () => {
    app.server.keepAliveTimeout = 1;
  });
  app.setErrorHandler(handleError);
  app.setNotFoundHandler((request, reply) =>
    handleError(createNotFoundError('address'), request, reply),
  );
  registerValidation(app);
  registerOpenApi(app);
  if (config.corsOrigins) {
    app.register(cors, {
      origin: config.corsOrigins,
      methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
      maxAge: 3600,
    });
  }

  app.register(async (api) => {
    registerAuthorization(api, createAuthenticator(context));
    registerRateLimits(api, context);
    registerSystemRoutes(api, context);
    for (const { registerRoutes } of modules) {
      api.register(async (moduleScope) => registerRoutes?.(moduleScope, context));
    }
  });
  return app;
}
