import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import sharp from 'sharp';
import { ExtractionError } from '../ExtractionError.js';
import { MAX_PIXEL_COUNT } from '../limits.js';
import { openRawImage, toRawImage } from './rawImage.js';

// A budget of pixels, not of length, so that a tall screenshot keeps a legible width.
const WORKING_PIXEL_COUNT = 5e6;
const MAX_WORKING_PIXEL_COUNT = 12e6;
const MIN_WORKING_WIDTH = 800;
const THUMBNAIL_SIZE = 400;

function checkPixelCount({ width, height }) {
  if (width * height > MAX_PIXEL_COUNT) throw new ExtractionError('too_many_pixels');
}

async function openHeic(fileBuffer) {
  const worker = new Worker(new URL('./heicThread.js', import.meta.url), {
    workerData: fileBuffer,
    execArgv: [],
    stdout: true,
  });
  const [image] = await once(worker, 'message');
  await worker.terminate();
  checkPixelCount(image);
  return openRawImage(image);
}

/** Returns the backdrop for a transparent image: black when it holds only light text. */
async function selectBackdrop(pipeline) {
  const { data, channels } = await toRawImage(
    pipeline.clone().resize(THUMBNAIL_SIZE, THUMBNAIL_SIZE, { fit: 'fill', kernel: 'nearest' }),
  );
  let opaqueCount = 0;
  let lightCount = 0;
  for (let index = 0; index < data.length; index += channels) {
    if (data[index + channels - 1] < 128) continue;
    opaqueCount++;
    if (data[index + channels - 2] > 160) lightCount++;
  }
  const isSparse = opaqueCount < THUMBNAIL_SIZE ** 2 / 4;
  return isSparse && lightCount > 0.9 * opaqueCount ? 'black' : 'white';
}

function getWorkingWidth({ width, height }) {
  const fitWidth = (pixelCount) => Math.sqrt((pixelCount * width) / height);
  const preferredWidth = Math.max(fitWidth(WORKING_PIXEL_COUNT), MIN_WORKING_WIDTH);
  return Math.ceil(Math.min(width, preferredWidth, fitWidth(MAX_WORKING_PIXEL_COUNT)));
}

/** Decodes an image file to raw greyscale at working resolution, in its EXIF orientation. */
export async function decodeImage(fileBuffer, extension) {
  try {
    // The pixel limit is checked on the header below, where it gets its own error.
    const pipeline =
      extension === 'heic'
        ? await openHeic(fileBuffer)
        : sharp(fileBuffer, { autoOrient: true, failOn: 'error', limitInputPixels: false });
    const { autoOrient: size, hasAlpha } = await pipeline.metadata();
    checkPixelCount(size);
    if (hasAlpha) pipeline.flatten({ background: await selectBackdrop(pipeline) });
    return await toRawImage(
      pipeline.greyscale().resize({ width: getWorkingWidth(size), kernel: 'cubic' }),
    );
  } catch (cause) {
    throw cause instanceof ExtractionError ? cause : new ExtractionError('file_damaged', { cause });
  }
}
