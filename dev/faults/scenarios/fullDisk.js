import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { mkdir, rm, truncate, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { it } from 'node:test';
import { expectSuccess } from '../../../backend/testing/apiClient.js';
import { API_COMMAND, PDF_BYTES, waitForJob } from '../../../backend/testing/deployment.js';
import { createPdfBytes, createUploadForm } from '../../../backend/testing/reportUploads.js';
import { assertStorageConsistent } from '../invariants.js';
import { createIsolatedDeployment } from '../isolatedDeployment.js';
import {
  assertJourneyStored,
  exportData,
  retryReport,
  runJourney,
  uploadReport,
} from '../memberJourney.js';

const VOLUME_BYTES = 2 ** 21;
// A user namespace lets any user mount a tmpfs, which only the processes inside it can see.
const NAMESPACE_COMMAND = ['unshare', '--map-root-user', '--mount'];
const MOUNT_SCRIPT = `mount -t tmpfs -o size=${VOLUME_BYTES} tmpfs "$FILE_STORAGE_DIRECTORY" && exec "$@"`;

const hasNamespaces =
  spawnSync(NAMESPACE_COMMAND[0], [...NAMESPACE_COMMAND.slice(1), 'true']).status === 0;
const skip = !hasNamespaces && 'needs Linux with user namespaces';

it(
  'a full file store refuses writes, loses nothing and recovers',
  { skip, timeout: 300_000 },
  async (test) => {
    const deployment = await createIsolatedDeployment(test);
    const { FILE_STORAGE_DIRECTORY } = deployment.settings;
    await mkdir(FILE_STORAGE_DIRECTORY);
    const server = await deployment.startProcess([
      ...NAMESPACE_COMMAND,
      'sh',
      '-c',
      MOUNT_SCRIPT,
      'sh',
      ...API_COMMAND,
    ]);
    const directory = `/proc/${server.child.pid}/root${FILE_STORAGE_DIRECTORY}`;
    const [earlierMember, member] = [await server.createMember(), await server.createMember()];
    const journey = await runJourney(earlierMember, await server.createStaff('reviewer'));
    // The journey's deleted report would otherwise free its space after the volume is filled.
    await assertStorageConsistent(deployment, directory);

    // The space left holds the PDF, but neither its crops nor an export.
    const fillerPath = path.join(directory, 'filler');
    await assert.rejects(writeFile(fillerPath, Buffer.alloc(VOLUME_BYTES)), { code: 'ENOSPC' });
    await truncate(fillerPath, (await stat(fillerPath)).size - PDF_BYTES.length - 16_384);

    const files = [PDF_BYTES, createPdfBytes('x'.repeat(5e6))];
    const { status, body } = await member.post('/reports', createUploadForm({ files }));
    assert.deepEqual([status, body.code], [507, 'storage_full']);
    assert.deepEqual(await expectSuccess(member.get('/reports')), { reports: [] });
    const reportUrl = await uploadReport(member);
    assert.match((await waitForJob(member, reportUrl)).errorText, /on our side/);
    assert.equal((await exportData(member)).status, 'failed');

    await rm(fillerPath);
    assert.equal((await retryReport(member, reportUrl)).status, 'needs_confirm');
    assert.equal((await exportData(member)).status, 'ready');
    await assertJourneyStored(earlierMember, journey);
    await assertStorageConsistent(deployment, directory);
  },
);
