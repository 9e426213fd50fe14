const LOOKALIKES = [
  [/mol/, 'mo1'],
  [/IU/, 'lU'],
  [/A1c/, 'Alc'],
  [/OH/, '0H'],
  [/µ/, 'μ'],
];

/** Imitates OCR: residual skew, padded and uneven boxes, and look-alike letters. Digits are kept. */
export function addOcrNoise(pages, random) {
  const slope = random.drawNumber(-0.003, 0.003);
  const distortWord = (word) => {
    const height = word.bottom - word.top;
    const shift = word.left * slope + height * random.drawNumber(-0.04, 0.04);
    const padding = height * random.drawNumber(0.03, 0.08);
    return {
      ...word,
      text: word.text.replace(...random.pickItem(LOOKALIKES)),
      top: word.top + shift - padding,
      bottom: word.bottom + shift + padding,
      confidence: 0.95,
    };
  };
  return pages.map((page) => ({ ...page, source: 'ocr', words: page.words.map(distortWord) }));
}
