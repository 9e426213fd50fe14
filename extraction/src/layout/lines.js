import { containsCenter } from '../boxes.js';
import { getMedian } from '../statistics.js';
import { getCenterY, getHeight, getHorizontalGap, getVerticalGap } from './geometry.js';

// These limits bound the work per word, which keeps every later stage linear in the page's size.
const MAX_WORDS_PER_LINE = 120;
const MAX_WORD_LENGTH = 200;
const OPEN_LINE_COUNT = 3;
const MAX_WATERMARK_WORDS = 20;

// In text heights.
const MIN_WATERMARK_HEIGHT = 2.5;
const MIN_WORD_OVERLAP = 0.72;
const MIN_LINE_OVERLAP = 0.35;
const MIN_OVERLAP_MARGIN = 0.25;
const MAX_HORIZONTAL_OVERLAP = 0.3;

const isUsableWord = (word) =>
  word.text.length > 0 && word.text.length <= MAX_WORD_LENGTH && getHeight(word) > 0;

/** A horizontal watermark is large text with the report's own words printed across it. */
function removeWatermarks(words) {
  const minHeight = MIN_WATERMARK_HEIGHT * getMedian(words.map(getHeight));
  const isCrossed = (word) =>
    words.some((other) => getHeight(other) < minHeight && containsCenter(word, other));
  const heights = new Set(
    words
      .filter((word) => getHeight(word) > minHeight && !/\d[\d.,]/.test(word.text))
      .slice(0, MAX_WATERMARK_WORDS)
      .filter(isCrossed)
      .map(getHeight),
  );
  return words.filter((word) => !heights.has(getHeight(word)));
}

function findNearestWord(lineWords, word) {
  let nearestWord = lineWords[0];
  let nearestGap = Infinity;
  for (const lineWord of lineWords) {
    const gap = Math.max(lineWord.left - word.right, word.left - lineWord.right);
    if (gap < nearestGap) {
      nearestWord = lineWord;
      nearestGap = gap;
    }
  }
  return nearestWord;
}

/** A word is compared with its nearest neighbour only, so that a line can follow residual skew. */
function groupAlignedWords(words) {
  const lines = [];
  for (const word of words.sort((a, b) => getCenterY(a) - getCenterY(b))) {
    const line = lines
      .slice(-OPEN_LINE_COUNT)
      .findLast(
        (lineWords) =>
          lineWords.length < MAX_WORDS_PER_LINE &&
          getVerticalGap(findNearestWord(lineWords, word), word) < -MIN_WORD_OVERLAP,
      );
    if (line) line.push(word);
    else lines.push([word]);
  }
  return lines;
}

/** The vertical overlap of two lines; zero when a word of one is above a word of the other. */
function measureOverlap(upper, lower) {
  if (!lower || getVerticalGap(upper.at(-1), lower[0]) >= 0) return 0;
  const pairs = lower.map((word) => [word, findNearestWord(upper, word)]);
  if (pairs.some((pair) => getHorizontalGap(...pair) < -MAX_HORIZONTAL_OVERLAP)) return 0;
  return Math.max(...pairs.map((pair) => -getVerticalGap(...pair)));
}

/**
 * Groups words into lines, ordered top to bottom, each an array of words ordered left to right.
 * Text that is offset from its row joins it, unless it is centred between two lines.
 */
export function groupLines(words) {
  const groups = groupAlignedWords(removeWatermarks(words.filter(isUsableWord)));
  const overlaps = groups.map((group, index) => measureOverlap(group, groups[index + 1]));
  const lines = [];
  groups.forEach((group, index) => {
    const rivalOverlap = Math.max(overlaps[index - 2] ?? 0, overlaps[index]);
    const minOverlap = Math.max(MIN_LINE_OVERLAP, rivalOverlap + MIN_OVERLAP_MARGIN);
    if (overlaps[index - 1] > minOverlap) lines.at(-1).push(...group);
    else lines.push(group);
  });
  return lines.map((line) => line.sort((a, b) => a.left - b.left));
}
