import { approvePlan } from '../backend/testing/protocols.js';
import { saveResults } from '../backend/testing/results.js';
import {
  expect,
  expectAccessible,
  getButton,
  getVisibleText,
  openTab,
  signIn,
  test,
} from './support/index.js';
import { switchAccount } from './support/switchAccount.js';

const FOLIC_ACID = 'Take 400 µg of folic acid';

const getTask = (page, name) => page.getByRole('checkbox', { name });

async function approveInConsole(page, reviewer) {
  await switchAccount(page, reviewer);
  await page.getByRole('button', { name: /^Draft plan/ }).click();
  await getButton(page, 'Approve').click();
  await getButton(page, 'Approve plan').click();
  await expect(page.getByText('Nothing is waiting')).toBeVisible();
}

async function reopenProtocolTab(page) {
  await openTab(page, 'Home');
  await openTab(page, 'Protocol');
}

test('acceptance check 4: an approved draft shows its tasks, each with a why', async ({
  page,
  server,
}) => {
  const member = await server.createMember();
  await signIn(page, member);
  await openTab(page, 'Protocol');
  await expect(getVisibleText(page, 'Your plan starts with a report')).toBeVisible();
  await expectAccessible(page);

  await saveResults(member, '2025-12-14', { VITAMIN_D: 18, TSH: 6 });
  await reopenProtocolTab(page);
  await expect(getVisibleText(page, 'Your plan is being reviewed')).toBeVisible();
  await expectAccessible(page);

  await approveInConsole(page, await server.createStaff('reviewer'));
  await switchAccount(page, member);
  await getButton(page, 'See my plan').click();
  await expect(page.getByRole('checkbox')).toHaveCount(10);
  for (const button of await page.getByRole('button', { name: /^Why: / }).all())
    await button.click();
  await expect(getVisibleText(page, /Source: /)).toHaveCount(10);
  await expect(getVisibleText(page, /^Your vitamin D was 18 ng\/mL on 14 December/)).toHaveCount(2);
  await expect(getButton(page, 'Talk to a doctor about your thyroid results')).toBeVisible();
  await expectAccessible(page);
});

test('acceptance check 5: approving version 2 supersedes version 1', async ({ page, server }) => {
  const member = await server.createMember();
  const reviewer = await server.createStaff('reviewer');
  await approvePlan({ member, reviewer }, { FERRITIN: 20 });
  await signIn(page, member);
  await openTab(page, 'Protocol');
  await getTask(page, FOLIC_ACID).check();

  await saveResults(member, server.today, { FERRITIN: 70, HBA1C: 5.8 });
  await reopenProtocolTab(page);
  await expect(getVisibleText(page, /An update to your plan is being reviewed/)).toBeVisible();
  await expect(getTask(page, '18 mg of iron')).toBeVisible();

  await approveInConsole(page, reviewer);
  await switchAccount(page, member);
  await openTab(page, 'Protocol');
  await expect(getTask(page, 'after meals')).toBeVisible();
  await expect(getTask(page, '18 mg of iron')).toBeHidden();
  await expect(getTask(page, FOLIC_ACID)).toBeChecked();
  const { rows } = await server.context.database.query(
    'select status from protocols order by version',
  );
  expect(rows).toEqual([{ status: 'superseded' }, { status: 'approved' }]);
});

test('a health profile change suspends a supplement at once', async ({ page, server }) => {
  const member = await server.createMember();
  await approvePlan({ member, reviewer: await server.createStaff('reviewer') }, { TSH: 2 });
  await signIn(page, member);
  await openTab(page, 'Protocol');
  await expect(getTask(page, 'iodine')).toBeVisible();

  await page.getByRole('button', { name: /^Health profile/ }).click();
  await page.getByRole('button', { name: /^Conditions/ }).click();
  await page.getByRole('checkbox', { name: 'Thyroid condition' }).check();
  await expectAccessible(page);
  await getButton(page, 'Save').click();
  await expect(getVisibleText(page, 'Paused: Take 150 µg of iodine')).toBeInViewport();
  await expect(getTask(page, 'iodine')).toBeHidden();
  await openTab(page, 'Home');
  await expect(getVisibleText(page, 'A task in your plan is paused')).toBeVisible();
});
