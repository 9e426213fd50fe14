import { LogController } from 'fastify';

/** Logs each request's route pattern rather than its URL, and nothing that identifies the caller. */
export class RequestLogController extends LogController {
  constructor() {
    super({ disableRequestLogging: true });
  }

  requestCompleted(error, request, reply) {
    const entry = {
      method: request.method,
      route: request.routeOptions.url,
      status: reply.statusCode,
      durationMs: Math.round(reply.elapsedTime),
    };
    request.log[reply.statusCode >= 400 ? 'info' : 'debug'](entry, 'request completed');
  }
}
