import { createHash } from 'node:crypto';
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

/** Yields the items of a part of the request's body, and converts any error to a 400. */
async function* readBody(iterable) {
  try {
    yield* iterable;
  } catch {
    const message = "The upload was incomplete or wasn't multipart form data. Please try again.";
    throw new DomainError('malformed_upload', message);
  }
}

/** Yields the chunks of `stream`, up to the first that exceeds the limits of a report's `files`. */
async function* measureChunks(stream, file, files) {
  const hash = createHash('sha256');
  for await (const chunk of readBody(stream)) {
    if (file.size < SIGNATURE_BYTES) file.header = Buffer.concat([file.header, chunk]);
    file.size += chunk.length;
    assertUploadLimits(files);
    hash.update(chunk);
    yield chunk;
  }
  file.contentHash = hash.digest('hex');
}

async function describeFile({ header, size, contentHash }, fileIndex, files) {
  try {
    return { mimeType: (await detectFileType(header)).mimeType, size, contentHash };
  } catch (error) {
    if (!(error instanceof ExtractionError)) throw error;
    const prefix = files.length > 1 ? `File ${fileIndex + 1}: ` : '';
    throw new DomainError(error.code, prefix + error.message, { status: 415, field: 'files' });
  }
}

/**
 * Streams a multipart upload, whose parts may come in any order, so that no file is held in memory.
 * `sources` yields the content of each file, and throws if the upload is invalid. Once it has ended,
 * `getInput()` returns the report's fields and `files`, each `{ mimeType, size, contentHash }`.
 */
export function parseUpload(request) {
  let input;
  async function* readSources() {
    const fields = {};
    const files = [];
    try {
      for await (const part of readBody(request.parts())) {
        if (part.type === 'field') {
          fields[part.fieldname] = part.value;
          continue;
        }
        files.push({ header: Buffer.alloc(0), size: 0 });
        yield measureChunks(part.file, files.at(-1), files);
      }
    } finally {
      // Many clients read no response until they have sent everything, so the rest is discarded.
      request.raw.unpipe().resume();
    }
    const details = parseInput(newReportSchema, fields);
    assertReportFiles(files);
    input = { ...details, files: await Promise.all(files.map(describeFile)) };
  }
  return { sources: readSources(), getInput: () => input };
}
