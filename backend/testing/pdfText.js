import { execFileSync } from 'node:child_process';

/** The selectable text of each page, with single spaces. Needs Poppler's `pdftotext`. */
export function readPdfPages(pdfBytes) {
  const text = execFileSync('pdftotext', ['-layout', '-', '-'], {
    input: pdfBytes,
    encoding: 'utf8',
  });
  return text.replace(/ +/g, ' ').split('\f').slice(0, -1);
}
