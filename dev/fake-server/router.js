import {
  createNotFoundError,
  createUnauthorizedError,
  DomainError,
  parseInput,
} from '@seedleaf/domain';
import { buildResponse } from './responses.js';

const HTTP_METHODS = ['get', 'post', 'put', 'patch', 'delete'];

/** Converts FormData to `{ ...fields, files }`, and copies any other body as JSON would. */
async function readBody(body) {
  if (!(body instanceof FormData)) return body && JSON.parse(JSON.stringify(body));
  const fields = { files: [] };
  for (const [name, part] of body.entries()) {
    if (typeof part === 'string') {
      fields[name] = part;
    } else {
      const bytes = Buffer.from(await part.arrayBuffer());
      fields.files.push({ name: part.name, mimeType: part.type, bytes });
    }
  }
  return fields;
}

function authorizeRequest(context, roles, token) {
  if (roles.includes('anonymous')) return null;
  const session = token && context.getTable('sessions').find({ token });
  if (!session) throw createUnauthorizedError();
  const user = context.getUser(session.userId);
  if (roles.includes(user.role)) return user;
  throw new DomainError('forbidden', "Your account can't do that.", { status: 403 });
}

/** Modules declare routes on `app`; `handleRequest` answers them without any transport. */
export function createRouter(context) {
  const routes = [];
  const app = Object.fromEntries(
    HTTP_METHODS.map((method) => [
      method,
      (path, options, handle) => {
        const pattern = new RegExp(`^${path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`);
        routes.push({ ...options, method: method.toUpperCase(), pattern, handle });
      },
    ]),
  );

  async function runRoute({ method, url, token, body }) {
    const [path, search] = url.split('?');
    const route = routes.find((other) => other.method === method && other.pattern.test(path));
    if (!route) throw createNotFoundError('page');
    const user = authorizeRequest(context, route.roles, token);
    const rawBody = await readBody(body);
    const rawQuery = Object.fromEntries(new URLSearchParams(search));
    return route.handle({
      user,
      token,
      params: { ...route.pattern.exec(path).groups },
      query: route.querystring ? parseInput(route.querystring, rawQuery) : rawQuery,
      body: route.body ? parseInput(route.body, rawBody) : rawBody,
    });
  }

  /** Resolves to `{ status, headers, body }`. Any error but a DomainError is a bug, and rejects. */
  async function handleRequest(request) {
    try {
      return await context.runTransaction(async () => buildResponse(200, await runRoute(request)));
    } catch (error) {
      if (error instanceof DomainError) return buildResponse(error.status, error);
      throw error;
    }
  }

  return { app, handleRequest };
}
