import { getCenterY, getHeight, getHorizontalGap, getVerticalGap } from './geometry.js';

// These limits bound the work per word, which keeps every later stage linear in the page's size.
const MAX_WORDS_PER_LINE = 120;
const MAX_WORD_LENGTH = 200;
const OPEN_LINE_COUNT = 3;

const MIN_VERTICAL_OVERLAP = 0.5;
const MAX_HORIZONTAL_OVERLAP = 0.6;

const isUsableWord = (word) =>
  word.text.length > 0 && word.text.length <= MAX_WORD_LENGTH && getHeight(word) > 0;

/** Compares with the nearest word of the line only, so that a line can follow residual skew. */
function measureOverlap(lineWords, word) {
  let nearestWord = lineWords[0];
  let nearestGap = Infinity;
  for (const lineWord of lineWords) {
    const gap = getHorizontalGap(lineWord, word);
    if (gap < nearestGap) [nearestWord, nearestGap] = [lineWord, gap];
  }
  const overlap = -getVerticalGap(nearestWord, word);
  const isStacked = nearestGap < -MAX_HORIZONTAL_OVERLAP && overlap < 0.8;
  return isStacked ? 0 : overlap;
}

/** Groups words into lines, ordered top to bottom, each an array of words ordered left to right. */
export function groupLines(words) {
  const lines = [];
  const sortedWords = words.filter(isUsableWord).sort((a, b) => getCenterY(a) - getCenterY(b));
  for (const word of sortedWords) {
    let bestLine = null;
    let bestOverlap = MIN_VERTICAL_OVERLAP;
    for (const line of lines.slice(-OPEN_LINE_COUNT)) {
      if (line.bottom <= word.top || line.words.length >= MAX_WORDS_PER_LINE) continue;
      const overlap = measureOverlap(line.words, word);
      if (overlap > bestOverlap) [bestLine, bestOverlap] = [line, overlap];
    }
    if (bestLine) {
      bestLine.words.push(word);
      bestLine.bottom = Math.max(bestLine.bottom, word.bottom);
    } else {
      lines.push({ words: [word], bottom: word.bottom });
    }
  }
  return lines.map((line) => line.words.sort((a, b) => a.left - b.left));
}
