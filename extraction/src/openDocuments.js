import { MAX_REPORT_PAGE_COUNT } from '@seedleaf/domain';
import { ExtractionError } from './ExtractionError.js';
import { detectFileType } from './fileType.js';
import { decodeImage } from './image/decodeImage.js';
import { openPdf } from './pdf/openPdf.js';

async function openDocument(fileBuffer) {
  const { extension } = await detectFileType(fileBuffer);
  if (extension === 'pdf') return openPdf(fileBuffer);
  let image;
  return {
    pageCount: 1,
    async decode() {
      image = await decodeImage(fileBuffer, extension);
    },
    readPage: () => ({ textPage: null, image }),
  };
}

/**
 * Opens every file, checks the page limit and calls `callback` with the documents, which stay
 * open until it settles. A document has `pageCount` and `readPage(pageIndex)`; the latter gives
 * `{ textPage, image }`: the page's text layer and the raw image that needs OCR, or null for either.
 */
export async function openDocuments(fileBuffers, callback) {
  if (fileBuffers.length === 0) throw new ExtractionError('file_empty');
  const documents = [];
  try {
    let pageCount = 0;
    for (const fileBuffer of fileBuffers) {
      const document = await openDocument(fileBuffer);
      documents.push(document);
      if (document.pageCount === 0) throw new ExtractionError('file_damaged');
      pageCount += document.pageCount;
      if (pageCount > MAX_REPORT_PAGE_COUNT) throw new ExtractionError('too_many_pages');
    }
    // A damaged last photo then fails the report before any OCR has been spent on it.
    for (const document of documents) await document.decode?.();
    return await callback(documents);
  } finally {
    for (const document of documents) document.close?.();
  }
}
