import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { useTestServer } from '../../../testing/testServer.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../infrastructure/clock.js';
import { createAuthenticator, disableStaffAccount } from './service.js';

const server = useTestServer();
const NEW_PASSWORD = 'violet kettle harbour';

const postSignIn = ({ email, password }) =>
  server.anonymous.post('/auth/signin', { email, password });
const signIn = async (account) => server.createClient((await postSignIn(account)).body.token);
const getStatus = async (client) => (await client.get('/me')).status;

async function listMail({ email }) {
  await server.runJobs();
  return server.sentMail.filter(({ to }) => to === email);
}

const readCode = async (account) => /\d{8}/.exec((await listMail(account)).at(-1).text)[0];

async function createVerifiedMember() {
  const member = await server.createMember();
  const { body } = await member.post('/auth/verify-email', { code: await readCode(member) });
  assert.equal(body.isEmailVerified, true);
  return member;
}

async function requestResetCode(member) {
  await server.anonymous.post('/auth/reset-code', { email: member.email });
  return readCode(member);
}

const resetPassword = ({ email }, code, newPassword = NEW_PASSWORD) =>
  server.anonymous.post('/auth/reset-password', { email, code, newPassword });

describe('stored credentials', () => {
  it('hold no readable password, token or code', async () => {
    const member = await server.createMember();
    const code = await readCode(member);
    const { rows } = await server.context.database.query(
      `select password_hash, concat(users, sessions, email_codes, encode(token_hash, 'escape'),
         (select string_agg(data::text, '') from pgboss.job)) as content
       from users join sessions on sessions.user_id = id join email_codes on email_codes.user_id = id
       where id = $1`,
      [member.user.id],
    );
    assert.match(rows[0].password_hash, /^\$argon2id\$v=19\$m=19456,t=2,p=1\$/);
    for (const secret of [member.password, member.token, code]) {
      assert.equal(rows[0].content.includes(secret), false);
    }
  });

  it('refuse an easily guessed password', async () => {
    const email = 'guessable@example.com';
    for (const password of [
      'Password1',
      '12345678',
      'Seedleaf2027!',
      'zzzzzzzzzzzzzzzzzzzzz',
      email,
    ]) {
      const { body } = await server.anonymous.post('/auth/signup', { email, password });
      assert.equal(body.code, 'weak_password', password);
    }
  });

  it('match an accented password in either Unicode form', async () => {
    const member = await server.createMember({ password: 'crème brûlée à midi'.normalize('NFC') });
    const { status } = await postSignIn({ ...member, password: member.password.normalize('NFD') });
    assert.equal(status, 200);
  });
});

describe('sessions', () => {
  it('expire after 30 idle days, and after a year of use', async () => {
    const member = await server.createMember();
    const [idle, active] = [await signIn(member), await signIn(member)];
    for (let dayCount = 20; dayCount < 365; dayCount += 20) {
      server.clock.advance(20 * DAY_MS);
      assert.equal(await getStatus(active), 200);
      if (dayCount === 40) assert.equal(await getStatus(idle), 401);
    }
    server.clock.advance(6 * DAY_MS);
    assert.equal(await getStatus(active), 401);
  });

  it('of staff expire after 12 hours, even in use', async () => {
    const reviewer = await signIn(await server.createStaff('reviewer'));
    server.clock.advance(11 * HOUR_MS);
    assert.equal(await getStatus(reviewer), 200);
    server.clock.advance(HOUR_MS);
    assert.equal(await getStatus(reviewer), 401);
  });

  it('end when a staff account is disabled', async () => {
    const specialist = await server.createStaff('specialist');
    const code = await requestResetCode(specialist);
    await disableStaffAccount(server.context, specialist.email);
    assert.equal(await getStatus(specialist), 401);
    assert.equal((await postSignIn(specialist)).status, 401);
    assert.equal((await resetPassword(specialist, code)).body.code, 'invalid_code');
  });
});

