const WORD_PATTERN = /[a-zœßβα]+|\d+/g;
const LIGATURE_PATTERN = /[œßβα]/g;
const LIGATURES = { œ: 'oe', ß: 'ss', β: 'beta', α: 'alpha' };
// OCR reads ó as 6.
const OCR_LOOKALIKES = ['il1', 'o06'];
const UNKNOWN_WORD_COST = 10;
// A shorter term must be a whole word: "el" is not found inside "cell".
const MIN_EMBEDDED_TERM_LENGTH = 3;
const NO_TAGS = [];

/** Splits a comma-separated vocabulary entry into its terms. */
export const splitTerms = (terms) => terms.split(',').map((term) => term.trim());

/** Builds a pattern that finds any of the comma-separated `terms` as whole words. */
export const createTermPattern = (terms) =>
  new RegExp(`(?<![a-z])(?:${splitTerms(terms).join('|').replaceAll(' ', '[ -]?')})(?![a-z])`);

/** Removes everything between words, and indexes the words by their offsets in `letters`. */
function compactText(foldedText) {
  const hasLigature = foldedText.search(LIGATURE_PATTERN) !== -1;
  const texts = [];
  const wordsByOffset = [];
  let offset = 0;
  for (let match; (match = WORD_PATTERN.exec(foldedText));) {
    const text = hasLigature
      ? match[0].replace(LIGATURE_PATTERN, (key) => LIGATURES[key])
      : match[0];
    texts.push(text);
    wordsByOffset[offset] = { text, tags: NO_TAGS, start: match.index };
    offset += text.length;
  }
  return { letters: texts.join(''), wordsByOffset };
}

const createNode = () => ({ children: new Map(), terms: [] });

function addChild(node, letter) {
  const child = createNode();
  for (const key of OCR_LOOKALIKES.find((letters) => letters.includes(letter)) ?? letter) {
    node.children.set(key.charCodeAt(0), child);
  }
  return child;
}

function buildTrie(termsByTags) {
  const root = createNode();
  for (const [tagList, terms] of Object.entries(termsByTags)) {
    const tags = tagList.split(' ');
    for (const text of splitTerms(terms.replaceAll(' ', ''))) {
      let node = root;
      for (const letter of text)
        node = node.children.get(letter.charCodeAt(0)) ?? addChild(node, letter);
      node.terms.push({ text, tags, start: null });
    }
  }
  return root;
}

function selectTerm(terms, { letters, wordsByOffset }, start, end) {
  const exactTerm = terms.find((term) => letters.startsWith(term.text, start));
  if (end - start < MIN_EMBEDDED_TERM_LENGTH) {
    return wordsByOffset[start] && (wordsByOffset[end] || end === letters.length) && exactTerm;
  }
  // A leading digit must be exact, or "Ihr" would match "1 hr".
  return exactTerm ?? (!/^\d\D/.test(terms[0].text) && terms[0]);
}

function addStep(steps, offset, term, termCost) {
  const end = offset + term.text.length;
  const cost = steps[offset].cost + termCost;
  if (!steps[end] || cost < steps[end].cost) steps[end] = { cost, term, offset };
}

/** Finds the cheapest path through `compact.letters`; `steps[n]` is the last step that ends at n. */
function findSteps(trie, compact) {
  const { letters, wordsByOffset } = compact;
  const steps = new Array(letters.length + 1);
  steps[0] = { cost: 0, term: null, offset: 0 };
  for (let offset = 0; offset < letters.length; offset++) {
    if (!steps[offset]) continue;
    let node = trie;
    for (let end = offset + 1; node && end <= letters.length; end++) {
      node = node.children.get(letters.charCodeAt(end - 1));
      const term = node?.terms.length > 0 && selectTerm(node.terms, compact, offset, end);
      if (term) addStep(steps, offset, term, 1);
    }
    if (wordsByOffset[offset]) addStep(steps, offset, wordsByOffset[offset], UNKNOWN_WORD_COST);
  }
  return steps;
}

/**
 * Compiles `{ 'tag otherTag': 'term, another term' }` to a function that splits folded text into
 * the fewest terms `{ text, tags, start }`. Spaces, punctuation and OCR look-alikes (I/l/1, O/0)
 * are ignored. A word that no terms cover has empty `tags`; `start` is null inside a word.
 */
export function createLexicon(termsByTags) {
  const trie = buildTrie(termsByTags);
  return function segmentText(foldedText) {
    if (foldedText === '') return [];
    const compact = compactText(foldedText);
    const steps = findSteps(trie, compact);
    const terms = [];
    for (let step = steps.at(-1); step.term; step = steps[step.offset]) {
      const { text, tags } = step.term;
      terms.push({ text, tags, start: compact.wordsByOffset[step.offset]?.start ?? null });
    }
    return terms.reverse();
  };
}

export function collectTags(terms) {
  const tags = new Set();
  for (const term of terms) for (const tag of term.tags) tags.add(tag);
  return tags;
}

export const listUnknownTerms = (terms) => terms.filter((term) => term.tags.length === 0);
