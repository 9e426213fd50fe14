import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { describe, test } from 'node:test';
import { MAX_REPORT_BYTES } from '@seedleaf/domain';
import sharp from 'sharp';
import {
  createBlankImage,
  createPdf,
  drawTable,
  renderPdf,
  summarizeRows,
  TABLE_RESULTS,
} from '../testing/createFiles.js';
import { extractReport } from './index.js';

const pdf = await createPdf();
const png = await renderPdf(pdf);
const jpeg = await sharp(png).jpeg().toBuffer();
const heic = await readFile(new URL('../testing/twoResults.heic', import.meta.url));

const SHADOW = Buffer.from(`<svg width="1000" height="500">
  <filter id="blur"><feGaussianBlur stdDeviation="20"/></filter>
  <ellipse cx="650" cy="200" rx="240" ry="300" opacity="0.5" filter="url(#blur)"/>
</svg>`);

async function createPhoto(degrees) {
  const shadowed = await sharp(png)
    .composite([{ input: SHADOW }])
    .toBuffer();
  return sharp(shadowed).rotate(degrees, { background: '#6b5744' }).blur(0.8).jpeg().toBuffer();
}

async function createTransparentImage(textColor) {
  const alpha = await sharp(png).negate().toColourspace('b-w').toBuffer();
  const fill = await createBlankImage(1000, 500)
    .linear(textColor === 'white' ? 1 : 0)
    .png()
    .toBuffer();
  return sharp(fill).joinChannel(alpha).toBuffer();
}

const createLongPdf = (pageCount) =>
  createPdf((document) => {
    for (let index = 0; index < pageCount; index++)
      drawTable(index ? document.addPage() : document);
  });

describe('every kind of input gives the same unflagged results', () => {
  const inputs = {
    'a text PDF': () => pdf,
    'a PDF with bytes before its signature': () => Buffer.concat([Buffer.from('\r\n'), pdf]),
    'a scan below a text header': () =>
      createPdf((document) =>
        document.text('Example Lab', 20, 5).image(jpeg, 20, 30, { width: 330 }),
      ),
    'a skewed, shadowed, upside-down photo': () => createPhoto(186),
    'a diagonal photo': () => createPhoto(55),
    'a photo mirrored by its EXIF orientation': () =>
      sharp(png).flop().withMetadata({ orientation: 2 }).jpeg().toBuffer(),
    'a dark WebP screenshot': () => sharp(png).linear(-0.8, 225).webp().toBuffer(),
    'a very tall screenshot': () =>
      sharp(png).extend({ top: 7000, background: 'white' }).toBuffer(),
    'black text on a transparent PNG': () => createTransparentImage('black'),
    'white text on a transparent PNG': () => createTransparentImage('white'),
  };
  for (const [title, createInput] of Object.entries(inputs)) {
    test(title, async () => {
      const report = await extractReport([await createInput()]);
      assert.deepEqual(summarizeRows(report), TABLE_RESULTS);
      assert.deepEqual(
        report.rows.flatMap((row) => row.flagReasons),
        [],
      );
    });
  }
});

test('files of different types form one report, in order', async () => {
  const firstPage = await createPdf((document) => document.text('Prolactin    7 ng/mL', 20, 50));
  const report = await extractReport([firstPage, heic]);
  assert.deepEqual(summarizeRows(report), ['PROLACTIN 7', 'FERRITIN 34', 'FOLATE 11.2']);
});

describe('a crop is an upright JPEG of its own row', () => {
  const inputs = {
    'on a rotated PDF page': () =>
      createPdf((document) => drawTable(document.rotate(90).translate(0, -200)), {
        size: [200, 400],
      }),
    'on a sideways photo': () => createPhoto(95),
  };
  for (const [title, createInput] of Object.entries(inputs)) {
    test(title, async () => {
      const { rows } = await extractReport([await createInput()], { includeCrops: true });
      const { format, width, height } = await sharp(rows[1].crop).metadata();
      assert.equal(format, 'jpeg');
      assert.ok(width <= 1000 && width > 10 * height, `crop is ${width} x ${height}`);
      assert.deepEqual(summarizeRows(await extractReport([rows[1].crop])), ['FOLATE 11.2']);
    });
  }
});

test('ten pages are read', async () => {
  const { rows } = await extractReport([await createLongPdf(10)]);
  assert.equal(rows[0].markerCode, 'FERRITIN');
});

describe('bad input fails with a message that names the cause', () => {
  const truncateFile = (file) => [file.subarray(0, Math.floor(0.8 * file.length))];
  const wrapImage = async (pipeline) => [await pipeline.jpeg().toBuffer()];
  const cases = [
    ['no file', 'file_empty', /empty/, () => []],
    ['an empty file', 'file_empty', /empty/, () => [Buffer.alloc(0)]],
    [
      'a file over the size limit',
      'file_too_large',
      /20 MB/,
      () => [Buffer.concat([pdf], MAX_REPORT_BYTES + 1)],
    ],
    ['plain text', 'file_unsupported', /PDF or a JPEG/, () => [Buffer.from('Ferritin 34')]],
    ['an SVG', 'file_unsupported', /not supported/, () => [SHADOW]],
    [
      'a GIF',
      'file_unsupported',
      /not supported/,
      async () => [await createBlankImage(9, 9).gif().toBuffer()],
    ],
    ...Object.entries({ pdf, png, jpeg, heic }).map(([type, file]) => [
      `a truncated ${type}`,
      'file_damaged',
      /incomplete/,
      () => truncateFile(file),
    ]),
    ['a PDF without objects', 'file_damaged', /damaged/, () => [Buffer.from('%PDF-1.4\n%%EOF')]],
    [
      'a locked PDF',
      'file_locked',
      /password/,
      async () => [await createPdf(drawTable, { userPassword: 'secret' })],
    ],
    [
      'eleven pages over two files',
      'too_many_pages',
      /10 pages/,
      async () => [await createLongPdf(10), png],
    ],
    [
      'an 81-megapixel image',
      'too_many_pixels',
      /pixels/,
      () => wrapImage(createBlankImage(9000, 9000)),
    ],
    ['a one-pixel image', 'unreadable', /sharper/, () => wrapImage(createBlankImage(1, 1))],
    ['a one-pixel column', 'unreadable', /sharper/, () => wrapImage(createBlankImage(1, 9000))],
    [
      'a blurred second photo',
      'unreadable',
      /^Page 2: .*sharper/,
      async () => [pdf, ...(await wrapImage(sharp(png).blur(6)))],
    ],
  ];
  for (const [title, code, message, createFiles] of cases) {
    test(title, async () => {
      await assert.rejects(extractReport(await createFiles()), {
        name: 'ExtractionError',
        code,
        message,
      });
    });
  }
});

test('large lone digits on cards are read', async () => {
  const cards = [
    ['FSH', '4', 'IU/L'],
    ['TSH', '2', 'mIU/L'],
    ['Folate', '9', 'ng/mL'],
    ['LH', '7', 'IU/L'],
  ];
  const drawCards = (document) =>
    cards.forEach(([name, value, unit], index) => {
      const top = 30 + 125 * index;
      document.fontSize(16).text(name, 28, top);
      document.fontSize(36).text(value, 28, top + 24);
      document.fontSize(13).text(unit, 28, top + 70);
    });
  const screenshot = await renderPdf(await createPdf(drawCards, { size: [390, 560] }));
  assert.deepEqual(summarizeRows(await extractReport([screenshot])), [
    'FSH 4',
    'TSH 2',
    'FOLATE 9',
    'LH 7',
  ]);
});
