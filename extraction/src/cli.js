/** `npm run --silent extract -- FILE...` prints one JSON line per file, and exits 1 if any fails. */
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { createExtractor } from './pool/createExtractor.js';

const USAGE_EXIT_CODE = 2;

// npm runs scripts in the repository root and keeps the caller's directory in INIT_CWD.
const resolvePath = (filePath) => path.resolve(process.env.INIT_CWD ?? '', filePath);

async function extractFile(extractor, file) {
  try {
    const fileBuffer = await readFile(resolvePath(file));
    const startTime = performance.now();
    const report = await extractor.extract([fileBuffer], { includeCrops: false });
    return { file, durationMs: Math.round(performance.now() - startTime), ...report };
  } catch (error) {
    process.exitCode = 1;
    return { file, error: error.message, errorCode: error.code };
  }
}

async function runCommand(files) {
  if (files.length === 0) throw new Error('Usage: npm run --silent extract -- FILE...');
  const { OCR_MODEL_DIRECTORY } = process.env;
  const extractor = createExtractor({
    modelDirectory: OCR_MODEL_DIRECTORY && resolvePath(OCR_MODEL_DIRECTORY),
  });
  try {
    for (const file of files) console.log(JSON.stringify(await extractFile(extractor, file)));
  } finally {
    await extractor.close();
  }
}

try {
  await runCommand(process.argv.slice(2));
} catch (error) {
  console.error(error.message);
  process.exitCode = USAGE_EXIT_CODE;
}
