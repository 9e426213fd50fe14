// Fractions of the cap height.
const MAX_DOT_HEIGHT = 0.36;
const MIN_LEADER_WIDTH = 2.5;

/**
 * Splits a line's ink `runs` into phrases, without its dot leaders and rules. The recogniser would
 * spread the letters of the word before a leader along it.
 */
export function splitAtLeaders({ runs, capHeight }) {
  const phrases = [[]];
  let dots = [];
  for (const run of [...runs, null]) {
    if (run && run.bottom - run.top < MAX_DOT_HEIGHT * capHeight) {
      dots.push(run);
      continue;
    }
    if (dots.at(-1)?.right - dots[0]?.left > MIN_LEADER_WIDTH * capHeight) phrases.push([]);
    else phrases.at(-1).push(...dots);
    if (run) phrases.at(-1).push(run);
    dots = [];
  }
  return phrases.filter((phrase) => phrase.length > 0);
}
