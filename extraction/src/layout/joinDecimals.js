import { mergeBoxes } from '../boxes.js';
import { getHorizontalGap } from './geometry.js';

// In text heights.
const MAX_GAP = 0.7;
// Low enough for the row to be flagged.
const REPAIRED_POINT_PROBABILITY = 0.3;

const MISREAD_POINT_PATTERN = /(?<=\d)[:;](?=\d(?!\d))/;
const FRACTION_PATTERN = /^\d{1,3}(?:$|-[\d.]{1,8}$)/;

const listProbabilities = ({ text, confidence, characterConfidences }) =>
  characterConfidences ?? Array.from(text, () => confidence);

const markPoint = (word, index) => ({
  ...word,
  text: word.text.replace(MISREAD_POINT_PATTERN, '.'),
  characterConfidences: listProbabilities(word).with(index, REPAIRED_POINT_PROBABILITY),
});

/** Reads "1. 80" and "1:8" in the OCR `lineWords` as decimals with a doubtful point. */
export function joinDecimals(lineWords) {
  const words = [];
  for (const word of lineWords) {
    const previous = words.at(-1);
    const isFraction =
      /^[^a-z]*\d[.,]$/i.test(previous?.text) &&
      FRACTION_PATTERN.test(word.text) &&
      getHorizontalGap(previous, word) < MAX_GAP;
    // The first word of a line may be a row number: "1. 25 OH vitamin D".
    if (isFraction && words.length > 1) {
      const joinedWord = {
        ...mergeBoxes([words.pop(), word]),
        text: previous.text + word.text,
        characterConfidences: [previous, word].flatMap(listProbabilities),
      };
      words.push(markPoint(joinedWord, previous.text.length - 1));
    } else {
      const index = word.text.search(MISREAD_POINT_PATTERN);
      words.push(index === -1 ? word : markPoint(word, index));
    }
  }
  return words;
}
