import { readFile } from 'node:fs/promises';
import { getButton } from './actions.js';

/** Presses a button that shares a file. In a browser, a download stands in for the share sheet. */
export async function downloadFile(page, buttonName) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, buttonName).click(),
  ]);
  return { fileName: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}
