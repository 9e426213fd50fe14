import assert from 'node:assert/strict';
import { it } from 'node:test';
import { DEFAULT_SHARE_SETTINGS } from '@seedleaf/domain';
import { expectSuccess } from '../../backend/testing/apiClient.js';
import { linkPartners, SHARE_EVERYTHING } from '../../backend/testing/partners.js';
import { approvePlan, createCheck } from '../../backend/testing/protocols.js';
import { saveResults } from '../../backend/testing/results.js';
import { describeContract } from './harness.js';

const getSummary = (member) => expectSuccess(member.get('/partner/summary'));
const getSettings = (member) => expectSuccess(member.get('/me/share-settings'));
const saveSettings = (member, changes) => expectSuccess(member.put('/me/share-settings', changes));
const createInvite = (member) => expectSuccess(member.post('/partner/invite', {}));
const joinInvite = (member, { inviteCode }) => member.post('/partner/join', { inviteCode });

describeContract('partner', (server) => {
  async function createCouple() {
    return {
      woman: await server.createMember({
        displayName: 'Ada',
        lastPeriodStart: '2026-12-10',
        typicalCycleLength: 28,
      }),
      man: await server.createMember({ displayName: 'Ben', sexAtBirth: 'male' }),
    };
  }

  async function createLinkedCouple(inviterSettings, joinerSettings) {
    const couple = await createCouple();
    await linkPartners(couple.woman, couple.man, { inviterSettings, joinerSettings });
    return couple;
  }

  it('links with a code typed in any case and with separators, once', async () => {
    const { woman, man } = await createCouple();
    const invite = await createInvite(woman);
    assert.match(invite.inviteCode, /^[2-9A-HJKMNP-Z]{6}$/);
    const pendingSummary = await getSummary(woman);
    assert.deepEqual([pendingSummary.invite, pendingSummary.partner], [invite, null]);

    await expectSuccess(
      joinInvite(man, { inviteCode: `\u200b${[...invite.inviteCode.toLowerCase()].join(' – ')}` }),
    );
    const { partner, invite: usedInvite, linkedAt } = await getSummary(woman);
    assert.deepEqual(
      [partner.displayName, usedInvite, linkedAt],
      ['Ben', null, '2027-01-15T10:00:00.000Z'],
    );

    await expectSuccess(man.delete('/partner'));
    assert.equal((await joinInvite(man, invite)).body.code, 'invalid_code');
  });

  it('expires a code after 48 hours and saves no settings for a refused join', async () => {
    const { woman, man } = await createCouple();
    const { inviteCode, expiresAt } = await createInvite(woman);
    assert.equal(expiresAt, '2027-01-17T10:00:00.000Z');

    server.clock.set('2027-01-17T10:00:01Z');
    const { status, body } = await man.post('/partner/join', {
      inviteCode,
      shareSettings: SHARE_EVERYTHING,
    });
    assert.deepEqual([status, body.message], [410, 'Code expired']);
    assert.deepEqual(await getSettings(man), DEFAULT_SHARE_SETTINGS);
    assert.equal((await getSummary(woman)).invite, null);

    server.clock.set('2027-01-17T09:59:59Z');
    await expectSuccess(joinInvite(man, { inviteCode }));
  });

  it('refuses malformed, own, replaced and cancelled codes', async () => {
    const { woman, man } = await createCouple();
    const replacedInvite = await createInvite(woman);
    const invite = await createInvite(woman);
    assert.equal((await joinInvite(man, { inviteCode: 'AB\u0000' })).body.code, 'invalid_input');
    assert.equal((await joinInvite(woman, invite)).body.code, 'own_code');
    assert.equal((await joinInvite(man, replacedInvite)).body.code, 'invalid_code');
    await expectSuccess(woman.delete('/partner'));
    assert.equal((await joinInvite(man, invite)).body.code, 'invalid_code');
  });

  it("allows one link for any two members, and withdraws the joiner's own code", async () => {
    const { woman, man } = await createCouple();
    const secondWoman = await server.createMember();
    const joinerInvite = await createInvite(secondWoman);
    await linkPartners(woman, secondWoman, { inviterSettings: { shareCycle: true } });

    assert.equal((await getSummary(secondWoman)).partner.cycle.entries.length, 1);
    assert.equal((await joinInvite(man, joinerInvite)).body.code, 'invalid_code');
    assert.equal((await woman.post('/partner/invite', {})).status, 409);
    assert.equal((await joinInvite(secondWoman, await createInvite(man))).status, 409);
  });

  it('keeps settings chosen before linking', async () => {
    const { woman, man } = await createCouple();
    await saveResults(woman, '2025-12-14', { FERRITIN: 10 });
    await saveSettings(woman, { shareMarkers: true });
    await saveSettings(man, { shareProtocol: true });
    await createInvite(woman);
    await createInvite(man);
    await linkPartners(woman, man);

    const { self, partner } = await getSummary(man);
    assert.deepEqual(partner.markers, [{ markerCode: 'FERRITIN', status: 'attention' }]);
    assert.equal(partner.cycle, null);
    assert.equal(self.shareSettings.shareProtocol, true);
  });

  it('sends each part only while its toggle is on', async () => {
    const { woman, man } = await createLinkedCouple(undefined, SHARE_EVERYTHING);
    const plan = await approvePlan(
      { member: woman, reviewer: await server.createStaff('reviewer') },
      { FERRITIN: 30 },
    );
    await expectSuccess(woman.put('/task-checks', createCheck(plan, plan.tasks[0].key)));
    const { rings, markers, cycle, completionRate } = (await getSummary(woman)).self;
    assert.ok(completionRate > 0);
    assert.deepEqual(rings, (await woman.get('/results')).body.rings);

    for (const [changes, expectedParts] of [
      [{ shareMarkers: true }, { rings, markers }],
      [{ shareCycle: true }, { cycle }],
      [{ shareProtocol: true }, { completionRate }],
      [{}, {}],
    ]) {
      const shareSettings = await saveSettings(woman, { ...DEFAULT_SHARE_SETTINGS, ...changes });
      assert.deepEqual((await getSummary(man)).partner, {
        displayName: 'Ada',
        sexAtBirth: 'female',
        shareSettings,
        rings: null,
        markers: null,
        cycle: null,
        completionRate: null,
        ...expectedParts,
      });
    }
  });

  it("does not reveal a hidden cycle through a hormone's status", async () => {
    const { woman, man } = await createLinkedCouple({ shareMarkers: true });
    await saveResults(woman, '2026-12-12', { PROGESTERONE: 12, FSH: 16 });
    const [{ self }, { partner }] = [await getSummary(woman), await getSummary(man)];

    const [entry] = (await woman.get('/cycle')).body.entries;
    await expectSuccess(woman.post('/cycle', { id: entry.id, periodStart: '2026-11-21' }));
    assert.notDeepEqual((await getSummary(woman)).self.markers, self.markers);
    assert.deepEqual((await getSummary(man)).partner, partner);
  });

  it('shows the partner the same cycle after she records a pregnancy', async () => {
    const { woman, man } = await createLinkedCouple(SHARE_EVERYTHING);
    const expectedSummary = await getSummary(man);
    await expectSuccess(woman.put('/me/health-profile', { conceptionStage: 'pregnant' }));

    assert.equal((await getSummary(woman)).self.cycle.prediction, null);
    assert.equal(expectedSummary.partner.cycle.prediction.nextPeriodStart, '2027-01-07');
    assert.deepEqual(await getSummary(man), expectedSummary);
  });

  for (const [title, endLink] of [
    ['unlinks', (member) => member.delete('/partner')],
    ['deletes the account', (member) => member.delete('/me', { confirmationText: 'DELETE' })],
  ]) {
    it(`ends access and resets the toggles when the partner ${title}`, async () => {
      const { woman, man } = await createLinkedCouple(SHARE_EVERYTHING, SHARE_EVERYTHING);
      await expectSuccess(endLink(man));
      assert.equal((await getSummary(woman)).partner, null);
      assert.deepEqual(await getSettings(woman), DEFAULT_SHARE_SETTINGS);

      const newPartner = await server.createMember();
      await linkPartners(newPartner, woman);
      assert.equal((await getSummary(newPartner)).partner.cycle, null);
    });
  }
});
