// Fixed-window counters in PostgreSQL, so that a limit holds across API processes.
import { hash } from 'node:crypto';
import { DomainError } from '@seedleaf/domain';
import { getTimeAfter, MINUTE_MS } from '../clock.js';
import { queryRow, queryRows } from '../database.js';
import { getClientNetwork } from '../network.js';
import { runSerially } from '../runSerially.js';

/** Requests per window. A network's limit leaves room for a clinic that shares one address. */
export const RATE_LIMITS = {
  signIn: { windowMinutes: 15, perAccount: 15, perNetwork: 300, countsOnlyFailures: true },
  signUp: { windowMinutes: 60, perAccount: 20, perNetwork: 600 },
  emailCode: { windowMinutes: 60, perAccount: 6, perNetwork: 200 },
  emailCodeEntry: { windowMinutes: 60, perAccount: 20, perNetwork: 300, countsOnlyFailures: true },
  partnerJoin: { windowMinutes: 60, perAccount: 10, perNetwork: 200, countsOnlyFailures: true },
  upload: { windowMinutes: 60, perAccount: 100, perNetwork: 3000 },
  question: { windowMinutes: 60, perAccount: 20, perNetwork: 1000 },
  export: { windowMinutes: 60, perAccount: 10, perNetwork: 300 },
  visitSummary: { windowMinutes: 60, perAccount: 120 },
  write: { windowMinutes: 60, perAccount: 2000 },
};

const WRITE_METHODS = ['POST', 'PUT', 'PATCH'];

export const rateLimitCleanupJob = {
  name: 'delete-expired-rate-limits',
  schedule: '17 * * * *',
  handle: ({ database, clock }) =>
    queryRows(database, 'delete from rate_limit_counters where expires_at <= $1', [clock.now()]),
};

const getAccountKey = (request) => request.user?.id ?? request.body.email;

function listCounters(limitName, request) {
  const { perAccount, perNetwork } = RATE_LIMITS[limitName];
  const hashKey = (subject) => hash('sha256', `${limitName} ${subject}`, 'buffer');
  return [
    { keyHash: hashKey(getClientNetwork(request.ip)), maxCount: perNetwork },
    { keyHash: hashKey(getAccountKey(request)), maxCount: perAccount },
  ].filter(({ maxCount }) => maxCount !== undefined);
}

function incrementCounter(context, keyHash, windowMinutes) {
  return queryRow(
    context.database,
    `insert into rate_limit_counters as counter values ($1, 1, $3)
     on conflict (key_hash) do update set
       request_count = case when counter.expires_at > $2 then counter.request_count + 1 else 1 end,
       expires_at = case when counter.expires_at > $2 then counter.expires_at else $3 end
     returning request_count, expires_at`,
    [keyHash, context.clock.now(), getTimeAfter(context, windowMinutes * MINUTE_MS)],
  );
}

async function decrementCounters({ database }, counters) {
  const sql =
    'update rate_limit_counters set request_count = request_count - 1 where key_hash = $1';
  for (const { keyHash } of counters) await queryRows(database, sql, [keyHash]);
}

function createRateLimitError(remainingMs) {
  const minuteCount = Math.ceil(remainingMs / MINUTE_MS);
  const duration = minuteCount > 1 ? `${minuteCount} minutes` : 'a minute';
  return new DomainError('rate_limited', `Too many attempts. Please try again in ${duration}.`, {
    status: 429,
  });
}

/** A refused request is not counted, so one account's retries cannot exhaust its network's limit. */
async function countRequest(context, counters, windowMinutes, reply) {
  for (const [index, { keyHash, maxCount }] of counters.entries()) {
    const { requestCount, expiresAt } = await incrementCounter(context, keyHash, windowMinutes);
    if (requestCount <= maxCount) continue;
    await decrementCounters(context, counters.slice(0, index + 1));
    const remainingMs = expiresAt - context.clock.now();
    reply.header('retry-after', Math.ceil(remainingMs / 1000));
    throw createRateLimitError(remainingMs);
  }
}

function limitHandler(context, limitName, handler) {
  const { windowMinutes, countsOnlyFailures } = RATE_LIMITS[limitName];
  async function handleRequest(request, reply) {
    const counters = listCounters(limitName, request);
    // Counting before the handler runs keeps concurrent guesses within the limit too.
    await countRequest(context, counters, windowMinutes, reply);
    const body = await handler(request, reply);
    if (countsOnlyFailures) await decrementCounters(context, counters);
    return body;
  }
  if (!countsOnlyFailures) return handleRequest;
  // An attempt in progress counts as a failure, so a burst of correct ones would reach the limit.
  return (request, reply) =>
    runSerially(`${limitName} ${getAccountKey(request)}`, () => handleRequest(request, reply));
}

/**
 * Applies to each route of `app` the entry of RATE_LIMITS that its `config.rateLimit` names. A
 * route that can add rows defaults to `write`; null exempts it.
 */
export function registerRateLimits(app, context) {
  app.addHook('onRoute', (route) => {
    const { rateLimit = WRITE_METHODS.includes(route.method) ? 'write' : null } = route.config;
    if (rateLimit) route.handler = limitHandler(context, rateLimit, route.handler);
  });
}
