import assert from 'node:assert/strict';
import { test } from 'node:test';
import { groupLines } from './lines.js';

function readTexts(...positions) {
  const words = positions.map(([text, left, top]) => ({
    text,
    left,
    top,
    right: left + 40,
    bottom: top + 10,
  }));
  return groupLines(words).map((line) => line.map(({ text }) => text).join(' '));
}

test('a line follows residual skew', () => {
  assert.deepEqual(
    readTexts(['d', 300, 6], ['c', 200, 4], ['b', 100, 2], ['a', 0, 0], ['e', 0, 14]),
    ['a b c d', 'e'],
  );
});

test('a value that is offset from its name joins it', () => {
  assert.deepEqual(readTexts(['TSH', 0, 5], ['1.8', 100, 0], ['LH', 0, 25]), ['TSH 1.8', 'LH']);
});

test('a value centred between two lines joins neither', () => {
  assert.deepEqual(readTexts(['Free', 0, 0], ['T4', 0, 11], ['1.2', 100, 5.5]), [
    'Free',
    '1.2',
    'T4',
  ]);
});

test('large text that is printed across the rows is left out', () => {
  const createWord = (text, left, top, height) => ({
    text,
    left,
    top,
    right: left + 4 * height,
    bottom: top + height,
  });
  const words = [
    createWord('TSH', 0, 10, 10),
    createWord('1.8', 100, 10, 10),
    createWord('LH', 0, 25, 10),
    createWord('SAMPLE', 60, 0, 40),
    createWord('COPY', 240, 0, 40),
  ];
  assert.deepEqual(
    groupLines(words)
      .flat()
      .map(({ text }) => text),
    ['TSH', '1.8', 'LH'],
  );
});
