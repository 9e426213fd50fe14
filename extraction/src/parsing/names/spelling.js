import { splitTerms } from '../lexicon.js';
import { ANALYTE_TERMS, QUALIFIER_TERMS } from '../vocabulary/analyteTerms.js';

// Short names differ by one letter (FSH, TSH, LDH), so they are never corrected.
const MIN_WORD_LENGTH = 6;
const MAX_WORD_LENGTH = 40;

const isCorrectable = (word) => word.length >= MIN_WORD_LENGTH && word.length <= MAX_WORD_LENGTH;

/** Two words share a key when a letter is added, dropped, replaced or moved. */
export const listDeletionKeys = (word) => [
  word,
  ...Array.from(word, (_, index) => word.slice(0, index) + word.slice(index + 1)),
];

const VOCABULARY_WORDS = Object.values({ ...ANALYTE_TERMS, ...QUALIFIER_TERMS })
  .flatMap(splitTerms)
  .flatMap((term) => [...term.split(' '), term.replaceAll(' ', '')])
  .filter(isCorrectable);

const WORDS_BY_KEY = new Map([
  ...VOCABULARY_WORDS.flatMap((word) => listDeletionKeys(word).map((key) => [key, word])),
  ...VOCABULARY_WORDS.map((word) => [word, word]),
]);

function correctWord(word) {
  const key = listDeletionKeys(word).find((candidate) => WORDS_BY_KEY.has(candidate));
  return WORDS_BY_KEY.get(key) ?? word;
}

/** Replaces each of `unknownTerms` in `text` that is one edit away from a vocabulary word. */
export const correctSpelling = (text, unknownTerms) =>
  unknownTerms
    .map((term) => term.text)
    .filter(isCorrectable)
    .reduce((result, word) => result.replace(word, correctWord(word)), text);
