import { getConfidence, getText, mergeReadings } from './mergeReadings.js';
import {
  CAREFUL_PROFILE,
  LONE_CHARACTER_PROFILE,
  NARROW_LETTER_PROFILE,
  recognizeSpan,
} from './recognizeSpan.js';

const CERTAIN_QUANTITY_CONFIDENCE = 0.97;
const CERTAIN_WORD_CONFIDENCE = 0.7;
const PROSE_WORD_COUNT = 8;
// In cap heights.
const MAX_PHRASE_GAP = 1.5;
const MAX_CHARACTER_WIDTH = 1.1;
// Identifiers, times, dates and years.
const LABEL_PATTERN = /\d{5}|\d:\d\d|\d([./-])\w+\1\d\d|^(?:19|20)\d\d\W*$/;
const QUANTITY_PATTERN = /(?<![a-z\d])\d|\d[.,]\d|[<>≤≥]/i;
const INTEGER_PATTERN = /(?<![\d.,])\d{2,}(?![.,]?\d)/;
const NARROW_LETTER_PATTERN = /[filt]{3}|rr.?t|rti|[Mm]il|mol?\//;
// A unit that has lost its slash or its denominator, such as "mUL" or "nmol/".
const INCOMPLETE_UNIT_PATTERN = /^\W?[a-zμ]{1,3}(?:u|g|mol?)(?:[dm]?l|\/[dm]?)[^\w/]{0,2}$/i;
const UNIT_PATTERN = /^\W*[a-zμ]{1,4}\/[a-z]{0,2}\W*$|mol/i;

function needsSecondReading({ characters, runs }, wordCount) {
  const [text, confidence] = [getText(characters), getConfidence(characters)];
  if (INCOMPLETE_UNIT_PATTERN.test(text)) return true;
  const isQuantity = QUANTITY_PATTERN.test(text) && !LABEL_PATTERN.test(text);
  if (isQuantity || UNIT_PATTERN.test(text)) {
    // A lost decimal point or comparator leaves every other character certain.
    const mayHaveOmission = INTEGER_PATTERN.test(text) || runs.length > characters.length;
    return mayHaveOmission || confidence < CERTAIN_QUANTITY_CONFIDENCE;
  }
  if (characters.length === 1 && runs.length > 1) return true;
  if (wordCount >= PROSE_WORD_COUNT && !/\d/.test(text)) return false;
  return (
    confidence < CERTAIN_WORD_CONFIDENCE ||
    (NARROW_LETTER_PATTERN.test(text) && runs.length !== characters.length)
  );
}

/** Groups the words to read again with the signs next to them, which are illegible alone. */
function selectPhrases(words, capHeight) {
  const isSelected = (word) => needsSecondReading(word, words.length);
  const isSign = (word) => word?.characters.length === 1;
  const phrases = [];
  words.forEach((word, index) => {
    const followsSelectedSign = isSign(words[index - 1]) && isSelected(words[index - 1]);
    if (!isSelected(word) && !isSign(word) && !followsSelectedSign) return;
    const previous = phrases.at(-1)?.at(-1);
    const isAdjacent = previous && previous === words[index - 1];
    if (isAdjacent && word.left - previous.right < MAX_PHRASE_GAP * capHeight)
      phrases.at(-1).push(word);
    else phrases.push([word]);
  });
  return phrases.filter((phrase) => phrase.some(isSelected));
}

function selectProfile(phrase, relativeWidth) {
  if (relativeWidth < MAX_CHARACTER_WIDTH) return LONE_CHARACTER_PROFILE;
  const hasNarrowLetters = phrase.some((word) =>
    NARROW_LETTER_PATTERN.test(getText(word.characters)),
  );
  return hasNarrowLetters ? NARROW_LETTER_PROFILE : CAREFUL_PROFILE;
}

async function verifyPhrase(phrase, sample, engine) {
  const span = { left: phrase[0].left, right: phrase.at(-1).right };
  const profile = selectProfile(phrase, (span.right - span.left) / sample.ink.capHeight);
  const characters = await recognizeSpan(sample, span, profile, engine);
  const boundaries = phrase.map((word, index) =>
    index === 0 ? -Infinity : (phrase[index - 1].right + word.left) / 2,
  );
  phrase.forEach((word, index) => {
    const [start, end = Infinity] = boundaries.slice(index);
    const reading = characters.filter(({ column }) => column >= start && column < end);
    word.characters = mergeReadings(word.characters, reading);
  });
}

/** Reads doubtful numbers, units and words again, larger and alone, and amends them in place. */
export async function verifyWords(words, sample, engine) {
  const phrases = selectPhrases(words, sample.ink.capHeight);
  await Promise.all(phrases.map((phrase) => verifyPhrase(phrase, sample, engine)));
}
