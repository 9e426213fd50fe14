import { createHash } from 'node:crypto';
import { Readable } from 'node:stream';
import {
  assertReportFiles,
  assertUploadLimits,
  DomainError,
  MAX_REPORT_BYTES,
  newReportSchema,
  parseInput,
} from '@seedleaf/domain';
import { detectFileType, ExtractionError } from '@seedleaf/extraction';

const SIGNATURE_BYTES = 4096;

/** `fileSize` exceeds the report's limit so that `assertUploadLimits` sees the excess and names it. */
export const MULTIPART_LIMITS = { fileSize: MAX_REPORT_BYTES + 1, fieldSize: 4096, parts: 32 };

/** Stops at the first byte over the report's limits, which bounds the memory of one request. */
async function readParts(request) {
  const fields = {};
  const files = [];
  for await (const part of request.parts()) {
    if (part.type === 'field') {
      fields[part.fieldname] = part.value;
      continue;
    }
    const file = { chunks: [], size: 0 };
    files.push(file);
    for await (const chunk of part.file) {
      file.chunks.push(chunk);
      file.size += chunk.length;
      assertUploadLimits(files);
    }
  }
  return { fields, files };
}

async function describeFile({ chunks, size }, fileIndex, files) {
  const hash = createHash('sha256');
  for (const chunk of chunks) hash.update(chunk);
  try {
    const { mimeType } = await detectFileType(
      Buffer.concat(chunks, Math.min(size, SIGNATURE_BYTES)),
    );
    return { stream: Readable.from(chunks), mimeType, size, contentHash: hash.digest('hex') };
  } catch (error) {
    if (!(error instanceof ExtractionError)) throw error;
    const prefix = files.length > 1 ? `File ${fileIndex + 1}: ` : '';
    throw new DomainError(error.code, prefix + error.message, { status: 415, field: 'files' });
  }
}

/** Reads a multipart upload, whose parts may come in any order, into the input of `uploadReport`. */
export async function parseUpload(request) {
  const { fields, files } = await readParts(request).catch((error) => {
    // Many clients read no response until they have sent everything, so the rest is discarded.
    request.raw.unpipe().resume();
    if (error instanceof DomainError) throw error;
    const message = "The upload was incomplete or wasn't multipart form data. Please try again.";
    throw new DomainError('malformed_upload', message);
  });
  const details = parseInput(newReportSchema, fields);
  assertReportFiles(files);
  return { ...details, files: await Promise.all(files.map(describeFile)) };
}
