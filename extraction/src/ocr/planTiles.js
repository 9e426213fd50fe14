import { getBoxArea, getPageBox } from '../boxes.js';
import { clampValue } from '../statistics.js';

/** The detector takes images whose sides are multiples of this. */
export const BLOCK_SIZE = 32;
// Bounds the detector's memory.
const MAX_TILE_PIXEL_COUNT = 280_000;
// The detector misses text within about 24 pixels of an edge, so neighbouring tiles overlap.
const OVERLAP = 2 * BLOCK_SIZE;
const SEAM_MARGIN = 20;
const CONTENT_MARGIN = 24;
const STROKE_RADIUS = 4;
const MIN_STROKE_CONTRAST = 10;

/** Tests for a thin mark: a pixel darker, or lighter, than both neighbours at `offset`. */
function isStroke(data, index, offset) {
  const before = data[index - offset] - data[index];
  const after = data[index + offset] - data[index];
  return (
    Math.min(before, after) > MIN_STROKE_CONTRAST || Math.max(before, after) < -MIN_STROKE_CONTRAST
  );
}

/** Grows `first` to `last` by a margin and to whole blocks, within `minimum` to `maximum`. */
function growRange(first, last, minimum, maximum) {
  const blockCount = Math.ceil((last - first + 2 * CONTENT_MARGIN) / BLOCK_SIZE);
  const length = Math.min(Math.max(2, blockCount) * BLOCK_SIZE, maximum - minimum);
  const start = clampValue(Math.round((first + last - length) / 2), minimum, maximum - length);
  return [start, start + length];
}

/** Shrinks `box` to its thin marks, or returns null. Shadows and the paper's edges are not thin. */
function shrinkToContent({ data, width }, box) {
  let [firstColumn, lastColumn, firstRow, lastRow] = [box.right, -1, box.bottom, -1];
  for (let row = box.top + STROKE_RADIUS; row < box.bottom - STROKE_RADIUS; row += 2) {
    for (let column = box.left + STROKE_RADIUS; column < box.right - STROKE_RADIUS; column++) {
      const index = row * width + column;
      if (!isStroke(data, index, STROKE_RADIUS) && !isStroke(data, index, STROKE_RADIUS * width))
        continue;
      firstColumn = Math.min(firstColumn, column);
      lastColumn = Math.max(lastColumn, column);
      firstRow = Math.min(firstRow, row);
      lastRow = row;
    }
  }
  if (lastRow === -1) return null;
  const [left, right] = growRange(firstColumn, lastColumn, box.left, box.right);
  const [top, bottom] = growRange(firstRow, lastRow, box.top, box.bottom);
  return { left, top, right, bottom };
}

/**
 * Covers the marked parts of a greyscale `image` with boxes for `threadCount` detectors, largest
 * first. A tile's output counts from `validTop` to `validBottom`.
 */
export function planTiles(image, threadCount) {
  const content = shrinkToContent(image, getPageBox(image));
  if (!content) return [];
  const stepCount = (content.bottom - content.top - OVERLAP) / BLOCK_SIZE;
  const roundCount = Math.ceil(getBoxArea(content) / MAX_TILE_PIXEL_COUNT / threadCount);
  const tileCount = clampValue(Math.floor(stepCount / 2), 1, roundCount * threadCount);
  const getTop = (index) => content.top + Math.round((stepCount * index) / tileCount) * BLOCK_SIZE;

  return Array.from({ length: tileCount }, (_, index) => {
    const [top, bottom] = [getTop(index), getTop(index + 1) + OVERLAP];
    const box = shrinkToContent(image, { ...content, top, bottom });
    if (!box) return null;
    const validTop = index === 0 ? top : top + SEAM_MARGIN;
    const validBottom = index === tileCount - 1 ? bottom : bottom - SEAM_MARGIN;
    return {
      ...box,
      validTop: Math.max(box.top, validTop),
      validBottom: Math.min(box.bottom, validBottom),
    };
  })
    .filter(Boolean)
    .sort((first, second) => getBoxArea(second) - getBoxArea(first));
}
