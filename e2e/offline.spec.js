import { addDays } from '@seedleaf/domain';
import { approvePlan, findTask, getTodayProtocol } from '../backend/testing/protocols.js';
import {
  expect,
  expectAccessible,
  expectSuccess,
  getButton,
  getVisibleText,
  openFromMenu,
  openTab,
  signIn,
  test,
} from './support/index.js';

const API_PATTERN = '**/api/**';
const OFFLINE_NOTICE = "Offline. Showing what's saved on this phone.";

const getTask = (page) => page.getByRole('checkbox', { name: 'folic acid' });
const readStorage = (page) => page.evaluate(() => ({ ...localStorage }));
const listStorageKeys = async (page) => Object.keys(await readStorage(page));
const blockApi = (page) => page.route(API_PATTERN, (route) => route.abort());

async function isTaskDoneOnServer(member) {
  return findTask(await getTodayProtocol(member), 'folic_acid').done;
}

async function createMemberWithPlan(server, displayName) {
  const member = await server.createMember({
    displayName,
    lastPeriodStart: addDays(server.today, -9),
    typicalCycleLength: 30,
  });
  await approvePlan({ member, reviewer: await server.createStaff('reviewer') }, { FERRITIN: 30 });
  return member;
}

async function expectMemberData(page) {
  await openTab(page, 'Markers');
  await expect(page.getByRole('button', { name: /^Ferritin/ })).toBeVisible();
  await openTab(page, 'Cycle');
  await expect(page.getByRole('img', { name: 'Cycle day 10' })).toBeVisible();
  await openTab(page, 'Protocol');
  await expect(getTask(page)).toBeVisible();
}

/** Signs in, visits each cached tab, then checks a task while the API is unreachable. */
async function checkTaskWithoutApi(page, member) {
  await signIn(page, member);
  await expectMemberData(page);
  await blockApi(page);
  await getTask(page).check();
  await expect
    .poll(() => listStorageKeys(page))
    .toContainEqual(expect.stringContaining('writeQueue'));
}

test('acceptance check 9: a task checked offline reaches the server after reconnecting', async ({
  page,
  context,
  server,
}) => {
  const member = await createMemberWithPlan(server, 'Fictional Ada');
  await signIn(page, member);
  await openTab(page, 'Protocol');
  await expect(getTask(page)).not.toBeChecked();

  await context.setOffline(true);
  await expect(getVisibleText(page, OFFLINE_NOTICE)).toBeVisible();
  await getTask(page).check();
  expect(await isTaskDoneOnServer(member)).toBe(false);
  await expectAccessible(page);

  await context.setOffline(false);
  await expect.poll(() => isTaskDoneOnServer(member)).toBe(true);
  await expect(getVisibleText(page, OFFLINE_NOTICE)).toBeHidden();
  await expect(getTask(page)).toBeChecked();
});

test('a cold start without the API shows encrypted cached data, which sign-out erases', async ({
  page,
  server,
}) => {
  const member = await createMemberWithPlan(server, 'Fictional Ada');
  await checkTaskWithoutApi(page, member);

  await page.reload();
  await expectMemberData(page);
  await expect(getVisibleText(page, OFFLINE_NOTICE)).toBeVisible();
  await expect(getTask(page)).toBeChecked();
  for (const value of Object.values(await readStorage(page))) {
    expect(value + Buffer.from(value, 'base64')).not.toMatch(
      /ferritin|folic.acid|periodStart|Fictional|example\.com/i,
    );
  }

  await page.unroute(API_PATTERN);
  await expect.poll(() => isTaskDoneOnServer(member)).toBe(true);
  await expect(getVisibleText(page, OFFLINE_NOTICE)).toBeHidden();

  await openFromMenu(page, 'Settings');
  await getButton(page, 'Sign out').click();
  await expect.poll(() => listStorageKeys(page)).toEqual(['preferences']);
});

test('a 401 returns to sign-in and keeps an unsent check for its owner alone', async ({
  page,
  server,
}) => {
  const member = await createMemberWithPlan(server, 'Fictional Ada');
  const otherMember = await createMemberWithPlan(server, 'Fictional Bea');
  const newPassword = 'amber harbour compass';
  const revokeOtherTokens = (client) =>
    expectSuccess(
      client.post('/auth/change-password', { currentPassword: client.password, newPassword }),
    );
  await checkTaskWithoutApi(page, member);

  await revokeOtherTokens(member);
  await page.unroute(API_PATTERN);
  await expect(page.getByText('Your session has ended')).toBeVisible();
  await expect.poll(() => listStorageKeys(page)).not.toContain('secureStorage.session');

  await signIn(page, otherMember);
  await openTab(page, 'Protocol');
  await expect(getTask(page)).not.toBeChecked();
  await expect(page.getByText('Fictional Ada')).toHaveCount(0);
  expect(await isTaskDoneOnServer(member)).toBe(false);

  await revokeOtherTokens(otherMember);
  await page.reload();
  await signIn(page, { email: member.email, password: newPassword });
  await expect.poll(() => isTaskDoneOnServer(member)).toBe(true);
  expect(await isTaskDoneOnServer(otherMember)).toBe(false);
});
