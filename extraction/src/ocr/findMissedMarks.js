/** The detector overlooks some lone characters, such as "%" or a one-digit result in a table. */
import { sampleColumns } from '../image/sampleColumns.js';
import { getMean, getMedian } from '../statistics.js';

// A band is one line high. Sizes are in its pixels.
const BAND_HEIGHT = 16;
const MARK_HEIGHT = { minimum: 6, maximum: 13 };
const MARK_WIDTH = { minimum: 2, maximum: 20 };
const CLEARANCE = 8;
const MAX_ROW_OFFSET = 0.6;
const MIN_CONTRAST = 25;
const MIN_CONTRAST_RATIO = 0.25;

function getPageExtent(line, { mapFrameToPage }) {
  const { y } = line.knots[0];
  return {
    left: mapFrameToPage({ x: line.left, y }).x,
    right: mapFrameToPage({ x: line.right, y }).x,
    y: getMean(line.knots.map((knot) => mapFrameToPage(knot).y)),
    height: line.height,
  };
}

function listRows(extents) {
  const groups = [];
  for (const extent of extents.toSorted((first, second) => first.y - second.y)) {
    const group = groups.at(-1);
    if (group && extent.y - group[0].y < group[0].height / 2) group.push(extent);
    else groups.push([extent]);
  }
  return groups.map((group) => ({
    y: getMedian(group.map(({ y }) => y)),
    height: getMedian(group.map(({ height }) => height)),
  }));
}

/** Returns the boxes of pixels that differ from the paper to their left, right and top. */
function findBlobs({ data, width }) {
  const blobs = [];
  const offset = MARK_WIDTH.maximum;
  for (let column = offset; column < width - offset; column++) {
    for (let row = 0; row < BAND_HEIGHT; row++) {
      const index = row * width + column;
      const contrast = Math.min(
        Math.abs(data[index] - data[index - offset]),
        Math.abs(data[index] - data[index + offset]),
        Math.abs(data[index] - data[column]),
      );
      if (contrast < Math.max(MIN_CONTRAST, MIN_CONTRAST_RATIO * data[index - offset])) continue;
      if (!(blobs.at(-1)?.right + CLEARANCE > column))
        blobs.push({ left: column, top: row, bottom: row });
      const blob = blobs.at(-1);
      blob.right = column + 1;
      blob.top = Math.min(blob.top, row);
      blob.bottom = Math.max(blob.bottom, row + 1);
    }
  }
  return blobs;
}

const isWithin = (value, { minimum, maximum }) => value >= minimum && value <= maximum;

function findRowMarks(image, { y, height }, geometry) {
  const pixelSize = height / BAND_HEIGHT;
  const width = Math.ceil(geometry.width / pixelSize) + 2 * MARK_WIDTH.maximum;
  const mapColumn = (column) => (column - MARK_WIDTH.maximum) * pixelSize;
  const box = {
    left: mapColumn(0),
    right: mapColumn(width),
    top: y - height / 2,
    bottom: y + height / 2,
  };
  const band = sampleColumns(image, {
    width,
    height: BAND_HEIGHT,
    getColumn: geometry.mapBoxColumns(box),
  });
  return findBlobs(band)
    .filter(
      (blob) =>
        isWithin(blob.bottom - blob.top, MARK_HEIGHT) &&
        isWithin(blob.right - blob.left, MARK_WIDTH),
    )
    .filter((blob) => blob.bottom < BAND_HEIGHT)
    .map((blob) => ({
      left: mapColumn(blob.left - CLEARANCE / 2),
      right: mapColumn(blob.right + CLEARANCE / 2),
      y,
      height,
    }));
}

const isOverlapping = (first, second) =>
  first.left < second.right &&
  second.left < first.right &&
  Math.abs(first.y - second.y) < Math.max(first.height, second.height) * MAX_ROW_OFFSET;

/** Returns a text line for each isolated, character-sized mark in a row of `lines`. */
export function findMissedMarks(image, lines, geometry) {
  const extents = lines.map((line) => getPageExtent(line, geometry));
  return listRows(extents)
    .flatMap((row) => findRowMarks(image, row, geometry))
    .filter((mark) => !extents.some((extent) => isOverlapping(extent, mark)))
    .slice(0, lines.length)
    .map(({ left, right, y, height }) => {
      const center = geometry.mapPageToFrame({ x: (left + right) / 2, y });
      const radius = (right - left) / 2;
      return { left: center.x - radius, right: center.x + radius, height, knots: [center] };
    });
}
