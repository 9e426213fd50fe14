import { getQuantile } from '../statistics.js';
import { UNKNOWN_CHARACTER } from './readGlyphs.js';

// Distances are fractions of the font size.
const ASCENT = 0.8;
const MIN_WORD_GAP = 0.14;
const MAX_LETTER_SPACING = 0.55;
const MAX_BASELINE_SHIFT = 0.6;
const MIN_SUPERSCRIPT_RISE = 0.18;
const MAX_OVERPRINT_OFFSET = 0.12;
const MAX_KERNING_OVERLAP = 0.4;

const SUPERSCRIPT_DIGITS = '⁰¹²³⁴⁵⁶⁷⁸⁹';
const EXPONENT_BASE_PATTERN = /(?:(?<![\d.,])10|(?<![a-z])[cm]?m)$/i;

const isOverprint = (first, second) =>
  first.text === second.text &&
  Math.abs(first.left - second.left) < MAX_OVERPRINT_OFFSET * first.size &&
  Math.abs(first.baseline - second.baseline) < MAX_OVERPRINT_OFFSET * first.size;

// PDFium expands a ligature to letters that share one box.
const isLigaturePart = (previous, glyph) =>
  previous.left === glyph.left && /[ft]/.test(previous.text);

function continuesRun(previous, glyph) {
  const size = Math.max(previous.size, glyph.size);
  const gap = (glyph.left - previous.right) / size;
  return (
    Math.abs(glyph.baseline - previous.baseline) < MAX_BASELINE_SHIFT * size &&
    gap < MAX_LETTER_SPACING &&
    (gap > -MAX_KERNING_OVERLAP || isLigaturePart(previous, glyph))
  );
}

/** Splits glyphs, in content order, at line breaks and at gaps wider than any letter spacing. */
function splitRuns(glyphs) {
  const runs = [];
  let previous = null;
  for (const glyph of glyphs) {
    if (previous && isOverprint(previous, glyph) && !isLigaturePart(previous, glyph)) continue;
    if (previous && continuesRun(previous, glyph)) runs.at(-1).push(glyph);
    else runs.push([glyph]);
    previous = glyph;
  }
  return runs;
}

function measureLetterSpacing(run) {
  const gaps = [];
  for (let index = 1; index < run.length; index++) {
    if (!run[index].followsSpace) gaps.push(run[index].left - run[index - 1].right);
  }
  return Math.max(0, getQuantile(gaps, 0.3) ?? 0);
}

const isSuperscript = (word, glyph) =>
  SUPERSCRIPT_DIGITS.includes(glyph.text) ||
  (glyph.size < word.size && word.baseline - glyph.baseline > MIN_SUPERSCRIPT_RISE * word.size);

/** An exponent is joined with `^`. Any other raised digit is a footnote mark, and is omitted. */
function formatRaisedDigit(wordText, digit) {
  const suffix = wordText.slice(-4);
  if (/\^\d$/.test(suffix)) return digit;
  return EXPONENT_BASE_PATTERN.test(suffix) ? `^${digit}` : '';
}

function splitWords(run) {
  const letterSpacing = measureLetterSpacing(run);
  const words = [{ ...run[0] }];
  for (let index = 1; index < run.length; index++) {
    const glyph = run[index];
    const word = words.at(-1);
    const maxGap = letterSpacing + MIN_WORD_GAP * Math.min(word.size, glyph.size);
    const isRaised = isSuperscript(word, glyph);
    const text = isRaised ? glyph.text.normalize('NFKC') : glyph.text;
    const startsWord =
      glyph.followsSpace ||
      glyph.left - word.right > maxGap ||
      (isRaised ? !/\d/.test(text) : isSuperscript(glyph, word));
    if (startsWord) {
      words.push({ ...glyph });
    } else {
      word.text += isRaised ? formatRaisedDigit(word.text, text) : text;
      word.right = Math.max(word.right, glyph.right);
    }
  }
  return words;
}

/** Removes the copies of words that are printed repeatedly to imitate a bold face. */
function removeOverprints(words) {
  const wordsByCell = new Map();
  return words.filter((word) => {
    const rowIndex = Math.round(word.baseline / word.size);
    const getKey = (offset) => `${rowIndex + offset} ${word.text}`;
    const getCell = (offset) => wordsByCell.get(getKey(offset)) ?? [];
    if ([-1, 0, 1].flatMap(getCell).some((other) => isOverprint(other, word))) return false;
    wordsByCell.set(getKey(0), [...getCell(0), word]);
    return true;
  });
}

/** Groups glyphs `{ text, left, right, baseline, size, followsSpace }` into positioned words. */
export function groupGlyphs(glyphs) {
  const words = removeOverprints(splitRuns(glyphs).flatMap(splitWords));
  return words.map(({ text, left, right, baseline, size }) => ({
    text: text.normalize('NFC'),
    left,
    top: baseline - ASCENT * size,
    right,
    bottom: baseline + (1 - ASCENT) * size,
    confidence: text.includes(UNKNOWN_CHARACTER) ? 0 : 1,
  }));
}
