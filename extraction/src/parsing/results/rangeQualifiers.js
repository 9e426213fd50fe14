import { collectTags } from '../lexicon.js';
import { segmentRangeLabel } from '../structure/labels.js';
import { joinWords } from '../tokens/token.js';

export const QUALIFIER_KEYS = ['sex', 'cyclePhase', 'ageMin', 'ageMax', 'tier'];
export const ADULT_AGE = 18;
// Laboratories start their adult range at up to this age.
export const MAX_ADULT_START_AGE = 20;

const NON_CYCLING_PHASES = ['pregnancy', 'postmenopausal'];
// In order of precedence: "Luteal peak" is luteal.
const PHASES = [
  ...NON_CYCLING_PHASES,
  'mid_luteal',
  'luteal',
  'ovulatory',
  'early_follicular',
  'follicular',
];
// Hormones with a daily rhythm are tested in the morning.
const TIERS_BY_TAG = {
  otherGroup: 'abnormal',
  abnormalTier: 'abnormal',
  evening: 'abnormal',
  normalTier: 'normal',
  morning: 'normal',
  optimalTier: 'optimal',
};
const SEX_SYMBOLS = { '♀': 'female', '♂': 'male' };

function getTokenTag({ type, text }) {
  if (type !== 'time') return SEX_SYMBOLS[text];
  return /p\.?m/.test(text) || parseInt(text, 10) > 12 ? 'evening' : 'morning';
}

/** Reads whom or what the caption `tokens` of a range name. A sex is null if both are named. */
export function readQualifiers(tokens) {
  const terms = segmentRangeLabel(joinWords(tokens));
  // In "High · Expected range 2-12", the tier before the keyword is the status of the result.
  const keywordIndex = terms.findLastIndex(
    ({ tags, text }) => tags[0] === 'keyword' && text !== 'range',
  );
  const isStatus = ({ tags, text }, index) =>
    tags[0] === 'abnormalTier' &&
    !tags.includes('otherGroup') &&
    (index < keywordIndex || (/^(?:high|low)$/.test(text) && terms[index + 1]?.text === 'range'));
  const captionTerms = terms.filter((term, index) => !isStatus(term, index));
  const tags = collectTags(captionTerms);
  // A time beside a date, or before "Reference range", is the time of the collection.
  if (!tags.has('keyword') && !tokens.some(({ type }) => type === 'date')) {
    for (const token of tokens) tags.add(getTokenTag(token));
  }
  const sexes = ['female', 'male'].filter((sex) => tags.has(sex));
  const age = tokens.find(({ type }) => type === 'age');
  return {
    sex: sexes.length === 1 ? sexes[0] : null,
    cyclePhase: PHASES.find((phase) => tags.has(phase)) ?? null,
    ageMin: age?.ageMin ?? null,
    ageMax: age ? age.ageMax : tags.has('child') ? ADULT_AGE - 1 : null,
    tier: Object.entries(TIERS_BY_TAG).find(([tag]) => tags.has(tag))?.[1] ?? null,
    hasKeyword: tags.has('keyword'),
    captionTerms,
    tags,
  };
}

export const hasQualifier = (range) => QUALIFIER_KEYS.some((key) => range[key] !== null);

export const haveSameQualifiers = (first, second) =>
  QUALIFIER_KEYS.every((key) => first[key] === second[key]);

export const isMemberSpecific = (range) => hasQualifier({ ...range, tier: null });

/** Tests that `range` can be the reference range of an adult who is preparing for pregnancy. */
export const isForMembers = ({ cyclePhase, ageMax, tier }) =>
  tier !== 'abnormal' &&
  !NON_CYCLING_PHASES.includes(cyclePhase) &&
  (ageMax ?? Infinity) >= MAX_ADULT_START_AGE;

/** Returns the fields of `range` that a row's `printedRanges` hold. */
export const toPrintedRange = (range) =>
  Object.fromEntries(['low', 'high', ...QUALIFIER_KEYS].map((key) => [key, range[key]]));
