import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { it } from 'node:test';
import { ExtractionError } from '@seedleaf/extraction';
import { expectSuccess } from '../../backend/testing/apiClient.js';
import {
  createPdfBytes,
  createUploadForm,
  uploadAndExtract,
} from '../../backend/testing/reportUploads.js';
import { createExtractedRow } from '../fake-server/extractor.js';
import { describeContract } from './harness.js';

const FERRITIN = { markerCode: 'FERRITIN', value: 30, unit: 'ng/mL' };
const VITAMIN_D = { markerCode: 'VITAMIN_D', value: 45, unit: 'xyz', confidence: 0.5 };
const SODIUM = { markerCode: null, printedName: 'Sodium', value: 140, unit: 'mmol/L' };
const MANUAL_REPORT = { collectedOn: '2026-12-01', rows: [FERRITIN] };

const listResults = async (member) => (await member.get('/results')).body.results;
const listReports = async (member) => (await member.get('/reports')).body.reports;
const getRefusal = ({ status, body }) => [status, body.code];

describeContract('reports', (server) => {
  async function uploadRows(rows, collectedOn = null) {
    const member = await server.createMember();
    server.setExtraction({
      collectedOn,
      rows: rows.map(({ crop, ...row }) => ({ ...createExtractedRow(row), crop })),
    });
    const report = await uploadAndExtract(server, member);
    const url = `/reports/${report.id}`;
    return { member, report, url, confirmReport: (body) => member.post(`${url}/confirm`, body) };
  }

  it('reads an upload in a job and saves no result before confirmation', async () => {
    const member = await server.createMember();
    const { body } = await member.post('/reports', createUploadForm({ labName: ' Labo Élan ' }));
    assert.deepEqual([body.status, body.labName, body.rows], ['uploaded', 'Labo Élan', []]);
    const early = await member.post(`/reports/${body.id}/confirm`, { rows: [FERRITIN] });
    assert.deepEqual(getRefusal(early), [409, 'report_not_ready']);

    await server.runJobs();
    const [summary] = await listReports(member);
    assert.deepEqual(
      [summary.status, summary.rowCount, summary.fileCount],
      ['needs_confirm', 2, 1],
    );
    assert.deepEqual(await listResults(member), []);
  });

  it('names the cause of each refused upload and saves nothing', async () => {
    const member = await server.createMember();
    const largeFile = createPdfBytes('x'.repeat(10 * 2 ** 20));
    for (const [options, message] of [
      [{ files: [] }, /Add a file/],
      [{ files: [Buffer.alloc(0)] }, /empty/],
      [{ files: [largeFile, largeFile] }, /larger than 20 MB/],
      [{ files: Array(11).fill(createPdfBytes()) }, /at most 10 pages/],
      [{ collectedOn: '2027-01-17' }, /future/],
      [{ collectedOn: '1926-12-14' }, /before you were born/],
      [{ collectedOn: '2026-02-30' }, /real date/],
      [{ labName: 'x'.repeat(101) }, /lab name/],
    ]) {
      const { status, body } = await member.post('/reports', createUploadForm(options));
      assert.ok([400, 413].includes(status), `${message}: status ${status}`);
      assert.match(body.message, message);
    }
    assert.deepEqual(await listReports(member), []);
  });

  it('stores a repeated request once, and points out a file that is uploaded again', async () => {
    const member = await server.createMember();
    const id = randomUUID();
    await uploadAndExtract(server, member, { id });
    const repeat = await uploadAndExtract(server, member, { id });
    assert.deepEqual([repeat.duplicateOf, (await listReports(member)).length], [null, 1]);

    assert.equal((await uploadAndExtract(server, member)).duplicateOf.id, id);
    const otherMember = await server.createMember();
    assert.equal((await uploadAndExtract(server, otherMember)).duplicateOf, null);
    const conflict = await otherMember.post('/reports/manual', { ...MANUAL_REPORT, id });
    assert.deepEqual(getRefusal(conflict), [409, 'id_conflict']);
  });

  it('confirms once, with the printed date when the member accepts it', async () => {
    const { member, report, confirmReport } = await uploadRows([FERRITIN, SODIUM], '2026-11-02');
    const body = { rows: report.rows, collectedOn: report.printedCollectedOn };
    const [first, second] = await Promise.all([confirmReport(body), confirmReport(body)]);
    assert.equal(first.body.status, 'confirmed');
    assert.deepEqual(second.body, first.body);
    assert.deepEqual(
      (await listResults(member)).map(({ measuredOn, status }) => [measuredOn, status]),
      [
        ['2026-11-02', null],
        ['2026-11-02', 'in_range'],
      ],
    );
    const different = await confirmReport({ rows: [{ ...FERRITIN, value: 31 }, SODIUM] });
    assert.deepEqual(getRefusal(different), [409, 'report_already_confirmed']);
  });

  it('decides what was edited, the confidence and the canonical value by itself', async () => {
    const { member, report, confirmReport } = await uploadRows([VITAMIN_D, FERRITIN]);
    const rows = [
      { ...report.rows[0], unit: 'nmol/L', valueCanonical: 45 },
      { ...report.rows[1], confidence: 0.1, isMemberEdited: true },
      { markerCode: 'TSH', value: '1,8', unit: 'mIU/L', confidence: 0.1 },
    ];
    await expectSuccess(confirmReport({ rows }));
    const [tsh, ferritin, vitaminD] = await listResults(member);
    assert.deepEqual([vitaminD.isMemberEdited, Math.round(vitaminD.valueCanonical)], [true, 18]);
    assert.deepEqual([ferritin.isMemberEdited, ferritin.confidence], [false, 0.98]);
    assert.deepEqual([tsh.value, tsh.confidence, tsh.sourceRowIndex], [1.8, 1, null]);
  });

  it('refuses duplicate, invalid or missing rows and leaves the report open', async () => {
    const { member, report, confirmReport } = await uploadRows([
      FERRITIN,
      { ...FERRITIN, value: 80 },
    ]);
    const duplicate = await confirmReport({ rows: report.rows });
    assert.match(duplicate.body.message, /Ferritin appears more than once/);
    const invalid = await confirmReport({ rows: [SODIUM, { ...FERRITIN, value: 'high' }] });
    assert.deepEqual(Object.keys(invalid.body.fieldErrors), ['rows.1.value']);
    assert.match((await confirmReport({ rows: [] })).body.message, /at least one result/);
    assert.deepEqual(await listResults(member), []);

    const confirmed = await expectSuccess(confirmReport({ rows: report.rows.slice(1) }));
    assert.deepEqual(confirmed.rows, report.rows.slice(1));
  });

  it('says why a report failed, and reads it again on request', async () => {
    const member = await server.createMember();
    server.setExtraction(new ExtractionError('file_locked'));
    const report = await uploadAndExtract(server, member);
    assert.equal(report.status, 'failed');
    assert.match(report.errorText, /locked with a password/);

    server.setExtraction(null);
    await expectSuccess(member.post(`/reports/${report.id}/retry`));
    await server.runJobs();
    const { status, errorText } = await expectSuccess(member.post(`/reports/${report.id}/retry`));
    assert.deepEqual([status, errorText], ['needs_confirm', null]);
  });

  it('takes typed results into a report in which none were found', async () => {
    const { report, confirmReport } = await uploadRows([]);
    assert.match(report.errorText, /couldn't find any results/);
    const { body } = await confirmReport({ rows: [FERRITIN] });
    assert.deepEqual([body.status, body.errorText, body.fileCount], ['confirmed', null, 1]);
  });

  it('saves typed results once and lists reports by collection date', async () => {
    const member = await server.createMember();
    const body = { ...MANUAL_REPORT, id: randomUUID() };
    await Promise.all([body, body].map(() => expectSuccess(member.post('/reports/manual', body))));
    await member.post('/reports/manual', { ...MANUAL_REPORT, collectedOn: '2026-03-01' });
    await member.post('/reports/manual', { ...MANUAL_REPORT, rows: [FERRITIN, FERRITIN] });
    assert.deepEqual(
      (await listReports(member)).map(({ collectedOn, rowCount }) => [collectedOn, rowCount]),
      [
        ['2026-12-01', 1],
        ['2026-03-01', 1],
      ],
    );
  });

  it('carries a changed date, lab name or deletion to the results', async () => {
    const member = await server.createMember();
    const url = `/reports/${(await member.post('/reports/manual', MANUAL_REPORT)).body.id}`;
    await expectSuccess(member.patch(url, { labName: 'Example Lab' }));
    await expectSuccess(member.patch(url, { collectedOn: '2026-10-05' }));
    assert.match((await member.patch(url, { collectedOn: '2028-01-01' })).body.message, /future/);
    const [{ measuredOn, labName }] = await listResults(member);
    assert.deepEqual([measuredOn, labName], ['2026-10-05', 'Example Lab']);

    await expectSuccess(member.delete(url));
    assert.deepEqual(await listResults(member), []);
    assert.equal((await member.get(url)).status, 404);
  });

  it('serves a report, its file and its crops to the owner alone', async () => {
    const crop = Buffer.from('jpeg bytes');
    const { member, report, url } = await uploadRows([SODIUM, { ...FERRITIN, crop }]);
    assert.deepEqual(
      report.rows.map(({ hasCrop }) => hasCrop),
      [false, true],
    );
    assert.deepEqual((await member.get(`${url}/rows/1/crop`)).body, crop);
    assert.deepEqual((await member.get(`${url}/files/0`)).body, createPdfBytes());

    const otherMember = await server.createMember();
    const responses = await Promise.all([
      member.get(`${url}/rows/0/crop`),
      member.get(`${url}/files/1`),
      ...['', '/rows/1/crop', '/files/0'].map((path) => otherMember.get(url + path)),
      otherMember.post(`${url}/confirm`, { rows: [FERRITIN] }),
      otherMember.post(`${url}/retry`),
      otherMember.patch(url, { labName: 'x' }),
      otherMember.delete(url),
    ]);
    assert.deepEqual(new Set(responses.map(({ status }) => status)), new Set([404]));
  });
});
