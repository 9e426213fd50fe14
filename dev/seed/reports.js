import { buffer } from 'node:stream/consumers';
import { addDays } from '@seedleaf/domain';
import PDFDocument from 'pdfkit';
import { expectSuccess } from '../../backend/testing/apiClient.js';
import { uploadAndExtract } from '../../backend/testing/reportUploads.js';
import { TYPED_REPORTS, UPLOADED_REPORT } from './labHistory.js';

const LAB_TURNAROUND_DAYS = 2;
const COLUMN_OFFSETS = [56, 250, 320, 400];

function renderReport({ labName, lines }, collectedOn) {
  const document = new PDFDocument({ size: 'A4', margin: COLUMN_OFFSETS[0] });
  document.fontSize(18).text(labName).moveDown(0.5);
  document
    .fontSize(11)
    .text('Fictional report for demonstration')
    .text(`Collected: ${collectedOn}`);
  [['Test', 'Result', 'Units', 'Reference range'], ...lines].forEach((cells, lineIndex) => {
    cells.forEach((cell, index) =>
      document.text(cell, COLUMN_OFFSETS[index], 150 + lineIndex * 24),
    );
  });
  document.end();
  return buffer(document);
}

function createRow([markerCode, value, unit, labRefLow, labRefHigh]) {
  return { markerCode, value, unit, labRefLow, labRefHigh };
}

export async function seedReports({ woman, man, server, today, runDaysAgo }) {
  const runOnArrival = ({ daysAgo, labName }, saveReport) =>
    runDaysAgo(daysAgo - LAB_TURNAROUND_DAYS, () =>
      expectSuccess(saveReport({ collectedOn: addDays(today, -daysAgo), labName })),
    );

  for (const report of TYPED_REPORTS) {
    const member = { woman, man }[report.owner];
    const rows = report.rows.map(createRow);
    await runOnArrival(report, (details) => member.post('/reports/manual', { ...details, rows }));
  }

  await runOnArrival(UPLOADED_REPORT, async (details) => {
    const files = [await renderReport(UPLOADED_REPORT, details.collectedOn)];
    const { id, rows } = await uploadAndExtract(server, woman, { ...details, files });
    return woman.post(`/reports/${id}/confirm`, { rows });
  });
}
