import { isLeftAligned } from '../../layout/geometry.js';
import { collectTags } from '../lexicon.js';
import {
  isBracketed,
  isDate,
  isNumeric,
  isPlainNumber,
  isUnit,
  joinWords,
} from '../tokens/token.js';
import { getRole } from './headers.js';
import { segmentHeader } from './labels.js';

const MAX_CAPTION_TOKENS = 6;
const CAPTION_ROLES = ['result', 'range', 'change'];
export const STATUS_PATTERN = /(?:in|of|within|outside|above|below)(?: normal| reference)? ?range$/;
const NORMAL_PATTERN = /\bnormale?s?\b(?! (?:range|val))/;

/** A narrow column wraps "Deficiency: <20" after its colon. */
function findWrappedCaption(token, lineAbove) {
  if (token.previous || isPlainNumber(token)) return undefined;
  return lineAbove?.cells.find(
    (cell) =>
      cell.label?.kind === 'caption' && /^\D+:$/.test(cell.text) && isLeftAligned(cell, token),
  )?.tokens;
}

/** Sets `captionTokens` on each numeric token: the text between it and the number before it. */
export function attachCaptions(tokens, lineAbove) {
  let captionTokens = [];
  for (const token of tokens) {
    if (isNumeric(token))
      token.captionTokens = findWrappedCaption(token, lineAbove) ?? captionTokens;
    if (isNumeric(token) || (isUnit(token) && !isBracketed(token))) captionTokens = [];
    else captionTokens.push(token);
  }
}

/** Sets `role` from a caption such as "Result:". "Previous:" also overrides the token's column. */
export function applyCaptionRole(token) {
  const caption = joinWords(token.captionTokens.slice(-MAX_CAPTION_TOKENS));
  const title = caption.replace(STATUS_PATTERN, '').replace(NORMAL_PATTERN, '');
  const role = getRole(collectTags(segmentHeader(title)));
  // "Low: 20" is a limit, but "Low 20" may be a flag and its value.
  const isField = token.previous?.text === ':' || /limit|min|max/.test(caption);
  const isLimit = isField && (role === 'low' || role === 'high');
  if (role === 'previous') token.role = role;
  else if (isLimit || CAPTION_ROLES.includes(role)) token.role ??= role;
}

/** After the result, a number with a date of its own is an earlier one: "1,98 (12/03/2025)". */
export function markDatedValues(tokens) {
  const dates = tokens.filter(isDate);
  const [first, ...others] = tokens.filter(isNumeric);
  if (dates.length !== 1 || dates[0].isCollectionDate || dates[0].left < first?.left) return;
  for (const token of others.filter(isPlainNumber)) {
    const neighbors = [token.next, token.next?.next, ...token.captionTokens];
    if (neighbors.includes(dates[0])) token.role ??= 'previous';
  }
}
