/** `upperLimit` is the lower of the US and EU adult daily limits, in `unit`; null if none applies. */
export const NUTRIENTS = {
  folic_acid: {
    name: 'Folic acid',
    pattern: /\b(folic|folate|b9)\b/i,
    unit: 'µg',
    upperLimit: 1000,
  },
  iodine: { name: 'Iodine', pattern: /\biodi[nd]e\b/i, unit: 'µg', upperLimit: 600 },
  vitamin_d: {
    name: 'Vitamin D',
    pattern: /\b(vit(amin|\.)?[ -]?d[23]?|d3|ch?olecalciferol)\b/i,
    unit: 'IU',
    upperLimit: 4000,
  },
  iron: { name: 'Iron', pattern: /\b(iron|ferrous|ferric)\b/i, unit: 'mg', upperLimit: 40 },
  vitamin_b6: { name: 'Vitamin B6', pattern: /\b(b-?6|pyridoxine)\b/i, unit: 'mg', upperLimit: 12 },
  vitamin_b12: {
    name: 'Vitamin B12',
    pattern: /\bb-?12\b|cobalamin/i,
    unit: 'µg',
    upperLimit: null,
  },
  zinc: { name: 'Zinc', pattern: /\bzinc\b/i, unit: 'mg', upperLimit: 25 },
};

// The IU factor is that of vitamin D, the only nutrient above that is sold in IU.
const DOSE_UNITS = [
  { pattern: /^([µμu]g|mcg|micro)/i, micrograms: 1 },
  { pattern: /^(mg|milli)/i, micrograms: 1000 },
  { pattern: /^g/i, micrograms: 1_000_000 },
  { pattern: /^(iu|unit)/i, micrograms: 0.025 },
];

// The lookahead excludes concentrations such as "18 µg/L".
const AMOUNT_PATTERN =
  /\b(\d+(?:[.,]\d+| \d{3})*) ?([µμu]g|mcg|mg|g|(?:micro|milli)?grams?|iu|units?)\b(?!\/[dm]?l)/gi;
const GROUPED_THOUSANDS_PATTERN = /^[1-9]\d{0,2}([., ]\d{3})+$/;
const CLAUSE_SEPARATOR = /[,;]\s|[+&\n]|\b(?:and|with|plus)\b/i;

function getMicrograms(unitText) {
  return DOSE_UNITS.find(({ pattern }) => pattern.test(unitText)).micrograms;
}

/** "1,000" and "1.000" are both read as one thousand: the larger reading is the safe one. */
function parseAmount(text) {
  return Number(
    GROUPED_THOUSANDS_PATTERN.test(text) ? text.replace(/\D/g, '') : text.replace(',', '.'),
  );
}

/**
 * Maps each nutrient that `text` names to its largest stated amount in the nutrient's unit, or to
 * 0 without one. An amount belongs to the nutrients of its clause, else to the last ones named.
 */
export function parseDoses(text) {
  const doses = {};
  let currentCodes = [];
  for (const clause of text.split(CLAUSE_SEPARATOR)) {
    const codes = Object.keys(NUTRIENTS).filter((code) => NUTRIENTS[code].pattern.test(clause));
    if (codes.length > 0) currentCodes = codes;
    const amounts = [...clause.matchAll(AMOUNT_PATTERN)].map(
      ([, amount, unit]) => parseAmount(amount) * getMicrograms(unit) || 0,
    );
    for (const code of currentCodes) {
      const amount = Math.max(0, ...amounts) / getMicrograms(NUTRIENTS[code].unit);
      doses[code] = Math.max(doses[code] ?? 0, Number(amount.toFixed(3)));
    }
  }
  return doses;
}
