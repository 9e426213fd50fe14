import { sampleColumns } from '../image/sampleColumns.js';
import { interpolateKnots } from './textLines.js';

const STRIP_HEIGHT = 64;
// The detector's box is approximate, so the strip extends beyond it, in line heights.
const BAND_HEIGHT = 1.5;

// Fractions of the strip's height, left out above and below when measuring levels.
const CORE_INSET = 0.3;
const BAND_INSET = 0.12;
const BLOCK_WIDTH = 24;
const PAPER_QUANTILE = 0.7;
const INK_QUANTILE = 0.03;
const MIN_CONTRAST = 30;
const NOISE_RATIO = 0.06;

const histogram = new Uint32Array(256);

function getLevel({ data, width }, { left, top, right, bottom }, quantile) {
  histogram.fill(0);
  for (let row = top; row < bottom; row++) {
    for (let column = left; column < right; column++) histogram[data[row * width + column]]++;
  }
  let level = 0;
  let remainingCount = quantile * (right - left) * (bottom - top);
  while ((remainingCount -= histogram[level]) > 0) level++;
  return level;
}

function listBlocks({ width, height }, inset) {
  const blockCount = Math.max(1, Math.round(width / BLOCK_WIDTH));
  const top = Math.round(height * inset);
  return Array.from({ length: blockCount }, (_, index) => ({
    left: Math.round((index * width) / blockCount),
    right: Math.round(((index + 1) * width) / blockCount),
    top,
    bottom: height - top,
  }));
}

/** Text is the minority of pixels, so it is the extreme that lies further from the median. */
function hasLightText(strip, endMargin) {
  let balance = 0;
  const coreBlocks = listBlocks(strip, CORE_INSET);
  listBlocks(strip, BAND_INSET).forEach((block, index) => {
    if (block.right <= endMargin || block.left >= strip.width - endMargin) return;
    const [dark, light] = [INK_QUANTILE, 1 - INK_QUANTILE].map((quantile) =>
      getLevel(strip, coreBlocks[index], quantile),
    );
    balance += light + dark - 2 * getLevel(strip, block, 0.5);
  });
  return balance > 0;
}

/** Divides each column by the local paper level, which removes shadows and coloured fills. */
function removeShading(strip) {
  const { data, width } = strip;
  const paperLevels = listBlocks(strip, BAND_INSET).map((block) => ({
    x: (block.left + block.right) / 2,
    y: Math.max(1, getLevel(strip, block, PAPER_QUANTILE)),
  }));
  for (let column = 0; column < width; column++) {
    // Fixed point, because storing a float in a clamped array is several times slower.
    const gain = ((255 << 8) / interpolateKnots(paperLevels, column)) | 0;
    for (let index = column; index < data.length; index += width) {
      data[index] = (data[index] * gain + 128) >> 8;
    }
  }
}

function mapLevels({ data }, mapLevel) {
  const levels = new Uint8ClampedArray(256).map((_, level) => mapLevel(level));
  for (let index = 0; index < data.length; index++) data[index] = levels[data[index]];
}

function stretchContrast(strip) {
  const { width, height } = strip;
  const core = { left: 0, right: width, top: height / 4, bottom: (3 * height) / 4 };
  const contrast = Math.max(MIN_CONTRAST, 255 - getLevel(strip, core, INK_QUANTILE));
  const gain = 255 / (contrast * (1 - NOISE_RATIO));
  mapLevels(strip, (level) => (level - 255 + contrast) * gain);
}

/**
 * Samples a text line as a straight strip of black text on white. `endMargin` is the number of
 * columns outside the detected box at each end. `mapColumn` gives a column's x in the page frame,
 * and `mapRow` a row's offset from the centre line.
 */
export function sampleLine(
  image,
  line,
  { getRowOffset, mapFrameToImage },
  { marginRatio, isPolarityReversed = false },
) {
  const pixelSize = (line.height * BAND_HEIGHT) / STRIP_HEIGHT;
  const margin = marginRatio * line.height;
  const width = Math.ceil((line.right - line.left + 2 * margin) / pixelSize);
  const mapColumn = (column) => line.left - margin + column * pixelSize;
  // The centre line continues along the printed row beyond the outer knots.
  const extendKnot = (knot, x) => ({
    x,
    y: knot.y + getRowOffset({ x, y: knot.y }) - getRowOffset(knot),
  });
  const knots = [
    extendKnot(line.knots[0], mapColumn(0)),
    ...line.knots,
    extendKnot(line.knots.at(-1), mapColumn(width)),
  ];
  const radius = (line.height * BAND_HEIGHT) / 2;

  function getColumn(fraction) {
    const x = mapColumn(fraction * width);
    const y = interpolateKnots(knots, x);
    return {
      top: mapFrameToImage({ x, y: y - radius }),
      bottom: mapFrameToImage({ x, y: y + radius }),
    };
  }

  const strip = sampleColumns(image, { width, height: STRIP_HEIGHT, getColumn });
  const endMargin = Math.round(margin / pixelSize);
  if (hasLightText(strip, endMargin) !== isPolarityReversed) {
    mapLevels(strip, (level) => 255 - level);
  }
  removeShading(strip);
  stretchContrast(strip);
  return { strip, endMargin, mapColumn, mapRow: (row) => row * pixelSize - radius };
}
