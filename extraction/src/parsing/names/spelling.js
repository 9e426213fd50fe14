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
  .flatMap((term) =>
    term.split(' ').flatMap((word, index, words) => [word, words.slice(index).join('')]),
  )
  .filter(isCorrectable);

/** OCR drops several letters from a run of narrow ones, such as the "rriti" of "ferritin". */
const collapseNarrowLetters = (word) => word.replace(/[filrt]{3,}/g, '|');

const WORDS_BY_KEY = new Map([
  ...VOCABULARY_WORDS.filter((word) => /[filrt]{5}/.test(word)).map((word) => [
    collapseNarrowLetters(word),
    word,
  ]),
  ...VOCABULARY_WORDS.flatMap((word) => listDeletionKeys(word).map((key) => [key, word])),
  ...VOCABULARY_WORDS.map((word) => [word, word]),
]);

function correctWord(word) {
  const key = [...listDeletionKeys(word), collapseNarrowLetters(word)].find((candidate) =>
    WORDS_BY_KEY.has(candidate),
  );
  return WORDS_BY_KEY.get(key) ?? word;
}

/** Replaces each of `unknownTerms` in `text` that is one edit away from a vocabulary word. */
export const correctSpelling = (text, unknownTerms) =>
  unknownTerms
    .map((term) => term.text)
    .filter(isCorrectable)
    .reduce((result, word) => result.replace(word, correctWord(word)), text);

const MIN_ABBREVIATION_LENGTH = 3;

const getPhraseKey = (first, second = '') =>
  `${first.slice(0, MIN_ABBREVIATION_LENGTH)} ${second.slice(0, MIN_ABBREVIATION_LENGTH)}`;

const PHRASES_BY_KEY = new Map();
for (const term of Object.values(ANALYTE_TERMS).flatMap(splitTerms)) {
  const words = term.split(' ');
  const key = getPhraseKey(...words);
  if (words.length > 1) PHRASES_BY_KEY.set(key, [...(PHRASES_BY_KEY.get(key) ?? []), words]);
}

const isShortFor = (word, text = '') =>
  text === word || (text.length >= MIN_ABBREVIATION_LENGTH && word.startsWith(text));

/** Spells out a name of several words that are cut short, such as "sex horm. bind. glob". */
export function expandAbbreviation(text) {
  const matches = [...text.matchAll(/[a-z]+|\d+/g)];
  for (const [index, match] of matches.entries()) {
    const phrase = PHRASES_BY_KEY.get(getPhraseKey(match[0], matches[index + 1]?.[0]))?.find(
      (words) => words.every((word, offset) => isShortFor(word, matches[index + offset]?.[0])),
    );
    if (!phrase || phrase.every((word, offset) => word === matches[index + offset][0])) continue;
    const last = matches[index + phrase.length - 1];
    return text.slice(0, match.index) + phrase.join(' ') + text.slice(last.index + last[0].length);
  }
  return text;
}
