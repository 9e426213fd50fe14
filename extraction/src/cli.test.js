import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { mkdir, mkdtemp, readFile, rm, symlink, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { createPdf, renderPdf, summarizeRows, TABLE_RESULTS } from '../testing/createFiles.js';
import { resolveModelFiles } from './ocr/modelFiles.js';

const CLI_PATH = fileURLToPath(new URL('./cli.js', import.meta.url));

const directory = await mkdtemp(path.join(tmpdir(), 'seedleaf-extract-'));
const pdf = await createPdf();
await writeFile(path.join(directory, 'report.pdf'), pdf);
await writeFile(path.join(directory, 'report.png'), await renderPdf(pdf));
await writeFile(path.join(directory, 'empty.pdf'), '');
after(() => rm(directory, { recursive: true }));

function runCli(files, settings) {
  const env = { INIT_CWD: directory, ...settings };
  const { status, stdout, stderr } = spawnSync(process.execPath, [CLI_PATH, ...files], {
    env,
    encoding: 'utf8',
  });
  return {
    status,
    stderr,
    outputs: stdout
      .split('\n')
      .filter(Boolean)
      .map((line) => JSON.parse(line)),
  };
}

test("prints one line per file, in order, with paths relative to the caller's directory", () => {
  const files = ['empty.pdf', 'missing.pdf', './report.pdf'];
  const { status, outputs } = runCli(files);
  assert.deepEqual(
    outputs.map((output) => output.file),
    files,
  );
  assert.match(outputs[0].error, /empty/);
  assert.match(outputs[1].error, /no such file/);
  assert.deepEqual(Object.keys(outputs[2]), ['file', 'durationMs', 'collectedOn', 'rows']);
  assert.deepEqual(summarizeRows(outputs[2]), TABLE_RESULTS);
  assert.equal(status, 1);
});

test('prints its usage without arguments', () => {
  const { status, stderr } = runCli([]);
  assert.match(stderr, /^Usage/);
  assert.equal(status, 2);
});

test('uses the models in OCR_MODEL_DIRECTORY', async () => {
  const { detectionPath, recognitionPath, dictionaryPath } = resolveModelFiles();
  const modelDirectory = path.join(directory, 'models');
  await mkdir(modelDirectory);
  await symlink(detectionPath, path.join(modelDirectory, 'det.onnx'));
  await symlink(recognitionPath, path.join(modelDirectory, 'rec.onnx'));
  const dictionary = await readFile(dictionaryPath, 'utf8');
  await writeFile(path.join(modelDirectory, 'keys.txt'), dictionary.replace(/^7$/m, '9'));

  const { status, outputs } = runCli(['report.png'], { OCR_MODEL_DIRECTORY: 'models' });
  assert.equal(summarizeRows(outputs[0]).at(-1), 'PROLACTIN 9');
  assert.equal(status, 0);
});

test('names the file that OCR_MODEL_DIRECTORY lacks', () => {
  const { status, stderr } = runCli(['report.pdf'], { OCR_MODEL_DIRECTORY: '.' });
  assert.match(stderr, /one file named \*det\*\.onnx/);
  assert.equal(status, 2);
});
