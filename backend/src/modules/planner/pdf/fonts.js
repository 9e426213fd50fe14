import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { create as parseFont } from 'fontkit';

const { resolve } = createRequire(import.meta.url);

const readFont = (style) => readFileSync(resolve(`source-sans/TTF/SourceSans3-${style}.ttf`));

export const FONT_FILES = { regular: readFont('Regular'), bold: readFont('Semibold') };

export const UNPRINTABLE_MARK = '[?]';

const regularFont = parseFont(FONT_FILES.regular);

const DECORATIVE_CHARACTER = /[\p{Extended_Pictographic}\p{Emoji_Component}\p{Cf}]/u;

/**
 * `text` on one line, with UNPRINTABLE_MARK for each run of characters that the font lacks. The
 * font covers Latin, Greek and Cyrillic. Emoji and invisible characters are dropped.
 */
export function convertToPrintable(text) {
  const characters = [...text.normalize('NFC').replace(/\s/g, ' ')].map((character) => {
    if (regularFont.hasGlyphForCodePoint(character.codePointAt(0))) return character;
    return DECORATIVE_CHARACTER.test(character) ? '' : '\uFFFD';
  });
  return characters
    .join('')
    .replace(/ +/g, ' ')
    .replace(/\uFFFD( ?\uFFFD)*/g, UNPRINTABLE_MARK)
    .trim();
}
