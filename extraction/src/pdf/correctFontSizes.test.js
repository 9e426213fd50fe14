import assert from 'node:assert/strict';
import { test } from 'node:test';
import { correctFontSizes } from './correctFontSizes.js';
import { groupGlyphs } from './groupGlyphs.js';

test('a Type 3 font with a nominal size of 1 gives whole words, and other fonts keep their size', () => {
  const glyphs = [
    { text: '1', left: 0, right: 3.6, size: 1, font: 1 },
    { text: ',', left: 5.7, right: 7.6, size: 1, font: 1 },
    { text: '9', left: 8.4, right: 13.6, size: 1, font: 1 },
    { text: 'm', left: 16.7, right: 25.2, size: 1, font: 1 },
    { text: 'L', left: 26, right: 31, size: 1, font: 1 },
    { text: 'H', left: 60, right: 67, size: 10, font: 2 },
  ].map((glyph) => ({ ...glyph, baseline: 50 }));
  correctFontSizes(glyphs);
  assert.deepEqual(
    groupGlyphs(glyphs).map(({ text }) => text),
    ['1,9', 'mL', 'H'],
  );
  assert.equal(glyphs.at(-1).size, 10);
});
