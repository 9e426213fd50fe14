import { containsCenter } from '../boxes.js';
import { sampleColumns } from '../image/sampleColumns.js';
import { getHeight, getHeightRatio } from '../layout/geometry.js';
import { getMean, getMedian } from '../statistics.js';
import { detectLines } from './detectLines.js';
import { findLargeGlyphs } from './findLargeGlyphs.js';
import { findMissedMarks } from './findMissedMarks.js';
import { createPageGeometry } from './pageGeometry.js';
import { readLine } from './readLine.js';
import { isVertical } from './textLines.js';

const MARK_PATTERN = /^(?:[HL]|LH|E2|P4|[<>≤≥]?\d?(?:[.,]?\d)?)$/;
const MIN_MARK_CONFIDENCE = 0.8;
const MIN_RELATIVE_HEIGHT = 0.4;

function positionWord(word, line, segmentIndex, { mapFrameToPage }) {
  const centerY = getMean(line.knots.map((knot) => mapFrameToPage(knot).y));
  const mapX = (x) => mapFrameToPage({ x, y: line.knots[0].y }).x;
  return {
    ...word,
    left: mapX(word.left),
    top: centerY + word.top,
    right: mapX(word.right),
    bottom: centerY + word.bottom,
    confidence: Math.min(...word.characterConfidences),
    segmentIndex,
  };
}

/** Where two overlapping lines both read a word, keeps the wider reading. */
function removeFragments(words) {
  const getWidth = ({ left, right }) => right - left;
  return words.filter(
    (word) =>
      !words.some(
        (other) =>
          containsCenter(other, word) &&
          other.segmentIndex !== word.segmentIndex &&
          getWidth(other) > getWidth(word) &&
          getHeightRatio(other, word) < 2,
      ),
  );
}

/** The recogniser sees each line at one size, so it reads a lone dot as "0" or "o". */
function removeSpecks(words) {
  const minHeight = MIN_RELATIVE_HEIGHT * getMedian(words.map(getHeight));
  return words.filter((word) => getHeight(word) >= minHeight || /^-$|\w.*\w.*\w/.test(word.text));
}

function renderPageBox(image, { mapBoxColumns }, box, scale) {
  return sampleColumns(image, {
    width: Math.ceil((box.right - box.left) * scale),
    height: Math.ceil((box.bottom - box.top) * scale),
    getColumn: mapBoxColumns(box),
  });
}

/** A mark that the detector passed over may be an icon, so only a clear reading is kept. */
async function readMark(line, context) {
  const words = await readLine(line, { ...context, maxEnlargements: 0 });
  return words.filter(
    ({ text, characterConfidences }) =>
      text === '%' ||
      (MARK_PATTERN.test(text) && Math.min(...characterConfidences) >= MIN_MARK_CONFIDENCE),
  );
}

/** Reads the large digits that no word accounts for. Each replaces the readings of its parts. */
async function addLargeDigits(words, glyphLines, context) {
  const isUnread = (digit) =>
    !words.some(
      (word) =>
        word.text.length > 1 && (containsCenter(word, digit) || containsCenter(digit, word)),
    );
  const readings = await Promise.all(
    glyphLines.map(async (line) =>
      (await readMark(line, context)).map((word) => positionWord(word, line, -1, context.geometry)),
    ),
  );
  const digits = readings.flat().filter((digit) => /\d/.test(digit.text) && isUnread(digit));
  return [
    ...words.filter((word) => !digits.some((digit) => containsCenter(digit, word))),
    ...digits,
  ];
}

/** Reads a greyscale image into a page (see `readPages`), or null when it shows no text. */
export async function recognizePage(sourceImage, engine) {
  const { image, ...detection } = await detectLines(sourceImage, engine);
  // The detector can join a column of lone characters, which are then found again as marks.
  const detectedLines = detection.lines.filter((line) => !isVertical(line));
  if (detectedLines.length === 0) return null;
  const geometry = createPageGeometry(detection.lines, detection.angle);
  const context = { image, geometry, engine };
  // The search for marks runs while the inference threads read the lines.
  const lineReadings = detectedLines.map((line) => readLine(line, context));
  const marks = findMissedMarks(image, detectedLines, geometry);
  const [glyphLines, ...wordsByLine] = await Promise.all([
    findLargeGlyphs(image, detection),
    ...lineReadings,
    ...marks.map((mark) => readMark(mark, context)),
  ]);
  const lines = [...detectedLines, ...marks];
  const words = wordsByLine.flatMap((lineWords, index) =>
    lineWords.map((word) => positionWord(word, lines[index], index, geometry)),
  );
  return {
    width: geometry.width,
    height: geometry.height,
    source: 'ocr',
    words: await addLargeDigits(removeFragments(removeSpecks(words)), glyphLines, context),
    renderBox: (box, scale) => renderPageBox(image, geometry, box, scale),
  };
}
