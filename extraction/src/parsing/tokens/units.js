import { convertToCanonical, findUnit } from '@seedleaf/domain';
import { foldText } from '../foldText.js';
import { getPrintedText } from './token.js';

// A grammar of units over folded text. [il1] and [o0] admit OCR look-alikes.
const PREFIX = '(?:micro|milli|nano|pico|mc|[munpfk])?';
const AMOUNT = String.raw`m[o0][il1](?:es?)?|gr?m?s?|grams?|[il1]\.?[ue]\.?|u\.?[il1]\.?|(?:int'?l?\.? ?|i)?units?|u|eq|kat|val|osm`;
const POWER = String.raw`x ?e\d{1,2}|x ?10-\d{1,2}(?=/)|[x*] ?10 ?\(\d{1,2}\)|10\(\d{1,2}\)(?= ?/)|(?:[x*] ?)?10(?:(?:\^|\*{1,2}|e)\d{1,2}|[-a"']6(?=/)|[⁶^]{1,2})|[x*] ?10(?: ?\d{1,2}|[°%'"])?(?![\d.,])|10(?:[369°%'"]|12)(?=/[a-z])`;
const MILLION = String.raw`mil[li]?(?:ions?|ionen|ones|on)?\.?|mio\.?`;
const NUMERATOR = `${POWER}|${MILLION}|${PREFIX} ?(?:${AMOUNT})|thous(?:and)?|lakhs?|cells|sperm|spz|m[ml]|[mkt]`;
const DENOMINATOR = String.raw`(?:milli|deci)?lit(?:re|er)|m?m[o0][il1](?: hb)?|(?:100 ?|mc|[mdunpf])?m?[il1]|[mk]?g|m\^?2|m\^|cc|cu\.? ?mm|c?mm[3^]?|[hl]pf|min(?:/1[.,]73 ?m\^?2?)?|(?:24 ?|1st )?h(?:ou)?r?|e[jy]a[ck](?:ulate?|ulado|\.)?|sample`;
const RATIO = `(?:(?:${NUMERATOR})(?: (?:sperm[a-z]{0,9}|esperm[a-z]{0,9}|spz|cells))? ?)?(?:/|(?<= )(?:per|pro|par|por) ) ?(?:${DENOMINATOR})`;
const PERCENT = String.raw`(?:m?g ?)?%(?: ?(?:of total h[a-z]{1,10}|ngsp|dcct))?|per ?cent(?![a-z])`;
const DURATION =
  'min(?:ute[sn]?|utos|s)?|sec(?:onds|s)?|h(?:ou)?rs?|heures?|horas?|stunden?|std|days?|weeks?|months?|tagen?|jours?|dias?';
const STANDALONE = `${POWER}|${MILLION}|millilit(?:re|er)s?|m[l1]s?|cc|fl|pg|mm(?:hg)?|cm3?|kg|${DURATION}`;

export const UNIT = `(?!/ ?\\d)(?:(?:${RATIO}|${STANDALONE})(?![a-z])|${PERCENT})`;
/** Also matches when OCR has dropped the space after the unit. */
export const JOINED_UNIT = `${PREFIX}(?:${AMOUNT})/(?:m[o0][l1]|[md]?l)`;

/** Has the shape of a unit, such as "nmol/" or "pol/L". */
export const DAMAGED_UNIT = '(?:1u|[a-z]{1,6})/[a-z1]{0,3}(?![a-z\\d])';

const DURATION_PATTERN = new RegExp(`^(?:${DURATION}|h)$`);
export const isDuration = (token) => DURATION_PATTERN.test(token?.text ?? '');

// Each rewrite yields another spelling of the same unit, never a different unit.
const SPELLING_REWRITES = [
  [/ (?:per|pro|par|por) /, '/'],
  [/ (?:e?sperm[a-z]*|spz|cells)|(?<=^%).+|[ .]/g, ''],
  [/^percent$/, '%'],
  [
    /^(?:[x*]?10(?:(?:\^|\*{1,2}|e)?[6⁶]|\(6\))|mil[li]?(?:ions?|ionen|ones|on)?|mio)(?=\/)/,
    'million',
  ],
  [/micro/, 'u'],
  [/(m)illi(?!on)|(n)ano|(p)ico|(d)eci/g, '$1$2$3$4'],
  [/lit(?:re|er)s?|(?<=m)ls$/, 'l'],
  [/(?:grams?|gr?m?s?)\//, 'g/'],
  [/m[o0][il1](?:es?)?/g, 'mol'],
  [/(?:(?:int'?l?|i)?units?|[l1][ue]|u[l1])\//, 'iu/'],
  [/(?<=[/md])[i1]$/, 'l'],
];
// OCR merges l into a slash, reads µ as p or % as 8, and loses a raised 6. These apply only to a unit that the
// marker cannot have.
const OCR_REWRITES = [
  [/\/$/, '/l'],
  [/^(?:[8$&]|9%?[06]|70|[0o]\/[0o])$/, '%'],
  [/^p(?=g\/l|iu|u|mol)/, 'u'],
  [/^[x*]?10[-a°%'"]?[568]?\/ml$/, 'million/ml'],
];

const applyRewrites = (text, rewrites) =>
  rewrites.reduce((result, [pattern, replacement]) => result.replace(pattern, replacement), text);

/**
 * Returns `{ unit, isKnown, isRepaired }`. `unit` is `printedUnit`, or the catalogue's spelling of
 * it where `domain` would not recognise the printed one.
 */
export function resolveUnit(markerCode, printedUnit, isOcr) {
  if (!markerCode || !printedUnit) return { unit: printedUnit, isKnown: false };
  if (findUnit(markerCode, printedUnit)) return { unit: printedUnit, isKnown: true };
  const spelling = applyRewrites(foldText(printedUnit), SPELLING_REWRITES);
  const unit = findUnit(markerCode, spelling);
  if (unit) return { unit, isKnown: true };
  const repairedUnit = isOcr && findUnit(markerCode, applyRewrites(spelling, OCR_REWRITES));
  if (repairedUnit) return { unit: repairedUnit, isKnown: true, isRepaired: true };
  return { unit: printedUnit, isKnown: false };
}

/** Converts `value` from the unit that `unitToken` prints, or returns null. */
export function convertPrintedValue(markerCode, value, unitToken) {
  const resolved = unitToken && resolveUnit(markerCode, getPrintedText(unitToken), true);
  return convertToCanonical(markerCode, value, resolved?.unit);
}
