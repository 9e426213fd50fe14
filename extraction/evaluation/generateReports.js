// Usage: node generateReports.js [--first-seed 1] [--count 20] OUTPUT_DIRECTORY
// Writes invented reports as PDFs, each beside its label, for scoreExtraction.js.
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { generateReport } from './generator/index.js';

const { values: options, positionals } = parseArgs({
  options: {
    'first-seed': { type: 'string', default: '1' },
    count: { type: 'string', default: '20' },
  },
  allowPositionals: true,
});
const [firstSeed, reportCount] = [options['first-seed'], options.count].map(Number);
if (positionals.length !== 1 || ![firstSeed, reportCount].every(Number.isInteger)) {
  console.error('Expected one OUTPUT_DIRECTORY, and integers for --first-seed and --count');
  process.exit(2);
}

const [outputDirectory] = positionals;
await mkdir(outputDirectory, { recursive: true });
for (let seed = firstSeed; seed < firstSeed + reportCount; seed++) {
  const { expected, renderPdf } = generateReport(seed);
  const basePath = path.join(outputDirectory, `generated_${seed}`);
  await writeFile(`${basePath}.pdf`, await renderPdf());
  await writeFile(`${basePath}.expected.json`, JSON.stringify(expected, null, 2));
}
