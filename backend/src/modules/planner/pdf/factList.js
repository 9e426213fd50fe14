import { CONTENT_WIDTH, drawLabel, drawParagraph, measureParagraph } from './drawing.js';

const LABEL_WIDTH = 68;
const TEXT_WIDTH = CONTENT_WIDTH - LABEL_WIDTH;
const FACT_GAP = 2.5;
const FONT_SIZES = [9.5, 8.5, 7.5, 7];

const sumValues = (values) => values.reduce((sum, value) => sum + value, 0);

/**
 * The largest font `size` at which `facts` fit `availableHeight`. If none does, `maxHeight` cuts
 * the longest ones.
 */
export function fitFacts(document, facts, availableHeight) {
  const canFit = (style) => measureFacts(document, facts, style) <= availableHeight;
  const size = FONT_SIZES.find((candidate) => canFit({ size: candidate }));
  if (size) return { size };
  const style = { size: FONT_SIZES.at(-1), maxHeight: availableHeight / 2 };
  while (!canFit(style)) style.maxHeight -= style.size;
  return style;
}

export function measureFacts(document, facts, { size, maxHeight = Infinity }) {
  const measureText = (text) => measureParagraph(document, text, { size, width: TEXT_WIDTH });
  return sumValues(facts.map(({ text }) => Math.min(measureText(text), maxHeight) + FACT_GAP));
}

/** Draws labelled paragraphs below `top` and returns the position of their bottom edge. */
export function drawFacts(document, facts, top, style) {
  let y = top;
  for (const { label, text } of facts) {
    drawLabel(document, label, { y: y + style.size });
    y +=
      drawParagraph(document, text, { ...style, x: LABEL_WIDTH, y, width: TEXT_WIDTH }) + FACT_GAP;
  }
  return y;
}
