import { locateSpan } from '../../layout/cells.js';
import { matchDate } from './dates.js';
import { NUMBER, parseNumber } from './numbers.js';
import { DAMAGED_UNIT, JOINED_UNIT, UNIT } from './units.js';

const OR_EQUAL = '(?: ?(?:or equal to|ou egale?|o igual))?';
const SYMBOL = String.raw`=?[<>](?: ?(?:or|ou|o|/)? ?=)?|[≤≥]`;
const BELOW = String.raw`(?:less than|inf(?:erieure?|erior|\.)?|menor(?:es)?)${OR_EQUAL}(?: ?(?:a|de|que))?|up ?to|below|under|bis(?: zu)?|unter|kleiner(?: als)?|jusqu'a|moins de|hasta|menos de|max\.?`;
const ABOVE = String.raw`(?:(?:greater|more) than|sup(?:erieure?|erior|\.)?|mayor(?:es)?)${OR_EQUAL}(?: ?(?:a|de|que))?|at least|above|over|ab|uber|großer(?: als)?|mind(?:estens|\.)|plus de|mas de`;
const COMPARATOR = `(?:(?<symbol>${SYMBOL})|(?<below>${BELOW})|(?<above>${ABOVE}))`;
const SUFFIX = String.raw`(?: ?%)? ?(?:or|and|&|ou|et|o|y|oder|und) (?:(?<orAbove>more|greater|higher|above|over|plus|mas|mehr)|(?<orBelow>less|lower|below|under|moins|menos|weniger))\b`;
const RANGE_SEPARATOR = ' ?(?:-{1,2}|to|a|bis) ?';
const YEARS = String.raw`(?:years?|yrs?|y|jahren?|j|ans|anos)(?![a-z])`;
const AGE_SPAN = String.raw`${COMPARATOR}? ?(?<first>\d{1,3})(?:(?: ?${YEARS})?${RANGE_SEPARATOR}(?<last>\d{1,3}))?(?<orAbove>\+)?`;
const AGE_SUFFIX = String.raw`(?<orOlder> ?\+| (?:and|or|&|und|et|[yo]) (?:older|over|above|up|alter|plus|mas)\b)?`;
// Digits that are part of an analyte's name or of a cycle day.
const NAME_WITH_DIGITS = [
  String.raw`(?:(?:1|24)[.,] ?)?(?:25|17)[ -]{0,3}\(?(?:[o0]h(?:\)2)?|h[yi]droxy?i?|di ?-?(?:h[yi]drox[yi]|oh)|beta|alpha|alfa|[ßβα]|b(?![a-z]))`,
  String.raw`b[ -]?12(?![.,]\d)|(?:hb ?)?a ?1 ?c|1fcc|f?t-?[34]|t [34](?= )|(?<=vit[a-z.]{0,6} )d[ ,-]{1,2}(?:1,)?25(?= ?$)|(?<=d ?\()1,25|1,25(?=-[a-z])`,
  String.raw`(?:days?|jours?|tag|dias?|cd) ?\d{1,2}(?: ?- ?\d{1,2})?(?![.,]?\d)`,
  String.raw`\d{1,2}(?:st|nd|rd|th|eme|ere?|e|[rd][ao]|\.? ?(?=gen|trim)|[a°] (?=gen))(?![a-z\d])|\d\. ?(?:gen|trim)[a-z]{0,9}`,
].join('|');

// A bilingual report repeats each name in another script, with any digits that it has.
const OTHER_SCRIPT = String.raw`[\u0400-\u11ff\u2e80-\ud7af]`;
const TRANSLATION = String.raw`(?:\d{1,2}-?|25 )?${OTHER_SCRIPT}{1,60}(?: ?[a-z]?\d{1,2}(?=$| ?${OTHER_SCRIPT}))?`;

function readComparator({ symbol, below, above, orAbove, orBelow }) {
  if (symbol) return /[<≤]/.test(symbol) ? '<' : '>';
  if (below || orBelow) return '<';
  return above || orAbove ? '>' : null;
}

function readAge(groups) {
  const [first, comparator] = [Number(groups.first), readComparator(groups)];
  const exclusiveOffset = /^[<>]$/.test(groups.symbol ?? '') ? 1 : 0;
  if (comparator === '<') return { ageMin: null, ageMax: Math.max(0, first - exclusiveOffset) };
  if (comparator === '>' || groups.orOlder)
    return { ageMin: first + exclusiveOffset, ageMax: null };
  return { ageMin: first, ageMax: Number(groups.last ?? first) };
}

function readRange(groups, decimalSeparator) {
  const [low, high] = [groups.low, groups.high].map((text) => parseNumber(text, decimalSeparator));
  return { low: low.value, high: high.value, isAmbiguous: low.isAmbiguous || high.isAmbiguous };
}

function readNumber(groups, decimalSeparator) {
  const comparator = readComparator(groups);
  const isVerbal = comparator !== null && !groups.symbol;
  return { ...parseNumber(groups.digits, decimalSeparator), comparator, isVerbal };
}

