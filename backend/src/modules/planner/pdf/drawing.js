// Lengths are in points, from the top left corner of the content area.
import { convertToPrintable } from './fonts.js';

// The content area fits inside half-inch margins on both A4 and Letter.
export const CONTENT_WIDTH = 522;
export const CONTENT_HEIGHT = 720;

// Greys only, so that a black-and-white print loses nothing.
export const COLORS = { text: '#000000', secondary: '#4a4a4a', rule: '#bdbdbd', fill: '#ededed' };

function applyStyle(document, { font = 'regular', size = 9, color = 'text' }) {
  return document.font(font).fontSize(size).fillColor(COLORS[color]);
}

/** Removes whole words where it can, so that a dose or a value is never cut into another figure. */
function truncateText(text, canFit) {
  if (canFit(text)) return text;
  const words = text.split(' ');
  const separator = canFit(`${words[0]} …`) ? ' ' : '';
  const parts = separator ? words : [...words[0]];
  const joinParts = (count) => [...parts.slice(0, count), '…'].join(separator);
  // Binary search, because each measurement shapes the text.
  let [low, high] = [1, parts.length];
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (canFit(joinParts(middle))) low = middle;
    else high = middle - 1;
  }
  return joinParts(low);
}

/**
 * Draws one line on the baseline `y` and returns its width. Text that is wider than `width`
 * shrinks down to `minSize` and is then truncated.
 */
export function drawLine(document, rawText, { x = 0, y, width = CONTENT_WIDTH, ...style }) {
  const { size = 9, minSize = size, align, characterSpacing } = style;
  const measureWidth = (text) => document.widthOfString(text, { characterSpacing });
  const fullText = convertToPrintable(rawText);
  applyStyle(document, style);
  const fittingSize = Math.floor((10 * size * width) / measureWidth(fullText)) / 10;
  document.fontSize(Math.max(minSize, Math.min(size, fittingSize)));
  const text = truncateText(fullText, (candidate) => measureWidth(candidate) <= width);
  const textWidth = measureWidth(text);
  const left = align === 'right' ? x + width - textWidth : x;
  document.text(text, left, y, { lineBreak: false, baseline: 'alphabetic', characterSpacing });
  return textWidth;
}

export function measureParagraph(document, text, { width, ...style }) {
  return applyStyle(document, style).heightOfString(convertToPrintable(text), { width });
}

/** Draws wrapped text below `y`, truncated to `maxHeight`, and returns its height. */
export function drawParagraph(document, rawText, { x = 0, y, maxHeight = Infinity, ...style }) {
  const measureHeight = (text) => measureParagraph(document, text, style);
  const canFit = (candidate) => measureHeight(candidate) <= maxHeight;
  const text = truncateText(convertToPrintable(rawText), canFit);
  // An explicit height keeps PDFKit from starting another page.
  applyStyle(document, style).text(text, x, y, { width: style.width, height: CONTENT_HEIGHT });
  return measureHeight(text);
}

export function drawLabel(document, text, position) {
  const style = { font: 'bold', size: 7, color: 'secondary', characterSpacing: 0.3 };
  drawLine(document, text.toUpperCase(), { ...style, ...position });
}

export function drawRule(document, y, { thickness = 0.4, color = 'rule' } = {}) {
  document.moveTo(0, y).lineTo(CONTENT_WIDTH, y).lineWidth(thickness).stroke(COLORS[color]);
}
