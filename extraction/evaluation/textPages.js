const FONT_SIZE = 10;
const CHARACTER_WIDTH = 6;
const LINE_HEIGHT = 13;

/** Converts monospaced `text` to the pages that `parseReport` reads. A form feed starts a page. */
export function createTextPages(text, source = 'text') {
  return text.split('\f').map((pageText) => ({
    width: 800,
    height: 1000,
    source,
    words: pageText.split('\n').flatMap((line, lineIndex) =>
      Array.from(line.matchAll(/\S+/g), ({ 0: word, index }) => ({
        text: word,
        left: index * CHARACTER_WIDTH,
        top: lineIndex * LINE_HEIGHT,
        right: (index + word.length) * CHARACTER_WIDTH,
        bottom: lineIndex * LINE_HEIGHT + FONT_SIZE,
        confidence: 1,
      })),
    ),
  }));
}
