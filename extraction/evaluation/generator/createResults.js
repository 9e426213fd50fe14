import { convertToCanonical } from '@seedleaf/domain';
import { BLOOD_ANALYTES, SEMEN_ANALYTES } from './analytes.js';

const PHASE_MARKERS = ['FSH', 'LH', 'ESTRADIOL', 'PROGESTERONE'];
const SEX_MARKERS = ['FERRITIN', 'TESTOSTERONE_TOTAL', 'PROLACTIN'];

const countDecimals = (number) => String(number).split('.')[1]?.length ?? 0;

/** Chooses the conventions that one laboratory follows throughout a report. */
function createStyle(random, language) {
  const { to, below, above } = language.rangeWords;
  return {
    isUppercase: random.drawBoolean(0.2),
    hasQualifiedRanges: random.drawBoolean(0.4),
    flags: random.pickItem(language.flags),
    separator: random.pickItem(['-', ' - ', ' – ', ` ${to} `]),
    comparators: random.pickItem([
      ['<', '>'],
      ['< ', '> '],
      ['≤ ', '≥ '],
      ['<=', '>='],
      [`${below} `, `${above} `],
    ]),
    brackets: random.pickItem(['', '', '()', '[]']),
    spellUnit: random.pickItem([
      (unit) => unit,
      (unit) => unit.replace('µ', 'u'),
      (unit) => unit.replace(/L$/, 'l'),
      (unit) => unit.replace('IU', 'UI'),
    ]),
  };
}

function createResult([markerCode, names, ...units], { random, language, languageIndex }, style) {
  const [unit, low, high] = random.pickItem(units);
  const decimals = Math.max(countDecimals(low), countDecimals(high));
  const drawValue = () =>
    Number(random.drawNumber((low ?? high / 4) * 0.8, (high ?? low * 1.5) * 1.2).toFixed(decimals));
  const formatNumber = (number) => number.toFixed(decimals).replace('.', language.decimalSeparator);
  const formatRange = (scale = 1) => {
    const bounds = [low, high]
      .filter((bound) => bound !== null)
      .map((bound) => formatNumber(bound * scale));
    return bounds.length === 2
      ? bounds.join(style.separator)
      : style.comparators[low === null ? 0 : 1] + bounds[0];
  };

  const value = drawValue();
  const comparator =
    /^(?:HS_CRP|PROGESTERONE|ESTRADIOL)$/.test(markerCode) && random.drawBoolean(0.15) ? '<' : null;
  const name = random.pickItem(names[languageIndex].split('|'));
  const isPhased = PHASE_MARKERS.includes(markerCode);
  const hasQualifiers = style.hasQualifiedRanges && (isPhased || SEX_MARKERS.includes(markerCode));
  const qualifiers = hasQualifiers ? language[isPhased ? 'phases' : 'sexes'] : [];
  const [open = '', close = ''] = style.brackets;
  return {
    name: style.isUppercase ? name.toUpperCase() : name,
    value: (comparator ?? '') + formatNumber(value),
    unit: style.spellUnit(unit),
    flag:
      (value < (low ?? 0) && style.flags[0]) ||
      (value > (high ?? Infinity) && style.flags[1]) ||
      '',
    bounds: [low, high].filter((bound) => bound !== null).map(formatNumber),
    bareRange: formatRange(),
    range: open + formatRange() + close,
    qualifiedRanges: qualifiers.map(
      (qualifier, index) => `${qualifier}: ${formatRange(1 + index / 3)}`,
    ),
    previousValues: [drawValue(), drawValue(), drawValue()].map(formatNumber),
    label: markerCode && {
      markerCode,
      printedName: name,
      value,
      comparator,
      unit,
      labRefLow: low,
      labRefHigh: high,
      rangeKind: 'single',
      valueCanonical: convertToCanonical(markerCode, value, unit),
    },
  };
}

/** Draws a report's results: their printed texts, and for each marker the `label` to expect. */
export function createResults(report) {
  const { random, language, specimen } = report;
  const style = createStyle(random, language);
  const analytes = random.shuffleItems(specimen === 'semen' ? SEMEN_ANALYTES : BLOOD_ANALYTES);
  return analytes
    .slice(0, random.drawInteger(5, 14))
    .map((analyte) => createResult(analyte, report, style));
}
