import { MAX_REPORT_BYTES } from '@seedleaf/domain';
import { fileTypeFromBuffer } from 'file-type';
import { ExtractionError } from './ExtractionError.js';

const SUPPORTED_EXTENSIONS = new Set(['pdf', 'jpg', 'png', 'webp', 'heic']);
// Every supported signature lies in this prefix, so archives are never parsed.
const HEADER_BYTES = 1024;

/**
 * Identifies a report file by its content and returns `{ extension, mimeType }`.
 * Throws an ExtractionError when the file is empty, too large or of an unsupported type.
 */
export async function detectFileType(fileBuffer) {
  if (fileBuffer.length === 0) throw new ExtractionError('file_empty');
  if (fileBuffer.length > MAX_REPORT_BYTES) throw new ExtractionError('file_too_large');

  const header = fileBuffer.subarray(0, HEADER_BYTES);
  const fileType = await fileTypeFromBuffer(header).catch((cause) => {
    throw new ExtractionError('file_unsupported', { cause });
  });
  // PDF viewers accept bytes before the signature, and some portals emit them.
  if (!fileType && header.includes('%PDF-'))
    return { extension: 'pdf', mimeType: 'application/pdf' };
  if (!SUPPORTED_EXTENSIONS.has(fileType?.ext)) throw new ExtractionError('file_unsupported');
  return { extension: fileType.ext, mimeType: fileType.mime };
}
