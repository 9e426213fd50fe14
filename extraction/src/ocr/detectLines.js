import { openRawImage, toRawImage } from '../image/rawImage.js';
import { detectRegions } from './detectRegions.js';
import { orientLines } from './orientLines.js';
import { createTextLine, getMedianHeight, joinFragments, measureTextAngle } from './textLines.js';

const DETECTION_PIXEL_COUNT = 700_000;
const MAX_DETECTION_PIXEL_COUNT = 3_000_000;
const MIN_DETECTION_SIDE = 480;
const MAX_DETECTION_SCALE = 2;
// Line heights at detection scale. Below the minimum, the detector misses single digits.
const MIN_LINE_HEIGHT = 10;
const PREFERRED_LINE_HEIGHT = 13;
// The detector breaks up lines that are further than this from the horizontal.
const MAX_SKEW_ANGLE = (12 * Math.PI) / 180;
// Far above any printed page; bounds the work on a photo of a texture.
const MAX_LINE_COUNT = 1500;

const fitScale = ({ width, height }, pixelCount) => Math.sqrt(pixelCount / (width * height));

const limitScale = (image, scale) =>
  Math.min(scale, MAX_DETECTION_SCALE, fitScale(image, MAX_DETECTION_PIXEL_COUNT));

const rotateImage = (image, angle) =>
  toRawImage(
    openRawImage(image)
      .rotate((angle * 180) / Math.PI, { background: 'grey' })
      .toColourspace('b-w'),
  );

async function detectAtScale(image, scale, engine) {
  const regions = (await detectRegions(image, limitScale(image, scale), engine)).slice(
    0,
    MAX_LINE_COUNT,
  );
  const angle = measureTextAngle(regions);
  return {
    image,
    angle,
    lines: joinFragments(regions.map((region) => createTextLine(region, angle))),
  };
}

/**
 * Finds the text `lines` of a greyscale image, and the `angle` along which they are read. Both
 * refer to the returned `image`, which is a rotated copy when the text is far from horizontal.
 */
export async function detectLines(image, engine) {
  const shortSide = Math.min(image.width, image.height);
  const scale = limitScale(
    image,
    Math.max(fitScale(image, DETECTION_PIXEL_COUNT), Math.min(1, MIN_DETECTION_SIDE / shortSide)),
  );

  let detection = await detectAtScale(image, scale, engine);
  if (Math.abs(detection.angle) > MAX_SKEW_ANGLE) {
    detection = await detectAtScale(await rotateImage(image, -detection.angle), scale, engine);
  }
  const lineHeight = getMedianHeight(detection.lines);
  const largerScale = limitScale(image, PREFERRED_LINE_HEIGHT / lineHeight);
  if (lineHeight * scale < MIN_LINE_HEIGHT && largerScale > scale) {
    detection = await detectAtScale(detection.image, largerScale, engine);
  }

  return orientLines(detection, engine);
}
