import { clampValue } from '../statistics.js';

const MAX_OVERSAMPLING = 4;
// Coordinates are fixed-point integers with this many fractional bits.
const FRACTION_BITS = 12;
const toFixedPoint = (value) => Math.round(value * 2 ** FRACTION_BITS) | 0;

/** Adds bilinear samples along the line from `start` to `end` to `sums`, one for each element. */
function accumulateColumn({ data, width, height }, start, end, sums) {
  const maxX = toFixedPoint(width - 1) - 1;
  const maxY = toFixedPoint(height - 1) - 1;
  const stepX = toFixedPoint((end.x - start.x) / sums.length);
  const stepY = toFixedPoint((end.y - start.y) / sums.length);
  let lineX = toFixedPoint(start.x - 0.5) + (stepX >> 1);
  let lineY = toFixedPoint(start.y - 0.5) + (stepY >> 1);
  for (let index = 0; index < sums.length; index++, lineX += stepX, lineY += stepY) {
    const x = Math.max(0, Math.min(maxX, lineX));
    const y = Math.max(0, Math.min(maxY, lineY));
    const weightX = (x >> (FRACTION_BITS - 8)) & 255;
    const weightY = (y >> (FRACTION_BITS - 8)) & 255;
    const above = (y >> FRACTION_BITS) * width + (x >> FRACTION_BITS);
    const below = above + width;
    const upper = data[above] * (256 - weightX) + data[above + 1] * weightX;
    const lower = data[below] * (256 - weightX) + data[below + 1] * weightX;
    sums[index] += (upper * (256 - weightY) + lower * weightY) >> 16;
  }
}

/**
 * Resamples a warped region of a greyscale `image` to `width` x `height`. `getColumn(fraction)`
 * returns the `top` and `bottom` points, in `image`, of the column at that fraction of the width.
 */
export function sampleColumns(image, { width, height, getColumn }) {
  const middle = getColumn(0.5);
  const reduction =
    Math.hypot(middle.bottom.x - middle.top.x, middle.bottom.y - middle.top.y) / height;
  const oversampling = clampValue(Math.ceil(reduction / 2), 1, MAX_OVERSAMPLING);
  const data = new Uint8ClampedArray(width * height);
  const sums = new Int32Array(height * oversampling);
  const weight = 1 / oversampling ** 2;

  for (let column = 0; column < width; column++) {
    for (let step = 0.5; step < oversampling; step++) {
      const { top, bottom } = getColumn((column + step / oversampling) / width);
      accumulateColumn(image, top, bottom, sums);
    }
    for (let index = column, sumIndex = 0; index < data.length; index += width) {
      let total = 0;
      for (let step = 0; step < oversampling; step++) {
        total += sums[sumIndex];
        sums[sumIndex++] = 0;
      }
      data[index] = (total * weight) | 0;
    }
  }
  return { data, width, height, channels: 1 };
}
