import { once } from 'node:events';
import { Agent, request } from 'node:http';
import { json } from 'node:stream/consumers';
import { createUploadForm } from './reportUploads.js';

/** Sends the first half of an upload of `fileBytes`, on a keep-alive connection of its own. */
export async function startPartialUpload(baseUrl, { token }, fileBytes) {
  const encodedForm = new Response(createUploadForm({ files: [fileBytes] }));
  const bytes = Buffer.from(await encodedForm.arrayBuffer());
  const sentLength = Math.floor(bytes.length / 2);
  const upload = request(`${baseUrl}/reports`, {
    method: 'POST',
    agent: new Agent({ keepAlive: true }),
    headers: { ...Object.fromEntries(encodedForm.headers), authorization: `Bearer ${token}` },
  });
  // `finish` reports errors; `abort` causes one.
  upload.on('error', () => {}).write(bytes.subarray(0, sentLength));
  return {
    abort: () => upload.destroy(),
    async finish() {
      if (upload.destroyed) throw new Error('The server closed the connection during the upload');
      const [response] = await once(upload.end(bytes.subarray(sentLength)), 'response');
      return { status: response.statusCode, body: await json(response) };
    },
  };
}
