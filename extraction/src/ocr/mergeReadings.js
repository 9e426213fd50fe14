const CAREFUL_READING_BONUS = 0.25;

export const getText = (characters) => characters.map(({ text }) => text).join('');

export const getConfidence = (characters) =>
  characters.length > 0 ? Math.min(...characters.map(({ confidence }) => confidence)) : 0;

// Glyphs that many typefaces draw alike. The parser resolves them from their context.
const foldCharacter = ({ text }) => text.toLowerCase().replace(/[il|]/, '1').replace('o', '0');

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
    careful.length > 0 && getConfidence(careful) + CAREFUL_READING_BONUS >= getConfidence(fast);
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
    return counterpart.confidence > character.confidence ? counterpart : character;
  });
}
