import { addDays } from '@seedleaf/domain';
import { readArchive } from '../backend/testing/exports.js';
import { scenarioExtractor } from '../backend/testing/memberScenario.js';
import { createPdfBytes, uploadAndExtract } from '../backend/testing/reportUploads.js';
import { downloadFile } from './support/downloadFile.js';
import {
  expect,
  expectSuccess,
  getButton,
  getVisibleText,
  openFromMenu,
  signIn,
  test,
} from './support/index.js';

test('acceptance check 11: Export gives a file with the reports, results and cycle entries', async ({
  page,
  context,
  server,
}) => {
  const periodStart = addDays(server.today, -5);
  const member = await server.createMember({ lastPeriodStart: periodStart });
  const pdfBytes = createPdfBytes('original report');
  server.setExtractor(scenarioExtractor);
  const report = await uploadAndExtract(server, member, { files: [pdfBytes] });
  await expectSuccess(member.post(`/reports/${report.id}/confirm`, { rows: report.rows }));
  await signIn(page, member);
  await openFromMenu(page, 'Settings');
  await page.getByRole('button', { name: 'Export data' }).click();
  await expect(getButton(page, 'Export')).toBeVisible();

  await context.setOffline(true);
  await getButton(page, 'Export').click();
  await expect(getVisibleText(page, "You're offline")).toBeVisible();
  await context.setOffline(false);

  const { fileName, bytes } = await downloadFile(page, 'Export');
  const { records, files } = await readArchive(bytes);
  expect(fileName).toBe(`seedleaf-export-${server.today}.zip`);
  expect(records).toMatchObject({
    reports: [{ id: report.id, status: 'confirmed' }],
    results: [{ markerCode: 'VITAMIN_D', value: report.rows[0].value }],
    cycleEntries: [{ periodStart }],
  });
  expect(files[records.reportFiles[0].archivePath]).toEqual(pdfBytes);
  expect(String(files['csv/cycle_entries.csv'])).toContain(periodStart);
  await expect(getVisibleText(page, 'Your export is ready')).toBeVisible();
});
