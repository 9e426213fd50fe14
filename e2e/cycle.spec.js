import { addDays } from '@seedleaf/domain';
import {
  expect,
  expectAccessible,
  getButton,
  getVisibleText,
  openFromQuickAdd,
  openTab,
  signIn,
  test,
} from './support/index.js';

/** Day and month as the browser prints them, which can differ from Node's ICU data. */
function formatDay(page, date) {
  const options = { day: 'numeric', month: 'short', timeZone: 'UTC' };
  return page.evaluate(
    (input) => new Date(input.date).toLocaleDateString(undefined, input.options),
    { date, options },
  );
}

async function savePeriodSheet(page, periodStart) {
  await page.getByLabel('First day', { exact: true }).fill(periodStart);
  await getButton(page, 'Save').click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('acceptance check 6: cycles of 30, 31 and 29 days predict the next period after 30', async ({
  page,
  server,
}) => {
  const member = await server.createMember({ typicalCycleLength: 26 });
  const lastStart = addDays(server.today, -20);
  await signIn(page, member);
  await openTab(page, 'Cycle');
  await expect(page.getByRole('heading', { name: 'Get to know your cycle' })).toBeVisible();
  await expectAccessible(page);

  await openFromQuickAdd(page, 'Log a period');
  await expect(page.getByRole('dialog', { name: 'Log a period' })).toBeVisible();
  await expectAccessible(page);
  await savePeriodSheet(page, lastStart);
  for (const dayCount of [29, 29 + 31, 29 + 31 + 30]) {
    await getButton(page, 'Add another period').click();
    await savePeriodSheet(page, addDays(lastStart, -dayCount));
  }

  const expectedStart = addDays(lastStart, 30);
  await expect(getVisibleText(page, 'Period in about 10 days')).toBeVisible();
  await expect(getVisibleText(page, 'The most likely day is')).toContainText(
    ` ${await formatDay(page, expectedStart)}`,
  );
  await expect(getVisibleText(page, /^\d+-day cycle$/)).toHaveText([/^29/, /^31/, /^30/]);
  await expect
    .poll(async () => (await member.get('/cycle')).body.prediction.nextPeriodStart)
    .toBe(expectedStart);
  await expectAccessible(page);
});

test('a period logged offline shows at once and reaches the server later', async ({
  page,
  context,
  server,
}) => {
  const member = await server.createMember({
    lastPeriodStart: addDays(server.today, -31),
    typicalCycleLength: 28,
  });
  const getLastStart = async () => (await member.get('/cycle')).body.entries.at(-1).periodStart;
  await signIn(page, member);
  await openTab(page, 'Cycle');
  await expect(getVisibleText(page, '3 days late')).toBeVisible();

  await context.setOffline(true);
  await page.getByRole('button', { name: /\d{4}, Today/ }).click();
  await expectAccessible(page);
  await getButton(page, 'A new period started').click();
  await expect(getVisibleText(page, "You're on your period")).toBeVisible();
  expect(await getLastStart()).not.toBe(server.today);

  await context.setOffline(false);
  await expect.poll(getLastStart).toBe(server.today);
});
