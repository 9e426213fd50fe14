import { COLORS, CONTENT_WIDTH, drawLabel, drawLine, drawRule } from './drawing.js';

const TITLE_HEIGHT = 28;
const HEADER_HEIGHT = 16;
const GROUP_HEIGHT = 15;
const MIN_ROW_HEIGHT = 13.5;
const MAX_ROW_HEIGHT = 21;
const CELL_PADDING = 5;
const SPARKLINE_WIDTH = 26;
const SPARKLINE_HEIGHT = 8;
// A sparkline spans at least this share of its largest value, so a small change looks small.
const MIN_SPARKLINE_SPAN = 0.4;
const NO_VALUE = '–';

function drawSparkline(document, values, { x, y }) {
  const [min, max] = [Math.min(...values), Math.max(...values)];
  const span = Math.max(max - min, max * MIN_SPARKLINE_SPAN) || 1;
  const points = values.map((value, index) => [
    x + (SPARKLINE_WIDTH * index) / (values.length - 1),
    y - (SPARKLINE_HEIGHT * (value - (min + max) / 2)) / span,
  ]);
  document.moveTo(...points[0]);
  for (const point of points.slice(1)) document.lineTo(...point);
  document.lineWidth(0.7).lineJoin('round').stroke(COLORS.secondary);
  for (const point of points) {
    document.circle(...point, point === points.at(-1) ? 1.6 : 0.9).fill(COLORS.text);
  }
}

function drawTrendCell(document, { trend }, { x, y, width }) {
  const style = { y, size: 8, minSize: 5, color: 'secondary' };
  if (!trend) return drawLine(document, NO_VALUE, { ...style, x });
  if (trend.values.length > 0) drawSparkline(document, trend.values, { x: x + 1, y: y - 3 });
  const offset = SPARKLINE_WIDTH + 7;
  return drawLine(document, `was ${trend.previousValue}`, {
    ...style,
    x: x + offset,
    width: width - offset,
  });
}

function drawValueCell(document, { value, unit }, { x, y, width }) {
  const valueStyle = { font: 'bold', size: 9.5, minSize: 4 };
  const offset = drawLine(document, value, { ...valueStyle, x, y, width: 0.6 * width }) + 2.5;
  drawLine(document, unit, { x: x + offset, y, width: width - offset, size: 8, minSize: 5 });
}

const createTextCell = (getText, getStyle) => (document, row, position) =>
  drawLine(document, String(getText(row) ?? NO_VALUE), { ...position, ...getStyle(row) });

const getEmphasisStyle = (row) => ({ font: row.needsAttention ? 'bold' : 'regular', minSize: 8 });
const getDetailStyle = () => ({ size: 8, minSize: 7, color: 'secondary' });
const formatRange = (row) => `${row.range}${row.isDefaultRange ? ' †' : ''}`;

const COLUMNS = [
  { title: 'Test', width: 88, drawCell: createTextCell((row) => row.name, getEmphasisStyle) },
  { title: 'Result', width: 70, drawCell: drawValueCell },
  { title: 'Range', width: 60, drawCell: createTextCell(formatRange, () => ({ minSize: 4 })) },
  { title: 'Status', width: 44, drawCell: createTextCell((row) => row.status, getEmphasisStyle) },
  { title: 'Trend', width: 72, drawCell: drawTrendCell },
  { title: 'Collected', width: 51, drawCell: createTextCell((row) => row.date, getDetailStyle) },
  {
    title: 'Cycle day',
    width: 42,
    isVisible: (rows) => rows.some((row) => row.cycleDay),
    drawCell: createTextCell((row) => row.cycleDay, getDetailStyle),
  },
  { title: 'Laboratory', drawCell: createTextCell((row) => row.labName, getDetailStyle) },
];

/** The last column takes the remaining width. */
function layOutColumns(rows) {
  let nextX = CELL_PADDING;
  return COLUMNS.filter(({ isVisible }) => isVisible?.(rows) ?? true).map((column) => {
    const x = nextX;
    nextX += column.width;
    return { ...column, x, width: column.width ? column.width - CELL_PADDING : CONTENT_WIDTH - x };
  });
}

function groupRows(rows) {
  return [
    { title: 'Needs attention', rows: rows.filter((row) => row.needsAttention) },
    { title: 'Within range', rows: rows.filter((row) => !row.needsAttention) },
  ].filter((group) => group.rows.length > 0);
}

export function getTableHeight(rows, rowHeight = MIN_ROW_HEIGHT) {
  const groupsHeight = groupRows(rows).length * GROUP_HEIGHT;
  return TITLE_HEIGHT + HEADER_HEIGHT + groupsHeight + rows.length * rowHeight;
}

/** Draws the table below `top`, within `maxHeight`, and returns the position of its bottom edge. */
export function drawResultTable(document, { rows, emptyText }, { top, maxHeight }) {
  let y = top + TITLE_HEIGHT;
  drawLine(document, 'Latest results', { y: y - 4, font: 'bold', size: 12 });
  y += HEADER_HEIGHT;
  if (rows.length === 0) {
    drawLine(document, emptyText, { y: y - 3, size: 9.5, color: 'secondary' });
    return y;
  }

  const columns = layOutColumns(rows);
  const rowHeight = Math.min(MAX_ROW_HEIGHT, (maxHeight - getTableHeight(rows, 0)) / rows.length);
  for (const { title, x } of columns) drawLabel(document, title, { x, y: y - 5 });
  for (const group of groupRows(rows)) {
    document.rect(0, y, CONTENT_WIDTH, GROUP_HEIGHT).fill(COLORS.fill);
    drawRule(document, y, { thickness: 0.6, color: 'text' });
    const title = `${group.title} (${group.rows.length})`;
    drawLine(document, title, { x: CELL_PADDING, y: y + 10.5, font: 'bold', size: 8.5 });
    y += GROUP_HEIGHT;
    for (const row of group.rows) {
      const baseline = y + rowHeight / 2 + 3;
      for (const { drawCell, x, width } of columns)
        drawCell(document, row, { x, y: baseline, width });
      y += rowHeight;
      drawRule(document, y);
    }
  }
  return y;
}
