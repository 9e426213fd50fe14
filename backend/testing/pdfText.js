import { openPdf } from '../../extraction/src/pdf/openPdf.js';

/** The selectable words that lie on each page, in drawing order and joined by spaces. */
export async function readPdfPages(pdfBytes) {
  const { pageCount, readPage, close } = await openPdf(pdfBytes);
  const pages = Array.from({ length: pageCount }, (_, pageIndex) => readPage(pageIndex).textPage);
  close();
  return pages.map(({ words }) => words.map(({ text }) => text).join(' '));
}
