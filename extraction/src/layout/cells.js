import { mergeBoxes } from '../boxes.js';
import { getHorizontalGap } from './geometry.js';

// In text heights. One monospace blank is 0.6 wide, and justified prose stretches further.
const MAX_WORD_GAP = 0.85;
const MAX_PROSE_GAP = 1.4;
const MAX_RANGE_PART_GAP = 4;
// In character widths, for a wide monospace face.
const MAX_BLANK_WIDTH = 1.6;

const SEPARATOR_PATTERN = /[.·]{2,}|…+|[-_=]{3,}|[|│┃¦]|^[._]$/g;
const COMPARATOR_PATTERN = /^[([]?(?:[<>≤≥]=?|mind?\.|max\.|bis|ab|hasta)$/;
const DASH_PATTERN = /^[-–—]$/;
const NUMBER_PATTERN = /^[([]?\d[\d.,]{0,12}[)\]]?$/;

function sliceWord(word, start, end) {
  const characterWidth = (word.right - word.left) / word.text.length;
  return {
    ...word,
    text: word.text.slice(start, end),
    left: word.left + start * characterWidth,
    right: word.left + end * characterWidth,
    characterConfidences: word.characterConfidences?.slice(start, end),
  };
}

/** Removes dot leaders, rules and table borders, leaving a null where each one was. */
function splitAtSeparators(word) {
  if (word.text.search(SEPARATOR_PATTERN) === -1) return word;
  const parts = [];
  let start = 0;
  for (const match of word.text.matchAll(SEPARATOR_PATTERN)) {
    if (match.index > start) parts.push(sliceWord(word, start, match.index));
    parts.push(null);
    start = match.index + match[0].length;
  }
  if (start < word.text.length) parts.push(sliceWord(word, start, word.text.length));
  return parts;
}

const isNearbyNumber = (word, neighbor) =>
  Boolean(word) &&
  NUMBER_PATTERN.test(word.text) &&
  getHorizontalGap(word, neighbor) < MAX_RANGE_PART_GAP;

/** Some reports align the bounds of a range in columns of their own: `3.5   -   12.5`. */
const isRangeDash = (words, index) =>
  DASH_PATTERN.test(words[index].text) &&
  isNearbyNumber(words[index - 1], words[index]) &&
  isNearbyNumber(words[index + 1], words[index]) &&
  !DASH_PATTERN.test(words[index + 2]?.text ?? '') &&
  !DASH_PATTERN.test(words[index - 2]?.text ?? '');

function continuesCell(words, index) {
  const [previous, word] = [words[index - 1], words[index]];
  if (!previous) return false;
  const gap = getHorizontalGap(previous, word);
  const characterWidth =
    (word.right - word.left + previous.right - previous.left) /
    (word.text.length + previous.text.length);
  if (gap < MAX_WORD_GAP || word.left - previous.right < MAX_BLANK_WIDTH * characterWidth)
    return true;
  if (gap < MAX_PROSE_GAP && /^[a-z]{2,}[.,]?$|,$/.test(previous.text) && /^\D/.test(word.text)) {
    return true;
  }
  if (COMPARATOR_PATTERN.test(previous.text)) return isNearbyNumber(word, previous);
  return isRangeDash(words, index) || isRangeDash(words, index - 1);
}

export function createCell(words) {
  const { left, top, right, bottom } = mergeBoxes(words);
  return { left, top, right, bottom, text: words.map((word) => word.text).join(' '), words };
}

/** Splits a line's words at wide gaps into cells `{ text, words, left, top, right, bottom }`. */
export function splitCells(lineWords) {
  const words = lineWords.flatMap(splitAtSeparators);
  const groups = [];
  words.forEach((word, index) => {
    if (!word) return;
    if (continuesCell(words, index)) groups.at(-1).push(word);
    else groups.push([word]);
  });
  return groups.map(createCell);
}

/**
 * Returns the box of `cell.text.slice(start, end)`, with the lowest probability of its characters
 * (`confidence`) and of its digits (`digitConfidence`).
 */
export function locateSpan(cell, start, end) {
  const parts = [];
  let offset = 0;
  for (const word of cell.words) {
    if (offset >= end) break;
    const wordStart = Math.max(0, start - offset);
    const wordEnd = Math.min(word.text.length, end - offset);
    if (wordEnd - wordStart === word.text.length) parts.push(word);
    else if (wordStart < wordEnd) parts.push(sliceWord(word, wordStart, wordEnd));
    offset += word.text.length + 1;
  }
  const span = Object.assign(mergeBoxes(parts), { confidence: 1, digitConfidence: 1 });
  for (const { text, confidence, characterConfidences } of parts) {
    for (let index = 0; index < text.length; index++) {
      const probability = characterConfidences?.[index] ?? confidence;
      // The recogniser divides a stroke's probability among "l", "I" and "1".
      if (!'lI1'.includes(text[index])) span.confidence = Math.min(span.confidence, probability);
      if (text[index] >= '0' && text[index] <= '9')
        span.digitConfidence = Math.min(span.digitConfidence, probability);
    }
  }
  return span;
}
