import assert from 'node:assert/strict';
import { it } from 'node:test';
import { calculateCompletionRate } from '@seedleaf/domain';
import { expectSuccess } from '../../../testing/apiClient.js';
import { linkPartners, SHARE_EVERYTHING } from '../../../testing/partners.js';
import { approvePlan, createCheck, getTodayProtocol } from '../../../testing/protocols.js';
import { saveResults } from '../../../testing/results.js';
import { useTestServer } from '../../../testing/testServer.js';
import { DAY_MS } from '../../infrastructure/clock.js';
import { RATE_LIMITS } from '../../infrastructure/http/rateLimits.js';
import { activateLink, findInvite, insertInvite } from './linkRepository.js';
import { getSharedPartnerData } from './service.js';

const server = useTestServer();

/** Members who each hold a pending invite. */
function createInviters(length) {
  const createInviter = async () => {
    const member = await server.createMember();
    return { ...member, invite: await expectSuccess(member.post('/partner/invite', {})) };
  };
  return Promise.all(Array.from({ length }, createInviter));
}

const joinMember = (joiner, { invite }) =>
  joiner.post('/partner/join', { inviteCode: invite.inviteCode });

for (const [title, indexPairs] of [
  [
    'two members enter one code',
    [
      [1, 0],
      [2, 0],
    ],
  ],
  [
    'one member enters two codes',
    [
      [0, 1],
      [0, 2],
    ],
  ],
  [
    "three members enter each other's codes",
    [
      [0, 1],
      [1, 0],
      [1, 2],
      [2, 0],
    ],
  ],
]) {
  it(`forms one link when ${title} concurrently`, async () => {
    const members = await createInviters(3);
    const responses = await Promise.all(
      indexPairs.map(([joiner, inviter]) => joinMember(members[joiner], members[inviter])),
    );
    const acceptedStatuses = responses
      .map(({ status }) => status)
      .filter((status) => ![404, 409].includes(status));
    assert.deepEqual(acceptedStatuses, [200]);
  });
}

it('refuses a second link in the database itself', async () => {
  const [inviter, joiner, stranger] = await createInviters(3);
  await expectSuccess(joinMember(joiner, inviter));
  const { database, clock } = server.context;
  const { id } = await findInvite(database, stranger.invite.inviteCode);
  await assert.rejects(activateLink(database, id, inviter.user.id, clock.now()), {
    constraint: 'partner_link_members_pkey',
  });
});

it('reports a code collision instead of issuing one code twice', async () => {
  const [{ invite }] = await createInviters(1);
  const { user } = await server.createMember();
  assert.equal(
    await insertInvite(server.context.database, user.id, invite, server.clock.now()),
    false,
  );
});

it('refuses even a valid code after too many wrong ones', async () => {
  const [inviter, joiner] = await createInviters(2);
  for (let attempt = 0; attempt < RATE_LIMITS.partnerJoin.perAccount; attempt += 1) {
    assert.equal((await joiner.post('/partner/join', { inviteCode: '000000' })).status, 404);
  }
  assert.equal((await joinMember(joiner, inviter)).status, 429);
});

it("gives later modules the partner's result history without a hidden cycle", async () => {
  const woman = await server.createMember({ lastPeriodStart: '2026-12-10' });
  const man = await server.createMember({ sexAtBirth: 'male' });
  await saveResults(woman, '2026-06-01', { FSH: 6 });
  await saveResults(woman, '2026-12-12', { FSH: 7 });
  assert.equal(await getSharedPartnerData(server.context, man.user), null);

  await linkPartners(woman, man, { inviterSettings: { shareMarkers: true } });
  const { results, cycleHistory } = await getSharedPartnerData(server.context, man.user);
  assert.equal(cycleHistory, null);
  assert.deepEqual(
    results.map(({ value, cycleDay, cyclePhase }) => ({ value, cycleDay, cyclePhase })),
    [7, 6].map((value) => ({ value, cycleDay: null, cyclePhase: null })),
  );
});

it("counts the partner's own last seven days when their date differs from the member's", async () => {
  const reviewer = await server.createStaff('reviewer');
  const timeZones = ['Pacific/Kiritimati', 'Pacific/Pago_Pago'];
  const couple = await Promise.all(timeZones.map((timeZone) => server.createMember({ timeZone })));
  await linkPartners(...couple, {
    inviterSettings: SHARE_EVERYTHING,
    joinerSettings: SHARE_EVERYTHING,
  });
  for (const member of couple) {
    const plan = await approvePlan({ member, reviewer }, { FERRITIN: 30 });
    await expectSuccess(member.put('/task-checks', createCheck(plan, 'folic_acid')));
  }

  for (const [dayCount, isCheckCounted] of [
    [6, true],
    [1, false],
  ]) {
    server.clock.advance(dayCount * DAY_MS);
    for (const [member, partner] of [couple, couple.toReversed()]) {
      const expected = calculateCompletionRate(await getTodayProtocol(partner));
      assert.equal(expected > 0, isCheckCounted);
      assert.equal((await member.get('/partner/summary')).body.partner.completionRate, expected);
    }
  }
});