describe('password reset', () => {
  it('works once under concurrency, revokes earlier tokens and notifies the owner', async () => {
    const member = await createVerifiedMember();
    const code = await requestResetCode(member);
    const responses = await Promise.all([resetPassword(member, code), resetPassword(member, code)]);
    assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 400]);
    assert.equal(await getStatus(member), 401);
    assert.equal((await postSignIn(member)).status, 401);
    assert.equal((await postSignIn({ ...member, password: NEW_PASSWORD })).status, 200);
    assert.match((await listMail(member)).at(-1).subject, /password was changed/);
  });

  it('accepts a code typed in groups, and keeps it when the new password is refused', async () => {
    const member = await createVerifiedMember();
    const code = await requestResetCode(member);
    assert.equal((await resetPassword(member, code, 'password')).body.code, 'weak_password');
    assert.equal(
      (await resetPassword(member, ` ${code.slice(0, 4)} ${code.slice(4)}`)).status,
      200,
    );
  });

  it('refuses a code after 10 minutes', async () => {
    const member = await createVerifiedMember();
    const code = await requestResetCode(member);
    server.clock.advance(10 * MINUTE_MS);
    assert.equal((await resetPassword(member, code)).body.code, 'invalid_code');
  });

  it('refuses the right code after 5 wrong ones', async () => {
    const member = await createVerifiedMember();
    const code = await requestResetCode(member);
    const wrongCode = code === '00000000' ? '00000001' : '00000000';
    await Promise.all(Array.from({ length: 5 }, () => resetPassword(member, wrongCode)));
    assert.equal((await resetPassword(member, code)).body.code, 'invalid_code');
  });

  it('sends nothing to an unverified address and refuses its verification code', async () => {
    const member = await server.createMember();
    const verificationCode = await requestResetCode(member);
    const subjects = (await listMail(member)).map(({ subject }) => subject);
    assert.deepEqual(subjects, ['Your Seedleaf verification code']);
    assert.equal((await resetPassword(member, verificationCode)).body.code, 'invalid_code');
  });

  it('and sign-in answer alike for a known and an unknown address', async () => {
    const member = await createVerifiedMember();
    const collectAnswers = async (email) =>
      [
        await postSignIn({ email, password: 'not the password' }),
        await server.anonymous.post('/auth/reset-code', { email }),
        await resetPassword({ email }, '00000000'),
      ].map(({ status, body }) => ({ status, body }));
    assert.deepEqual(
      await collectAnswers(member.email),
      await collectAnswers('nobody@example.com'),
    );
  });
});

describe('password change', () => {
  it('needs the current password, keeps this token and revokes the others', async () => {
    const member = await createVerifiedMember();
    const otherDevice = await signIn(member);
    const code = await requestResetCode(member);
    const changePassword = (currentPassword) =>
      member.post('/auth/change-password', { currentPassword, newPassword: NEW_PASSWORD });

    assert.equal((await changePassword('not the password')).body.code, 'wrong_password');
    assert.equal(await getStatus(otherDevice), 200);

    assert.equal((await changePassword(member.password)).status, 200);
    assert.deepEqual([await getStatus(member), await getStatus(otherDevice)], [200, 401]);
    assert.equal((await resetPassword(member, code)).body.code, 'invalid_code');
  });
});

describe('tokens that share one lookup', () => {
  it('each resolve to their own user, among unknown, revoked and repeated tokens', async () => {
    const [first, second, revoked] = await Promise.all([
      server.createMember(),
      server.createStaff('reviewer'),
      server.createMember(),
    ]);
    const authenticateToken = createAuthenticator(server.context);
    assert.equal((await authenticateToken(revoked.token)).id, revoked.user.id);
    await revoked.post('/auth/signout');

    const tokens = ['unknown', second.token, revoked.token, first.token, second.token];
    const users = await Promise.all(tokens.map(authenticateToken));
    assert.deepEqual(JSON.parse(JSON.stringify(users)), [
      null,
      second.user,
      null,
      first.user,
      second.user,
    ]);
  });
});
