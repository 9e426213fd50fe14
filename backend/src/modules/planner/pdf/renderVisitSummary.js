import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import { CONTENT_HEIGHT, CONTENT_WIDTH, drawLabel, drawLine, drawRule } from './drawing.js';
import { drawFacts, fitFacts, measureFacts } from './factList.js';
import { convertToPrintable, FONTS, UNPRINTABLE_MARK } from './fonts.js';
import { drawResultTable, getTableHeight } from './resultTable.js';

const TITLE = 'Preconception visit summary';
const HEADER_HEIGHT = 46;
const DESCRIPTION_WIDTH = 100;
const SECTION_GAP = 9;
const NOTE_HEIGHT = 10;
const BLANK_NAME = 'Name: ________________________';
const UNPRINTABLE_NOTE = `${UNPRINTABLE_MARK} stands for text in a script that this document cannot print. The app shows it in full.`;

function drawHeader(document, { name, description }, caption) {
  drawLabel(document, `Seedleaf · ${TITLE}`, { y: 8, size: 8 });
  drawLine(document, caption, { y: 8, size: 8.5, color: 'secondary', align: 'right' });
  // A name with no printable letter leaves a line to write it on.
  const heading = /[\p{L}\d]/u.test(convertToPrintable(name)) ? name : BLANK_NAME;
  const width = CONTENT_WIDTH - DESCRIPTION_WIDTH;
  drawLine(document, heading, { y: 36, width, font: 'bold', size: 22, minSize: 8 });
  drawLine(document, description, { y: 36, size: 12, align: 'right' });
  drawRule(document, HEADER_HEIGHT, { thickness: 1.2, color: 'text' });
}

function hasUnprintableText({ name, facts, closingFacts, rows }) {
  const texts = [
    name,
    ...[...facts, ...closingFacts].map(({ text }) => text),
    ...rows.flatMap(({ labName, unit }) => [labName, unit]),
  ];
  return convertToPrintable(texts.join(' ')).includes(UNPRINTABLE_MARK);
}

/** Returns the position of the footer's top edge. */
function drawFooter(document, page) {
  const notes = hasUnprintableText(page) ? [UNPRINTABLE_NOTE, ...page.notes] : page.notes;
  const top = CONTENT_HEIGHT - notes.length * NOTE_HEIGHT - 3;
  drawRule(document, top);
  notes.forEach((note, index) => {
    const y = top + 2 + (index + 1) * NOTE_HEIGHT;
    drawLine(document, note, { y, size: 7.5, minSize: 6.5, color: 'secondary' });
  });
  return top;
}

/** The facts shrink before the table does, and every row is always drawn. */
function drawBody(document, page, { top, bottom }) {
  const { facts, closingFacts, rows } = page;
  const factsHeight = bottom - top - getTableHeight(rows) - SECTION_GAP;
  const factStyle = fitFacts(document, [...facts, ...closingFacts], factsHeight);
  const tableTop = drawFacts(document, facts, top, factStyle);
  const closingHeight = measureFacts(document, closingFacts, factStyle) + SECTION_GAP;
  const maxHeight = bottom - tableTop - closingHeight;
  const tableBottom = drawResultTable(document, page, { top: tableTop, maxHeight });
  drawFacts(document, closingFacts, tableBottom + SECTION_GAP, factStyle);
}

/** Typesets the output of `buildVisitSummary` and resolves to the bytes of the PDF. */
export function renderVisitSummary({ date, pages }, paperSize) {
  const document = new PDFDocument({
    autoFirstPage: false,
    font: null,
    lang: 'en-GB',
    displayTitle: true,
    info: { Title: TITLE, Creator: 'Seedleaf' },
  });
  for (const [name, font] of Object.entries(FONTS)) document.registerFont(name, font);
  pages.forEach((page, index) => {
    document.addPage({ size: paperSize.toUpperCase(), margin: 0 });
    const { width, height } = document.page;
    document.translate((width - CONTENT_WIDTH) / 2, (height - CONTENT_HEIGHT) / 2);
    drawHeader(document, page, `Prepared ${date} · Page ${index + 1} of ${pages.length}`);
    const footerTop = drawFooter(document, page);
    drawBody(document, page, { top: HEADER_HEIGHT + SECTION_GAP, bottom: footerTop - 2 });
  });
  document.end();
  return buffer(document);
}
