export { ExtractionError } from './ExtractionError.js';
export { detectFileType } from './fileType.js';
export { createExtractor } from './pool/createExtractor.js';

/** See `./extractReport.js`. Imported on demand to keep its native libraries out of the API. */
export async function extractReport(fileBuffers, options) {
  const implementation = await import('./extractReport.js');
  return implementation.extractReport(fileBuffers, options);
}