// In order of precedence. The second item is what the token's first character can be.
const TOKEN_RULES = [
  [
    'time',
    /\d/,
    String.raw`\d{1,2}[:h]\d\d(?::\d\d)?(?![.,]?\d)(?: ?[ap]m\b)?(?: (?:[a-z]{1,2}[sd]t|gmt|utc|cet)\b)?|\d{1,2}(?: ?a|-\d{1,2} ?[ap])\.?m\b`,
  ],
  [
    'age',
    /[ae]/,
    String.raw`(?:age[sd]?|alter|edad):? ?${AGE_SPAN}(?![.,]?\d)(?: ?${YEARS})?${AGE_SUFFIX}`,
    readAge,
  ],
  ['age', /[\w<>≤≥]/, `${AGE_SPAN} ?${YEARS}${AGE_SUFFIX}`, readAge],
  ['word', /[\da-dfhjt]/, NAME_WITH_DIGITS],
  [
    'code',
    /[nps#]/,
    String.raw`(?:(?:see )?not[ae]|page|seite|pagina|#:?) ?\d{1,12}(?: ?(?:of|/|de|von|sur) ?\d{1,2})?(?![.,]?\d)`,
  ],
  ['code', /[$£€]/, String.raw`[$£€] ?\d[\d.,]{0,12}`],
  ['code', /\d/, TRANSLATION],
  ['code', /\d/, `(?<=(?:tanner|stage|trimester) )[1-5](?![.,]?\\d|${RANGE_SEPARATOR}\\d)`],
  // The digit of "IGF-1" or "Omega-3 index".
  ['code', /\d/, String.raw`(?<=[a-z]{2}-)\d(?=$| (?!${UNIT})[a-z(]{2})`],
  // A LOINC code, or the number of a request.
  ['code', /\d/, String.raw`(?:\d{4,6}-\d|\d{2,4}-\d{6,12})(?![.,]?\d)`],
  // A footnote mark after a value.
  ['code', /[*^]/, String.raw`(?<=\d [hl]? ?)[*^]\d(?![.,]?\d)`],
  ['unit', /[a-z1*/%]/, String.raw`(?!(?<!\d ?)1[ue])${UNIT}`],
  [
    'unit',
    /[a-z1]/,
    String.raw`(?<=\d ?)(?:${JOINED_UNIT}|${DAMAGED_UNIT})|(?<=[[(])[a-z]{1,5}/(?=[\])])`,
  ],
  ['code', /\d/, String.raw`(?<=[a-z])\d{1,12}(?!\d|[.,-]\d| ?${UNIT}|${JOINED_UNIT})`],
  [
    'range',
    /[\d.<]/,
    `<?(?<low>${NUMBER})%?${RANGE_SEPARATOR}[<>]? ?(?<high>${NUMBER})(?!-\\d)`,
    readRange,
  ],
  [
    'range',
    /[\d.]/,
    `(?<!from )(?<low>${NUMBER}) ?(?<unit>[a-z/]{2,10}) ?(?:-|to) ?(?<high>${NUMBER})(?= ?\\k<unit>)`,
    readRange,
  ],
  [
    'range',
    /[bez]/,
    `(?:between|entre|zwischen) (?<low>${NUMBER}) (?:and|et|y|und) (?<high>${NUMBER})`,
    readRange,
  ],
  ['code', /\d/, String.raw`\d{1,12}(?:[-/]\d{1,12}){1,4}`],
  ['number', /[\w.<>=≤≥]/, `(?:${COMPARATOR} ?)?(?<digits>${NUMBER})(?:${SUFFIX})?`, readNumber],
  ['code', /\d/, String.raw`\d[\d.,]{0,40}`],
  [
    'word',
    /[a-zœßβα]/,
    String.raw`[a-z]\d{1,2}(?![.,]?\d)|[a-z]{1,3}\d{4,20}|[a-zœßβα]{1,60}(?:(?:(?<=t)[34]|(?<=b)12)(?![.,]?\d)|(?<=a)1c)?`,
  ],
  ['symbol', /\S/, String.raw`\S`],
].map(([type, firstCharacter, source, readGroups]) => ({
  type,
  firstCharacter,
  pattern: new RegExp(source, 'y'),
  readGroups,
}));

const RULES_BY_CHARACTER = new Map(
  [...'0123456789abcdefghijklmnopqrstuvwxyz'].map((character) => [
    character,
    TOKEN_RULES.filter((rule) => rule.firstCharacter.test(character)),
  ]),
);
const LOCATED_TYPES = new Set(['number', 'range', 'unit', 'date']);

function createToken(cell, type, start, end, fields) {
  const text = cell.foldedText.slice(start, end);
  const token = { type, text, start, end, cell, previous: undefined, next: undefined };
  return Object.assign(token, LOCATED_TYPES.has(type) && locateSpan(cell, start, end), fields);
}

function matchToken(cell, start, decimalSeparator) {
  const text = cell.foldedText;
  const date = matchDate(text, start);
  if (date) return createToken(cell, 'date', start, start + date.length, date);
  for (const { type, pattern, readGroups } of RULES_BY_CHARACTER.get(text[start]) ?? TOKEN_RULES) {
    pattern.lastIndex = start;
    const match = readGroups ? pattern.exec(text) : pattern.test(text);
    if (match)
      return createToken(
        cell,
        type,
        start,
        pattern.lastIndex,
        readGroups?.(match.groups, decimalSeparator),
      );
  }
  return null;
}

/**
 * Splits `cell.foldedText` into tokens `{ type, text, start, end, cell, previous, next }` of type
 * date, time, age, unit, range, number, code, word or symbol. Numbers, ranges, units and dates
 * also have a box and a `confidence`.
 */
export function tokenizeCell(cell, decimalSeparator) {
  const tokens = [];
  for (let start = 0; start < cell.foldedText.length; start++) {
    const token = cell.foldedText[start] !== ' ' && matchToken(cell, start, decimalSeparator);
    if (!token) continue;
    token.previous = tokens.at(-1);
    if (token.previous) token.previous.next = token;
    tokens.push(token);
    start = token.end - 1;
  }
  return tokens;
}
