import { getMedian } from '../statistics.js';

// Glyph widths as fractions of the font size.
const TYPICAL_WIDTH = 0.52;
const MIN_MEDIAN_WIDTH = 0.1;
const MAX_MEDIAN_WIDTH = 1.5;
const SIDE_BEARING = 0.1;

/**
 * A Type 3 font can draw at any multiple of its nominal size, and PDFium then reports ink widths
 * instead of advances. Infers the true `size` of such glyphs from their widths, in place.
 */
export function correctFontSizes(glyphs) {
  const glyphsByFont = new Map();
  for (const glyph of glyphs) {
    if (!glyphsByFont.has(glyph.font)) glyphsByFont.set(glyph.font, []);
    glyphsByFont.get(glyph.font).push(glyph);
  }
  for (const fontGlyphs of glyphsByFont.values()) {
    const width = getMedian(fontGlyphs.map(({ left, right, size }) => (right - left) / size));
    if (width <= 0 || (width >= MIN_MEDIAN_WIDTH && width <= MAX_MEDIAN_WIDTH)) continue;
    for (const glyph of fontGlyphs) {
      glyph.size *= width / TYPICAL_WIDTH;
      glyph.right += SIDE_BEARING * glyph.size;
    }
  }
}
