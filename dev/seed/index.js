import { addMonths, getToday } from '@seedleaf/domain';
import { DAY_MS } from '../../backend/src/infrastructure/clock.js';
import { expectSuccess } from '../../backend/testing/apiClient.js';
import { waitUntil } from '../../backend/testing/waitUntil.js';
import { seedCycle } from './cycle.js';
import { seedPartner } from './partner.js';
import { seedProtocol } from './protocol.js';
import { seedQuestions } from './questions.js';
import { seedReports } from './reports.js';
import { TEST_LOGINS, TEST_PASSWORD } from './testLogins.js';

const ACCOUNT_AGE_DAYS = 240;

async function verifyEmail(server, member) {
  await server.runJobs();
  const { text } = await waitUntil(() => server.sentMail.find(({ to }) => to === member.email));
  const [code] = text.match(/\d+/);
  member.user = await expectSuccess(member.post('/auth/verify-email', { code }));
  return member;
}

async function createAccounts(server, timeZone, today) {
  const getLogin = (name) => ({ ...TEST_LOGINS[name], password: TEST_PASSWORD });
  const createMember = async (name, profile) =>
    verifyEmail(server, await server.createMember({ ...getLogin(name), timeZone, ...profile }));
  return {
    woman: await createMember('woman', {
      sexAtBirth: 'female',
      birthDate: addMonths(today, -389),
      typicalCycleLength: 30,
    }),
    man: await createMember('man', { sexAtBirth: 'male', birthDate: addMonths(today, -415) }),
    reviewer: await server.createStaff('reviewer', getLogin('reviewer')),
    specialist: await server.createStaff('specialist', getLogin('specialist')),
  };
}

/** Gives a fictional couple months of history through the API of the in-process `server`. */
export async function seedDemoData(server, timeZone) {
  const today = getToday(server.clock.now(), timeZone);

  async function runDaysAgo(dayCount, callback) {
    server.clock.advance(-dayCount * DAY_MS);
    try {
      return await callback();
    } finally {
      server.clock.advance(dayCount * DAY_MS);
    }
  }

  const accounts = await runDaysAgo(ACCOUNT_AGE_DAYS, () =>
    createAccounts(server, timeZone, today),
  );
  for (const seed of [seedCycle, seedReports, seedProtocol, seedQuestions, seedPartner]) {
    await seed({ ...accounts, server, today, runDaysAgo });
  }
  await server.runJobs();
  return accounts;
}
