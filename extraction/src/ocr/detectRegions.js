import { openRawImage, toRawImage } from '../image/rawImage.js';
import { findComponents } from './findComponents.js';
import { BLOCK_SIZE, planTiles } from './planTiles.js';

const roundToBlocks = (length) => Math.max(2, Math.round(length / BLOCK_SIZE)) * BLOCK_SIZE;

async function detectTiles(image, engine) {
  const probabilities = new Float32Array(image.data.length);

  async function detectTile({ left, top, right, bottom, validTop, validBottom }) {
    const [width, height] = [right - left, bottom - top];
    const data = new Uint8Array(width * height);
    for (let row = top; row < bottom; row++) {
      const start = row * image.width + left;
      data.set(image.data.subarray(start, start + width), (row - top) * width);
    }
    const output = await engine.detectText({ data, width, height });
    for (let row = validTop; row < validBottom; row++) {
      for (let column = 0; column < width; column++) {
        const index = row * image.width + left + column;
        probabilities[index] = Math.max(probabilities[index], output[(row - top) * width + column]);
      }
    }
  }

  await Promise.all(planTiles(image, engine.threadCount).map(detectTile));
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
