/**
 * Maps PDF user space (origin bottom left) to an upright page (origin top left), which is the
 * crop box rotated clockwise by `quarterTurns`.
 */
export function createViewport(pdfium, pageHandle, quarterTurns) {
  pdfium.FPDF_GetPageBoundingBox(pageHandle, pdfium.outputPointer);
  const [left, top, right, bottom] = [0, 1, 2, 3].map(pdfium.readFloat);
  const isSideways = quarterTurns % 2 === 1;
  return {
    quarterTurns,
    width: isSideways ? top - bottom : right - left,
    height: isSideways ? right - left : top - bottom,
    mapPoint: [
      (x, y) => ({ x: x - left, y: top - y }),
      (x, y) => ({ x: y - bottom, y: x - left }),
      (x, y) => ({ x: right - x, y: y - bottom }),
      (x, y) => ({ x: top - y, y: right - x }),
    ][quarterTurns],
  };
}
