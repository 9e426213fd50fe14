import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { beforeEach, test } from 'node:test';
import { MAX_REPORT_BYTES } from '@seedleaf/domain';
import { expectSuccess } from '../../../testing/apiClient.js';
import {
  createPdfBytes,
  createUploadForm,
  uploadAndExtract,
} from '../../../testing/reportUploads.js';
import { useTestServer } from '../../../testing/testServer.js';
import { getUncertainRow, readUncertainRowCrop, resolveUncertainRow } from './service.js';

const CROP = Buffer.from('secret crop');
const ROWS = [
  { markerCode: 'FERRITIN', value: 300, unit: 'ng/mL', confidence: 0.5, crop: CROP },
  { markerCode: 'TSH', value: 1.8, unit: 'mIU/L', confidence: 0.9, crop: CROP },
];

let extractRows;
beforeEach(() => {
  extractRows = () => ROWS;
});
const server = useTestServer({
  extractor: { extract: async (buffers) => ({ rows: await extractRows(buffers) }) },
});

async function readStoredFiles({ user }) {
  const directory = path.join(server.config.files.directory, user.id);
  const names = await readdir(directory).catch(() => []);
  return Promise.all(names.map((name) => readFile(path.join(directory, name))));
}

const getStatus = async (member, id) => (await member.get(`/reports/${id}`)).body.status;

test('takes the file type from the content, and the parts in any order', async () => {
  const member = await server.createMember();
  const jpeg = Buffer.from([0xff, 0xd8, 0xff, 0xe0, 0, 16, ...Buffer.from('JFIF')]);
  const form = new FormData();
  form.append('file', new Blob([jpeg], { type: 'application/pdf' }), 'first.pdf');
  form.append('collectedOn', '2026-12-14');
  form.append('file', new Blob([createPdfBytes()]), 'second.jpg');
  const { files } = await expectSuccess(member.post('/reports', form));
  assert.deepEqual(
    files.map(({ mimeType }) => mimeType),
    ['image/jpeg', 'application/pdf'],
  );

  extractRows = test.mock.fn(() => ROWS);
  await server.runJobs();
  assert.deepEqual(extractRows.mock.calls[0].arguments[0], [jpeg, createPdfBytes()]);

  const refusal = await member.post('/reports', createUploadForm({ files: [jpeg, 'plain text'] }));
  assert.equal(refusal.status, 415);
  assert.match(refusal.body.message, /^File 2: .*not supported/);
});

test('accepts exactly 20 MB and refuses one byte more', async () => {
  const member = await server.createMember();
  const uploadBytes = (byteCount) =>
    member.post('/reports', createUploadForm({ files: [Buffer.alloc(byteCount, '%PDF-1.7\n')] }));
  assert.equal((await uploadBytes(MAX_REPORT_BYTES + 1)).body.code, 'file_too_large');
  assert.equal((await uploadBytes(MAX_REPORT_BYTES)).body.files[0].byteCount, MAX_REPORT_BYTES);
  await server.runJobs();
});

test('names a malformed body', async () => {
  const { token } = await server.createMember();
  const filePart = '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n%PDF-';
  for (const [contentType, body] of [
    ['application/json', '{"collectedOn":"2026-12-14"}'],
    ['multipart/form-data', 'no boundary'],
    ['multipart/form-data; boundary=b', filePart],
  ]) {
    const headers = { authorization: `Bearer ${token}`, 'content-type': contentType };
    const response = await server.app.inject({ method: 'POST', url: '/reports', headers, body });
    assert.deepEqual([response.statusCode, response.json().code], [400, 'malformed_upload']);
  }
});

test('encrypts files and crops, and keeps none of a refused, repeated or deleted report', async () => {
  const member = await server.createMember();
  await member.post('/reports', createUploadForm({ collectedOn: '2030-01-01' }));
  const options = { id: randomUUID(), files: [createPdfBytes('secret file')] };
  await uploadAndExtract(server, member, options);
  await uploadAndExtract(server, member, options);
  const storedFiles = await readStoredFiles(member);
  assert.deepEqual(
    storedFiles.map((bytes) => bytes.includes('secret')),
    [false, false, false],
  );

  await expectSuccess(member.delete(`/reports/${options.id}`));
  await server.runJobs();
  assert.deepEqual(await readStoredFiles(member), []);
});

test('keeps no crop of a report that is deleted while it is being read', async () => {
  const member = await server.createMember();
  const { id } = await expectSuccess(member.post('/reports', createUploadForm()));
  let statusDuringExtraction;
  extractRows = async () => {
    statusDuringExtraction = await getStatus(member, id);
    await member.delete(`/reports/${id}`);
    return ROWS;
  };
  await server.runJobs();
  assert.equal(statusDuringExtraction, 'reading');
  assert.deepEqual(await readStoredFiles(member), []);
});

test('stores one set of rows when two workers read the same report', async () => {
  const member = await server.createMember();
  const { id } = await expectSuccess(member.post('/reports', createUploadForm()));
  const jobData = { userId: member.user.id, reportId: id };
  await Promise.all([server.runJob('extract-report', jobData), server.runJobs()]);
  await server.runJobs();
  assert.equal((await member.get(`/reports/${id}`)).body.rowCount, 2);
  assert.equal((await readStoredFiles(member)).length, 3);
});

test('fails a report whose worker dies on every attempt', async () => {
  const { jobQueue, database } = server.context;
  const member = await server.createMember();
  const { id } = await expectSuccess(member.post('/reports', createUploadForm()));
  extractRows = () => Promise.reject(new Error('worker killed'));
  for (let attempt = 0; attempt < 3; attempt += 1) {
    await database.query(`update pgboss.job set start_after = now() - interval '1 second'`);
    const [job] = await jobQueue.fetch('extract-report');
    await assert.rejects(server.runJob('extract-report', job.data));
    assert.equal(await getStatus(member, id), 'reading');
    await database.query(`update pgboss.job set started_on = started_on - interval '1 hour'`);
    await jobQueue.maintain();
  }
  await server.runJobs();
  const { status, errorText } = (await member.get(`/reports/${id}`)).body;
  assert.equal(status, 'failed');
  assert.match(errorText, /on our side/);
});

test('lets a reviewer reach and correct only an uncertain row, once', async () => {
  const { context } = server;
  const member = await server.createMember();
  const { user: reviewer } = await server.createStaff('reviewer');
  const { id, rows } = await uploadAndExtract(server, member);
  await expectSuccess(member.post(`/reports/${id}/confirm`, { rows }));
  const [tsh, ferritin] = (await member.get('/results')).body.results;

  await assert.rejects(getUncertainRow(context, reviewer, tsh.id), { status: 404 });
  await assert.rejects(resolveUncertainRow(context, reviewer, tsh.id, {}), { status: 404 });
  assert.equal((await getUncertainRow(context, reviewer, ferritin.id)).hasCrop, true);
  assert.deepEqual(await readUncertainRowCrop(context, reviewer, ferritin.id), CROP);

  const corrected = await resolveUncertainRow(context, reviewer, ferritin.id, { value: 30 });
  assert.deepEqual([corrected.status, corrected.correctedFrom.value], ['in_range', 300]);
  await assert.rejects(resolveUncertainRow(context, reviewer, ferritin.id, {}), { status: 409 });
  await assert.rejects(readUncertainRowCrop(context, reviewer, ferritin.id), { status: 404 });
  const { entries } = (await member.get('/me/access-log')).body;
  assert.deepEqual(
    new Set(entries.map(({ action }) => action)),
    new Set(['result_viewed', 'result_corrected']),
  );
});
