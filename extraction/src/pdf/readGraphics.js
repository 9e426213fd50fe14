import { clipBox, getPointBounds } from '../boxes.js';

const OBJECT_TYPE = { text: 1, path: 2, image: 3, form: 5 };

const BYTES_PER_PIXEL = 4;

/** Tests that an image hides most of what is under it, unlike a watermark or a letterhead. */
function isImageOpaque(pdfium, { documentHandle, pageHandle }, object) {
  const bitmap = pdfium.FPDFImageObj_GetRenderedBitmap(documentHandle, pageHandle, object);
  if (!bitmap) return true;
  const byteCount = pdfium.FPDFBitmap_GetStride(bitmap) * pdfium.FPDFBitmap_GetHeight(bitmap);
  const bytes = pdfium.getBytes(pdfium.FPDFBitmap_GetBuffer(bitmap), byteCount);
  let opaqueCount = 0;
  for (let index = BYTES_PER_PIXEL - 1; index < byteCount; index += BYTES_PER_PIXEL) {
    if (bytes[index] === 255) opaqueCount++;
  }
  pdfium.FPDFBitmap_Destroy(bitmap);
  return opaqueCount > byteCount / BYTES_PER_PIXEL / 2;
}

/**
 * Lists what a page paints besides text: `pathCount`, and `images` as boxes in the viewport.
 * An image's `coversText()` tests that it is opaque and painted after most of the page's text.
 */
export function readGraphics(pdfium, handles, viewport) {
  const { pageHandle } = handles;
  const images = [];
  let pathCount = 0;
  let textCount = 0;

  function visitImage(object, mapPoint) {
    pdfium.FPDFPageObj_GetBounds(object, ...pdfium.outputPointers);
    const [left, bottom, right, top] = [0, 1, 2, 3].map(pdfium.readFloat);
    const box = getPointBounds([mapPoint(left, bottom), mapPoint(right, top)]);
    images.push({ object, box: clipBox(box, viewport), precedingTextCount: textCount });
  }

  function visitForm(object, mapPoint) {
    pdfium.FPDFPageObj_GetMatrix(object, pdfium.outputPointer);
    const [a, b, c, d, e, f] = [0, 1, 2, 3, 4, 5].map(pdfium.readFloat);
    const mapFormPoint = (x, y) => mapPoint(a * x + c * y + e, b * x + d * y + f);
    const childCount = pdfium.FPDFFormObj_CountObjects(object);
    for (let index = 0; index < childCount; index++) {
      visitObject(pdfium.FPDFFormObj_GetObject(object, index), mapFormPoint);
    }
  }

  function visitObject(object, mapPoint) {
    const type = pdfium.FPDFPageObj_GetType(object);
    if (type === OBJECT_TYPE.text) textCount++;
    else if (type === OBJECT_TYPE.path) pathCount++;
    else if (type === OBJECT_TYPE.image) visitImage(object, mapPoint);
    else if (type === OBJECT_TYPE.form) visitForm(object, mapPoint);
  }

  const objectCount = pdfium.FPDFPage_CountObjects(pageHandle);
  for (let index = 0; index < objectCount; index++) {
    visitObject(pdfium.FPDFPage_GetObject(pageHandle, index), viewport.mapPoint);
  }
  return {
    pathCount,
    textCount,
    images: images.map(({ object, box, precedingTextCount }) => ({
      ...box,
      coversText: () =>
        precedingTextCount > textCount / 2 && isImageOpaque(pdfium, handles, object),
    })),
  };
}
