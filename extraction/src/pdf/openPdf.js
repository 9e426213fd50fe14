import { containsCenter, getBoxArea, getPageBox } from '../boxes.js';
import { ExtractionError } from '../ExtractionError.js';
import { findOcrRegion } from './findOcrRegion.js';
import { groupGlyphs } from './groupGlyphs.js';
import { loadPdfium } from './pdfium.js';
import { readGlyphs } from './readGlyphs.js';
import { readGraphics } from './readGraphics.js';
import { renderRegion } from './renderRegion.js';

const PASSWORD_ERROR = 4;
const SECURITY_ERROR = 5;
const FREE_TEXT_ANNOTATION = 3;
const WIDGET_ANNOTATION = 20;
const FLATTEN_FOR_DISPLAY = 0;
// About 225 dpi on A4.
const SCAN_PIXEL_COUNT = 5e6;

function hasTextAnnotations(pdfium, pageHandle) {
  const annotationCount = pdfium.FPDFPage_GetAnnotCount(pageHandle);
  for (let index = 0; index < annotationCount; index++) {
    const annotation = pdfium.FPDFPage_GetAnnot(pageHandle, index);
    const subtype = pdfium.FPDFAnnot_GetSubtype(annotation);
    pdfium.FPDFPage_CloseAnnot(annotation);
    if (subtype === FREE_TEXT_ANNOTATION || subtype === WIDGET_ANNOTATION) return true;
  }
  return false;
}

/** Opens a PDF as a document (see `openDocuments`). */
export async function openPdf(fileBuffer) {
  // PDFium repairs some truncated files, which would silently lose their last results.
  if (fileBuffer.lastIndexOf('%%EOF') <= fileBuffer.lastIndexOf('endobj')) {
    throw new ExtractionError('file_damaged');
  }
  const pdfium = await loadPdfium();
  const filePointer = pdfium.allocateMemory(fileBuffer.length);
  pdfium.getBytes(filePointer, fileBuffer.length).set(fileBuffer);
  const documentHandle = pdfium.FPDF_LoadMemDocument(filePointer, fileBuffer.length, '');
  if (!documentHandle) {
    pdfium.freeMemory(filePointer);
    const isLocked = [PASSWORD_ERROR, SECURITY_ERROR].includes(pdfium.FPDF_GetLastError());
    throw new ExtractionError(isLocked ? 'file_locked' : 'file_damaged');
  }

  // Only one page is open at a time, because an open page retains its decoded images.
  let currentPage = null;

  function closePage() {
    if (currentPage) pdfium.FPDF_ClosePage(currentPage.handle);
    currentPage = null;
  }

  function loadPage(pageIndex) {
    if (currentPage?.pageIndex !== pageIndex) {
      closePage();
      const handle = pdfium.FPDF_LoadPage(documentHandle, pageIndex);
      if (!handle) throw new ExtractionError('file_damaged');
      currentPage = { pageIndex, handle };
    }
    return currentPage.handle;
  }

  function readPage(pageIndex) {
    // Values typed into form fields enter the text layer once the page is flattened and reloaded.
    if (hasTextAnnotations(pdfium, loadPage(pageIndex))) {
      pdfium.FPDFPage_Flatten(loadPage(pageIndex), FLATTEN_FOR_DISPLAY);
      closePage();
    }
    const { glyphs, viewport } = readGlyphs(pdfium, loadPage(pageIndex));
    const pageBox = getPageBox(viewport);
    const renderPage = (options) => renderRegion(pdfium, loadPage(pageIndex), viewport, options);
    const textPage = {
      width: viewport.width,
      height: viewport.height,
      source: 'text',
      words: groupGlyphs(glyphs).filter((word) => containsCenter(pageBox, word)),
      renderBox: (box, scale) => renderPage({ box, scale }),
    };
    const handles = { documentHandle, pageHandle: loadPage(pageIndex) };
    const region = findOcrRegion(textPage, readGraphics(pdfium, handles, viewport));
    if (!region) return { textPage, image: null };

    const words = textPage.words.filter((word) => !containsCenter(region, word));
    const scale = Math.sqrt(SCAN_PIXEL_COUNT / getBoxArea(pageBox));
    const image = renderPage({ box: region, scale, isGreyscale: true });
    closePage();
    return { textPage: words.length > 0 ? { ...textPage, words } : null, image };
  }

  function close() {
    closePage();
    pdfium.FPDF_CloseDocument(documentHandle);
    pdfium.freeMemory(filePointer);
  }

  return { pageCount: pdfium.FPDF_GetPageCount(documentHandle), readPage, close };
}
