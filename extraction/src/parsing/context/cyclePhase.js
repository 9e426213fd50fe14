import { getMarker } from '@seedleaf/domain';

// Later cycle days give no phase, since that depends on the length of the member's cycle.
const LAST_EARLY_FOLLICULAR_DAY = 5;

// A cumulative report lists one day in each column. "Cycle day 2-5" is advice, not a day.
const DAYS = String.raw`(\d{1,2}\b(?! ?(?:-|to|a|bis) ?\d)(?:  \d{1,2}(?=  |$)){0,20})`;
const CYCLE_DAY_PATTERN = new RegExp(
  [
    `(?:cycle ?day|day of cycle|zyklustag|jour du cycle|dia del ciclo)[ :]{0,4}${DAYS}`,
    String.raw`\b(?:day|dia) (\d{1,2}) (?:of (?:her |your |the )?cycle|del ciclo)`,
    String.raw`(?<![\d-])(\d{1,2})(?:e|eme|\.) (?:jour du cycle|zyklustag|zt\b)`,
  ].join('|'),
  'g',
);
const INSTRUCTION_PATTERN =
  /\b(?:please|repeat|retest|next|best|should|recommended|ideally|bitte|kontrolle|empfohlen|refaire|controler|repetir|recomienda)\b/;
// "Day 1 of cycle: 03/02/2026" dates the period, not the specimen.
const PERIOD_DATE_PATTERN = /day 1[ a-z]{0,14}: {0,2}\d{1,2}[./ -]/;
const DAY_PATTERN = /\b(?:day|jour|tag|dia|cd|[dj](?=\d)) ?(\d{1,2})/g;
// "Day 5 post ovulation" is not counted from the start of the cycle.
const RELATIVE_DAY_PATTERN = /\d (?:post|after|nach|apres|tras)\b/;
const LUTEAL_PATTERNS = Object.entries({ mid_luteal: /mid.?luteal/, luteal: /luteal|lutea\b/ });

const listDays = (text, pattern) =>
  [...text.matchAll(pattern)].flatMap((match) =>
    match.slice(1).find(Boolean).split('  ').map(Number),
  );
const isEarlyDay = (day) => day >= 1 && day <= LAST_EARLY_FOLLICULAR_DAY;
const getPhase = (days) => (days.length > 0 && days.every(isEarlyDay) ? 'early_follicular' : null);

/** Returns the phase on which every cycle day that the lines of `text` state agrees, or null. */
export function readCyclePhase(text) {
  const lines = text
    .split('\n')
    .filter((line) => !INSTRUCTION_PATTERN.test(line) && !PERIOD_DATE_PATTERN.test(line));
  return getPhase(lines.flatMap((line) => listDays(line, CYCLE_DAY_PATTERN)));
}

/** Returns the phase that the name or sentence of a reading states, or else the report's. */
export function readStatedPhase(markerCode, reading, context) {
  if (!getMarker(markerCode)?.isPhaseDependent) return null;
  const { name, nearbyText, trailingText = '', isSentence } = reading;
  const text = isSentence ? `${nearbyText} ${name.text}` : name.text;
  const lutealPhase = LUTEAL_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0];
  if (lutealPhase) return lutealPhase;
  // The words after a value may be about the next test, so they can only rule a phase out.
  const isContradicted =
    RELATIVE_DAY_PATTERN.test(text) ||
    /lutea/.test(trailingText) ||
    !listDays(trailingText, DAY_PATTERN).every(isEarlyDay);
  if (isContradicted) return null;
  const days = listDays(text, DAY_PATTERN);
  return days.length > 0 ? getPhase(days) : context.cyclePhase;
}
