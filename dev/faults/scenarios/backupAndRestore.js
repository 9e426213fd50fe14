import assert from 'node:assert/strict';
import { readFile, rm } from 'node:fs/promises';
import path from 'node:path';
import { it } from 'node:test';
import { expectSuccess } from '../../../backend/testing/apiClient.js';
import { API_COMMAND } from '../../../backend/testing/deployment.js';
import { assertStorageConsistent } from '../invariants.js';
import { createIsolatedDeployment } from '../isolatedDeployment.js';
import { assertJourneyStored, runJourney } from '../memberJourney.js';

const manual = await readFile(new URL('../../../docs/operations.md', import.meta.url), 'utf8');

/** A command that runs the manual's shell block whose first line is the comment `title`. */
function getDocumentedCommand(title) {
  const [, script] = new RegExp(`\`\`\`sh\n# ${title}\n([^\`]+)`).exec(manual);
  return ['sh', '-euc', script];
}

it(
  'the documented backup restores onto a new cluster and volume',
  { timeout: 300_000 },
  async (test) => {
    const source = await createIsolatedDeployment(test);
    const target = await createIsolatedDeployment(test);
    const backupSettings = {
      BACKUP_DIRECTORY: path.join(target.directory, 'backup'),
      KEY_BACKUP_FILE: path.join(target.directory, 'key'),
    };
    const server = await source.startProcess(API_COMMAND);
    const member = await server.createMember();
    const journey = await runJourney(member, await server.createStaff('reviewer'));
    await source.stopProcesses('SIGTERM');
    const backup = source.runCommand(getDocumentedCommand('Back up'), backupSettings);
    assert.equal(await backup.exitStatus, 0, backup.output);
    await rm(source.settings.FILE_STORAGE_DIRECTORY, { recursive: true });

    const restoredServer = await target.startProcess(
      getDocumentedCommand('Restore'),
      backupSettings,
    );
    const { email, password, token } = member;
    assert.equal((await restoredServer.createClient(token).get('/me')).status, 401);
    const session = await expectSuccess(
      restoredServer.anonymous.post('/auth/signin', { email, password }),
    );
    await assertJourneyStored(restoredServer.createClient(session.token), journey);

    const serverWithOtherKey = target.runCommand(API_COMMAND);
    assert.equal(await serverWithOtherKey.exitStatus, 1);
    assert.match(serverWithOtherKey.output, /FILE_ENCRYPTION_KEY is not the key/);

    target.settings.FILE_ENCRYPTION_KEY = source.settings.FILE_ENCRYPTION_KEY;
    await assertStorageConsistent(target);
  },
);
