import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createPdf, renderPdf } from '../../testing/createFiles.js';
import { decodeImage } from '../image/decodeImage.js';
import { findMissedMarks } from './findMissedMarks.js';
import { createPageGeometry } from './pageGeometry.js';
import { readLine } from './readLine.js';

const SCALE = 3;
const LEFT = 20;
const TOP = 50;

const createLine = (left, right) => ({
  left: SCALE * (left - 2),
  right: SCALE * (right + 2),
  height: SCALE * 12,
  knots: [{ x: (SCALE * (left + right)) / 2, y: SCALE * (TOP + 6) }],
});

const createImage = async (drawContent) =>
  decodeImage(await renderPdf(await createPdf(drawContent), SCALE), 'png');

/** A recogniser that is certain of `glyphTexts`, one per separate glyph; "_" drops the glyph. */
const createScriptedEngine = (glyphTexts) => ({
  async recognizeLine({ data, width }) {
    const columns = Array(width).fill(' ');
    data.forEach((level, index) => {
      if (level < 128) columns[index % width] = '#';
    });
    return Array.from(columns.join('').matchAll(/#+/g), (match, index) => ({
      text: glyphTexts[index % glyphTexts.length],
      confidence: 1,
      position: (match.index + match[0].length / 2) / width,
    })).filter(({ text }) => text !== '_');
  },
});

/** Returns the words of `printedText`, with "?" after each doubtful one. */
async function readPrintedText(printedText, glyphTexts) {
  let line;
  const image = await createImage((document) => {
    line = createLine(
      LEFT,
      LEFT + document.text(printedText, LEFT, TOP).widthOfString(printedText),
    );
  });
  const context = {
    image,
    geometry: createPageGeometry([line], 0),
    engine: createScriptedEngine(glyphTexts),
  };
  const words = await readLine(line, context);
  return words.map(({ text, characterConfidences }) =>
    Math.min(...characterConfidences) < 0.7 ? `${text}?` : text,
  );
}

const cases = [
  [
    'spaces that the recogniser omits are restored',
    '6.3 1.5 4.0-11.0',
    '6.31.54.0-11.0',
    ['6.3', '1.5', '4.0-11.0'],
  ],
  ['narrow digits stay in one number', '1117', '1117', ['1117']],
  ['a lost decimal point makes the number doubtful', '30.5', '30_5', ['305?']],
  ['a lone dash is not the digit one', '–', '1', ['-']],
  ['a comparator is not the digit two', '≥ 39', '239', ['≥', '39']],
  ['a comparator restored inside a number is doubtful', '≥4', '24', ['≥4?']],
  ['a dot leader is left out', '7 . . . . . . . . . 7', '7', ['7', '7']],
  ['the digit two is kept', '2 24', '224', ['2', '24']],
];

for (const [title, printedText, glyphTexts, expected] of cases) {
  test(title, async () =>
    assert.deepEqual(await readPrintedText(printedText, glyphTexts), expected),
  );
}

test('a lone digit that the detector missed is found, and a table rule is not', async () => {
  const image = await createImage((document) => {
    document.text('Normal forms', LEFT, TOP).text('4', 150, TOP).text('4-14', 250, TOP);
    document.moveTo(200, 0).lineTo(200, 200).stroke();
  });
  const lines = [createLine(LEFT, 88), createLine(250, 273)];
  const marks = findMissedMarks(image, lines, createPageGeometry(lines, 0));
  assert.deepEqual(
    marks.map(({ knots }) => Math.round(knots[0].x / SCALE)),
    [153],
  );
});
