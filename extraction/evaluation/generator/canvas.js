import { createRequire } from 'node:module';
import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';

export const PAGE_WIDTH = 640;
export const MARGIN = 30;
export const FONT_NAMES = [
  'DejaVuSans',
  'DejaVuSansCondensed',
  'DejaVuSerifCondensed',
  'DejaVuSansMono',
];
export const LINE_PITCH = 1.25;
const PAGE_HEIGHT = 860;
const ALIGNMENT_FACTORS = { left: 0, center: 0.5, right: 1 };

const getFontPath = (fontName) =>
  createRequire(import.meta.url).resolve(`dejavu-fonts-ttf/ttf/${fontName}.ttf`);

const measuringDocument = new PDFDocument();
for (const fontName of FONT_NAMES) measuringDocument.registerFont(fontName, getFontPath(fontName));

/** Collects positioned words. `top` is the vertical cursor on the last of `pages`. */
export class Canvas {
  pages = [];
  top = 0;

  constructor(fontName, fontSize) {
    this.fontName = fontName;
    this.fontSize = fontSize;
    this.addPage();
  }

  addPage() {
    this.pages.push({ width: PAGE_WIDTH, height: PAGE_HEIGHT, source: 'text', words: [] });
    this.top = MARGIN;
  }

  /** Starts a page unless `height` fits on this one, and returns whether it did. */
  reserveHeight(height) {
    const needsPage = this.top + height > PAGE_HEIGHT - MARGIN;
    if (needsPage) this.addPage();
    return needsPage;
  }

  measureText(text, size = this.fontSize) {
    return measuringDocument.font(this.fontName).fontSize(size).widthOfString(text);
  }

  wrapText(text, width, size = this.fontSize) {
    const lines = [];
    for (const word of text.split(' ')) {
      const fits = lines.length > 0 && this.measureText(`${lines.at(-1)} ${word}`, size) <= width;
      lines.push(fits ? `${lines.pop()} ${word}` : word);
    }
    return lines;
  }

  drawText(text, left, { top = this.top, size = this.fontSize, width = 0, align = 'left' } = {}) {
    let cursor = left + (width - this.measureText(text, size)) * ALIGNMENT_FACTORS[align];
    for (const word of text.split(' ')) {
      const right = cursor + this.measureText(word, size);
      if (word)
        this.pages
          .at(-1)
          .words.push({ text: word, left: cursor, top, right, bottom: top + size, confidence: 1 });
      cursor = right + this.measureText(' ', size);
    }
  }

  drawParagraph(text, size = this.fontSize) {
    for (const line of this.wrapText(text, PAGE_WIDTH - 2 * MARGIN, size)) {
      this.reserveHeight(size);
      this.drawText(line, MARGIN, { size });
      this.top += size * LINE_PITCH;
    }
    this.top += size / 2;
  }

  renderPdf() {
    const document = new PDFDocument({ autoFirstPage: false }).font(getFontPath(this.fontName));
    for (const { width, height, words } of this.pages) {
      document.addPage({ size: [width, height], margin: 0 });
      for (const { text, left, top, bottom } of words) {
        document.fontSize(bottom - top).text(text, left, top, { lineBreak: false });
      }
    }
    document.end();
    return buffer(document);
  }
}
