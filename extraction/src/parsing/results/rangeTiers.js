import { isBracketed, isPlainNumber } from '../tokens/token.js';
import { haveSameQualifiers } from './rangeQualifiers.js';

/** "Optimal" is the normal tier, unless one is printed as well. That one then extends over it. */
export function mergeOptimalTier(range, ranges) {
  const findTier = (tier) => ranges.find((other) => haveSameQualifiers(other, { ...range, tier }));
  if (range.tier === 'optimal') return { ...range, tier: findTier('normal') ? null : 'normal' };
  const optimal = range.tier === 'normal' && findTier('optimal');
  if (!optimal) return range;
  if (optimal.low >= (range.high ?? Infinity)) return { ...range, high: optimal.high };
  return (optimal.high ?? Infinity) <= range.low ? { ...range, low: optimal.low } : range;
}

/**
 * Beside a lone range, a tier is usually the status of the result. It is the range's caption if it
 * names a group of patients, is part of a list, ends in a colon, or is abnormal although the value
 * is in the range.
 */
export function isAbnormalTier({ low, high, tier, token, tags, captionTerms }, value, allRanges) {
  if (tier !== 'abnormal' || !value.markerCode || isPlainNumber(token)) return false;
  if (tags.has('otherGroup') || !tags.has('abnormalTier')) return !tags.has('evening');
  if (allRanges.some((other) => other.token !== token && other.isQualified))
    return !tags.has('keyword');
  // "Target" is another word for the reference range, except in the care of diabetes.
  const tierTerms = captionTerms.filter((term) => term.tags[0] === 'abnormalTier');
  if (tierTerms.every((term) => term.tags.includes('target'))) return value.markerCode === 'HBA1C';
  const isWithin = value.token.value >= low && value.token.value <= (high ?? Infinity);
  return (
    !tags.has('keyword') && (token.previous?.text === ':' || (isWithin && !isBracketed(token)))
  );
}
