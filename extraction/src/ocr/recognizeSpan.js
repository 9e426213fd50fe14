import { sampleColumns } from '../image/sampleColumns.js';
import { clampValue } from '../statistics.js';

const FRAME_WIDTH = 8;
const MIN_WIDTH = 16;
const MAX_WIDTH = 2800;
// Pixels around the ink that hold its blurred edge.
const FRINGE = { side: 3, top: 2, bottom: 4 };

/**
 * How text is presented to the recogniser, in pixels: the input's `height`, the height of a
 * capital, the `capWidth` that the same distance spans horizontally, and the margins.
 */
export const FAST_PROFILE = { height: 32, capHeight: 20, capWidth: 24, top: 5, padding: 6 };
export const CAREFUL_PROFILE = { height: 48, capHeight: 28, capWidth: 29, top: 9, padding: 14 };
/** Replaces a failed fast reading. It differs from the careful one, which then checks it. */
export const FALLBACK_PROFILE = { ...CAREFUL_PROFILE, capHeight: 25, capWidth: 27, top: 11 };
/** The recogniser emits one character per frame, too few for the "tilit" of "motility". */
export const NARROW_LETTER_PROFILE = { ...CAREFUL_PROFILE, capWidth: 38 };
/** The recogniser takes some lone characters for ideographs, but not between copies of them. */
export const LONE_CHARACTER_PROFILE = { ...CAREFUL_PROFILE, padding: 5, copyCount: 3 };

/** Samples the span with its margins, from which rules and neighbouring text are erased. */
function sampleSpan({ strip, ink }, mapFraction, width, profile) {
  const scaleY = profile.capHeight / ink.capHeight;
  const top = ink.top - profile.top / scaleY;
  const bottom = top + profile.height / scaleY;
  const input = sampleColumns(strip, {
    width,
    height: profile.height,
    getColumn(fraction) {
      const x = mapFraction(fraction);
      return { top: { x, y: top }, bottom: { x, y: bottom } };
    },
  });

  const { data } = input;
  const margin = profile.padding - FRINGE.side;
  data.fill(255, 0, (profile.top - FRINGE.top) * width);
  data.fill(255, Math.ceil((ink.bottom + FRINGE.bottom - top) * scaleY) * width);
  for (let start = 0; start < data.length; start += width) {
    data.fill(255, start, start + margin).fill(255, start + width - margin, start + width);
  }
  return input;
}

function repeatImage({ data, width, height }, copyCount) {
  const repeated = new Uint8ClampedArray(data.length * copyCount);
  for (let index = 0; index < height * copyCount; index++) {
    const start = Math.floor(index / copyCount) * width;
    repeated.set(data.subarray(start, start + width), index * width);
  }
  return { data: repeated, width: width * copyCount, height };
}

/** Recognises the columns `left` to `right` of a line. Each character gains its strip `column`. */
export async function recognizeSpan(sample, { left, right }, profile, engine) {
  const { capWidth, padding, copyCount = 1 } = profile;
  const scaleX = capWidth / sample.ink.capHeight;
  const naturalWidth = (right - left) * scaleX + 2 * padding;
  const width = clampValue(
    Math.round(naturalWidth / FRAME_WIDTH) * FRAME_WIDTH,
    MIN_WIDTH,
    MAX_WIDTH,
  );
  const mapFraction = (fraction) => left + (fraction * naturalWidth - padding) / scaleX;

  const input = sampleSpan(sample, mapFraction, width, profile);
  const characters = await engine.recognizeLine(repeatImage(input, copyCount));
  return characters.flatMap(({ text, confidence, position }, index) => {
    const fraction = position * copyCount - Math.floor(copyCount / 2);
    if (text === ' ' || fraction < 0 || fraction >= 1) return [];
    const followsSpace = characters[index - 1]?.text === ' ';
    return { text, confidence, column: mapFraction(fraction), followsSpace };
  });
}
