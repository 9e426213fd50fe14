import { splitTerms } from '../lexicon.js';
import { createLabel } from '../structure/labels.js';
import { getPrintedText, joinTokens } from '../tokens/token.js';
import { CONNECTING_TERMS } from '../vocabulary/sentenceTerms.js';
import { hasAnalyte, matchName, segmentName } from '../names/matchName.js';

const LINK_WORDS = new Set(splitTerms(`${CONNECTING_TERMS}, high, low, your, range, normalrange`));

const isNameTerm = (term) =>
  term?.tags.length > 0 &&
  !/^(?:neutral|normal|grade.|d2|d3)$/.test(term.tags[0]) &&
  !/^(?:no|not|last|after|nach|us)$/.test(term.text);

// After a name, a method or specimen is part of it too: "testosterone, total, LC/MS".
const isSuffixTerm = (term) =>
  isNameTerm(term) || (/^(?:neutral|d2|d3)$/.test(term?.tags[0]) && !LINK_WORDS.has(term.text));

function isMisspeltMarker({ text, tags }) {
  const rule = tags.length === 0 && text.length > 6 && matchName(text).rule;
  return Boolean(rule) && !rule.condition;
}

const isSpecimenTerm = (term) => /^(?:serum|plasma|blood)$/.test(term.text);

/**
 * Finds the last test that `tokens` of a sentence name, with its qualifiers. Returns its `name`,
 * the `lead` text before it and the `link` text after it, or null.
 */
export function findMention(tokens) {
  const text = joinTokens(tokens);
  const terms = segmentName(text);
  const analyteIndex = terms.findLastIndex((term) => hasAnalyte(term) || isMisspeltMarker(term));
  if (analyteIndex === -1) return null;

  // A term whose `start` is null begins inside a word.
  const extendsLeft = (index) =>
    terms[index].start === null ||
    ((isNameTerm(terms[index - 1]) || isSpecimenTerm(terms[index - 1])) &&
      !/[,;:]/.test(text.slice(terms[index - 1].start ?? 0, terms[index].start)));
  let [first, last] = [analyteIndex, analyteIndex];
  while (first > 0 && extendsLeft(first)) first -= 1;
  const extendsRight = (index) =>
    terms[index + 1]?.start === null ||
    isSuffixTerm(terms[index + 1]) ||
    (/^(?:after|nach|\d{1,3})$/.test(terms[index + 1]?.text) &&
      terms.slice(index + 2, index + 4).some(isNameTerm)) ||
    (/^(?:in|im|en|de|a)$/.test(terms[index + 1]?.text) && isNameTerm(terms[index + 2]));
  while (extendsRight(last)) last += 1;

  const start = terms[first].start;
  const nameText = text.slice(start, terms[last + 1]?.start).replace(/[ ,;:(=-]{1,6}$/, '');
  const end = start + nameText.length;
  return {
    name: createLabel(joinTokens(tokens, getPrintedText).slice(start, end), nameText, {}),
    lead: text.slice(0, start),
    link: text.slice(end).trim(),
  };
}
