import { normalizeTypedText } from '../typedText.js';

const MAX_MAGNITUDE = 1e12;
const MAX_TEXT_LENGTH = 30;
const INVALID_NUMBER_MESSAGE = 'Enter just the number, such as 12.8 or <0.2.';

/** Drops binary floating-point error, so that 0.1 * 3 equals 0.3. */
export function removeFloatError(value) {
  return Number(value.toPrecision(12));
}

/** Rounds half up on the decimal value: 1.005 gives 1.01. */
export function roundToDecimals(value, decimalCount) {
  const scale = 10 ** decimalCount;
  return Math.round(removeFloatError(value * scale)) / scale;
}

const TYPED_NUMBER = /^(?:([<>≤≥])=? ?)?([-−+]?)([\d.,' ]+)$/;
const COMPARATORS = { '<': '<', '≤': '<', '>': '>', '≥': '>' };
const AMBIGUOUS_DIGITS = /^[1-9]\d{0,2}[.,]\d{3}$/;
// NFKC would turn "10²" into "102".
const NON_DECIMAL_DIGIT = /\p{No}/u;
const UNGROUPED_DIGITS = /^(\d+[.,]?\d*|[.,]\d+)$/;
const GROUPED_DIGITS = /^([1-9]\d{0,2}([.,' ])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/;

function parseDigits(digits) {
  if (UNGROUPED_DIGITS.test(digits)) return Number(digits.replace(',', '.'));
  const [, integerPart, , fractionPart = '0'] = GROUPED_DIGITS.exec(digits) ?? [];
  return integerPart ? Number(`${integerPart.replace(/\D/g, '')}.${fractionPart}`) : NaN;
}

function checkMagnitude(value, comparator) {
  if (Number.isNaN(value)) return { message: INVALID_NUMBER_MESSAGE };
  if (Math.abs(value) >= MAX_MAGNITUDE) return { message: 'That number is too large.' };
  return { value: value === 0 ? 0 : value, comparator };
}

/** Dropping or adding a trailing zero keeps the decimal reading from looking like a group. */
function describeAmbiguity(digits) {
  const [integerPart, fractionPart] = digits.split(/[.,]/);
  const padding = digits.includes('.') ? '0' : '';
  const decimals = fractionPart.endsWith('0') ? fractionPart.slice(0, 2) : fractionPart + padding;
  const readings = `${integerPart}${fractionPart} or ${integerPart}.${decimals}`;
  return `"${digits}" can be read in two ways. Type ${readings}.`;
}

/**
 * Parses a number as a member types it: a decimal point or comma, digit grouping and a leading
 * comparator. Returns `{ value, comparator }`, or `{ message }` for invalid or ambiguous `input`.
 * "1,250" is always ambiguous, and "1.250" is when `isPlausible(1250)`.
 */
export function parseTypedNumber(input, isPlausible = () => false) {
  if (typeof input === 'number') return checkMagnitude(input, null);
  const text = normalizeTypedText(input).replace(/\s+/g, ' ').replace(/’/g, "'");
  if (text === '') return { message: 'Enter the value.' };
  const match = text.length <= MAX_TEXT_LENGTH && TYPED_NUMBER.exec(text);
  if (!match || NON_DECIMAL_DIGIT.test(input)) return { message: INVALID_NUMBER_MESSAGE };

  const [, comparatorSymbol, sign, digits] = match;
  const isAmbiguous =
    AMBIGUOUS_DIGITS.test(digits) &&
    (digits.includes(',') || isPlausible(Number(digits.replace('.', ''))));
  if (isAmbiguous) return { message: describeAmbiguity(digits) };
  const value = parseDigits(digits) * (sign === '' || sign === '+' ? 1 : -1);
  return checkMagnitude(value, COMPARATORS[comparatorSymbol] ?? null);
}
