import { checkInk } from './checkInk.js';
import { measureInk } from './measureInk.js';
import { getText } from './mergeReadings.js';
import { FAST_PROFILE, recognizeSpan } from './recognizeSpan.js';
import { sampleLine } from './sampleLine.js';
import { splitWords } from './splitWords.js';
import { verifyWords } from './verifyWords.js';

// Multiples of the line height.
const NARROW_END_MARGIN = 0.3;
const WIDE_END_MARGIN = 2;
const MAX_BADGE_LENGTH = 5;
// Fractions of the cap height. A word's box spans the font size, as in a text PDF.
const BOX_ASCENT = 0.05;
const BOX_DESCENT = 0.22;

const CERTAIN_CONFIDENCE = 0.9;

function sampleInk(line, { image, geometry, isPolarityReversed }, marginRatio) {
  const options = { marginRatio, isPolarityReversed };
  const { strip, endMargin, ...mappings } = sampleLine(image, line, geometry, options);
  return { strip, ink: measureInk(strip, endMargin), ...mappings };
}

async function readOnce(line, context) {
  const narrowSample = sampleInk(line, context, NARROW_END_MARGIN);
  // The detector sometimes ends a box in the middle of a word.
  const sample = narrowSample.ink.isCutOff
    ? sampleInk(line, context, WIDE_END_MARGIN)
    : narrowSample;
  const { runs } = sample.ink;
  if (runs.length === 0) return { sample, words: [] };
  const span = { left: runs[0].left, right: runs.at(-1).right };
  const characters = await recognizeSpan(sample, span, FAST_PROFILE, context.engine);
  return { sample, words: splitWords(characters, sample.ink) };
}

async function readVerified(line, context) {
  const reading = await readOnce(line, context);
  await verifyWords(reading.words, reading.sample, context.engine);
  return reading;
}

const countCertainCharacters = ({ words }) =>
  words
    .flatMap((word) => word.characters)
    .filter(({ confidence }) => confidence > CERTAIN_CONFIDENCE).length;

/** The surroundings of a badge or a label can outweigh its own background. */
async function readEitherPolarity(line, context) {
  const reading = await readVerified(line, context);
  const isShort = line.right - line.left < MAX_BADGE_LENGTH * line.height;
  if (!isShort || countCertainCharacters(reading) > 0) return reading;
  const reversed = await readVerified(line, { ...context, isPolarityReversed: true });
  return countCertainCharacters(reversed) > 1 ? reversed : reading;
}

/** Counts the certain characters in one fast reading of `line`. */
export const probeLine = async (line, context) =>
  countCertainCharacters(await readOnce(line, context));

/**
 * Reads a text line into words with `text`, `characterConfidences`, `left` and `right` in the
 * page frame, and `top` and `bottom` relative to the centre line.
 */
export async function readLine(line, context) {
  const { sample, words: candidates } = await readEitherPolarity(line, context);
  const words = candidates.filter((word) => word.characters.length > 0);
  checkInk(words, sample);
  const { top, capHeight } = sample.ink;
  return words.map((word) => ({
    text: getText(word.characters),
    characterConfidences: word.characters.map(({ confidence }) => confidence),
    left: sample.mapColumn(word.left),
    top: sample.mapRow(top - BOX_ASCENT * capHeight),
    right: sample.mapColumn(word.right),
    bottom: sample.mapRow(top + (1 + BOX_DESCENT) * capHeight),
  }));
}
