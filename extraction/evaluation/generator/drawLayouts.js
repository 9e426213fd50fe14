import { MARGIN, PAGE_WIDTH } from './canvas.js';

const CONTENT_WIDTH = PAGE_WIDTH - 2 * MARGIN;

/** Calls `drawItem(result, left, width)` for each cell of a grid whose rows are `rowHeight` high. */
function drawGrid(canvas, results, { columnCount, rowHeight }, drawItem) {
  const width = CONTENT_WIDTH / columnCount;
  results.forEach((result, index) => {
    const columnIndex = index % columnCount;
    if (columnIndex === 0) canvas.reserveHeight(rowHeight);
    drawItem(result, MARGIN + columnIndex * width, width - 3 * canvas.fontSize);
    if (columnIndex === columnCount - 1 || index === results.length - 1) canvas.top += rowHeight;
  });
}

/** A portal's cards: the name, then the value and its range in either order, then a bar's ticks. */
export function drawCards({ random, language, canvas }, results) {
  const size = canvas.fontSize;
  const caption = random.pickItem(language.rangeCaptions);
  const [valueOffset, rangeOffset] = random.pickItem([
    [1.7, 4.1],
    [3.3, 1.7],
    [0, 2.4],
  ]);
  const valueSize = size * random.pickItem([1, 1.3, 1.8]);
  const [hasTicks, hasPrevious] = [random.drawBoolean(), random.drawBoolean(0.3)];
  const columnCount = valueOffset === 0 ? 1 : random.drawInteger(1, 2);

  drawGrid(canvas, results, { columnCount, rowHeight: size * 10.5 }, (result, left, width) => {
    const getTop = (offset) => canvas.top + offset * size;
    canvas.drawText(result.name, left);
    canvas.drawText(`${result.value} ${result.unit} ${result.flag}`, left, {
      top: getTop(valueOffset) - (valueSize - size) / 4,
      size: valueSize,
      width,
      align: valueOffset === 0 ? 'right' : 'left',
    });
    canvas.drawText(`${caption} ${result.bareRange} ${result.unit}`, left, {
      top: getTop(rangeOffset),
      size: size * 0.9,
    });
    for (const [index, bound] of hasTicks ? result.bounds.entries() : []) {
      canvas.drawText(bound, left + width * (0.25 + index / 2), {
        top: getTop(6),
        size: size * 0.8,
      });
    }
    if (hasPrevious) {
      const text = `${language.columns.previous[0]}: ${result.previousValues[0]} ${result.unit}`;
      canvas.drawText(text, left, { top: getTop(7.4), size: size * 0.9 });
    }
  });
}

/** "Name : value unit" in two columns, without ranges. */
export function drawForm({ canvas }, results) {
  const size = Math.min(canvas.fontSize, 6.5);
  drawGrid(canvas, results, { columnCount: 2, rowHeight: size * 2 }, (result, left) => {
    canvas.drawText(result.name, left, { size });
    canvas.drawText(`: ${result.value} ${result.unit}`, left + 195, { size });
    if (result.label) result.label.rangeKind = 'none';
  });
}

/** One run-on line for each result, as printed from a GP's record. */
export function drawRunOnLines({ random, canvas }, results) {
  const separator = random.pickItem([' ', ': ', ' ........ ', ' = ']);
  for (const { name, value, unit, bareRange, flag } of results) {
    canvas.drawParagraph(`${name}${separator}${value} ${unit} (${bareRange}) ${flag}`);
  }
}

export function drawLetter({ random, language, canvas }, results) {
  const sentences = results.map((result) => {
    const hasRange = random.drawBoolean(0.4);
    if (result.label && !hasRange) result.label.rangeKind = 'none';
    const range = hasRange
      ? ` (${random.pickItem(language.rangeCaptions)} ${result.bareRange})`
      : '';
    return random
      .pickItem(language.sentences)
      .replace('VALUE', `${result.value} ${result.unit}${range}`)
      .replace('NAME', result.name);
  });
  canvas.drawParagraph(sentences.join(' '));
}
