import { getQuantile } from '../statistics.js';

// Gaps are fractions of the cap height.
const CERTAIN_SPACE_GAP = 0.9;
const MIN_SPACE_EXCESS = 0.23;
const MIN_RECOGNIZED_SPACE_EXCESS = 0.1;
const MAX_LETTER_GAP = 0.4;
const MAX_PUNCTUATION_GAP = 0.6;
// A tabular "1" is much narrower than its cell.
const DIGIT_ONE_BEARINGS = { left: 0.12, right: 0.2 };

/** Returns the extra gap that the shapes of two adjacent characters leave between them. */
export const getBearings = (previous, next) =>
  (previous.text === '1' ? DIGIT_ONE_BEARINGS.right : 0) +
  (next.text === '1' ? DIGIT_ONE_BEARINGS.left : 0);

/** Returns the widest blank interval whose centre lies between two columns. */
function findWidestGap(runs, start, end) {
  let widest = { left: (start + end) / 2, right: (start + end) / 2 };
  for (let index = 1; index < runs.length && runs[index - 1].right < end; index++) {
    const [left, right] = [runs[index - 1].right, runs[index].left];
    const center = (left + right) / 2;
    const isWider = right - left > widest.right - widest.left;
    if (center >= start && center < end && isWider) widest = { left, right };
  }
  return widest;
}

function isWordBoundary({ previous, next, gapSize }, precedingGapSize, letterGap) {
  if (gapSize > CERTAIN_SPACE_GAP) return true;
  // Monospaced punctuation has blank space on both sides.
  if (/[.,:;)\]]/.test(next.text) || /[([]/.test(previous.text)) return false;
  const expectedGap =
    Math.max(
      letterGap,
      /[.,:;]/.test(previous.text) ? Math.min(precedingGapSize, MAX_PUNCTUATION_GAP) : 0,
    ) + getBearings(previous, next);
  return (
    gapSize - expectedGap > (next.followsSpace ? MIN_RECOGNIZED_SPACE_EXCESS : MIN_SPACE_EXCESS)
  );
}

/**
 * Groups recognised characters into words `{ characters, runs, left, right }`, in strip columns.
 * The recogniser omits most spaces, so the gaps in the ink decide.
 */
export function splitWords(characters, { runs, capHeight }) {
  const boundaries = characters.slice(1).map((next, index) => {
    const previous = characters[index];
    const gap = findWidestGap(runs, previous.column, next.column);
    return { previous, next, gap, gapSize: (gap.right - gap.left) / capHeight };
  });
  const letterGap = Math.min(
    MAX_LETTER_GAP,
    getQuantile(
      boundaries.map(({ gapSize }) => gapSize),
      0.45,
    ),
  );

  const words = [{ characters: characters.slice(0, 1), left: runs[0].left }];
  boundaries.forEach((boundary, index) => {
    if (isWordBoundary(boundary, boundaries[index - 1]?.gapSize ?? 0, letterGap)) {
      words.at(-1).right = boundary.gap.left;
      words.push({ characters: [], left: boundary.gap.right });
    }
    words.at(-1).characters.push(boundary.next);
  });
  words.at(-1).right = runs.at(-1).right;
  return words.map((word) => ({
    ...word,
    runs: runs.filter(({ left }) => left >= word.left && left < word.right),
  }));
}
