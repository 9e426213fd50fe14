import assert from 'node:assert/strict';
import { it } from 'node:test';
import { describeContract } from './harness.js';

describeContract('account', (server) => {
  it('changes only the given profile fields', async () => {
    const member = await server.createMember();
    server.clock.advance(60_000);
    const changes = { timeZone: 'Asia/Kolkata', reminderTime: '08:30' };
    const { body } = await member.put('/me', {
      ...changes,
      displayName: '  Zoë ',
      disclaimerAccepted: true,
      role: 'reviewer',
    });
    assert.deepEqual(body, { ...member.user, ...changes, displayName: 'Zoë' });
    assert.deepEqual((await member.get('/me')).body, body);
  });

  it('saves nothing of a refused profile change', async () => {
    const member = await server.createMember();
    for (const changes of [
      { birthDate: '2015-01-01' },
      { lastPeriodStart: '2027-03-01' },
      { timeZone: 'Mars/Base' },
      { displayName: '\u200b ' },
    ]) {
      const { status, body } = await member.put('/me', { displayName: 'Changed', ...changes });
      assert.deepEqual([status, Object.keys(body.fieldErrors)], [400, Object.keys(changes)]);
      assert.deepEqual((await member.get('/me')).body, member.user);
    }
  });

  it('tells a date in another format from one that does not exist', async () => {
    const member = await server.createMember();
    const getMessage = async (birthDate) => (await member.put('/me', { birthDate })).body.message;
    assert.match(await getMessage('20/05/1994'), /year-month-day/);
    assert.match(await getMessage('1994-02-30'), /real date/);
  });

  it('replaces the health profile and answers the user', async () => {
    const member = await server.createMember();
    const healthProfile = {
      ...member.user.healthProfile,
      conceptionStage: 'trying',
      tryingSince: '2026-09',
    };
    const { body } = await member.put('/me/health-profile', healthProfile);
    assert.deepEqual(body, { ...member.user, healthProfile });
  });

  it('shows the access log only to a member', async () => {
    const [member, reviewer] = [await server.createMember(), await server.createStaff('reviewer')];
    assert.deepEqual((await member.get('/me/access-log')).body, { entries: [] });
    assert.equal((await reviewer.get('/me/access-log')).status, 403);
    assert.equal((await server.anonymous.get('/me/access-log')).status, 401);
  });

  it('deletes an account only after DELETE is typed', async () => {
    const member = await server.createMember();
    assert.equal((await member.delete('/me', { confirmationText: 'delete' })).status, 400);
    assert.equal((await member.delete('/me', { confirmationText: 'DELETE' })).status, 200);
    assert.equal((await member.get('/me')).status, 401);
    const { email, password } = member;
    assert.equal((await server.anonymous.post('/auth/signin', { email, password })).status, 401);
  });
});
