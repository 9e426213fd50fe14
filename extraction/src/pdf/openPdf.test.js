import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import sharp from 'sharp';
import {
  createPdf,
  drawTable,
  PAGE_SIZE,
  renderPdf,
  TABLE_ROWS,
} from '../../testing/createFiles.js';
import { openPdf } from './openPdf.js';

const [WIDTH, HEIGHT] = PAGE_SIZE;
const tableImage = await renderPdf(await createPdf(), 1);
const watermarkImage = await sharp(tableImage).ensureAlpha(0.1).toBuffer();

async function readFirstPage(pdfBuffer) {
  const document = await openPdf(pdfBuffer);
  try {
    return document.readPage(0);
  } finally {
    document.close();
  }
}

const readDrawing = async (drawContent, options) =>
  readFirstPage(await createPdf(drawContent, options));

const listTexts = ({ textPage }) => textPage.words.map((word) => word.text);

/** Draws `[text, fontSize, topOffset]` pieces with no gap between them. */
function drawPieces(document, pieces) {
  let left = 20;
  for (const [text, fontSize = 10, topOffset = 0] of pieces) {
    document.fontSize(fontSize).text(text, left, 50 + topOffset, { lineBreak: false });
    left += document.widthOfString(text);
  }
}

describe('words of a text layer', () => {
  const cases = {
    'ligatures are expanded': [
      (document) => document.text('insufficient fluid profile', 20, 50),
      ['insufficient', 'fluid', 'profile'],
    ],
    'a raised exponent is joined with a caret': [
      (document) => drawPieces(document, [['48 10'], ['6', 6, -1], ['/mL']]),
      ['48', '10^6/mL'],
    ],
    'a Unicode exponent is joined with a caret': [
      (document) => document.text('×10¹²/L', 20, 50),
      ['×10^12/L'],
    ],
    'a footnote mark does not become a digit of the value': [
      (document) => drawPieces(document, [['110'], ['2', 6, -1], [' mg/dL']]),
      ['110', 'mg/dL'],
    ],
    'a subscript stays in its word': [
      (document) => drawPieces(document, [['Free T'], ['4', 6, 6]]),
      ['Free', 'T4'],
    ],
    'letter spacing splits no word or number': [
      (document) => document.text('FOLATE 11.2', 20, 50, { characterSpacing: 3 }),
      ['FOLATE', '11.2'],
    ],
    'a gap without a space character splits words': [
      (document) => document.text('11.2', 20, 50).text('4.8', 46, 50),
      ['11.2', '4.8'],
    ],
    'overprinted text appears once': [
      (document) => [0, 0.4].forEach((offset) => drawTable(document.translate(offset, 0))),
      TABLE_ROWS.flat(),
    ],
    'diagonal, vertical, transparent and off-page text is left out': [
      (document) => {
        drawTable(document);
        document.save().rotate(-35).fontSize(40).text('SAMPLE 99', -40, 150).restore();
        document.save().rotate(90).fontSize(8).text('Form 12', 20, -390).restore();
        document
          .text('55', WIDTH + 20, 60, { lineBreak: false })
          .fillOpacity(0)
          .text('66', 130, 60);
      },
      TABLE_ROWS.flat(),
    ],
  };
  for (const [title, [drawContent, expected]] of Object.entries(cases)) {
    test(title, async () => assert.deepEqual(listTexts(await readDrawing(drawContent)), expected));
  }

  for (const degrees of [0, 90, 180, 270]) {
    test(`content rotated by ${degrees} degrees is upright whatever the page's rotation`, async () => {
      for (const pageRotation of [0, 90]) {
        const { textPage } = await readDrawing(
          (document) => {
            document.page.dictionary.data.Rotate = pageRotation;
            drawTable(document.rotate(degrees, { origin: [WIDTH / 2, WIDTH / 2] }));
          },
          { size: [WIDTH, WIDTH] },
        );
        const { left, top, bottom } = textPage.words.find((word) => word.text === '11.2');
        assert.deepEqual([left, top, bottom].map(Math.round), [160, 81, 91]);
      }
    });
  }

  test('a value typed into a form field is read', async () => {
    const page = await readDrawing((document) => {
      const font = { Type: 'Font', Subtype: 'Type1', BaseFont: 'Helvetica' };
      const appearance = document.ref({
        Subtype: 'Form',
        BBox: [0, 0, 50, 14],
        Resources: { Font: { F1: font } },
      });
      appearance.end('BT /F1 10 Tf 2 3 Td (11.2) Tj ET');
      document
        .text('Folate', 20, 50)
        .annotate(100, 48, 50, 14, { Subtype: 'Widget', AP: { N: appearance } });
    });
    assert.deepEqual(listTexts(page), ['Folate', '11.2']);
  });

  test('an owner password does not prevent reading', async () => {
    const options = { ownerPassword: 'owner', pdfVersion: '1.7ext3', permissions: {} };
    assert.deepEqual(listTexts(await readDrawing(drawTable, options)), TABLE_ROWS.flat());
  });
});

describe('choice between the text layer and OCR', () => {
  const drawScan = (document) => document.image(tableImage, 0, 0, { width: WIDTH, height: HEIGHT });
  const drawProse = (document) =>
    document.text(
      'Every result below was measured in serum taken after fasting. '.repeat(3),
      20,
      60,
    );
  const describeSources = ({ textPage, image }) =>
    [textPage && 'text', image && 'ocr'].filter(Boolean);

  const cases = {
    'a blank page': [() => {}, ['text']],
    'text on stationery': [(document) => drawProse(drawScan(document)), ['text']],
    'a scan': [drawScan, ['ocr']],
    'a scan with a stamped header': [
      (document) => drawScan(document).text('Fax 12', 20, 5),
      ['ocr'],
    ],
    'a scan with invisible text': [
      (document) => drawProse(drawScan(document).addContent('3 Tr')),
      ['ocr'],
    ],
    'a scan painted over its text': [(document) => drawScan(drawProse(document)), ['ocr']],
    'a translucent watermark over the text': [
      (document) => drawProse(document).image(watermarkImage, 0, 0),
      ['text'],
    ],
    'a text header above a scan': [
      (document) =>
        document.text('Collected 2026-03-17', 20, 5).image(tableImage, 20, 40, { height: 150 }),
      ['text', 'ocr'],
    ],
    'a font that maps to the wrong accents': [
      (document) => document.text('GlycÅmie, InsulinÅmie, TestostÅrone', 20, 60),
      ['ocr'],
    ],
    'a font that maps to the wrong letters': [
      (document) =>
        document
          .text('Ihuulwlq Irodwh Surjhvwhurqh Vshup Frxqw Whvw '.repeat(3), 20, 60)
          .text('!"#$%&()\'@'.repeat(9)),
      ['ocr'],
    ],
  };
  for (const [title, [drawContent, expected]] of Object.entries(cases)) {
    test(title, async () =>
      assert.deepEqual(describeSources(await readDrawing(drawContent)), expected),
    );
  }

  test('a font without a Unicode map', async () => {
    const source = (await createPdf()).toString('latin1').replace('/ToUnicode', '/NoUnicode');
    assert.deepEqual(describeSources(await readFirstPage(Buffer.from(source, 'latin1'))), ['ocr']);
  });
});
