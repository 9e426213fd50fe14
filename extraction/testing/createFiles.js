/** Generates report files for tests. */
import { createRequire } from 'node:module';
import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import sharp from 'sharp';
import { getPageBox } from '../src/boxes.js';
import { openRawImage } from '../src/image/rawImage.js';
import { readPages } from '../src/readPages.js';

const FONT_PATH = createRequire(import.meta.url).resolve('dejavu-fonts-ttf/ttf/DejaVuSans.ttf');
const COLUMN_LEFTS = [20, 160, 225, 300];

export const PAGE_SIZE = [400, 200];

export const TABLE_ROWS = [
  ['Ferritin', '34', 'ng/mL', '15-150'],
  ['Folate', '11.2', 'ng/mL', '4.8-24.2'],
  ['Progesterone', '<0.2', 'ng/mL', '1.8-23.9'],
  ['Prolactin', '7', 'ng/mL', '4.8-23.3'],
];

/** `TABLE_ROWS` as `summarizeRows` gives them. */
export const TABLE_RESULTS = ['FERRITIN 34', 'FOLATE 11.2', 'PROGESTERONE <0.2', 'PROLACTIN 7'];

export const summarizeRows = ({ rows }) =>
  rows.map(({ markerCode, comparator, value }) => `${markerCode} ${comparator ?? ''}${value}`);

export function drawTable(document) {
  TABLE_ROWS.forEach((cells, rowIndex) => {
    cells.forEach((text, index) => {
      document.text(text, COLUMN_LEFTS[index], 60 + 20 * rowIndex, { lineBreak: false });
    });
  });
}

/** Resolves to a PDF whose content `drawContent` adds to a PDFKit document. */
export function createPdf(drawContent = drawTable, options = {}) {
  const document = new PDFDocument({ size: PAGE_SIZE, margin: 0, font: FONT_PATH, ...options });
  drawContent(document.fontSize(10));
  document.end();
  return buffer(document);
}

/** Resolves to a PNG of the first page of a text PDF, at `scale` pixels per point. */
export function renderPdf(pdfBuffer, scale = 2.5) {
  return readPages([pdfBuffer], {
    processPages: ([page]) =>
      openRawImage(page.renderBox(getPageBox(page), scale))
        .png()
        .toBuffer(),
  });
}

export const createBlankImage = (width, height) =>
  sharp({ create: { width, height, channels: 3, background: 'white' } });
