import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { subscribe } from 'node:diagnostics_channel';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { constants, getPriority } from 'node:os';
import { Readable } from 'node:stream';
import { buffer, text } from 'node:stream/consumers';
import { test } from 'node:test';
import { createDeflate } from 'node:zlib';
import { createPdf, renderPdf, summarizeRows, TABLE_RESULTS } from '../../testing/createFiles.js';
import { createExtractor, ExtractionError } from '../index.js';

const pdf = await createPdf();

const startedProcesses = [];
subscribe('child_process', (event) => startedProcesses.push(event.process));

function createTestExtractor(testContext, options) {
  startedProcesses.length = 0;
  const extractor = createExtractor(options);
  testContext.after(extractor.close);
  return extractor;
}

/** Resolves to a PDF of 3 MB whose page content inflates to 700 MB. */
async function createInflatingPdf() {
  const chunks = Array(700).fill(Buffer.alloc(1e6, ' '));
  const content = await buffer(Readable.from(chunks).pipe(createDeflate({ level: 1 })));
  return createPdf((document) => {
    const stream = document.ref({ Filter: 'FlateDecode' });
    stream.end(content);
    document.page.dictionary.data.Contents = stream;
  });
}

test('a warm process returns rows with crops, and survives a bad file', async (testContext) => {
  const extractor = createTestExtractor(testContext);
  await extractor.warmUp();
  await assert.rejects(extractor.extract([pdf.subarray(0, 500)]), ExtractionError);

  const report = await extractor.extract([await renderPdf(pdf)]);
  assert.deepEqual(summarizeRows(report), TABLE_RESULTS);
  assert.ok(report.rows.every((row) => Buffer.isBuffer(row.crop)));
  assert.equal(startedProcesses.length, 1);
});

test('a process runs at the given priority', async (testContext) => {
  const priority = constants.priority.PRIORITY_BELOW_NORMAL;
  const extractor = createTestExtractor(testContext, { priority });
  const rejection = assert.rejects(extractor.extract([pdf]), /closed/);
  assert.equal(getPriority(startedProcesses[0].pid), Math.max(priority, getPriority()));
  await extractor.close();
  await rejection;
});

test('jobs beyond processCount queue, and each gets its own result', async (testContext) => {
  const extractor = createTestExtractor(testContext, { processCount: 2 });
  const values = [21, 22, 23, 24, 25];
  const files = await Promise.all(
    values.map((value) =>
      createPdf((document) => document.text(`Ferritin   ${value} ng/mL`, 20, 50)),
    ),
  );
  const reports = await Promise.all(files.map((file) => extractor.extract([file])));
  assert.deepEqual(
    reports.map(({ rows }) => rows[0].value),
    values,
  );
  assert.equal(startedProcesses.length, 2);
});

test('a file that exhausts the memory limit is retried in a new process, then fails alone', async (testContext) => {
  const extractor = createTestExtractor(testContext);
  await extractor.extract([pdf]);
  const failingJob = extractor.extract([await createInflatingPdf()]);
  const nextJob = extractor.extract([pdf]);
  await assert.rejects(failingJob, { code: 'out_of_memory', message: /too much memory/ });
  assert.deepEqual(summarizeRows(await nextJob), TABLE_RESULTS);
  assert.equal(startedProcesses.length, 3);
});

test('a job that exceeds the timeout fails alone', async (testContext) => {
  const extractor = createTestExtractor(testContext, { timeoutMs: 1000 });
  testContext.mock.timers.enable({ apis: ['setTimeout'] });
  const failingJob = extractor.extract([pdf]);
  const nextJob = extractor.extract([pdf]);
  testContext.mock.timers.tick(1000);
  await assert.rejects(failingJob, { code: 'timeout', message: /too long/ });
  assert.deepEqual(summarizeRows(await nextJob), TABLE_RESULTS);
  assert.equal(startedProcesses[0].signalCode, 'SIGKILL');
});

test('closing rejects running and queued jobs without blaming their files', async (testContext) => {
  const extractor = createTestExtractor(testContext);
  const rejections = [pdf, pdf].map((file) =>
    assert.rejects(extractor.extract([file]), { name: 'Error', message: /closed/ }),
  );
  await Promise.all([extractor.close(), ...rejections]);
  assert.deepEqual(
    startedProcesses.map((child) => child.signalCode),
    ['SIGKILL'],
  );
});

test(
  'a process inherits no server setting',
  { skip: process.platform !== 'linux' },
  async (testContext) => {
    process.env.FILE_ENCRYPTION_KEY = 'test-value';
    await createTestExtractor(testContext).extract([pdf]);
    const environment = readFileSync(`/proc/${startedProcesses[0].pid}/environ`, 'utf8');
    assert.ok(environment.includes('ORT_DISABLE_TELEMETRY=1'));
    assert.ok(!environment.includes('FILE_ENCRYPTION_KEY'));
  },
);

test('a busy process exits when its parent is killed', { timeout: 120_000 }, async () => {
  const script = `
    import { buffer } from 'node:stream/consumers';
    import { createExtractor } from '${new URL('../index.js', import.meta.url)}';
    const [extractor, image] = [createExtractor(), await buffer(process.stdin)];
    await extractor.extract([]).catch(() => {});
    extractor.extract(Array(10).fill(image));
    setTimeout(() => process.kill(process.pid, 'SIGKILL'), 200);`;
  const parent = spawn(process.execPath, ['--input-type=module', '--eval', script]);
  parent.stdin.end(await renderPdf(pdf));
  // The child shares the parent's stderr, so the stream ends only when both have exited.
  const [errorOutput, [, signal]] = await Promise.all([text(parent.stderr), once(parent, 'exit')]);
  assert.deepEqual([signal, errorOutput], ['SIGKILL', '']);
});
