import { ALL_ROLES, createUnauthorizedError, DomainError } from '@seedleaf/domain';

/** The `roles` of a route that needs no token. */
export const PUBLIC_ROLES = ['anonymous'];

function assertRolesDeclared({ method, url, config }) {
  const roles = config?.roles;
  if (roles === PUBLIC_ROLES) return;
  if (!roles?.length || !roles.every((role) => ALL_ROLES.includes(role))) {
    throw new Error(
      `Route ${method} ${url} must declare config.roles from ${ALL_ROLES.join(', ')}`,
    );
  }
}

/**
 * Admits to each route of `app` only its `config.roles`, before the body is read, and sets
 * `request.user` and `request.token`. `authenticateToken(token)` resolves to the user or null.
 */
export function registerAuthorization(app, authenticateToken) {
  app.decorateRequest('user', null);
  app.decorateRequest('token', null);
  app.addHook('onRoute', assertRolesDeclared);
  app.addHook('onRequest', async (request) => {
    const { roles } = request.routeOptions.config;
    if (roles === PUBLIC_ROLES) return;
    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    const user = token && (await authenticateToken(token));
    if (!user) throw createUnauthorizedError();
    if (!roles.includes(user.role)) {
      throw new DomainError('forbidden', "Your account can't do that.", { status: 403 });
    }
    request.user = user;
    request.token = token;
  });
}
