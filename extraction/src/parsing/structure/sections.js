import { createTermPattern } from '../lexicon.js';
import { isNumeric, isWord } from '../tokens/tokenize.js';
import { SECTION_TERMS } from '../vocabulary/reportTerms.js';

const MAX_HEADING_WORDS = 8;

export const SECTION_PATTERNS = Object.fromEntries(
  Object.entries(SECTION_TERMS).map(([kind, terms]) => [kind, createTermPattern(terms)]),
);

function readHeading({ cells, tokens, text }) {
  if (text.search(SECTION_PATTERNS.commentary) === 0) return 'commentary';
  const isSpecimenField = cells.length <= 3 && /^(?:specimen|sample|material|muestra)/.test(text);
  const isShort = tokens.filter(isWord).length <= MAX_HEADING_WORDS && !tokens.some(isNumeric);
  if (!isShort || cells[0].isProse || (cells.length > 1 && !isSpecimenField)) return undefined;
  const kinds = Object.keys(SECTION_PATTERNS).filter((kind) => SECTION_PATTERNS[kind].test(text));
  const listsBothSpecimens = kinds[0] === 'otherSpecimen' && /serum|blood|plasma/.test(text);
  return listsBothSpecimens ? 'blood' : kinds[0];
}

/** Sets `section`, `isCommentary` and `isHeading` on each line, from the headings on its page. */
export function markSections(lines) {
  let state = {};
  for (const line of lines) {
    if (line.page !== state.page) state = { page: line.page };
    const heading = line.isHeader ? undefined : readHeading(line);
    if (heading || line.isHeader) state.isCommentary = heading === 'commentary';
    if (heading && heading !== 'commentary') state.section = heading;
    line.section = state.section;
    line.isCommentary = Boolean(state.isCommentary);
    line.isHeading = Boolean(heading);
  }
}
