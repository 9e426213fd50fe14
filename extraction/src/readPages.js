import { ExtractionError } from './ExtractionError.js';
import { getOcrEngine } from './ocr/engine.js';
import { recognizePage } from './ocr/recognizePage.js';
import { openDocuments } from './openDocuments.js';
import { getMean } from './statistics.js';

const LEGIBLE_CONFIDENCE = 0.87;
const MIN_LEGIBLE_WORD_RATIO = 0.5;
const MIN_LEGIBLE_WORD_COUNT = 2;

function isLegible({ source, words }) {
  if (source === 'text') return words.length > 0;
  const longWords = words.filter(({ text }) => text.length > 1);
  const legibleCount = longWords.filter(
    (word) => getMean(word.characterConfidences) >= LEGIBLE_CONFIDENCE,
  ).length;
  return (
    legibleCount >= Math.max(MIN_LEGIBLE_WORD_COUNT, MIN_LEGIBLE_WORD_RATIO * longWords.length)
  );
}

async function readDocument(document, modelDirectory) {
  const pages = [];
  for (let pageIndex = 0; pageIndex < document.pageCount; pageIndex++) {
    const { textPage, image } = document.readPage(pageIndex);
    pages.push(textPage, image && (await recognizePage(image, getOcrEngine(modelDirectory))));
  }
  return pages.filter(Boolean);
}

/**
 * Reads the files of one report into pages `{ width, height, source, words, renderBox }`, upright
 * and with the origin at the top left. A PDF page with both text and a scan gives one of each.
 * Resolves to the result of `processPages`; `renderBox(box, scale)` works until that settles.
 */
export function readPages(fileBuffers, { modelDirectory, processPages = (pages) => pages } = {}) {
  return openDocuments(fileBuffers, async (documents) => {
    const pages = [];
    let pageNumber = 1;
    for (const document of documents) {
      const documentPages = await readDocument(document, modelDirectory);
      if (!documentPages.some(isLegible)) {
        throw new ExtractionError('unreadable', documents.length > 1 ? { pageNumber } : {});
      }
      pages.push(...documentPages);
      pageNumber += document.pageCount;
    }
    return processPages(pages);
  });
}
