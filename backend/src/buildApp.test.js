import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { useTestServer } from '../testing/testServer.js';
import { buildApp } from './buildApp.js';
import { MINUTE_MS } from './infrastructure/clock.js';
import { RATE_LIMITS } from './infrastructure/http/rateLimits.js';
import { createLogger } from './infrastructure/logger.js';
import { authModule } from './modules/auth/index.js';

const logLines = [];
const logger = createLogger('debug', { write: (line) => logLines.push(line) });
const server = useTestServer({ logger });

function buildSecondApp(config = {}) {
  return buildApp({ ...server.context, databasePool: server.context.database, config, logger });
}

describe('routes', () => {
  it('must declare their roles, or start-up fails', async (test) => {
    test.mock.method(authModule, 'registerRoutes', (app) => {
      app.get('/undeclared', async () => ({}));
    });
    await assert.rejects(buildSecondApp().ready(), /GET \/undeclared must declare config.roles/);
  });

  it('answer 503 when a lock wait times out', async (test) => {
    const member = await server.createMember();
    const { database, jobQueue } = server.context;
    assert.equal((await database.query('show lock_timeout')).rows[0].lock_timeout, '10s');
    test.mock.method(jobQueue, 'send', () =>
      database.query('do $$ begin raise lock_not_available; end $$'),
    );
    assert.equal((await member.post('/auth/verification-code')).status, 503);
  });

  it('accept an empty body of any content type', async () => {
    const { token } = await server.createMember();
    const headers = {
      authorization: `Bearer ${token}`,
      'content-type': 'application/x-www-form-urlencoded',
    };
    const response = await server.app.inject({ method: 'POST', url: '/auth/signout', headers });
    assert.equal(response.statusCode, 200);
  });

  it('answer a malformed request with a code and a message', async () => {
    const postSignIn = (body, type) =>
      server.app.inject({
        method: 'POST',
        url: '/auth/signin',
        body,
        headers: { 'content-type': type },
      });
    const responses = [
      await postSignIn('{"email":', 'application/json'),
      await postSignIn('[]', 'application/json'),
      await postSignIn('email=a', 'text/plain'),
      await postSignIn(`"${'x'.repeat(2 ** 20)}"`, 'application/json'),
      await server.app.inject('/reports/%E0%A4%A'),
      await server.app.inject('/nowhere'),
    ];
    assert.deepEqual(
      responses.map((response) => `${response.statusCode} ${response.json().code}`),
      [
        '400 malformed_json',
        '400 invalid_input',
        '415 unsupported_content_type',
        '413 request_too_large',
        '400 malformed_request',
        '404 not_found',
      ],
    );
  });
});

describe('logs', () => {
  it('hold no email, token, id or health data, even when an error quotes them', async (test) => {
    const member = await server.createMember({ displayName: 'Zebedee' });
    await member.get(`/reports/${member.user.id}?email=${member.email}`);
    test.mock.method(server.context.jobQueue, 'send', () =>
      server.context.database.query('select $1::integer', ['Ferritin 42']),
    );
    assert.equal((await member.post('/auth/verification-code')).body.code, 'internal_error');
    test.mock.method(server.context.mailer, 'sendMail', ({ to }) => {
      throw new Error(`Recipient rejected:\n    at ${to}`);
    });
    await server.runJobs();

    const log = logLines.join('');
    assert.match(log, /"route":"\/auth\/signup","status":200/);
    assert.match(log, /"code":"22P02".*request failed/);
    assert.match(log, /job failed/);
    for (const secret of [
      member.email,
      member.token,
      member.password,
      member.user.id,
      'Zebedee',
      'Ferritin',
    ]) {
      assert.equal(log.includes(secret), false, secret);
    }
  });
});

describe('rate limits', () => {
  const postFrom = (app, remoteAddress, url, body, headers) =>
    app.inject({ method: 'POST', url, remoteAddress, body, headers });

  it('guard every route that takes a secret or starts costly work', () => {
    const limitedUrls = server.routes
      .filter(({ config }) => config.rateLimit)
      .map(({ url }) => url);
    const expectedUrls = [
      '/auth/signin',
      '/auth/signup',
      '/auth/reset-code',
      '/auth/reset-password',
      '/auth/change-password',
      '/auth/verify-email',
      '/partner/join',
      '/reports',
      '/questions',
      '/export',
    ];
    assert.deepEqual(
      expectedUrls.filter((url) => !limitedUrls.includes(url)),
      [],
    );
  });

  it('count concurrent failures per account across API instances and addresses', async () => {
    const { email, password } = await server.createMember();
    const apps = [server.app, buildSecondApp()];
    const { perAccount, windowMinutes } = RATE_LIMITS.signIn;
    const responses = await Promise.all(
      Array.from({ length: perAccount + 5 }, (_, index) =>
        postFrom(apps[index % 2], `127.0.1.${index}`, '/auth/signin', { email, password: 'wrong' }),
      ),
    );
    assert.equal(responses.filter(({ statusCode }) => statusCode === 429).length, 5);

    const { status, headers, body } = await server.anonymous.post('/auth/signin', {
      email,
      password,
    });
    assert.deepEqual([status, headers['retry-after']], [429, String(windowMinutes * 60)]);
    assert.equal(body.message, 'Too many attempts. Please try again in 15 minutes.');
    server.clock.advance(windowMinutes * MINUTE_MS);
    assert.equal((await server.anonymous.post('/auth/signin', { email, password })).status, 200);
  });

  it('do not count successful sign-ins, even concurrent ones', async () => {
    const { email, password } = await server.createMember();
    const signIn = () => server.anonymous.post('/auth/signin', { email, password });
    const length = RATE_LIMITS.signIn.perAccount + 10;
    for (const { status } of await Promise.all(Array.from({ length }, signIn))) {
      assert.equal(status, 200);
    }
  });

  it("do not charge an account's refused requests to its network", async () => {
    const requestCode = (email) => postFrom(server.app, '127.0.5.1', '/auth/reset-code', { email });
    const length = RATE_LIMITS.emailCode.perNetwork;
    await Promise.all(Array.from({ length }, () => requestCode('repeated@example.com')));
    assert.equal((await requestCode('repeated@example.com')).statusCode, 429);
    assert.equal((await requestCode('other@example.com')).statusCode, 200);
  });

  it('count per address, and read X-Forwarded-For only from a declared proxy', async () => {
    const requestCode = async (app, address, index, forwardedFor) => {
      const body = { email: `address${index}@example.com` };
      const headers = { 'x-forwarded-for': forwardedFor };
      return (await postFrom(app, address, '/auth/reset-code', body, headers)).statusCode;
    };
    for (let index = 0; index < RATE_LIMITS.emailCode.perNetwork; index += 1) {
      assert.equal(await requestCode(server.app, '127.0.2.1', index, `127.0.3.${index}`), 200);
    }
    assert.equal(await requestCode(server.app, '127.0.2.1', 0, '127.0.4.1'), 429);

    const proxiedApp = buildSecondApp({ proxyAddresses: ['127.0.0.9'] });
    assert.equal(await requestCode(proxiedApp, '127.0.0.9', 0, '127.0.2.1'), 429);
    assert.equal(await requestCode(proxiedApp, '127.0.0.9', 0, '127.0.2.2'), 200);
  });
});
