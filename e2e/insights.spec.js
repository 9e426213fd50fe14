import { addMonths } from '@seedleaf/domain';
import { saveResults } from '../backend/testing/results.js';
import { expect, getButton, getVisibleText, signIn, test } from './support/index.js';

test('an insight compares a retest and follows a deleted result', async ({ page, server }) => {
  const member = await server.createMember({ unitSystem: 'conventional' });
  await saveResults(member, addMonths(server.today, -4), {
    FERRITIN: 20,
    VITAMIN_D: { value: 45, unit: 'nmol/L' },
  });
  await saveResults(member, addMonths(server.today, -1), { FERRITIN: 160, VITAMIN_D: 36 });
  await signIn(page, member);
  await page.getByRole('button', { name: 'Improved: Vitamin D. Changed: Ferritin' }).click();
  await expect(page.getByText('1 improved, 1 changed')).toBeVisible();

  await getButton(page, 'Compare reports').click();
  await expect(page.getByText('2 markers in both reports')).toBeVisible();
  await expect(getVisibleText(page, '18 → 36 ng/mL')).toBeVisible();
  await getButton(page, 'Back').click();

  await page.getByRole('button', { name: 'Ferritin, from 20 ng/mL to 160 ng/mL' }).click();
  await page.getByRole('button', { name: /^Edit the result.*160 ng\/mL/ }).click();
  await getButton(page, 'Delete this result').click();
  await getButton(page, 'Delete result').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await getButton(page, 'Back').click();
  await expect(getVisibleText(page, '1 improved', { exact: true })).toBeVisible();
});
