const RENDER_ANNOTATIONS = 0x01;
const RENDER_RGB_ORDER = 0x10;
const WHITE = 0xffffffff;
const GREY_FORMAT = { bitmapFormat: 1, channels: 1, flags: RENDER_ANNOTATIONS };
const RGB_FORMAT = { bitmapFormat: 2, channels: 3, flags: RENDER_ANNOTATIONS | RENDER_RGB_ORDER };

/** Renders `box` of the upright page at `scale` pixels per point, as a raw image. */
export function renderRegion(pdfium, pageHandle, viewport, { box, scale, isGreyscale }) {
  const { bitmapFormat, channels, flags } = isGreyscale ? GREY_FORMAT : RGB_FORMAT;
  const toPixels = (points) => Math.round(points * scale);
  const width = Math.max(1, toPixels(box.right - box.left));
  const height = Math.max(1, toPixels(box.bottom - box.top));
  const stride = width * channels;
  const pointer = pdfium.allocateMemory(stride * height);
  const bitmap = pdfium.FPDFBitmap_CreateEx(width, height, bitmapFormat, pointer, stride);
  try {
    pdfium.FPDFBitmap_FillRect(bitmap, 0, 0, width, height, WHITE);
    pdfium.FPDF_RenderPageBitmap(
      bitmap,
      pageHandle,
      -toPixels(box.left),
      -toPixels(box.top),
      toPixels(viewport.width),
      toPixels(viewport.height),
      (viewport.quarterTurns - pdfium.FPDFPage_GetRotation(pageHandle) + 4) % 4,
      flags,
    );
    const data = Buffer.from(pdfium.getBytes(pointer, stride * height));
    return { data, width, height, channels };
  } finally {
    pdfium.FPDFBitmap_Destroy(bitmap);
    pdfium.freeMemory(pointer);
  }
}
