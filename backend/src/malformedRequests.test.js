import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { createMemberScenario, scenarioExtractor } from '../testing/memberScenario.js';
import { buildRouteRequest, ROUTE_EXPECTATIONS } from '../testing/routeExpectations.js';
import { useTestServer } from '../testing/testServer.js';

const server = useTestServer({ extractor: scenarioExtractor });

const WRONG_TYPES = [undefined, null, true, [], [null], { toString: 1 }];
const EDGE_NUMBERS = [0, -1, 0.5, 5e-324, 2 ** 31, 2 ** 53 - 1, 1e308];
const EDGE_TEXTS = [
  '',
  'a\u0000b',
  'unpaired \ud800 surrogate',
  'constructor',
  '__proto__',
  "O'Brien; --",
  'x'.repeat(5000),
  '1e999',
  '0000-01-01',
  '2026-02-30',
  '9999-12-31',
  '0000-01-01T00:00:00Z',
  '2026-01-01T00:00:00+23:59',
];
const EDGE_VALUES = [...WRONG_TYPES, ...EDGE_NUMBERS, ...EDGE_TEXTS];

/** Yields `value` with one part at a time, at any depth, replaced by each edge value. */
function* generateVariants(value) {
  yield* EDGE_VALUES;
  if (value === null || typeof value !== 'object') return;
  for (const key of Object.keys(value)) {
    for (const variant of generateVariants(value[key])) {
      yield Object.assign(structuredClone(value), { [key]: variant });
    }
  }
}

function* generateForms(form, fieldNames) {
  for (const fieldName of fieldNames) {
    for (const text of EDGE_TEXTS) {
      const variant = new FormData();
      for (const [name, value] of form) variant.append(name, value);
      variant.set(fieldName, text);
      yield variant;
    }
  }
}

function* generateRequests({ url, body }, schema) {
  const fieldNames = Object.keys(schema.body?.shape ?? {});
  const everyField = { ...Object.fromEntries(fieldNames.map((name) => [name])), ...body };
  const bodies =
    body instanceof FormData ? generateForms(body, fieldNames) : generateVariants(everyField);
  for (const variant of schema.body ? bodies : []) {
    // `inject` sends only objects as JSON; buildApp.test.js covers the other bodies.
    if (typeof variant === 'object') yield { url, body: variant };
  }
  for (const value of [...EDGE_NUMBERS, ...EDGE_TEXTS]) {
    const encodedValue = encodeURIComponent(String(value).toWellFormed());
    if (schema.params)
      yield { url: url.replace(/\/0\b(?!-)|\/[\da-f-]{36}(?!.*\/0\b)/, `/${encodedValue}`), body };
    for (const name of Object.keys(schema.querystring?.shape ?? {})) {
      yield { url: `${url}?${name}=${encodedValue}`, body };
    }
  }
}

describe('no edge value causes a server error', () => {
  let scenario;

  for (const [routeName, { access, endsScenario }] of Object.entries(ROUTE_EXPECTATIONS)) {
    it(routeName, async (test) => {
      scenario ??= await createMemberScenario(server);
      if (endsScenario) test.after(() => (scenario = null));
      const { schema } = server.routes.find(({ method, url }) => `${method} ${url}` === routeName);
      const client = scenario.clients[access] ?? scenario.clients.owner;
      const request = buildRouteRequest(routeName, scenario);
      for (const { url, body } of [...generateRequests(request, schema), request]) {
        await server.context.database.query('delete from rate_limit_counters');
        const { status } = await client[request.method](url, body);
        assert.ok(
          status < 500,
          `${status} for ${url.slice(0, 200)} ${JSON.stringify(body)?.slice(0, 600)}`,
        );
      }
    });
  }
});
