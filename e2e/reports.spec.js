import { PDF_BYTES } from '../backend/testing/deployment.js';
import { createExtractedRow } from '../dev/fake-server/extractor.js';
import {
  chooseReportFile,
  expect,
  expectSuccess,
  getButton,
  getVisibleText,
  openFromMenu,
  openFromQuickAdd,
  openTab,
  signIn,
  test,
} from './support/index.js';

const getResults = (member) => expectSuccess(member.get('/results'));

async function uploadFirstReport(page, server) {
  await getButton(page, 'Upload your first lab report').click();
  await chooseReportFile(page, PDF_BYTES);
  await page.getByLabel('Collection date').fill(server.today);
  await getButton(page, 'Read my report').click();
}

test('acceptance check 1: a first upload gives 8 markers, rings and a plan in review', async ({
  page,
  server,
}) => {
  await signIn(page, await server.createMember());
  await uploadFirstReport(page, server);
  await expect(page.getByRole('heading', { name: 'We found 8 results' })).toBeVisible({
    timeout: 60_000,
  });

  await getButton(page, 'Check my results').click();
  const ferritin = page.getByRole('group', { name: 'Ferritin' });
  await expect(ferritin).toContainText(/30\sng\/mL\d+% confidenceLab's range: 15–150\sng\/mL/);
  await expect(getButton(ferritin, 'From the report: Ferritin')).toBeVisible();

  await getButton(page, 'Save results').click();
  await expect(
    page.getByRole('button', { name: /, (Optimal|In range|Needs attention),/ }),
  ).toHaveCount(8);
  await openTab(page, 'Home');
  await expect(getVisibleText(page, 'My Health')).toBeVisible();
  await expect(getVisibleText(page, '67%')).toBeVisible();
  await openTab(page, 'Protocol');
  await expect(page.getByRole('heading', { name: 'Your plan is being reviewed' })).toBeVisible();
});

test('acceptance check 2: an unknown unit is flagged and left out of the rings until edited', async ({
  page,
  server,
}) => {
  const rows = [
    { markerCode: 'FERRITIN', value: 80, unit: 'ng/mL' },
    { markerCode: 'VITAMIN_D', printedName: 'Vitamin D', value: 18, unit: 'xyz', confidence: 0.5 },
  ].map(createExtractedRow);
  server.setExtractor({ extract: async () => ({ collectedOn: null, rows }) });
  const member = await server.createMember();
  await signIn(page, member);
  await uploadFirstReport(page, server);
  await getButton(page, 'Check my results').click();
  await expect(page.getByRole('group', { name: 'Vitamin D' })).toContainText(
    /18\sxyz50% confidence.*don't recognise this unit/,
  );

  await getButton(page, 'Save results').click();
  await expect(page.getByRole('button', { name: /^Vitamin D, 18 xyz, Not scored/ })).toBeVisible();
  expect((await getResults(member)).rings.vitamin).toMatchObject({
    scoredCount: 1,
    fillPercent: 100,
  });

  await openFromMenu(page, 'Reports');
  await page.getByRole('button', { name: /2 results$/ }).click();
  await page.getByRole('button', { name: /^Vitamin D, 18 xyz/ }).click();
  await page.getByRole('radio', { name: 'ng/mL' }).click();
  await getButton(page, 'Save').click();
  await expect(page.getByRole('button', { name: /^Vitamin D, .*Needs attention/ })).toBeVisible();
  expect((await getResults(member)).rings.vitamin).toMatchObject({
    scoredCount: 2,
    fillPercent: 50,
  });
});

test('a damaged file fails with its reason, takes typed results and can be deleted', async ({
  page,
  server,
}) => {
  const member = await server.createMember();
  await signIn(page, member);
  await openFromQuickAdd(page, 'Upload a lab report');
  await chooseReportFile(page, Buffer.from('%PDF-1.7\ntruncated'));
  await page.getByLabel('Collection date').fill(server.today);
  await getButton(page, 'Read my report').click();
  await expect(getVisibleText(page, /damaged or incomplete/)).toBeVisible({ timeout: 60_000 });

  await getButton(page, 'Type the results in').click();
  await getButton(page, 'Add a result').click();
  await getButton(page, 'Folate').click();
  await page.getByLabel('Value', { exact: true }).fill('12,8');
  await page.getByRole('radio', { name: 'ng/mL' }).click();
  await getButton(page, 'Done').dblclick();
  await getButton(page, 'Save results').click();
  await expect(page.getByRole('button', { name: /^Folate, .*Optimal/ })).toBeVisible();
  expect((await getResults(member)).results).toMatchObject([{ value: 12.8, unit: 'ng/mL' }]);

  await openFromMenu(page, 'Reports');
  const reportRow = page.getByRole('button', { name: /1 result$/ });
  await expect(reportRow).toBeVisible();
  await reportRow.click();
  await expect(page.getByRole('button', { name: /^Open or share the file/ })).toBeVisible();
  await getButton(page, 'Delete report').click();
  await getButton(page, 'Delete').click();
  await expect(getVisibleText(page, 'No reports yet')).toBeVisible();
  expect((await getResults(member)).results).toEqual([]);
});
