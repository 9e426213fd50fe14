// When and how each marker is collected. docs/planner.md explains these rules.
import { getMarker, isAboveLimit, isBelowLimit } from '../markers/index.js';

// The longest regular cycle, so that a test without urgency can join a cycle-timed visit.
export const FLEXIBLE_WINDOW_DAYS = 45;

// The delay after an out-of-range result, and the length of the window that then opens.
const AT_ONCE = { delayDays: 0, windowDays: 14 };
// Two weeks skip the rest of the window in which the sample was taken, but never the next one.
const NEXT_CYCLE = { delayDays: 14 };
const TWO_TO_FOUR_WEEKS = { delayDays: 14, windowDays: 14 };
const FOUR_TO_SIX_WEEKS = { delayDays: 28, windowDays: 14, overridesCycleTiming: true };
const FOUR_TO_EIGHT_WEEKS = { delayDays: 28, windowDays: 28 };
const TWO_TO_THREE_MONTHS = { delayMonths: 2, windowDays: 30 };
const THREE_MONTHS = { delayMonths: 3 };
const THREE_TO_SIX_MONTHS = { delayMonths: 3, windowDays: 90 };
export const ONE_YEAR = { delayMonths: 12, isHiddenUntilDue: true };

// Canonical units: IU/L and million/mL.
const VERY_HIGH_FSH = 25;
const VERY_LOW_SPERM_CONCENTRATION = 5;

const createRule = (kind, preparations, retest) => ({
  kind,
  preparations,
  getRetest: typeof retest === 'function' ? retest : () => retest,
});

const THYROID_RULE = createRule('any_day', ['when_well', 'biotin'], (result, { isTrying }) =>
  isTrying ? FOUR_TO_EIGHT_WEEKS : THREE_TO_SIX_MONTHS,
);
const FASTING_RULE = createRule('any_day', ['fasting'], THREE_MONTHS);
const DEFAULT_RULE = createRule('any_day', [], THREE_MONTHS);
const SEMEN_RULE = createRule('semen', ['abstinence', 'prompt_delivery'], (result) =>
  result.markerCode === 'SPERM_CONCENTRATION' && isBelowLimit(result, VERY_LOW_SPERM_CONCENTRATION)
    ? AT_ONCE
    : TWO_TO_THREE_MONTHS,
);
const OVARIAN_PANEL_RULE = createRule('early_cycle', ['hormone_panel'], (result) =>
  result.markerCode === 'FSH' && isAboveLimit(result, VERY_HIGH_FSH)
    ? FOUR_TO_SIX_WEEKS
    : NEXT_CYCLE,
);
const FEMALE_ANDROGEN_RULE = createRule('early_cycle', ['morning'], NEXT_CYCLE);
const MALE_ANDROGEN_RULE = createRule('any_day', ['fasting', 'early_morning'], TWO_TO_FOUR_WEEKS);
const MALE_HORMONE_RULE = createRule('any_day', [], FOUR_TO_EIGHT_WEEKS);

const COMMON_RULES = {
  PROLACTIN: createRule('any_day', ['rested'], TWO_TO_FOUR_WEEKS),
  TSH: THYROID_RULE,
  FREE_T4: THYROID_RULE,
  GLUCOSE_FASTING: FASTING_RULE,
  INSULIN_FASTING: FASTING_RULE,
  HOMOCYSTEINE: FASTING_RULE,
  FOLATE: FASTING_RULE,
  FERRITIN: createRule('any_day', ['when_well'], THREE_MONTHS),
  HS_CRP: createRule('any_day', ['when_well'], { delayDays: 14 }),
};

const RULES_BY_SEX = {
  female: {
    ...COMMON_RULES,
    FSH: OVARIAN_PANEL_RULE,
    LH: OVARIAN_PANEL_RULE,
    ESTRADIOL: OVARIAN_PANEL_RULE,
    PROGESTERONE: createRule('mid_luteal', [], NEXT_CYCLE),
    AMH: createRule('any_day', [], ONE_YEAR),
    TESTOSTERONE_TOTAL: FEMALE_ANDROGEN_RULE,
    SHBG: FEMALE_ANDROGEN_RULE,
  },
  male: {
    ...COMMON_RULES,
    FSH: MALE_HORMONE_RULE,
    LH: MALE_HORMONE_RULE,
    ESTRADIOL: MALE_HORMONE_RULE,
    TESTOSTERONE_TOTAL: MALE_ANDROGEN_RULE,
    SHBG: MALE_ANDROGEN_RULE,
  },
};

// Vitamin D is left out because guidelines advise against testing it routinely.
const FEMALE_CORE_CODES = ['FSH', 'LH', 'ESTRADIOL', 'PROGESTERONE', 'AMH', 'TSH', 'FERRITIN'];

export const isSemenMarker = (markerCode) => getMarker(markerCode)?.specimen === 'semen';

export function isCoreTest(markerCode, sexAtBirth) {
  return sexAtBirth === 'female'
    ? FEMALE_CORE_CODES.includes(markerCode)
    : isSemenMarker(markerCode);
}

export function getTestRule(markerCode, sexAtBirth) {
  if (isSemenMarker(markerCode)) return SEMEN_RULE;
  return RULES_BY_SEX[sexAtBirth][markerCode] ?? DEFAULT_RULE;
}
