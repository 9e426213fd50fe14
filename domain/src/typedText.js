/** Folds full-width and other compatibility forms, and drops the invisible marks of pasted text. */
export function normalizeTypedText(text) {
  return text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .trim();
}

/** An invite or email code without the spaces and dashes that group its characters. */
export function normalizeTypedCode(text) {
  return normalizeTypedText(text)
    .replace(/[\s\p{Pd}]/gu, '')
    .toUpperCase();
}
