import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { BLOCK_SIZE, planTiles } from './planTiles.js';

const [WIDTH, HEIGHT] = [256, 3200];
const MIN_CONTEXT = 20;

function createImage(points) {
  const data = new Uint8Array(WIDTH * HEIGHT).fill(255);
  for (const { x, y } of points) for (const row of [y, y + 1]) data[row * WIDTH + x] = 0;
  return { data, width: WIDTH, height: HEIGHT };
}

test('a blank image needs no tile', () => assert.deepEqual(planTiles(createImage([]), 2), []));

test('every mark lies well inside a tile of whole blocks', () => {
  const generateCoordinate = (length) => fc.integer({ min: 30, max: length - 30 });
  const point = fc.record({ x: generateCoordinate(WIDTH), y: generateCoordinate(HEIGHT) });
  const property = fc.property(fc.array(point, { maxLength: 40, size: 'max' }), (points) => {
    const tiles = planTiles(createImage(points), 2);
    const sides = tiles.flatMap((tile) => [tile.right - tile.left, tile.bottom - tile.top]);
    assert.ok(sides.every((side) => side % BLOCK_SIZE === 0));
    for (const { x, y } of points) {
      const getContext = ({ left, top, right, bottom }) =>
        Math.min(x - left, right - x, y - top, bottom - y);
      assert.ok(Math.max(...tiles.map(getContext)) >= MIN_CONTEXT);
    }
  });
  fc.assert(property, { seed: 1, numRuns: 40 });
});
