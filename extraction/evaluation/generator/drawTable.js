import { LINE_PITCH, MARGIN, PAGE_WIDTH } from './canvas.js';

const COLUMN_ORDERS = [
  'name value unit range',
  'name value flag unit range lab',
  'name value range unit',
  'name range unit value',
  'name unit range value flag',
  'name method value unit range',
  'name value range',
  'name range value',
  'name value unit range previous',
  'name previous value unit range',
  'name value flag previous unit range',
  'lab name flag value range unit method',
  'value unit name range',
  'name dated unit range',
  'name range unit dated',
].map((order) => order.split(' '));

/** Returns the table's columns as `{ title, getLines(result) }`. */
function createColumns({ random, language, canvas, dates }) {
  const roles = random.pickItem(COLUMN_ORDERS);
  const unitRole = roles.includes('unit') ? 'unit' : random.pickItem(['value', 'range', 'name']);
  const nameWidth = canvas.fontSize * random.pickItem([11, 16, 30]);
  const addUnit = (role, text, { unit }) => (role === unitRole ? `${text} ${unit}` : text);
  const getPrevious = (index) => (result) =>
    random.drawBoolean(0.75) ? [result.previousValues[index]] : [];
  const getters = {
    name: ({ name, unit }) =>
      canvas.wrapText(unitRole === 'name' ? `${name} (${unit})` : name, nameWidth),
    value: (result) => [
      result.isPending
        ? language.pending
        : `${addUnit('value', result.value, result)} ${roles.includes('flag') ? '' : result.flag}`.trim(),
    ],
    range: (result) =>
      (result.qualifiedRanges.length > 0 ? result.qualifiedRanges : [result.range]).map((range) =>
        addUnit('range', range, result),
      ),
    unit: ({ unit }) => [unit],
    flag: ({ flag, isPending }) => (isPending ? [] : [flag]),
    previous: getPrevious(0),
    method: () => [random.pickItem(['ECLIA', 'CMIA', 'LC-MS/MS', 'Kinetic UV'])],
    lab: () => [random.pickItem(['01', '02', 'AMD', '4'])],
  };
  return roles.flatMap((role) => {
    if (role !== 'dated')
      return { role, title: random.pickItem(language.columns[role]), getLines: getters[role] };
    const columns = dates.slice(0, random.drawInteger(2, 4)).map((title, index) => ({
      role,
      title,
      getLines: index === 0 ? getters.value : getPrevious(index - 1),
    }));
    return random.drawBoolean() ? columns : columns.reverse();
  });
}

/** Fits the columns to their text, and reduces the font size until the table fits the page. */
function layOutColumns(columns, rows, { random, canvas }) {
  const padding = canvas.fontSize * random.drawNumber(1.5, 4);
  const widths = columns.map((_, index) =>
    Math.max(...rows.flatMap((cells) => cells[index]).map((text) => canvas.measureText(text))),
  );
  const totalWidth = widths.reduce((sum, width) => sum + width + padding, 0);
  const scale = Math.min(1, (PAGE_WIDTH - 2 * MARGIN) / totalWidth);
  const valueAlign = random.pickItem(['left', 'center', 'right']);
  let left = MARGIN;
  const boxes = columns.map(({ role }, index) => {
    const align = /value|previous|dated/.test(role) ? valueAlign : 'left';
    const box = { left, width: widths[index] * scale, align };
    left += (widths[index] + padding) * scale;
    return box;
  });
  return { boxes, size: canvas.fontSize * scale };
}

export function drawTable(report, results) {
  const { random, language, canvas } = report;
  for (const result of results) {
    if (random.drawBoolean(0.04)) Object.assign(result, { isPending: true, label: null });
    if (result.label && result.qualifiedRanges.length > 0) result.label.rangeKind = 'multiple';
  }
  const columns = createColumns(report);
  const titleWidth = canvas.fontSize * random.pickItem([8, 30]);
  const header = columns.map(({ title }) => canvas.wrapText(title, titleWidth));
  const rows = results.map((result) => columns.map(({ getLines }) => getLines(result)));
  const { boxes, size } = layOutColumns(columns, [header, ...rows], report);
  const verticalAlignment = random.pickItem([0, 0, 0.5, 0.5, 1]);
  const rowPadding = size * random.drawNumber(0.35, 1.2);
  const titleAlign = random.pickItem([undefined, 'left', 'center']);
  const repeatsHeader = random.drawBoolean();

  const countLines = (cells) => Math.max(...cells.map(({ length }) => length));
  const drawRow = (cells, rowAlign) => {
    cells.forEach((lines, index) => {
      const { left, width, align } = boxes[index];
      const offset = (countLines(cells) - lines.length) * verticalAlignment;
      lines.forEach((text, lineIndex) => {
        const top = canvas.top + (offset + lineIndex) * size * LINE_PITCH;
        canvas.drawText(text, left, { top, size, width, align: rowAlign ?? align });
      });
    });
    canvas.top += countLines(cells) * size * LINE_PITCH + rowPadding;
  };

  canvas.top += random.pickItem([0, 0, 0, 520]);
  drawRow(header, titleAlign);
  for (const cells of rows) {
    if (canvas.reserveHeight(countLines(cells) * size * LINE_PITCH) && repeatsHeader)
      drawRow(header, titleAlign);
    drawRow(cells);
    if (random.drawBoolean(0.06)) canvas.drawParagraph(language.comment, size * 0.9);
  }
}
