import { clipBox, containsCenter } from './boxes.js';
import { openRawImage } from './image/rawImage.js';
import { getMedian } from './statistics.js';

const MAX_CROP_SIZE = 1000;
const TEXT_HEIGHT = 32;
const PADDING_RATIO = 0.5;
const JPEG_QUALITY = 72;
// Rows of catalogue markers always get a crop.
const MAX_OTHER_CROP_COUNT = 150;

function renderCrop(page, sourceBox) {
  const words = page.words.filter((word) => containsCenter(sourceBox, word));
  const textHeight = getMedian([...words, sourceBox].map(({ top, bottom }) => bottom - top));
  const padding = PADDING_RATIO * textHeight;
  const { left, top, right, bottom } = sourceBox;
  const box = clipBox(
    { left: left - padding, top: top - padding, right: right + padding, bottom: bottom + padding },
    page,
  );
  const longSide = Math.max(box.right - box.left, box.bottom - box.top);
  const scale = Math.min(TEXT_HEIGHT / textHeight, (MAX_CROP_SIZE - 1) / longSide);
  return openRawImage(page.renderBox(box, scale)).jpeg({ quality: JPEG_QUALITY }).toBuffer();
}

/** Returns `rows`, each with `crop`: a JPEG of its `sourceBox` on the original page, or null. */
export async function cropRows(rows, pages) {
  const croppedRows = [];
  let otherCount = 0;
  for (const row of rows) {
    const { markerCode, sourceBox } = row;
    const hasCrop = markerCode || otherCount++ < MAX_OTHER_CROP_COUNT;
    const crop = hasCrop ? await renderCrop(pages[sourceBox.pageIndex], sourceBox) : null;
    croppedRows.push({ ...row, crop });
  }
  return croppedRows;
}
