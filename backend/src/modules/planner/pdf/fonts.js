import { createRequire } from 'node:module';
import { openSync } from 'fontkit';

const { resolve } = createRequire(import.meta.url);

function loadFont(style) {
  const font = openSync(resolve(`source-sans/TTF/SourceSans3-${style}.ttf`));
  // The micro sign and Greek mu share a glyph, which is copied as whichever was requested first.
  font.glyphsForString('\u00B5');
  return font;
}

// Documents share the parsed fonts, because parsing them takes longer than typesetting a page.
export const FONTS = { regular: loadFont('Regular'), bold: loadFont('Semibold') };

export const UNPRINTABLE_MARK = '[?]';

const DECORATIVE_CHARACTER = /[\p{Extended_Pictographic}\p{Emoji_Component}\p{Cf}]/u;

/** The fonts decode their shaping tables on first use, which would slow the first request. */
export function warmUpFonts() {
  const words = 'The quick brown fox jumps over the lazy dog 0123456789 µg/L'.split(' ');
  for (const font of Object.values(FONTS)) {
    for (const word of words) font.layout(`${word} ${word.toUpperCase()}`);
  }
}

/**
 * `text` on one line, with UNPRINTABLE_MARK for each run of characters that the font lacks. The
 * font covers Latin, Greek and Cyrillic. Emoji and invisible characters are dropped.
 */
export function convertToPrintable(text) {
  const characters = [...text.normalize('NFC').replace(/\s/g, ' ')].map((character) => {
    if (FONTS.regular.hasGlyphForCodePoint(character.codePointAt(0))) return character;
    return DECORATIVE_CHARACTER.test(character) ? '' : '\uFFFD';
  });
  return characters
    .join('')
    .replace(/ +/g, ' ')
    .replace(/\uFFFD( ?\uFFFD)*/g, UNPRINTABLE_MARK)
    .trim();
}
