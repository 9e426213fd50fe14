import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { createMemberScenario, scenarioExtractor } from '../testing/memberScenario.js';
import { buildRouteRequest, ROUTE_EXPECTATIONS } from '../testing/routeExpectations.js';
import { useTestServer } from '../testing/testServer.js';

const server = useTestServer({ extractor: scenarioExtractor });

/** The status with which `access` refuses the caller, or null when it admits them. */
function getRefusalStatus(access, callerName, role) {
  if (access === 'public') return null;
  if (!role) return 401;
  if (access === 'user' || access === role) return null;
  if (access !== 'owner' || role !== 'member') return 403;
  return callerName === 'owner' ? null : 404;
}

function listHiddenTexts({ identityTexts, healthTexts, clients }, callerName, access) {
  if (callerName === 'owner') return [];
  if (callerName === access) return identityTexts;
  const visibleText = callerName === 'partner' && clients.owner.user.displayName;
  return [...identityTexts, ...healthTexts].filter((text) => text !== visibleText);
}

async function dumpMemberRows(userId) {
  const { database } = server.context;
  const { rows: tables } = await database.query(
    `select attrelid::regclass as name from pg_attribute join pg_class on pg_class.oid = attrelid
     where attname = 'user_id' and relkind = 'r'`,
  );
  const selects = tables.map(({ name }) => `select ${name}::text from ${name} where user_id = $1`);
  const sql = ['select users::text as row from users where id = $1', ...selects].join(
    ' union all ',
  );
  return (await database.query(`${sql} order by 1`, [userId])).rows;
}

async function checkCaller(routeName, scenario, { callerName, client, refusalStatus }) {
  const { access, statuses = [200], isSharedWithPartner } = ROUTE_EXPECTATIONS[routeName];
  const ownerId = scenario.clients.owner.user.id;
  const { method, url, body } = buildRouteRequest(routeName, scenario);
  const rowsBefore = await dumpMemberRows(ownerId);
  const response = await client[method](url, body);

  const text = Buffer.isBuffer(response.body) ? response.body : JSON.stringify(response.body);
  const expectedStatuses = refusalStatus ? [refusalStatus] : statuses;
  assert.ok(
    expectedStatuses.includes(response.status),
    `${callerName} received ${response.status}: ${text}`,
  );
  assert.equal(response.headers['cache-control'], 'no-store');
  for (const hiddenText of listHiddenTexts(scenario, callerName, access)) {
    assert.ok(!text.includes(hiddenText), `${callerName} received "${hiddenText}"`);
  }
  const mayChangeOwnerRows = ['owner', access, isSharedWithPartner && 'partner'].includes(
    callerName,
  );
  if (!mayChangeOwnerRows) {
    assert.deepEqual(
      await dumpMemberRows(ownerId),
      rowsBefore,
      `${callerName} changed the owner's rows`,
    );
  }
}

describe('access matrix', () => {
  let scenario;

  it('has an expectation for every route', () => {
    const routeNames = server.routes.map(({ method, url }) => `${method} ${url}`);
    assert.deepEqual(routeNames.sort(), Object.keys(ROUTE_EXPECTATIONS).sort());
  });

  for (const [routeName, { access, endsScenario }] of Object.entries(ROUTE_EXPECTATIONS)) {
    it(`${routeName} admits: ${access}`, async (test) => {
      scenario ??= await createMemberScenario(server);
      if (endsScenario) test.after(() => (scenario = null));
      const callers = Object.entries({ anonymous: server.anonymous, ...scenario.clients }).map(
        ([callerName, client]) => ({
          callerName,
          client,
          refusalStatus: getRefusalStatus(access, callerName, client.user?.role),
        }),
      );
      // Refused callers go first, while the record still exists.
      callers.sort((first, second) => second.refusalStatus - first.refusalStatus);
      for (const caller of callers) await checkCaller(routeName, scenario, caller);
    });
  }
});
