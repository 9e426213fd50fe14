/** Conversions between sharp pipelines and raw images `{ data, width, height, channels }`. */
import sharp from 'sharp';

// Every image is read once, and libvips' threads would compete with the OCR threads.
sharp.cache(false);
sharp.concurrency(1);

export const openRawImage = ({ data, width, height, channels }) =>
  sharp(data, { raw: { width, height, channels } });

export async function toRawImage(pipeline) {
  const { data, info } = await pipeline.raw().toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height, channels: info.channels };
}
