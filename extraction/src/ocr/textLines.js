/**
 * A text line is `{ left, right, height, knots }` in the page frame, where text runs along x.
 * `knots` are points on its centre line, from left to right.
 */
import { getMedian, sumValues } from '../statistics.js';

// The detector marks a shrunken core, which expands by area x ratio / perimeter.
const UNCLIP_RATIO = 1.5;
const KNOT_SPACING = 8;
const MIN_VERTICAL_RATIO = 1.8;
const MAX_JOIN_OFFSET = 0.3;
const MAX_JOIN_HEIGHT_RATIO = 1.4;

function getCentroid(points) {
  const centroid = { x: 0, y: 0 };
  for (const { x, y } of points) {
    centroid.x += x / points.length;
    centroid.y += y / points.length;
  }
  return centroid;
}

export function createRotation(angle) {
  const [cosine, sine] = [Math.cos(angle), Math.sin(angle)];
  return ({ x, y }) => ({ x: x * cosine - y * sine, y: x * sine + y * cosine });
}

/** Returns the direction of the regions' long axes in radians, within a quarter turn of zero. */
export function measureTextAngle(regions) {
  const moments = regions.map(({ points }) => {
    const centroid = getCentroid(points);
    const moment = { cosine: 0, sine: 0 };
    for (const point of points) {
      const [x, y] = [point.x - centroid.x, point.y - centroid.y];
      moment.cosine += (x * x - y * y) / points.length;
      moment.sine += (2 * x * y) / points.length;
    }
    // Weighted by length, not by its square, so that one long margin note cannot outvote a table.
    const length = Math.sqrt(Math.hypot(moment.cosine, moment.sine)) || 1;
    return { cosine: moment.cosine / length, sine: moment.sine / length };
  });
  const sumMoments = (key) => sumValues(moments.map((moment) => moment[key]));
  return Math.atan2(sumMoments('sine'), sumMoments('cosine')) / 2;
}

/** Converts a detected region to a text line in the frame whose x axis points along `angle`. */
export function createTextLine(region, angle) {
  const points = region.points.map(createRotation(-angle));
  const pixelSize = Math.sqrt(region.area / points.length);
  const left = points.reduce((minimum, { x }) => Math.min(minimum, x), Infinity) - pixelSize / 2;
  const right = points.reduce((maximum, { x }) => Math.max(maximum, x), -Infinity) + pixelSize / 2;
  const length = right - left;
  const thickness = region.area / length;

  const sliceCount = Math.max(1, Math.round(length / thickness / KNOT_SPACING));
  const slices = Array.from({ length: sliceCount }, () => []);
  for (const point of points)
    slices[Math.floor(((point.x - left) / length) * sliceCount)].push(point);

  const margin = (region.area * UNCLIP_RATIO) / (2 * (length + thickness));
  return {
    left: left - margin,
    right: right + margin,
    height: thickness + 2 * margin,
    knots: slices.filter((slice) => slice.length > 0).map(getCentroid),
  };
}

const continuesLine = (line, next) =>
  next.left < line.right &&
  next.knots[0].x > line.knots.at(-1).x &&
  Math.abs(next.knots[0].y - line.knots.at(-1).y) <
    MAX_JOIN_OFFSET * Math.min(line.height, next.height) &&
  Math.max(line.height / next.height, next.height / line.height) < MAX_JOIN_HEIGHT_RATIO;

/** Joins the overlapping fragments of a line, which would each read the characters they share. */
export function joinFragments(fragments) {
  const lines = [];
  for (const next of fragments.toSorted((first, second) => first.left - second.left)) {
    const line = lines.find((candidate) => continuesLine(candidate, next));
    if (line) {
      line.right = Math.max(line.right, next.right);
      line.height = Math.max(line.height, next.height);
      line.knots = [...line.knots, ...next.knots];
    } else {
      lines.push({ ...next });
    }
  }
  return lines;
}

/** Returns `line` in the frame that is rotated by half a turn. */
export const reverseTextLine = (line) => ({
  left: -line.right,
  right: -line.left,
  height: line.height,
  knots: line.knots.map(({ x, y }) => ({ x: -x, y: -y })).reverse(),
});

export const isVertical = ({ left, right, height }) => height > MIN_VERTICAL_RATIO * (right - left);

export const getMedianHeight = (lines) => getMedian(lines.map((line) => line.height));

/** Interpolates y between `knots`, and is constant beyond the first and the last. */
export function interpolateKnots(knots, x) {
  const nextIndex = knots.findIndex((knot) => knot.x > x);
  if (nextIndex <= 0) return knots.at(nextIndex).y;
  const [previous, next] = [knots[nextIndex - 1], knots[nextIndex]];
  return previous.y + (next.y - previous.y) * ((x - previous.x) / (next.x - previous.x));
}
