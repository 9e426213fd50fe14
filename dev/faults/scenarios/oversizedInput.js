import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { it } from 'node:test';
import { createDeflate } from 'node:zlib';
import { MAX_REPORT_BYTES } from '@seedleaf/domain';
import {
  API_COMMAND,
  PDF_ROW_COUNT,
  waitForJob,
  WORKER_COMMAND,
} from '../../../backend/testing/deployment.js';
import { createUploadForm } from '../../../backend/testing/reportUploads.js';
import { createBlankImage, createPdf } from '../../../extraction/testing/createFiles.js';
import { assertStorageConsistent } from '../invariants.js';
import { createIsolatedDeployment } from '../isolatedDeployment.js';
import { uploadReport } from '../memberJourney.js';

const MAX_RESIDENT_BYTES = { api: 250e6, worker: 350e6 };
const CONCURRENT_UPLOAD_COUNT = 30;
const LARGEST_FILE = Buffer.alloc(MAX_REPORT_BYTES, '%PDF-1.7\n');

async function readPeakBytes({ child }) {
  const status = await readFile(`/proc/${child.pid}/status`, 'utf8');
  return 1024 * /VmHWM:\s+(\d+)/.exec(status)[1];
}

/** A PDF of about 1 MB whose page content inflates to 1 GB. */
async function createInflatingPdf() {
  const chunks = Array(1024).fill(Buffer.alloc(2 ** 20, ' '));
  const deflatedBytes = await buffer(Readable.from(chunks).pipe(createDeflate()));
  function replaceContent(document) {
    const content = document.ref({ Filter: 'FlateDecode' });
    content.end(deflatedBytes);
    document.page.dictionary.data.Contents = content;
  }
  return createPdf(replaceContent);
}

const OVERSIZED_FILES = [
  ['a 256-megapixel PNG', /pixels/, () => createBlankImage(16_000, 16_000).png().toBuffer()],
  [
    'a PDF of 5,000 pages',
    /10 pages/,
    () => createPdf((document) => Array.from({ length: 4999 }, () => document.addPage())),
  ],
  ['a PDF that inflates to 1 GB', /memory/, createInflatingPdf],
];

const skip = process.platform !== 'linux' && 'reads peak memory from /proc';

it('oversized input', { skip, timeout: 600_000 }, async (suite) => {
  const deployment = await createIsolatedDeployment(suite);
  const api = await deployment.startProcess(API_COMMAND, { RUN_JOBS: 'false' });
  const worker = await deployment.startProcess(WORKER_COMMAND);
  const member = await api.createMember();

  await suite.test('bodies of 100 MB answer 413', async () => {
    const form = createUploadForm({ files: Array(5).fill(LARGEST_FILE) });
    assert.equal((await member.post('/reports', form)).status, 413);
    assert.equal((await member.put('/me', { displayName: 'x'.repeat(1e8) })).status, 413);
  });

  for (const [title, expectedMessage, createFile] of OVERSIZED_FILES) {
    await suite.test(`${title} fails with its cause, and the next report is read`, async (test) => {
      const fileBytes = await createFile();
      const startTime = performance.now();
      const { errorText } = await waitForJob(member, await uploadReport(member, fileBytes));
      test.diagnostic(`refused after ${Math.round(performance.now() - startTime)} ms`);
      assert.match(errorText, expectedMessage);
      const { rows } = await waitForJob(member, await uploadReport(member));
      assert.equal(rows.length, PDF_ROW_COUNT);
    });
  }

  await suite.test(
    `memory stays bounded, also with ${CONCURRENT_UPLOAD_COUNT} uploads of 20 MB at once`,
    async (test) => {
      await Promise.all(
        Array.from({ length: CONCURRENT_UPLOAD_COUNT }, () => uploadReport(member, LARGEST_FILE)),
      );
      await assertStorageConsistent(deployment);
      for (const [name, handle] of Object.entries({ api, worker })) {
        const peakBytes = await readPeakBytes(handle);
        test.diagnostic(`${name} peak: ${Math.round(peakBytes / 1e6)} MB`);
        assert.ok(peakBytes < MAX_RESIDENT_BYTES[name], `${name} reached ${peakBytes} bytes`);
      }
    },
  );
});
