import { buffer } from 'node:stream/consumers';
import { fromBufferPromise } from 'yauzl';
import { expectSuccess } from './apiClient.js';

/** Starts an export as `member`, runs its jobs on `server` and returns the settled export. */
export async function runExport(server, member) {
  const { id } = await expectSuccess(member.post('/export', {}));
  await server.runJobs();
  return expectSuccess(member.get(`/export/${id}`));
}

/** Returns `files`, the bytes of each entry by its path, and the parsed `records`. */
export async function readArchive(zipBytes) {
  const zipFile = await fromBufferPromise(zipBytes);
  const files = {};
  for await (const entry of zipFile.eachEntry()) {
    files[entry.fileName] = await buffer(await zipFile.openReadStreamPromise(entry));
  }
  return { files, records: JSON.parse(files['records.json']) };
}

export async function downloadArchive(member, exportJob) {
  return readArchive(await expectSuccess(member.get(`/export/${exportJob.id}/file`)));
}
