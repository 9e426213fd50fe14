export const getPrintedText = ({ cell, start, end }) => cell.text.slice(start, end);
export const isNumeric = (token) => token.type === 'number' || token.type === 'range';
export const isPlainNumber = (token) => token.type === 'number' && token.comparator === null;
export const isWord = (token) => token.type === 'word';
export const isUnit = (token) => token?.type === 'unit';
export const isDate = (token) => token.type === 'date';
/** A code such as "01", which names the laboratory that ran a test. */
export const isFootnoteCode = (token) => /^0\d$/.test(token.text);
export const isBracketed = (token) => /^[([]$/.test(token.previous?.text ?? '');
export const isNumber = (token) => token.type === 'number';

export const joinWords = (tokens) =>
  tokens
    .filter(isWord)
    .map((token) => token.text)
    .join(' ');

/** Joins the text of `tokens`, with a space wherever they were not adjacent. */
export const joinTokens = (tokens, getText = (token) => token.text) =>
  tokens
    .map(
      (token, index) =>
        (index > 0 && token.previous?.end !== token.start ? ' ' : '') + getText(token),
    )
    .join('');
