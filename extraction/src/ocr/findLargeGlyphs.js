/** The detector overlooks, or marks only a part of, a large lone digit such as the result on a card. */
import { getPointBounds } from '../boxes.js';
import { openRawImage, toRawImage } from '../image/rawImage.js';
import { getCenterX, getCenterY, getHeight } from '../layout/geometry.js';
import { findComponents } from './findComponents.js';
import { createRotation, getMedianHeight, interpolateKnots, joinFragments } from './textLines.js';

// Pixels per line height at which the image is searched.
const SEARCH_LINE_HEIGHT = 12;
const MIN_EDGE_CONTRAST = 20;
const MAX_OUTLINE_PIXELS = 3000;
// In line heights.
const MIN_GLYPH_HEIGHT = 0.85;
const MAX_GLYPH_HEIGHT = 4;
// In glyph heights. Bars are narrower than a digit, and icons are square. Two digits may touch.
const MIN_GLYPH_WIDTH = 0.35;
const MAX_GLYPH_WIDTH = 1.9;
const SQUARE_TOLERANCE = 0.08;
const MARGIN = 0.2;

function findEdges({ data, width }) {
  const edges = new Uint8Array(data.length);
  for (let index = width; index < data.length; index++) {
    const contrast = Math.max(
      Math.abs(data[index] - data[index - 1]),
      Math.abs(data[index] - data[index - width]),
    );
    if (contrast > MIN_EDGE_CONTRAST) edges[index] = 1;
  }
  return edges;
}

function isGlyphSized(box, lineHeight) {
  const [height, width] = [getHeight(box) / lineHeight, (box.right - box.left) / getHeight(box)];
  return (
    height > MIN_GLYPH_HEIGHT &&
    height < MAX_GLYPH_HEIGHT &&
    width > MIN_GLYPH_WIDTH &&
    width < MAX_GLYPH_WIDTH &&
    Math.abs(width - 1) > SQUARE_TOLERANCE
  );
}

/** Returns a text line for each group of digit-shaped outlines that are higher than the `lines`. */
export async function findLargeGlyphs(image, { lines, angle }) {
  const lineHeight = getMedianHeight(lines);
  const width = Math.ceil(image.width * Math.min(1, SEARCH_LINE_HEIGHT / lineHeight));
  const pixelSize = image.width / width;
  const reduced = await toRawImage(
    openRawImage(image).resize({ width, kernel: 'linear' }).toColourspace('b-w'),
  );
  const rotatePoint = createRotation(-angle);
  const mapIndex = (index) =>
    rotatePoint({ x: (index % width) * pixelSize, y: Math.floor(index / width) * pixelSize });
  const longLines = lines.filter(
    ({ left, right, height }) => right - left > MAX_GLYPH_WIDTH * Math.max(height, lineHeight),
  );
  const isInLongLine = ({ x, y }) =>
    longLines.some(
      ({ left, right, height, knots }) =>
        x > left && x < right && Math.abs(interpolateKnots(knots, x) - y) < height / 2,
    );
  const fragments = findComponents(findEdges(reduced), width)
    .filter(
      (indexes) =>
        indexes.length < MAX_OUTLINE_PIXELS &&
        !isInLongLine(mapIndex(indexes[indexes.length >> 1])),
    )
    .map((indexes) => getPointBounds(indexes.map(mapIndex)))
    .filter((box) => isGlyphSized(box, lineHeight))
    .map((box) => ({
      left: box.left - MARGIN * getHeight(box),
      right: box.right + MARGIN * getHeight(box),
      height: (1 + MARGIN) * getHeight(box),
      knots: [{ x: getCenterX(box), y: getCenterY(box) }],
    }));
  return joinFragments(fragments.slice(0, lines.length));
}
