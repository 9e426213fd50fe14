const CAREFUL_READING_BONUS = 0.25;
const CHARACTER_BONUS = 0.6;

export const getText = (characters) => characters.map(({ text }) => text).join('');

export const getConfidence = (characters) =>
  characters.length > 0 ? Math.min(...characters.map(({ confidence }) => confidence)) : 0;

// The recogniser omits characters far more often than it invents them.
const scoreReading = (characters) =>
  getConfidence(characters) + CHARACTER_BONUS * characters.length;

// Glyphs that many typefaces draw alike. The parser resolves them from their context.
const foldCharacter = ({ text }) => text.toLowerCase().replace(/[il|]/, '1').replace('o', '0');

const isDigit = ({ text }) => /\d/.test(text);

/** Between a digit and a letter that look alike, the `neighbors` decide. */
function mergeCharacters(first, second, neighbors) {
  const [better, worse] = second.confidence > first.confidence ? [second, first] : [first, second];
  if (neighbors.length === 0 || isDigit(better) === isDigit(worse)) return better;
  const expectsDigit = /[\d.,<>≤≥%]/.test(getText(neighbors));
  return isDigit(better) === expectsDigit ? better : { ...better, text: worse.text };
}

function countCommonPrefix(first, second) {
  const mismatchIndex = first.findIndex(
    (character, index) =>
      !second[index] || foldCharacter(character) !== foldCharacter(second[index]),
  );
  return mismatchIndex === -1 ? first.length : mismatchIndex;
}

/**
 * Combines two independent readings of one word, each an array of `{ text, confidence }`.
 * Characters on which they agree take the higher confidence. Where they differ, the more certain
 * reading stands, and its confidence falls with the certainty of the other.
 */
export function mergeReadings(fast, careful) {
  const prefersCareful =
    careful.length > 0 && scoreReading(careful) + CAREFUL_READING_BONUS >= scoreReading(fast);
  const [chosen, other] = prefersCareful ? [careful, fast] : [fast, careful];
  const prefixLength = countCommonPrefix(chosen, other);
  const suffixLength = countCommonPrefix(
    chosen.slice(prefixLength).reverse(),
    other.slice(prefixLength).reverse(),
  );
  const suffixStart = chosen.length - suffixLength;
  // A character that only the other reading has casts doubt on its neighbours.
  const spread = other.length > chosen.length ? 1 : 0;
  const confidenceLimit = 1 - getConfidence(other) / 2;

  return chosen.map((character, index) => {
    if (index >= prefixLength - spread && index < suffixStart + spread) {
      return { ...character, confidence: Math.min(character.confidence, confidenceLimit) };
    }
    const counterpart = index < prefixLength ? other[index] : other.at(index - chosen.length);
    return mergeCharacters(
      character,
      counterpart,
      [chosen[index - 1], chosen[index + 1]].filter(Boolean),
    );
  });
}
