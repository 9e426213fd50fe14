import { correctFontSizes } from './correctFontSizes.js';
import { createViewport } from './viewport.js';

export const UNKNOWN_CHARACTER = '\uFFFD';

const INVISIBLE_RENDER_MODE = 3;
const MAX_TILT_QUARTER_TURNS = 0.05;
const MIN_GLYPH_HEIGHT = 0.1;
const NON_TEXT_PATTERN = /[\p{Cc}\p{Co}\p{Cs}\p{Cn}]/u;
const SUBSTITUTIONS = new Map([
  // PDFium reports a hyphen at the end of a line as U+0002.
  [0x2, '-'],
  [0xad, '-'],
  // Word processors map the Symbol font to the private use area.
  [0xf02d, '-'],
  [0xf03c, '<'],
  [0xf03e, '>'],
  [0xf06d, 'µ'],
  [0xf0a3, '≤'],
  [0xf0b3, '≥'],
  [0xf0b4, '×'],
  [0xf0b7, '•'],
]);

function decodeCharacter(charCode) {
  const character = SUBSTITUTIONS.get(charCode) ?? String.fromCharCode(charCode);
  if (charCode > 0x20 && charCode < 0x7f) return character;
  if (/\s/.test(character)) return ' ';
  if (/\p{Cf}/u.test(character)) return '';
  if (NON_TEXT_PATTERN.test(character)) return UNKNOWN_CHARACTER;
  const isLigature = charCode >= 0xfb00 && charCode <= 0xfb06;
  return isLigature ? character.normalize('NFKC') : character;
}

function readCharacter(pdfium, textPage, charIndex) {
  const text = pdfium.FPDFText_HasUnicodeMapError(textPage, charIndex)
    ? UNKNOWN_CHARACTER
    : decodeCharacter(pdfium.FPDFText_GetUnicode(textPage, charIndex));
  if (text !== UNKNOWN_CHARACTER) return text;
  // An unmapped glyph without an outline is a space.
  const pointers = [0, 8, 16, 24].map((offset) => pdfium.outputPointer + offset);
  pdfium.FPDFText_GetCharBox(textPage, charIndex, ...pointers);
  return pdfium.readDouble(3) - pdfium.readDouble(2) < MIN_GLYPH_HEIGHT ? ' ' : text;
}

/** Returns the size and direction of a text object, or null when it is invisible or diagonal. */
function readStyle(pdfium, textPage, charIndex, textObject) {
  if (pdfium.FPDFTextObj_GetTextRenderMode(textObject) === INVISIBLE_RENDER_MODE) return null;
  const hasFill = pdfium.FPDFText_GetFillColor(textPage, charIndex, ...pdfium.outputPointers);
  if (hasFill && pdfium.readInteger(3) === 0) return null;

  const fontSize = pdfium.FPDFText_GetFontSize(textPage, charIndex);
  pdfium.FPDFText_GetMatrix(textPage, charIndex, pdfium.outputPointer);
  const [a, b, c, d] = [0, 1, 2, 3].map((index) => pdfium.readFloat(index) * fontSize);
  const direction = Math.atan2(b, a) / (Math.PI / 2);
  if (Math.abs(direction - Math.round(direction)) > MAX_TILT_QUARTER_TURNS) return null;
  const size = Math.abs(a * d - b * c) / Math.hypot(a, b);
  const font = pdfium.FPDFTextObj_GetFont(textObject);
  return size > 0 ? { font, size, quarterTurns: (Math.round(direction) + 4) % 4 } : null;
}

function collectGlyphs(pdfium, textPage, viewports) {
  const { outputPointer, readFloat, readDouble } = pdfium;
  const glyphsByDirection = viewports.map(() => []);
  const charCount = pdfium.FPDFText_CountChars(textPage);
  let previousObject = null;
  let style = null;
  let followsSpace = false;

  for (let index = 0; index < charCount; index++) {
    // PDFium's inferred spaces split letter-spaced words, so gaps are measured instead.
    if (pdfium.FPDFText_IsGenerated(textPage, index)) continue;
    const text = readCharacter(pdfium, textPage, index);
    followsSpace ||= text === ' ';
    if (text === ' ' || text === '') continue;

    const textObject = pdfium.FPDFText_GetTextObject(textPage, index);
    if (textObject !== previousObject) style = readStyle(pdfium, textPage, index, textObject);
    previousObject = textObject;
    if (!style) continue;

    const { mapPoint } = viewports[style.quarterTurns];
    pdfium.FPDFText_GetLooseCharBox(textPage, index, outputPointer);
    const firstX = mapPoint(readFloat(0), readFloat(1)).x;
    const secondX = mapPoint(readFloat(2), readFloat(3)).x;
    pdfium.FPDFText_GetCharOrigin(textPage, index, outputPointer, outputPointer + 8);
    const origin = mapPoint(readDouble(0), readDouble(1));
    glyphsByDirection[style.quarterTurns].push({
      text,
      left: origin.x,
      right: Math.max(firstX, secondX),
      baseline: origin.y,
      font: style.font,
      size: style.size,
      followsSpace,
    });
    followsSpace = false;
  }
  return glyphsByDirection;
}

/**
 * Returns the visible glyphs that run in the page's dominant direction, and the viewport in which
 * they are upright. Watermarks and margin notes in other directions are omitted.
 */
export function readGlyphs(pdfium, pageHandle) {
  const viewports = [0, 1, 2, 3].map((turns) => createViewport(pdfium, pageHandle, turns));
  const textPage = pdfium.FPDFText_LoadPage(pageHandle);
  try {
    const glyphsByDirection = collectGlyphs(pdfium, textPage, viewports);
    const quarterTurns = glyphsByDirection.reduce(
      (best, glyphs, index) => (glyphs.length > glyphsByDirection[best].length ? index : best),
      pdfium.FPDFPage_GetRotation(pageHandle),
    );
    correctFontSizes(glyphsByDirection[quarterTurns]);
    return { glyphs: glyphsByDirection[quarterTurns], viewport: viewports[quarterTurns] };
  } finally {
    pdfium.FPDFText_ClosePage(textPage);
  }
}
