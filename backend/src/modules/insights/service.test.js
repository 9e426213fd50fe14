import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { saveResults } from '../../../testing/results.js';
import { useTestServer } from '../../../testing/testServer.js';
import { generateInsights, listInsights } from './service.js';

const server = useTestServer();

const listStoredInsights = (member) => listInsights(server.context, member.user.id);

describe('generateInsights', () => {
  it("writes the month on the 1st in each member's time zone, and none for staff", async () => {
    const clients = [
      await server.createMember({ timeZone: 'Pacific/Auckland' }),
      await server.createMember({ timeZone: 'America/Los_Angeles' }),
      await server.createStaff('reviewer'),
    ];
    async function countInsightsAt(instant) {
      server.clock.set(instant);
      await server.runJob('generate-insights');
      return Promise.all(clients.map(async (client) => (await listStoredInsights(client)).length));
    }
    assert.deepEqual(await countInsightsAt('2027-01-31T10:59:00Z'), [0, 0, 0]);
    assert.deepEqual(await countInsightsAt('2027-01-31T11:00:00Z'), [1, 0, 0]);
    assert.deepEqual(await countInsightsAt('2027-02-01T07:59:00Z'), [1, 0, 0]);
    assert.deepEqual(await countInsightsAt('2027-02-01T08:00:00Z'), [1, 1, 0]);
  });

  it('catches up in batches after downtime, once however many runs overlap', async () => {
    const members = [];
    for (const value of [60, 70, 80]) {
      const member = await server.createMember();
      await saveResults(member, '2026-10-05', { FERRITIN: 20 });
      await saveResults(member, '2027-01-01', { FERRITIN: value });
      members.push(member);
    }
    server.clock.set('2027-04-09T12:00:00Z');
    await Promise.all([generateInsights(server.context, 2), generateInsights(server.context, 2)]);

    const insightLists = await Promise.all(members.map(listStoredInsights));
    for (const insights of insightLists) {
      assert.deepEqual(
        insights.map(({ month, improved }) => [month, ...improved]),
        [['2027-03'], ['2027-02'], ['2027-01', 'FERRITIN'], ['2026-10']],
      );
    }
    await generateInsights(server.context);
    assert.deepEqual(await Promise.all(members.map(listStoredInsights)), insightLists);
  });
});
