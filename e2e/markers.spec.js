import { addDays } from '@seedleaf/domain';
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

test('acceptance check 3: ferritin 30 is in range and 10 needs attention', async ({
  page,
  server,
}) => {
  const member = await server.createMember({ unitSystem: 'conventional' });
  await saveResults(member, addDays(server.today, -100), { FERRITIN: { value: 55, unit: 'µg/L' } });
  await saveResults(member, server.today, { FERRITIN: 30 });
  await signIn(page, member);
  await openTab(page, 'Markers');
  await page.getByRole('button', { name: 'Ferritin, 30 ng/mL, In range' }).click();
  await expect(page.getByText('15–150 ng/mL')).toBeVisible();
  await expect(page.getByText('50–150 ng/mL')).toBeVisible();
  await expect(page.getByText('Down 25 ng/mL since')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Chart of Ferritin, 2 results' })).toBeVisible();

  await page.getByRole('button', { name: /^Edit the result.*30 ng\/mL/ }).click();
  const sheet = page.getByRole('dialog', { name: 'Edit Ferritin' });
  await sheet.getByLabel('Value', { exact: true }).fill('10,0');
  await getButton(sheet, 'Save').click();
  await expect(page.getByText('This is below the reference range')).toBeVisible();

  await getButton(page, 'Back').click();
  await expect(
    page.getByRole('button', { name: 'Ferritin, 10 ng/mL, Needs attention' }),
  ).toBeVisible();
  await expect(getVisibleText(page, 'See a doctor within a week').last()).toBeVisible();
  await expectAccessible(page);
  await openTab(page, 'Home');
  await expect(
    page.getByRole('img', { name: 'Vitamins, 0% optimal or in range, 1 of 4 tested' }),
  ).toBeVisible();
});
