const GROUPED_NUMBER = String.raw`[1-9]\d{0,2}(?:[.,']\d{3}){1,2}|[1-9]\d{0,2} \d{3} \d{3}|[1-9] \d{3}|[1-9]\d{1,2} 000`;
export const NUMBER = String.raw`(?:(?:${GROUPED_NUMBER})(?:[.,]\d{1,2})?|\d{1,9}(?:[.,]\d{1,5})?|(?<![a-z\d.)])\.\d{1,4})(?![.,]?\d)`;

const THREE_DECIMALS_PATTERN = /^[1-9]\d{0,2}([., ])\d{3}$/;
const EVIDENT_DECIMAL_PATTERN = /(?<![\d.,/])(?:\d{1,4}([.,])\d{1,2}|0([.,])\d{3})(?![.,/]?\d)/g;
const MIN_SEPARATOR_MAJORITY = 3;

/** Returns '.' or ',' when the unambiguous numbers in `texts` agree on it, or else null. */
export function detectDecimalSeparator(texts) {
  const counts = { '.': 0, ',': 0 };
  for (const match of texts.join('\n').matchAll(EVIDENT_DECIMAL_PATTERN)) {
    counts[match[1] ?? match[2]] += 1;
  }
  if (counts['.'] > MIN_SEPARATOR_MAJORITY * counts[',']) return '.';
  return counts[','] > MIN_SEPARATOR_MAJORITY * counts['.'] ? ',' : null;
}

/**
 * Parses text that matches NUMBER. "1,250" follows the report's `decimalSeparator`; when that is
 * null it follows English usage and `isAmbiguous` is true.
 */
export function parseNumber(text, decimalSeparator) {
  const separator = THREE_DECIMALS_PATTERN.exec(text)?.[1];
  if (separator) {
    const isDecimal = separator === (decimalSeparator ?? '.');
    return {
      value: Number(text.replace(separator, isDecimal ? '.' : '')),
      isAmbiguous: separator === ' ' ? decimalSeparator !== ',' : decimalSeparator === null,
    };
  }
  const isGrouped = /^[1-9]\d{0,2}(?:'\d{3}|[., ]\d{3}\D)/.test(text);
  const digits = isGrouped ? text.replace(/\D(?=\d{3})/g, '') : text;
  return { value: Number(digits.replace(',', '.')), isAmbiguous: false };
}
