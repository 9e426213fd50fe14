import { sumValues } from '../statistics.js';
import { FAINT_INK_LEVEL } from './measureInk.js';
import { getBearings } from './splitWords.js';

const SUSPECT_CONFIDENCE = 0.5;
const MAX_COMPARATOR_CENTROID = 0.39;
const MIN_DASH_ASPECT_RATIO = 1.3;
// Fractions of the cap height.
const UPPER_ZONE_HEIGHT = 0.6;
const LOWER_ZONE_TOP = 0.75;
const MAX_INNER_INK_WIDTH = 1.7;
const MAX_END_INK_WIDTH = 1.15;
const MIN_SEPARATOR_GAP = 0.32;
const MAX_DIGIT_DISTANCE = 3;

const MIN_SEPARATOR_CONTRAST = 45;

function flagCharacter(character) {
  character.confidence = Math.min(character.confidence, SUSPECT_CONFIDENCE);
}

function getDarkestLevel({ data, width }, column, top, bottom) {
  let level = 255;
  for (let row = Math.round(top); row < bottom; row++)
    level = Math.min(level, data[row * width + column]);
  return level;
}

/** Tests for a mark on the baseline, with blank space above it, between two digits. */
function hasSeparatorInk(previous, next, { strip, ink: { top, bottom, capHeight } }) {
  if (next.column - previous.column > MAX_DIGIT_DISTANCE * capHeight) return false;
  const getUpperLevel = (column) =>
    getDarkestLevel(strip, column, top, top + UPPER_ZONE_HEIGHT * capHeight);
  let widest = { length: 0, end: 0 };
  for (let column = Math.ceil(previous.column), length = 0; column < next.column; column++) {
    length = getUpperLevel(column) > FAINT_INK_LEVEL ? length + 1 : 0;
    if (length > widest.length) widest = { length, end: column };
  }
  if (widest.length / capHeight < MIN_SEPARATOR_GAP + getBearings(previous, next)) return false;
  const center = Math.round(widest.end - (widest.length - 1) / 2);
  const lowerLevel = getDarkestLevel(strip, center, top + LOWER_ZONE_TOP * capHeight, bottom);
  return getUpperLevel(center) - lowerLevel > MIN_SEPARATOR_CONTRAST;
}

/** Lowers the confidence of adjacent digits that appear to have lost a decimal separator. */
function flagLostSeparators(characters, sample) {
  characters.slice(1).forEach((next, index) => {
    const previous = characters[index];
    if (!/^\d\d$/.test(previous.text + next.text) || !hasSeparatorInk(previous, next, sample))
      return;
    [previous, next].forEach(flagCharacter);
  });
}

/** Returns the width of a one-glyph word as a multiple of its height, or 0 for any other word. */
function measureLoneGlyph({ characters, runs }) {
  if (characters.length !== 1 || runs.length !== 1) return 0;
  const [{ left, top, right, bottom }] = runs;
  return (right - left) / (bottom - top);
}

/** The recogniser also knows rotated text, so it reads the dash of an empty cell as a digit. */
function restoreDash(word) {
  const [character] = word.characters;
  if (/[\dIil|]/.test(character.text) && measureLoneGlyph(word) > MIN_DASH_ASPECT_RATIO)
    character.text = '-';
}

/** No digit is as wide as it is high, but a badge with a number in it is. */
function flagBadge(word) {
  const [character] = word.characters;
  if (/\d/.test(character.text) && measureLoneGlyph(word) > 1) flagCharacter(character);
}

/** Tests for a stretch of ink, wider than any glyph, in which no character was recognised. */
export function hasUnreadInk({ characters, runs, left, right }, capHeight) {
  // Only half of the first and the last glyph lies beyond its own column.
  const columns = [left, ...characters.map(({ column }) => column), right];
  return columns.slice(1).some((end, index) => {
    const inkWidth = sumValues(
      runs.map((run) => Math.max(0, Math.min(run.right, end) - Math.max(run.left, columns[index]))),
    );
    const isEnd = index === 0 || index === characters.length;
    return inkWidth > (isEnd ? MAX_END_INK_WIDTH : MAX_INNER_INK_WIDTH) * capHeight;
  });
}

/** A border that touches a word can hide a character, or pass for one. */
function flagBorderContact({ characters, runs }) {
  for (const index of [0, -1]) {
    if (runs.at(index)?.touchesBorder) flagCharacter(characters.at(index));
  }
}

/** Returns the mean x of the ink in the top quarter of a run, as a fraction of the run's width. */
function measureTopCentroid({ left, right }, { strip: { data, width }, ink }) {
  const rows = Array.from({ length: ink.bottom - ink.top }, (_, index) =>
    data.subarray((ink.top + index) * width + left, (ink.top + index) * width + right),
  ).filter((levels) => levels.some((level) => level < FAINT_INK_LEVEL));
  let moment = 0;
  let mass = 0;
  for (const levels of rows.slice(0, Math.ceil(rows.length / 4))) {
    levels.forEach((level, column) => {
      const darkness = Math.max(0, FAINT_INK_LEVEL - level);
      moment += darkness * (column + 0.5);
      mass += darkness;
    });
  }
  return moment / mass / (right - left);
}

/** A blurred "≥" reads as "2" and ">" as "V", but the top of the sign leans to the left. */
function restoreComparator({ characters, runs }, sample) {
  const index = characters.length > 1 && /[([]/.test(characters[0].text) ? 1 : 0;
  const [first, second] = characters.slice(index);
  const run = runs[index];
  const mayBeSign = /^(?:2(?![.,])|[Vv]\d)/.test(first.text + (second?.text ?? ''));
  if (!mayBeSign || !run || second?.column < run.right) return;
  if (measureTopCentroid(run, sample) > MAX_COMPARATOR_CENTROID) return;
  first.text = first.text === '2' ? '≥' : '>';
  // Within a number, the correction changes the value, so the member must check it.
  if (second) flagCharacter(first);
}

/** Compares `words` with their ink, and amends in place the errors that the recogniser is sure of. */
export function checkInk(words, sample) {
  for (const word of words) {
    if (hasUnreadInk(word, sample.ink.capHeight)) word.characters.forEach(flagCharacter);
    restoreDash(word);
    flagBorderContact(word);
    restoreComparator(word, sample);
    flagBadge(word);
  }
  const characters = words.flatMap((word) => word.characters);
  flagLostSeparators(characters, sample);
}
