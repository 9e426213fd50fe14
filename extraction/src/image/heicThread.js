/**
 * Worker thread that decodes one HEIC file and exits, which is the only way to release the
 * decoder's WebAssembly memory. An image over the pixel limit is posted without `data`.
 */
import { parentPort, workerData } from 'node:worker_threads';
import decodeHeic from 'heic-decode';
import { MAX_PIXEL_COUNT } from '../limits.js';

/** Reuses the front of `pixels` for the result, to keep the peak of memory low. */
function convertToGreyscale(pixels) {
  for (let index = 0; index < pixels.length; index += 4) {
    pixels[index >> 2] =
      (54 * pixels[index] + 183 * pixels[index + 1] + 19 * pixels[index + 2]) >> 8;
  }
  return pixels.slice(0, pixels.length / 4);
}

const [{ width, height, decode }] = await decodeHeic.all({ buffer: workerData });
const data =
  width * height > MAX_PIXEL_COUNT ? undefined : convertToGreyscale((await decode()).data);
parentPort.postMessage({ data, width, height, channels: 1 }, data && [data.buffer]);
