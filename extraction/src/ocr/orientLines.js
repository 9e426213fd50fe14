import { sumValues } from '../statistics.js';
import { probeLine } from './readLine.js';
import { createRotation, reverseTextLine } from './textLines.js';

// More lines are probed only when the first few are not decisive.
const PROBE_COUNTS = [2, 10];
const PROBE_ASPECT_RATIO = 5;
const DECISIVE_RATIO = 3;
const DECISIVE_SCORE = 12;

/** Counts the certain characters in `probeCount` short lines. */
async function scoreOrientation({ image, angle, lines }, probeCount, engine) {
  const getDistance = (line) =>
    Math.abs(Math.log((line.right - line.left) / line.height / PROBE_ASPECT_RATIO));
  const probes = lines
    .toSorted((first, second) => getDistance(first) - getDistance(second))
    .slice(0, probeCount);
  const geometry = { mapFrameToImage: createRotation(angle), getRowOffset: () => 0 };
  return sumValues(
    await Promise.all(probes.map((line) => probeLine(line, { image, geometry, engine }))),
  );
}

/** Returns `detection`, or its rotation by half a turn when the text reads better that way up. */
export async function orientLines(detection, engine) {
  const reversed = {
    ...detection,
    angle: detection.angle + Math.PI,
    lines: detection.lines.map(reverseTextLine),
  };
  let scores;
  for (const probeCount of PROBE_COUNTS) {
    scores = await Promise.all(
      [detection, reversed].map((candidate) => scoreOrientation(candidate, probeCount, engine)),
    );
    if (Math.max(...scores) >= Math.max(DECISIVE_SCORE, DECISIVE_RATIO * Math.min(...scores)))
      break;
  }
  return scores[1] > scores[0] ? reversed : detection;
}
