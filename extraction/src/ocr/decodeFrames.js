const ALPHABET_PATTERN = /^[\x20-\x7eÀ-ÿœŒμ≤≥±°‰²³·↑↓]$/;
const EQUIVALENT_CHARACTERS = {
  '—': '-',
  '–': '-',
  一: '-',
  号: '%',
  '∶': ':',
  '’': "'",
  '‘': "'",
  '〈': '<',
  '〉': '>',
  '【': '[',
  '】': ']',
};
// These are far more frequent in lab reports than in the recogniser's training data.
const PRIOR_WEIGHTS = { '≥': 40, '≤': 20, μ: 4, '/': 2 };
const BLANK = '';

/**
 * Maps the recogniser's classes to `symbols`, each `{ text, weight, classIndexes }`. Other scripts
 * are omitted, and full-width forms count towards their Latin character.
 */
export function createAlphabet(dictionaryText) {
  const classTexts = [...dictionaryText.replace(/\r?\n$/, '').split(/\r?\n/), ' '];
  const indexesByText = new Map([[BLANK, [0]]]);
  classTexts.forEach((classText, index) => {
    const normalized = ALPHABET_PATTERN.test(classText) ? classText : classText.normalize('NFKC');
    const text = EQUIVALENT_CHARACTERS[normalized] ?? normalized;
    if (!ALPHABET_PATTERN.test(text)) return;
    indexesByText.set(text, [...(indexesByText.get(text) ?? []), index + 1]);
  });
  const symbols = [...indexesByText].map(([text, classIndexes]) => ({
    text,
    weight: PRIOR_WEIGHTS[text] ?? 1,
    classIndexes,
  }));
  return { symbols, classCount: classTexts.length + 1 };
}

function selectSymbol(probabilities, offset, symbols) {
  let bestText = BLANK;
  let bestScore = 0;
  let totalScore = 1;
  for (const { text, weight, classIndexes } of symbols) {
    let probability = 0;
    for (const classIndex of classIndexes) probability += probabilities[offset + classIndex];
    totalScore += (weight - 1) * probability;
    if (weight * probability > bestScore) {
      bestScore = weight * probability;
      bestText = text;
    }
  }
  return { text: bestText, confidence: bestScore / totalScore };
}

/**
 * Greedy CTC decoding. Each character has `text`, `confidence` and `position`: its centre as a
 * fraction of the line's width.
 */
export function decodeFrames(probabilities, { symbols, classCount }) {
  const frameCount = probabilities.length / classCount;
  const characters = [];
  let previousText = BLANK;
  for (let frameIndex = 0; frameIndex < frameCount; frameIndex++) {
    const { text, confidence } = selectSymbol(probabilities, frameIndex * classCount, symbols);
    if (text !== BLANK && text === previousText) {
      const character = characters.at(-1);
      character.confidence = Math.max(character.confidence, confidence);
      character.position += 0.5 / frameCount;
    } else if (text !== BLANK) {
      characters.push({ text, confidence, position: (frameIndex + 0.5) / frameCount });
    }
    previousText = text;
  }
  return characters;
}
