import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { detectFileType, ExtractionError } from './index.js';

test('importing the package loads no native library', () => {
  const { sharedObjects } = process.report.getReport();
  assert.deepEqual(
    sharedObjects.filter((name) => /sharp|vips|onnxruntime/.test(name)),
    [],
  );
});

test('the file type comes from the content', async () => {
  const headers = {
    'application/pdf': '%PDF-1.7\n',
    'image/jpeg': '\xff\xd8\xff\xe0',
    'image/png': '\x89PNG\r\n\x1a\n\0\0\0\x0dIHDR',
    'image/webp': 'RIFF\0\0\0\0WEBPVP8 ',
    'image/heic': '\0\0\0\x18ftypheic\0\0\0\0',
  };
  for (const [expected, header] of Object.entries(headers)) {
    const fileBuffer = Buffer.from(header.padEnd(5000, 'a'), 'latin1');
    assert.equal((await detectFileType(fileBuffer)).mimeType, expected);
  }
});

test('arbitrary bytes after any other signature are refused with an ExtractionError', async () => {
  const signatures = fc.constantFrom('PK\x03\x04', 'II*\0', 'ID3', '\x1f\x8b\x08', '<html>');
  await fc.assert(
    fc.asyncProperty(
      signatures,
      fc.uint8Array({ maxLength: 200, size: 'max' }),
      async (signature, bytes) => {
        const fileBuffer = Buffer.concat([Buffer.from(signature, 'latin1'), bytes]);
        await assert.rejects(detectFileType(fileBuffer), ExtractionError);
      },
    ),
    { seed: 1 },
  );
});
