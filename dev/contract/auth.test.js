import assert from 'node:assert/strict';
import { it } from 'node:test';
import { sessionResponseSchema } from '@seedleaf/domain';
import { describeContract } from './harness.js';

const PASSWORD = 'violet meadow lantern';
const NEW_PASSWORD = 'amber harbour compass';

describeContract('auth', (server) => {
  const signIn = (email, password) => server.anonymous.post('/auth/signin', { email, password });
  const getTokenStatus = async (token) => (await server.createClient(token).get('/me')).status;

  async function listMailedCodes(email) {
    await server.runJobs();
    const mails = server.sentMail.filter(({ to }) => to === email);
    return mails.flatMap(({ text }) => text.match(/\d{8}/) ?? []);
  }

  async function createVerifiedMember() {
    const member = await server.createMember();
    await member.post('/auth/verification-code', {});
    const code = (await listMailedCodes(member.email)).at(-1);
    assert.equal((await member.post('/auth/verify-email', { code })).body.isEmailVerified, true);
    return member;
  }

  it('signs up a member and mails one verification code', async () => {
    const email = 'new.member@example.com';
    const { body } = await server.anonymous.post('/auth/signup', { email, password: PASSWORD });
    assert.deepEqual(body, sessionResponseSchema.parse(body));
    const { role, isEmailVerified, timeZone, reminderTime, unitSystem } = body.user;
    assert.deepEqual(
      { role, isEmailVerified, timeZone, reminderTime, unitSystem },
      {
        role: 'member',
        isEmailVerified: false,
        timeZone: 'UTC',
        reminderTime: null,
        unitSystem: 'conventional',
      },
    );
    assert.equal(await getTokenStatus(body.token), 200);
    assert.equal((await listMailedCodes(email)).length, 1);
  });

  it('matches an email regardless of case, surrounding spaces and invisible marks', async () => {
    const member = await server.createMember();
    const email = ` \u202a${member.email.toUpperCase()} \u202c`;
    assert.equal((await signIn(email, member.password)).body.user.id, member.user.id);
    const { status, body } = await server.anonymous.post('/auth/signup', {
      email,
      password: PASSWORD,
    });
    assert.deepEqual(
      [status, body.code, Object.keys(body.fieldErrors)],
      [409, 'email_taken', ['email']],
    );
  });

  it('names each invalid sign-up field', async () => {
    const { status, body } = await server.anonymous.post('/auth/signup', {
      email: 'x',
      password: 'short',
    });
    assert.deepEqual([status, Object.keys(body.fieldErrors)], [400, ['email', 'password']]);
  });

  it('answers a wrong password and an unknown email alike', async () => {
    const member = await server.createMember();
    const { status, body } = await signIn(member.email, NEW_PASSWORD);
    assert.deepEqual([status, body.code], [401, 'invalid_credentials']);
    assert.deepEqual((await signIn('unknown@example.com', NEW_PASSWORD)).body, body);
  });

  it('revokes only the token that signs out', async () => {
    const member = await server.createMember();
    const { body: otherSession } = await signIn(member.email, member.password);
    await member.post('/auth/signout', {});
    assert.equal(await getTokenStatus(member.token), 401);
    assert.equal(await getTokenStatus(otherSession.token), 200);
  });

  it('changes a password given the current one, and revokes the other tokens', async () => {
    const member = await server.createMember();
    const { body: otherSession } = await signIn(member.email, member.password);
    const changePassword = (currentPassword) =>
      member.post('/auth/change-password', { currentPassword, newPassword: NEW_PASSWORD });

    const { status, body } = await changePassword(PASSWORD);
    assert.deepEqual([status, Object.keys(body.fieldErrors)], [400, ['currentPassword']]);

    await changePassword(member.password);
    assert.equal(await getTokenStatus(member.token), 200);
    assert.equal(await getTokenStatus(otherSession.token), 401);
    assert.equal((await signIn(member.email, NEW_PASSWORD)).status, 200);
  });

  it('resets a password with a single-use code, and revokes earlier tokens', async () => {
    const { email, token } = await createVerifiedMember();
    await server.anonymous.post('/auth/reset-code', { email });
    const reset = { email, code: (await listMailedCodes(email)).at(-1), newPassword: NEW_PASSWORD };

    const { body: session } = await server.anonymous.post('/auth/reset-password', reset);
    assert.equal(await getTokenStatus(session.token), 200);
    assert.equal(await getTokenStatus(token), 401);
    const { body } = await server.anonymous.post('/auth/reset-password', reset);
    assert.equal(body.code, 'invalid_code');
  });

  it('mails no reset code to an unverified address', async () => {
    const { email } = await server.createMember();
    const earlierCodes = await listMailedCodes(email);
    assert.equal((await server.anonymous.post('/auth/reset-code', { email })).status, 200);
    assert.deepEqual(await listMailedCodes(email), earlierCodes);
  });
});
