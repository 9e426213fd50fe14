import { createTermPattern } from '../lexicon.js';
import { isDate, isNumeric, isPlainNumber, isUnit, isWord } from '../tokens/token.js';
import { isDuration } from '../tokens/units.js';
import { SECTION_TERMS } from '../vocabulary/reportTerms.js';

const MAX_HEADING_WORDS = 8;

export const SECTION_PATTERNS = Object.fromEntries(
  Object.entries(SECTION_TERMS).map(([kind, terms]) => [kind, createTermPattern(terms)]),
);

export const isOtherSpecimen = (section) => section === 'urinalysis' || section === 'otherSpecimen';

/** False for the numbers in "24 hour urine" and "WHO 2021". */
const isMeasurement = (token) =>
  isNumeric(token) && !isDuration(token.next) && !/^20\d\d$/.test(token.text);

function readHeading({ cells, tokens, text }) {
  if (text.search(SECTION_PATTERNS.commentary) === 0) return 'commentary';
  const isSpecimenField = cells.length <= 3 && /^(?:specimen|sample|material|muestra)/.test(text);
  const isShort = tokens.filter(isWord).length <= MAX_HEADING_WORDS && !tokens.some(isMeasurement);
  if (!isShort || cells[0].isProse || (cells.length > 1 && !isSpecimenField)) return undefined;
  const kinds = Object.keys(SECTION_PATTERNS).filter((kind) => SECTION_PATTERNS[kind].test(text));
  const listsBothSpecimens = isOtherSpecimen(kinds[0]) && /serum|blood|plasma/.test(text);
  return listsBothSpecimens ? 'blood' : kinds[0];
}

const isCompleteRow = ({ cells, tokens }) =>
  !cells[0].isProse &&
  [isPlainNumber, isUnit, ({ type }) => type === 'range'].every((predicate) =>
    tokens.some(predicate),
  );

/**
 * Sets `section`, `isCommentary` and `isHeading` on each line, from the headings on its page, and
 * `dateAbove`: the last collection date or date heading before it.
 */
export function markSections(lines) {
  let state = {};
  let dateAbove;
  for (const line of lines) {
    if (line.page !== state.page) state = { page: line.page };
    const heading = line.isHeader ? undefined : readHeading(line);
    if (heading || line.isHeader || isCompleteRow(line))
      state.isCommentary = heading === 'commentary';
    if (heading && heading !== 'commentary') state.section = heading;
    const date = line.tokens.find(isDate);
    if (
      date &&
      (date.isCollectionDate ||
        (date === line.tokens[0] && !line.isHeader && line.cells.length < 3))
    )
      dateAbove = date;
    line.dateAbove = dateAbove;
    line.section = state.section;
    line.isCommentary = Boolean(state.isCommentary);
    line.isHeading = Boolean(heading);
  }
}
