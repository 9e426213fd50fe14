import { addDays } from '@seedleaf/domain';
import { linkPartners } from '../backend/testing/partners.js';
import { readPdfPages } from '../backend/testing/pdfText.js';
import { saveResults } from '../backend/testing/results.js';
import { downloadFile } from './support/downloadFile.js';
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

/** Today is day 29 of her 35-day cycle: 7 days before the next period. */
async function createCouple(server) {
  const woman = await server.createMember({
    displayName: 'Zoë',
    lastPeriodStart: addDays(server.today, -28),
    typicalCycleLength: 35,
  });
  const man = await server.createMember({ displayName: 'Ben', sexAtBirth: 'male' });
  await saveResults(woman, addDays(server.today, -100), { VITAMIN_D: 14 });
  await saveResults(man, addDays(server.today, -30), { FERRITIN: 123 });
  await linkPartners(woman, man, { joinerSettings: { shareMarkers: true } });
  return { woman, man };
}

test('the next test shows on Home and the calendar, and can be dismissed and restored', async ({
  page,
  server,
}) => {
  await signIn(page, (await createCouple(server)).woman);
  await openTab(page, 'Cycle');
  await expect(
    page.getByRole('button', { name: /Today.*Suggested day for progesterone/ }),
  ).toBeVisible();

  await openTab(page, 'Home');
  await page.getByRole('button', { name: /^Next test.*Progesterone.*Today/ }).click();
  await expect(getVisibleText(page, /^Outside the range on/)).toBeVisible();
  await expect(getVisibleText(page, 'Semen analysis')).toBeVisible();

  await getButton(page, 'Dismiss Estradiol, FSH and LH').click();
  await expect(getVisibleText(page, 'cycle days 2 to 4')).toBeHidden();
  await expectAccessible(page);
  await getButton(page, 'Restore Estradiol, FSH and LH').click();
  await expect(getVisibleText(page, 'cycle days 2 to 4')).toBeVisible();
});

test("the visit summary is shared with or without the partner's page", async ({ page, server }) => {
  const { woman, man } = await createCouple(server);
  await expectSuccess(man.put('/me/health-profile', { medicines: ['metformin'] }));
  await signIn(page, woman);
  await openFromMenu(page, 'Visit summary');
  const partnerSwitch = page.getByRole('switch', { name: 'Add a page for Ben' });
  await expect(partnerSwitch).toBeChecked();

  const [ownPage, partnerPage] = await readPdfPages((await downloadFile(page, 'Share PDF')).bytes);
  expect(ownPage).toMatch(/Zoë.*Needs attention.*Vitamin D 14 ng\/mL/s);
  expect(partnerPage).toMatch(/Ben.*Ferritin 123 ng\/mL/s);
  expect(partnerPage).not.toContain('Metformin');

  await partnerSwitch.click();
  await page.getByRole('radio', { name: 'US Letter' }).click();
  const { bytes } = await downloadFile(page, 'Share PDF');
  expect(await readPdfPages(bytes)).toHaveLength(1);
  expect(bytes.includes('/MediaBox [0 0 612 792]')).toBe(true);
});
