import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createPageGeometry } from './pageGeometry.js';

const LINE_HEIGHT = 24;
const ROW_YS = Array.from({ length: 30 }, (_, index) => 36 * index - 520);
const CELLS = [
  [-600, -300],
  [-60, 0],
  [150, 230],
  [400, 600],
];

const getSpread = (values) => Math.max(...values) - Math.min(...values);

function createLine([left, right], y, distortPoint) {
  const knotCount = Math.round((right - left) / 80);
  const knots = Array.from({ length: knotCount }, (_, index) =>
    distortPoint(left + ((index + 0.5) * (right - left)) / knotCount, y),
  );
  return {
    left: distortPoint(left, y).x,
    right: distortPoint(right, y).x,
    height: LINE_HEIGHT,
    knots,
  };
}

const distortions = {
  perspective(x, y) {
    const depth = 1 + x / 7000 + y / 6000;
    return { x: x / depth, y: y / depth };
  },
  curl: (x, y) => ({ x, y: y + 40 * (x / 600) ** 2 }),
  'a crease': (x, y) => ({ x, y: y + (Math.max(0, y - 120) * x) / 7000 }),
};

for (const [title, distortPoint] of Object.entries(distortions)) {
  test(`rows and columns are straight after ${title} is removed`, () => {
    const rows = ROW_YS.map((y) => CELLS.map((cell) => createLine(cell, y, distortPoint)));
    const { mapFrameToPage, mapPageToFrame } = createPageGeometry(rows.flat(), 0);
    const points = rows.map((lines) => lines.map((line) => mapFrameToPage(line.knots[0])));

    const rowError = Math.max(...points.map((row) => getSpread(row.map(({ y }) => y))));
    const columnError = Math.max(
      ...CELLS.map((_, index) => getSpread(points.map((row) => row[index].x))),
    );
    assert.ok(rowError < 0.25 * LINE_HEIGHT, `rows spread over ${rowError} pixels`);
    assert.ok(columnError < 0.5 * LINE_HEIGHT, `columns spread over ${columnError} pixels`);

    const [restored, original] = [mapPageToFrame(points[0][0]), rows[0][0].knots[0]];
    assert.ok(Math.hypot(restored.x - original.x, restored.y - original.y) < 0.5);
  });
}
