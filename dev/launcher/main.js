// npm run dev [-- --reset] [-- --lan]
import { networkInterfaces } from 'node:os';
import { setTimeout as sleep } from 'node:timers/promises';
import { parseArgs } from 'node:util';
import getPort from 'get-port';
import pino from 'pino';
import { startServer } from '../../backend/src/startServer.js';
import { TEST_LOGINS, TEST_PASSWORD } from '../seed/testLogins.js';
import { consoleMailer } from './consoleMailer.js';
import { prepareDevStorage } from './devStorage.js';
import { spawnExpo } from './expo.js';

function findLanAddress() {
  const entry = Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  if (!entry) throw new Error('--lan needs a network interface with an IPv4 address.');
  return entry.address;
}

/** Resolves once Metro has built the web bundle, so that the printed URL opens at once. */
async function waitForWebApp(webUrl) {
  let page;
  while (!(page = await fetch(webUrl).catch(() => null))) await sleep(300);
  const [, bundlePath] = /<script src="([^"]+)"/.exec(await page.text());
  await (await fetch(new URL(bundlePath, webUrl))).arrayBuffer();
}

function printInstructions({ webUrl, apiUrl, phoneUrl }) {
  const logins = Object.entries(TEST_LOGINS).map(
    ([name, { email }]) => `  ${name.padEnd(12)}${email}`,
  );
  console.log(`
Seedleaf is running.

  App         ${webUrl}
  API         ${apiUrl}
  Phone       ${phoneUrl ?? 'restart with: npm run dev -- --lan'}

Test logins, all with the password "${TEST_PASSWORD}":

${logins.join('\n')}

Mail appears here. Ctrl-C stops everything.`);
}

async function startDevServers() {
  const { values: options } = parseArgs({
    options: { reset: { type: 'boolean' }, lan: { type: 'boolean' } },
  });
  const storageConfig = await prepareDevStorage({ shouldReset: options.reset });
  const address = options.lan ? findLanAddress() : '127.0.0.1';
  const apiPort = await getPort({ port: Number(process.env.PORT || 3000) });
  const webPort = await getPort({ port: 8081 });
  const apiUrl = `http://${address}:${apiPort}`;
  const webUrl = `http://localhost:${webPort}`;

  const server = await startServer({
    config: {
      ...storageConfig,
      host: options.lan ? '0.0.0.0' : address,
      port: apiPort,
      corsOrigins: [webUrl, `http://${address}:${webPort}`],
      runsJobs: true,
    },
    mailer: consoleMailer,
    logger: pino({ level: 'warn' }),
  });
  const expoArgs = [
    'start',
    '--web',
    '--port',
    String(webPort),
    options.lan ? '--lan' : '--localhost',
  ];
  const expo = spawnExpo(expoArgs, { apiUrl, stdout: 'inherit' });
  expo.on('exit', (exitCode) => server.close().finally(() => process.exit(exitCode ?? 0)));
  for (const event of ['SIGINT', 'SIGTERM', 'SIGHUP', 'exit'])
    process.once(event, () => expo.kill());

  await waitForWebApp(webUrl);
  printInstructions({
    webUrl,
    apiUrl,
    phoneUrl: options.lan && `exp://${address}:${webPort} in Expo Go`,
  });
}

await startDevServers().catch((error) => {
  console.error(error.message);
  process.exit(1);
});
