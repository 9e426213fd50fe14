import { getTodayProtocol } from '../backend/testing/protocols.js';
import { saveResults } from '../backend/testing/results.js';
import {
  expect,
  expectAccessible,
  expectSuccess,
  getButton,
  signIn,
  test,
} from './support/index.js';

test('a reviewer edits, rejects, regenerates and approves a draft on a phone', async ({
  page,
  server,
}) => {
  const member = await server.createMember();
  await saveResults(member, '2025-12-14', { VITAMIN_D: 18, FERRITIN: 300 });
  await signIn(page, await server.createStaff('reviewer'));
  const queueItem = page.getByRole('button', { name: /^Draft plan/ });
  await expect(queueItem).toBeVisible();
  await queueItem.click();

  const sheet = page.getByRole('dialog');
  await page.getByRole('button', { name: /^Remove: .*fish/ }).click();
  await getButton(sheet, 'Remove').click();
  await getButton(page, 'Add a task').click();
  await sheet.getByLabel('Title').fill('Take 18 mg of iron');
  await expect(sheet.getByText('not advised when ferritin is high')).toBeVisible();
  await getButton(sheet, 'Save task').click();
  await expect(sheet.getByText("The why can't be empty.")).toBeVisible();
  await expectAccessible(page);
  await sheet.getByLabel('Title').fill('Step outside at midday');
  await sheet.getByLabel('Why').fill('Daylight helps your sleep.');
  await getButton(sheet, 'Save task').click();

  await getButton(page, 'Reject').click();
  await sheet.getByLabel('What needs to change').fill('Check the ferritin first.');
  await getButton(sheet, 'Reject plan').click();
  await getButton(page, 'Regenerate').click();
  await getButton(sheet, 'Regenerate').click();
  await expect(page.getByText('Note from an earlier rejection')).toBeVisible();
  await expectAccessible(page);
  await getButton(page, 'Approve').click();
  await getButton(sheet, 'Approve plan').click();
  await expect(page.getByText('Nothing is waiting')).toBeVisible();

  const titles = (await getTodayProtocol(member)).tasks.map(({ title }) => title);
  expect(titles).toContain('Step outside at midday');
  expect(titles.join()).not.toContain('fish');
});

test('a reviewer corrects a reading beside its crop, in two panes', async ({ page, server }) => {
  const { woman, reviewer } = await server.seedDemoData();
  await page.setViewportSize({ width: 1280, height: 800 });
  await signIn(page, reviewer);
  const queueItems = page.getByRole('button', { name: /waiting/ });
  await expect(queueItems.first()).toContainText('Doctor within a week');
  await queueItems.filter({ hasText: 'Uncertain reading' }).click();
  await expect(page.locator('img[src^="data:image/jpeg"]')).toBeAttached();
  await expect(queueItems).toHaveCount(4);
  await expectAccessible(page);

  await getButton(page, 'Correct it').click();
  await page.getByLabel('Value', { exact: true }).fill('4,5');
  await page.getByRole('radio', { name: 'mg/L' }).click();
  await getButton(page, 'Save correction').click();
  await expect(page.getByRole('heading', { name: /^Draft plan/ })).toBeVisible();
  const { results } = await expectSuccess(woman.get('/results'));
  expect(results.find(({ correctedFrom }) => correctedFrom)).toMatchObject({
    value: 4.5,
    status: 'attention',
  });
});
