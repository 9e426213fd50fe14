import { getHorizontalGap } from '../../layout/geometry.js';
import { listUnknownTerms } from '../lexicon.js';
import { isNumeric, isUnit, joinWords } from '../tokens/token.js';
import { isDuration } from '../tokens/units.js';
import {
  ADULT_AGE,
  hasQualifier,
  isForMembers,
  isMemberSpecific,
  readQualifiers,
} from './rangeQualifiers.js';

const RANGE_WORD_PATTERN = /range|referen|interval/;

export const NO_HEADING = { ...readQualifiers([]), titles: [] };

const readTitle = (tokens) => readQualifiers(tokens.filter(({ text }) => text.length > 1));

/** A sentence such as "In pregnancy the reference range is lower" may introduce a range as well. */
function readExclusion({ cells }) {
  const cell = cells.find(
    ({ isProse, foldedText }) => isProse && RANGE_WORD_PATTERN.test(foldedText),
  );
  if (!cell) return null;
  const { cyclePhase, ageMax, tags } = readTitle(cell.tokens);
  const exclusion = { cyclePhase, ageMax, tier: tags.has('otherGroup') ? 'abnormal' : null };
  return isForMembers(exclusion) ? null : exclusion;
}

/** Returns the heading in force after `entry`, a line with no range, such as "Female:" or "Children". */
export function readHeading(entry, heading) {
  const own = readTitle(entry.tokens);
  const exclusion = readExclusion(entry.line);
  if (exclusion) return { ...NO_HEADING, ...exclusion };
  const isTitle = !entry.tokens.some(isNumeric) && entry.name?.kind !== 'analyte';
  const isKnown =
    listUnknownTerms(own.captionTerms).length === 0 ||
    RANGE_WORD_PATTERN.test(joinWords(entry.tokens));
  const group = {
    sex: own.sex,
    cyclePhase: own.cyclePhase,
    ageMin: isKnown ? own.ageMin : null,
    ageMax: isKnown ? own.ageMax : null,
    tier: isTitle && own.tags.has('otherGroup') ? own.tier : null,
  };
  const titles = (isTitle && isKnown ? entry.line.cells : [])
    .filter((cell) => !cell.isProse)
    .map((cell) => ({
      cell,
      sex: readTitle(cell.tokens).sex,
      unit: cell.tokens.find((token) => isUnit(token) && !isDuration(token)),
    }));
  const isHeading =
    hasQualifier(group) ||
    own.hasKeyword ||
    own.tags.has('adult') ||
    titles.filter(({ sex, unit }) => sex || unit).length > 1;
  if (!isHeading) return heading;
  // "Male" directly under "Children" narrows that heading.
  const outer = heading.isUnused && !own.tags.has('adult') ? heading : NO_HEADING;
  return {
    ...outer,
    ...Object.fromEntries(Object.entries(group).filter(([, qualifier]) => qualifier !== null)),
    cyclePhase: own.cyclePhase,
    hasKeyword: own.hasKeyword || outer.hasKeyword,
    titles: [...titles, ...outer.titles],
    isUnused: true,
    mayBeDescription: !isKnown && !entry.line.text.endsWith(':'),
  };
}

/** Returns `field` of the nearest of the `titles` that have it: "Male   Female" titles two columns. */
function getNearestTitleField(titles, field, token) {
  const getDistance = ({ cell }) => getHorizontalGap(cell, token);
  return titles
    .filter((title) => title[field])
    .sort((a, b) => getDistance(a) - getDistance(b))[0]?.[field];
}

const startsGroup = ({ tags, sex }, heading) =>
  tags.has('adult') || (sex !== null && !heading.isUnused);

function inheritQualifiers(range, heading) {
  const isAdult = range.tags.has('adult');
  const cyclePhase = range.cyclePhase ?? (startsGroup(range, heading) ? null : heading.cyclePhase);
  const hasOwnAge = isAdult || isMemberSpecific({ ...range, sex: null });
  const { ageMin, ageMax } = hasOwnAge ? range : heading;
  // "Adults" after the ranges of boys and girls is for both sexes.
  const endsChildren = isAdult && heading.ageMax !== null;
  const headingSex =
    (endsChildren ? null : heading.sex) ?? getNearestTitleField(heading.titles, 'sex', range.token);
  const qualified = {
    ...range,
    sex: range.sex ?? (cyclePhase ? 'female' : (headingSex ?? null)),
    cyclePhase,
    ageMin,
    ageMax,
    tier: range.tier ?? (range.cyclePhase ? null : heading.tier),
    unit: range.unit ?? getNearestTitleField(heading.titles, 'unit', range.token),
    hasKeyword: range.hasKeyword || heading.hasKeyword,
  };
  if (isAdult && !hasQualifier(qualified)) qualified.ageMin = ADULT_AGE;
  return { ...qualified, isQualified: hasQualifier(qualified) };
}

const getHeadingAfter = (range, heading) => ({
  ...heading,
  ...(startsGroup(range, heading) && { cyclePhase: null }),
  ...(range.tags.has('adult') && { ageMin: null, ageMax: null }),
  sex: range.sex ?? heading.sex,
  isUnused: false,
});

/** Completes the `ranges` of one line from `heading`. Returns them and the heading of the next line. */
export function applyHeading(ranges, heading) {
  const qualifiedRanges = [];
  // "Triggers ovulation" above "Range 2-12" describes the test.
  let currentHeading = heading.mayBeDescription && ranges[0]?.hasKeyword ? NO_HEADING : heading;
  for (const range of ranges) {
    // The caption that begins a row applies to each of its columns.
    const rowRange = range.captionTerms.length === 0 ? qualifiedRanges.at(-1) : undefined;
    const { cyclePhase, ageMin, ageMax, tier } = rowRange ?? currentHeading;
    qualifiedRanges.push(
      inheritQualifiers(range, { ...currentHeading, cyclePhase, ageMin, ageMax, tier }),
    );
    currentHeading = getHeadingAfter(range, currentHeading);
  }
  return [qualifiedRanges, currentHeading];
}
