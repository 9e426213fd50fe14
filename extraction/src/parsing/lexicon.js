const WORD_PATTERN = /[a-zœßβα]+|\d+/g;
const LIGATURES = { œ: 'oe', ß: 'ss', β: 'beta', α: 'alpha' };
const OCR_LOOKALIKES = { i: 'l', 1: 'l', 0: 'o' };
const UNKNOWN_WORD_COST = 10;
// A shorter term must be a whole word: "el" is not found inside "cell".
const MIN_EMBEDDED_TERM_LENGTH = 3;

/** Splits a comma-separated vocabulary entry into its terms. */
export const splitTerms = (terms) => terms.split(',').map((term) => term.trim());

/** Builds a pattern that finds any of the comma-separated `terms` as whole words. */
export const createTermPattern = (terms) =>
  new RegExp(`(?<![a-z])(?:${splitTerms(terms).join('|').replaceAll(' ', '[ -]?')})(?![a-z])`);

/** Removes everything between words. `wordsByStart` and `wordsByEnd` keep their boundaries. */
function compactText(foldedText) {
  const [wordsByStart, wordsByEnd] = [new Map(), new Map()];
  let letters = '';
  for (const match of foldedText.matchAll(WORD_PATTERN)) {
    const text = match[0].replace(/[œßβα]/g, (ligature) => LIGATURES[ligature]);
    const word = { text, start: match.index, end: match.index + match[0].length };
    wordsByStart.set(letters.length, word);
    letters += text;
    wordsByEnd.set(letters.length, word);
  }
  return { letters, wordsByStart, wordsByEnd };
}

function buildTrie(termsByTags) {
  const createNode = () => ({ children: new Map(), terms: [] });
  const root = createNode();
  for (const [tags, terms] of Object.entries(termsByTags)) {
    for (const term of splitTerms(terms)) {
      const text = term.replaceAll(' ', '');
      let node = root;
      for (const letter of text) {
        const key = OCR_LOOKALIKES[letter] ?? letter;
        if (!node.children.has(key)) node.children.set(key, createNode());
        node = node.children.get(key);
      }
      node.terms.push({ text, tags: tags.split(' ') });
    }
  }
  return root;
}

function findTerms(trie, { letters, wordsByStart, wordsByEnd }, start) {
  const terms = [];
  let node = trie;
  for (let end = start + 1; end <= letters.length; end++) {
    node = node.children.get(OCR_LOOKALIKES[letters[end - 1]] ?? letters[end - 1]);
    if (!node) break;
    if (node.terms.length === 0) continue;
    const exactTerm = node.terms.find((term) => letters.startsWith(term.text, start));
    if (end - start < MIN_EMBEDDED_TERM_LENGTH) {
      if (exactTerm && wordsByStart.has(start) && wordsByEnd.has(end)) terms.push(exactTerm);
    } else if (exactTerm || !/^\d\D/.test(node.terms[0].text)) {
      // The test keeps "Ihr" from matching "1 hr".
      terms.push(exactTerm ?? node.terms[0]);
    }
  }
  return terms;
}

/**
 * Compiles `{ 'tag otherTag': 'term, another term' }` to a function that splits folded text into
 * the fewest terms `{ text, tags, start }`. Spaces, punctuation and OCR look-alikes (I/l/1, O/0)
 * are ignored. A word that no terms cover is returned with empty `tags`.
 */
export function createLexicon(termsByTags) {
  const trie = buildTrie(termsByTags);
  return function segmentText(foldedText) {
    const compact = compactText(foldedText);
    const steps = [{ cost: 0 }];
    const addStep = (index, term, termCost) => {
      const [end, cost] = [index + term.text.length, steps[index].cost + termCost];
      if (!steps[end] || cost < steps[end].cost) steps[end] = { cost, term, index };
    };
    for (let index = 0; index < compact.letters.length; index++) {
      if (!steps[index]) continue;
      for (const term of findTerms(trie, compact, index)) addStep(index, term, 1);
      const word = compact.wordsByStart.get(index);
      if (word) addStep(index, { text: word.text, tags: [] }, UNKNOWN_WORD_COST);
    }
    const terms = [];
    for (let step = steps[compact.letters.length]; step.term; step = steps[step.index]) {
      const { text, tags } = step.term;
      terms.push({ text, tags, start: compact.wordsByStart.get(step.index)?.start ?? null });
    }
    return terms.reverse();
  };
}

export const collectTags = (terms) => new Set(terms.flatMap((term) => term.tags));

export const listUnknownTerms = (terms) => terms.filter((term) => term.tags.length === 0);
