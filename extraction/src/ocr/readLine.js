import { LOW_CONFIDENCE_THRESHOLD } from '@seedleaf/domain';
import { checkInk, hasUnreadInk } from './checkInk.js';
import { measureInk } from './measureInk.js';
import { getConfidence, getText } from './mergeReadings.js';
import { FALLBACK_PROFILE, FAST_PROFILE, recognizeSpan } from './recognizeSpan.js';
import { sampleLine } from './sampleLine.js';
import { splitAtLeaders } from './splitAtLeaders.js';
import { splitWords } from './splitWords.js';
import { verifyWords } from './verifyWords.js';

// Multiples of the line height.
const NARROW_END_MARGIN = 0.3;
const WIDE_END_MARGIN = 2;
const MAX_BADGE_LENGTH = 5;
// Fractions of the cap height. A word's box spans the font size, as in a text PDF.
const BOX_ASCENT = 0.05;
const BOX_DESCENT = 0.22;

const ENLARGEMENT_RATIO = 1.8;
const MAX_ENLARGEMENTS = 2;
const CERTAIN_CONFIDENCE = 0.9;
const MIN_DOUBTFUL_WORD_COUNT = 3;

function sampleInk(line, { image, geometry, isPolarityReversed }, marginRatio) {
  const options = { marginRatio, isPolarityReversed };
  const { strip, endMargin, ...mappings } = sampleLine(image, line, geometry, options);
  return { strip, ink: measureInk(strip, endMargin), ...mappings };
}

function sampleText(line, context) {
  const sample = sampleInk(line, context, NARROW_END_MARGIN);
  // The detector sometimes ends a box in the middle of a word.
  return sample.ink.isCutOff ? sampleInk(line, context, WIDE_END_MARGIN) : sample;
}

async function readWords(sample, profile, engine) {
  const readPhrase = async (runs) => {
    const span = { left: runs[0].left, right: runs.at(-1).right };
    return splitWords(await recognizeSpan(sample, span, profile, engine), { ...sample.ink, runs });
  };
  return (await Promise.all(splitAtLeaders(sample.ink).map(readPhrase))).flat();
}

/** The fast reading can skip letters and whole words, such as the "RBC" of "Folate, RBC". */
function hasOmissions(words, capHeight) {
  const doubtfulCount = words.filter(
    (word) => getConfidence(word.characters) < LOW_CONFIDENCE_THRESHOLD,
  ).length;
  return (
    doubtfulCount >= Math.max(MIN_DOUBTFUL_WORD_COUNT, words.length / 2) ||
    words.some((word) => hasUnreadInk(word, capHeight))
  );
}

async function readVerified(line, context) {
  const sample = sampleText(line, context);
  let words = await readWords(sample, FAST_PROFILE, context.engine);
  if (hasOmissions(words, sample.ink.capHeight)) {
    words = await readWords(sample, FALLBACK_PROFILE, context.engine);
  }
  await verifyWords(words, sample, context.engine);
  return { sample, words };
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

function enlargeLine(line) {
  const margin = ((ENLARGEMENT_RATIO - 1) * line.height) / 2;
  return {
    ...line,
    left: line.left - margin,
    right: line.right + margin,
    height: ENLARGEMENT_RATIO * line.height,
  };
}

/** The detector may mark only a part of a lone number, whose ink then overflows the strip. */
async function readWholeGlyphs(
  line,
  context,
  remainingAttempts = context.maxEnlargements ?? MAX_ENLARGEMENTS,
) {
  const reading = await readEitherPolarity(line, context);
  const { ink, strip } = reading.sample;
  const overflows =
    ink.top <= 1 || ink.bottom >= strip.height - 1 || reading.words[0]?.characters.length === 0;
  if (!overflows || ink.runs.length > 2 || remainingAttempts === 0) return reading;
  const enlarged = await readWholeGlyphs(enlargeLine(line), context, remainingAttempts - 1);
  return countCertainCharacters(enlarged) > countCertainCharacters(reading) ? enlarged : reading;
}

/** Counts the certain characters in one fast reading of `line`. */
export const probeLine = async (line, context) =>
  countCertainCharacters({
    words: await readWords(sampleText(line, context), FAST_PROFILE, context.engine),
  });

/**
 * Reads a text line into words with `text`, `characterConfidences`, `left` and `right` in the
 * page frame, and `top` and `bottom` relative to the centre line.
 */
export async function readLine(line, context) {
  const { sample, words: candidates } = await readWholeGlyphs(line, context);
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
