import { once } from 'node:events';
import { createServer } from 'node:http';
import staticFiles from '@fastify/static';
import Fastify from 'fastify';

const API_PREFIX = '/api';

/** Serves the exported web app at `/` and the Fastify app `api` at `/api`, on a free port. */
export async function startWebServer(api) {
  const webApp = Fastify().register(staticFiles, { root: process.env.WEB_APP_DIRECTORY });
  await webApp.ready();
  const server = createServer((request, response) => {
    if (!request.url.startsWith(`${API_PREFIX}/`)) return webApp.routing(request, response);
    request.url = request.url.slice(API_PREFIX.length);
    return api.routing(request, response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}
