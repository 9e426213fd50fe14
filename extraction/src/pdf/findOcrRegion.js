import { containsCenter, getBoxArea, getPageBox, mergeBoxes } from '../boxes.js';
import { sumValues } from '../statistics.js';
import { UNKNOWN_CHARACTER } from './readGlyphs.js';

const MAX_UNKNOWN_WORD_COUNT = 2;
const MAX_WORD_LENGTH = 20;
const MIN_ALPHANUMERIC_RATIO = 0.6;
const MIN_VOWEL_RATIO = 0.22;
const MIN_SAMPLE_LENGTH = 60;
// An accented capital inside a word: "GlycÅmie".
const WRONG_ACCENT_PATTERN = /[a-z][À-ÖØ-Þ]/;
const RULE_PATTERN = /[-_.=*|+~\u2500-\u259f]+/g;

const SPARSE_WORD_COUNT = 40;
const OUTLINED_TEXT_PATH_COUNT = 150;

const MIN_SCAN_COVERAGE = 0.1;
const FULL_PAGE_COVERAGE = 0.9;
const MARGIN_RATIO = 0.15;
const MIN_BODY_WORD_COUNT = 10;

const countMatches = (text, pattern) => text.length - text.replaceAll(pattern, '').length;

/** Detects a font whose character codes map to no Unicode text, or to the wrong text. */
function hasBrokenEncoding(words) {
  // Icon fonts give single characters, and barcode fonts give very long words.
  const texts = words.map(({ text }) => text).filter((text) => text.length > 1);
  const unknownTexts = texts.filter(
    (text) =>
      (countMatches(text, UNKNOWN_CHARACTER) > 1 || WRONG_ACCENT_PATTERN.test(text)) &&
      text.length <= MAX_WORD_LENGTH,
  );
  if (unknownTexts.length > MAX_UNKNOWN_WORD_COUNT) return true;

  const text = texts.join('').replace(RULE_PATTERN, '');
  if (text.length < MIN_SAMPLE_LENGTH) return false;
  if (countMatches(text, /[a-z\d]+/gi) < MIN_ALPHANUMERIC_RATIO * text.length) return true;
  const letterCount = countMatches(text, /[a-z]+/gi);
  const vowelCount = countMatches(text, /[aeiouy]/gi);
  return letterCount >= MIN_SAMPLE_LENGTH && vowelCount < MIN_VOWEL_RATIO * letterCount;
}

function getBodyBox(box) {
  const margin = MARGIN_RATIO * (box.bottom - box.top);
  return { ...box, top: box.top + margin, bottom: box.bottom - margin };
}

/** Returns the box of a PDF page that its text layer does not account for, or null. */
export function findOcrRegion(page, { images, pathCount, textCount }) {
  const { words } = page;
  const pageBox = getPageBox(page);
  const getCoverage = (box) => getBoxArea(box) / getBoxArea(pageBox);

  if (words.length === 0) return images.length + pathCount + textCount > 0 ? pageBox : null;
  const hasOutlinedText = words.length < SPARSE_WORD_COUNT && pathCount > OUTLINED_TEXT_PATH_COUNT;
  const hasCoveredText = images.some(
    (image) => getCoverage(image) > FULL_PAGE_COVERAGE && image.coversText(),
  );
  if (hasOutlinedText || hasCoveredText || hasBrokenEncoding(words)) return pageBox;

  const bodyImages = images.filter((image) => containsCenter(getBodyBox(pageBox), image));
  if (sumValues(bodyImages.map(getCoverage)) < MIN_SCAN_COVERAGE) return null;
  // Text across the middle of the images makes them stationery or charts. A scan carries text
  // only in its margins, where fax servers and record systems stamp it.
  const region = mergeBoxes(bodyImages);
  const regionBody = getBodyBox(region);
  const bodyWords = words.filter(
    (word) => containsCenter(regionBody, word) && /\p{L}{3}/u.test(word.text),
  );
  if (bodyWords.length >= MIN_BODY_WORD_COUNT) return null;
  // Some scanners store a page as horizontal strips, which continue into the margins.
  const strips = images.filter(({ left, right }) => left === region.left && right === region.right);
  return mergeBoxes([region, ...strips]);
}
