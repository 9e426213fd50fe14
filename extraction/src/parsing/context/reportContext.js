import { createTermPattern } from '../lexicon.js';
import { SECTION_PATTERNS } from '../structure/sections.js';
import { FASTING_TERMS } from '../vocabulary/reportTerms.js';
import { COMMENTARY_TERMS } from '../vocabulary/sentenceTerms.js';
import { readCyclePhase } from './cyclePhase.js';

const FASTING = createTermPattern(FASTING_TERMS).source;
const FASTING_FIELD = `${FASTING}(?: status)?[ ?:-]{1,6}`;
const FASTING_PATTERN = new RegExp(FASTING);
const UNKNOWN_FASTING_PATTERN = new RegExp(
  `${FASTING_FIELD}(?:u|unknown|not (?:stated|given|known|provided))\\b`,
);
const NON_FASTING_PATTERN = new RegExp(
  `\\b(?:non|not|nicht|no|sin|pas)[ -]?(?:en )?${FASTING.replace('(?<![a-z])', '')}|${FASTING_FIELD}(?:no?|nein|non|random)(?![a-z/.])`,
);
const COMMENTARY_PATTERN = createTermPattern(COMMENTARY_TERMS);

const SEX_FIELD = String.raw`(?:\b(?:sex[eo]?|gender|geschlecht)[ :]{1,5}(?:\d{1,2} ?[a-z]{0,5} ?/ ?)?|\d ?(?:y|yrs?|years?) ?/ ?)`;
const MALE_PATTERN = new RegExp(`${SEX_FIELD}(?:m|male|mannlich|masculino?|homme|hombre)\\b`);
const FEMALE_PATTERN = new RegExp(
  `${SEX_FIELD}(?:[fw]|female|weiblich|fem[ie]nino?|femme|mujer)\\b`,
);

const SEMEN_TEST_PATTERN =
  /sperm|semen|motil|mo[bv]ili[td]|beweglich|kruger|normal forms|formes typiques/;

/** Returns 'fasting', 'fed' or 'unknown' as `text` states it, or null when it does not mention it. */
export function readFastingState(text) {
  if (NON_FASTING_PATTERN.test(text)) return 'fed';
  if (UNKNOWN_FASTING_PATTERN.test(text)) return 'unknown';
  return FASTING_PATTERN.test(text) ? 'fasting' : null;
}

function readSex(text) {
  const isMale = MALE_PATTERN.test(text);
  if (isMale === FEMALE_PATTERN.test(text)) return null;
  return isMale ? 'male' : 'female';
}

/** Reads what a report says about the member and the specimen, outside its commentary and ranges. */
export function readReportContext(lines) {
  const isGeneral = (cell) => cell.isProse && COMMENTARY_PATTERN.test(cell.foldedText);
  const statements = lines
    .filter((line) => !line.cells.some(isGeneral))
    .filter((line) => !line.tokens.some((token) => token.type === 'range' || token.comparator))
    .map((line) => line.text)
    .join('\n');
  return {
    sex: readSex(statements),
    fastingState: readFastingState(statements),
    cyclePhase: readCyclePhase(statements),
    hasSemenAnalysis: lines.some(
      ({ text }) => SECTION_PATTERNS.semen.test(text) || SEMEN_TEST_PATTERN.test(text),
    ),
  };
}
