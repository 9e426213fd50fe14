import assert from 'node:assert/strict';
import { readdir, truncate } from 'node:fs/promises';
import path from 'node:path';
import { describe, it } from 'node:test';
import pino from 'pino';
import { expectSuccess } from '../../../testing/apiClient.js';
import { downloadArchive, runExport } from '../../../testing/exports.js';
import { scenarioExtractor } from '../../../testing/memberScenario.js';
import { createPdfBytes, uploadAndExtract } from '../../../testing/reportUploads.js';
import { useTestServer } from '../../../testing/testServer.js';
import { DAY_MS } from '../../infrastructure/clock.js';

const server = useTestServer({ extractor: scenarioExtractor, logger: pino({ level: 'silent' }) });

/** A member with one report, and a function that counts the files stored for her since. */
async function createMemberWithReport() {
  const member = await server.createMember();
  const files = [createPdfBytes('x'.repeat(500_000))];
  const report = await uploadAndExtract(server, member, { files });
  const directory = path.join(server.config.files.directory, member.user.id);
  const initialCount = (await readdir(directory)).length;
  const countNewFiles = async () => (await readdir(directory)).length - initialCount;
  return { member, report, directory, countNewFiles };
}

describe('export jobs', () => {
  it('deletes the file after 24 hours, and not before', async () => {
    const { member, countNewFiles } = await createMemberWithReport();
    await runExport(server, member);
    for (const [elapsedMs, expectedCount] of [
      [DAY_MS - 1, 1],
      [1, 0],
    ]) {
      server.clock.advance(elapsedMs);
      await server.runJob('delete-expired-exports');
      await server.runJobs();
      assert.equal(await countNewFiles(), expectedCount);
    }
  });

  it('keeps one file through a replacement, a double tap and a job that runs twice', async () => {
    const { member, countNewFiles } = await createMemberWithReport();
    await runExport(server, member);
    const startExport = () => expectSuccess(member.post('/export', {}));
    const [first, second] = await Promise.all([startExport(), startExport()]);
    assert.equal(first.id, second.id);
    const runJob = () =>
      server.runJob('build-export', { userId: member.user.id, exportId: first.id });
    await Promise.all([runJob(), runJob()]);
    await server.runJobs();
    assert.equal(await countNewFiles(), 1);
    assert.equal((await downloadArchive(member, first)).records.reportFiles.length, 1);
  });

  it('fails without a partial file when the disk is full, and succeeds afterwards', async (test) => {
    const { member, countNewFiles } = await createMemberWithReport();
    const { writeFile } = server.context.fileStore;
    const { mock } = test.mock.method(server.context.fileStore, 'writeFile', async (filePath) => {
      await writeFile(filePath, Buffer.from('partial'));
      throw Object.assign(new Error('No space left on device'), { code: 'ENOSPC' });
    });
    const { id, status } = await runExport(server, member);
    assert.equal(status, 'failed');
    assert.equal(mock.callCount(), 3);
    assert.equal((await member.get(`/export/${id}/file`)).status, 409);
    assert.equal(await countNewFiles(), 0);
    mock.restore();
    assert.equal((await runExport(server, member)).status, 'ready');
  });

  it('fails instead of exporting a corrupted report file', async () => {
    const { member, directory, countNewFiles } = await createMemberWithReport();
    for (const name of await readdir(directory))
      await truncate(path.join(directory, name), 400_000);
    assert.equal((await runExport(server, member)).status, 'failed');
    assert.equal(await countNewFiles(), 0);
  });

  it('retries without a report that was deleted during the export', async (test) => {
    const { member, report } = await createMemberWithReport();
    const { openReadStream } = server.context.fileStore;
    async function deleteAndOpen(filePath) {
      await expectSuccess(member.delete(`/reports/${report.id}`));
      await server.runJob('delete-unreferenced-files');
      return openReadStream(filePath);
    }
    test.mock.method(server.context.fileStore, 'openReadStream', deleteAndOpen, { times: 1 });
    const { records } = await downloadArchive(member, await runExport(server, member));
    assert.deepEqual([records.reports, records.reportFiles], [[], []]);
  });
});
