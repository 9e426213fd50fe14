const REPLACEMENTS = new Map(
  Object.entries({
    '-': '‐‑‒–—―−~～',
    u: 'µμ',
    x: '×',
    "'": '’‘´`',
    '≤': '⩽≦',
    '≥': '⩾≧',
    // NFKD would turn these into plain digits, which would then join the number before them.
    '⁶': '⁶',
    '^': '⁰¹²³⁴⁵⁷⁸⁹',
  }).flatMap(([replacement, characters]) => [...characters].map((key) => [key, replacement])),
);

const RAISED_DECIMAL_POINT_PATTERN = /(?<=\d)·(?=\d)/g;

const foldCharacter = (character) =>
  REPLACEMENTS.get(character) ?? character.normalize('NFKD')[0].toLowerCase()[0];

/** Lowercases `text` and removes diacritics without changing its length, so offsets carry over. */
export const foldText = (text) =>
  text
    .replace(RAISED_DECIMAL_POINT_PATTERN, '.')
    .replace(/[^ -}]/g, foldCharacter)
    .toLowerCase();
