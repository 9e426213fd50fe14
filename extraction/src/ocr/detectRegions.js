import { openRawImage, toRawImage } from '../image/rawImage.js';
import { findComponents } from './findComponents.js';

const BLOCK_SIZE = 32;
// Bounds the detector's memory; tiles also run in parallel.
const MAX_TILE_PIXEL_COUNT = 220_000;

const roundToBlocks = (length) => Math.max(2, Math.round(length / BLOCK_SIZE)) * BLOCK_SIZE;

/** Runs the detector on horizontal tiles that overlap by one block. */
async function detectTiles({ data, width, height }, engine) {
  const stepCount = height / BLOCK_SIZE - 1;
  const roundCount = Math.ceil(data.length / MAX_TILE_PIXEL_COUNT / engine.threadCount);
  const tileCount = Math.min(stepCount, roundCount * engine.threadCount);
  const getTileTop = (tileIndex) => Math.round((stepCount * tileIndex) / tileCount) * BLOCK_SIZE;
  const probabilities = new Float32Array(data.length);

  async function detectTile(tileIndex) {
    const top = getTileTop(tileIndex);
    const bottom = getTileTop(tileIndex + 1) + BLOCK_SIZE;
    const tileData = new Uint8Array(data.subarray(top * width, bottom * width));
    const output = await engine.detectText({ data: tileData, width, height: bottom - top });
    const margin = (BLOCK_SIZE / 2) * width;
    const start = top === 0 ? 0 : margin;
    const end = output.length - (bottom === height ? 0 : margin);
    probabilities.set(output.subarray(start, end), top * width + start);
  }

  await Promise.all(Array.from({ length: tileCount }, (_, tileIndex) => detectTile(tileIndex)));
  return probabilities;
}

/**
 * Finds text in a greyscale `image` reduced by `scale`. A region is the core of one run of text,
 * `{ points, area }`, in the coordinates of `image`.
 */
export async function detectRegions(image, scale, engine) {
  const width = roundToBlocks(image.width * scale);
  const height = roundToBlocks(image.height * scale);
  const resized = await toRawImage(
    openRawImage(image)
      .resize(width, height, { fit: 'fill', kernel: 'cubic' })
      .toColourspace('b-w'),
  );
  const probabilities = await detectTiles(resized, engine);
  const [pixelWidth, pixelHeight] = [image.width / width, image.height / height];
  return findComponents(probabilities, width).map((indexes) => ({
    area: indexes.length * pixelWidth * pixelHeight,
    points: indexes.map((index) => ({
      x: ((index % width) + 0.5) * pixelWidth,
      y: (Math.floor(index / width) + 0.5) * pixelHeight,
    })),
  }));
}
