import { addDays } from '@seedleaf/domain';
import { addOcrNoise } from './addOcrNoise.js';
import { Canvas, FONT_NAMES, MARGIN, PAGE_WIDTH } from './canvas.js';
import { createResults } from './createResults.js';
import { drawCards, drawForm, drawLetter, drawRunOnLines } from './drawLayouts.js';
import { drawTable } from './drawTable.js';
import { LANGUAGES } from './phrases.js';
import { createRandom } from './random.js';

const OTHER_LAYOUTS = [drawCards, drawCards, drawForm, drawRunOnLines, drawLetter];
const DATE_FORMATS = ['$3/$2/$1', '$3.$2.$1', '$1-$2-$3'];

function drawLetterhead({ random, language, canvas, specimen, dates }, reportedOn) {
  canvas.drawParagraph(
    'Example Laboratory, 12 Sample Street, Tel. 555 0100',
    canvas.fontSize * 1.3,
  );
  canvas.drawParagraph(language.patient);
  canvas.drawText(`${random.pickItem(language.collected)} ${dates[0]} 08:15`, MARGIN);
  canvas.drawText(`${language.reported} ${reportedOn}`, PAGE_WIDTH / 2);
  canvas.top += canvas.fontSize * 3;
  canvas.drawParagraph(language.titles[specimen], canvas.fontSize * 1.2);
}

/**
 * Invents the report that `seed` determines: its language, layout, column order, names, units and
 * noise. Returns its `pages` of words, its `expected` label and `renderPdf()`.
 */
export function generateReport(seed) {
  const random = createRandom(seed);
  const languageIndex = random.pickItem([0, 0, 0, 1, 2, 3]);
  const collectedOn = addDays('2026-01-01', random.drawInteger(0, 360));
  const dateFormat = random.pickItem(
    languageIndex === 0 ? [...DATE_FORMATS, '$2/$3/$1'] : DATE_FORMATS,
  );
  const formatDate = (dayOffset) =>
    addDays(collectedOn, dayOffset).replace(/(.+)-(.+)-(.+)/, dateFormat);
  const report = {
    random,
    languageIndex,
    language: LANGUAGES[languageIndex],
    specimen: random.drawBoolean(0.2) ? 'semen' : 'blood',
    canvas: new Canvas(random.pickItem(FONT_NAMES), random.drawNumber(8, 9.5)),
    dates: [0, -95, -200, -410].map(formatDate),
  };
  const { canvas, language } = report;
  const results = createResults(report);
  const drawLayout = random.drawBoolean(0.6) ? drawTable : random.pickItem(OTHER_LAYOUTS);

  drawLetterhead(report, formatDate(2));
  drawLayout(report, results);
  canvas.top += canvas.fontSize;
  canvas.drawParagraph(language.comment);

  return {
    pages: random.drawBoolean(0.3) ? addOcrNoise(canvas.pages, random) : canvas.pages,
    expected: {
      collectedOn,
      rows: results.map(({ label }) => label).filter(Boolean),
      otherRowCount: results.filter(({ label, isPending }) => !label && !isPending).length,
    },
    renderPdf: () => canvas.renderPdf(),
  };
}
