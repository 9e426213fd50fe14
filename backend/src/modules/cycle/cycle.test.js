import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { it } from 'node:test';
import { expectSuccess } from '../../../testing/apiClient.js';
import { useTestServer } from '../../../testing/testServer.js';

const server = useTestServer();

it('makes one entry of concurrent replays and duplicates', async () => {
  const member = await server.createMember();
  const id = randomUUID();
  const bodies = [id, id, id, randomUUID()].map((entryId) => ({
    id: entryId,
    periodStart: '2027-01-05',
  }));
  await Promise.all(bodies.map((body) => expectSuccess(member.post('/cycle', body))));
  assert.equal((await member.get('/cycle')).body.entries.length, 1);
});

it('accepts one of several concurrent overlapping periods', async () => {
  const member = await server.createMember();
  const responses = await Promise.all(
    ['2027-01-03', '2027-01-04', '2027-01-05'].map((periodStart) =>
      member.post('/cycle', { id: randomUUID(), periodStart, periodEnd: '2027-01-08' }),
    ),
  );
  assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 400, 400]);
});
