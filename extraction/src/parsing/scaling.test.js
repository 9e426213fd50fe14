import assert from 'node:assert/strict';
import { Session } from 'node:inspector/promises';
import { test } from 'node:test';
import { setFlagsFromString } from 'node:v8';

// V8's block counters measure work exactly, whatever the machine's load. They cover only code that
// is compiled after they start, hence the dynamic import. Optimised code would skip some counts.
setFlagsFromString('--no-opt');
const session = new Session();
session.connect();
await session.post('Profiler.enable');
await session.post('Profiler.startPreciseCoverage', { callCount: true, detailed: true });
const { parseText } = await import('../../evaluation/layoutTest.js');

async function countOperations(text) {
  await session.post('Profiler.takePreciseCoverage');
  parseText(text);
  const { result } = await session.post('Profiler.takePreciseCoverage');
  return result
    .filter(({ url }) => url.includes('/extraction/src/'))
    .flatMap(({ functions }) => functions.flatMap(({ ranges }) => ranges))
    .reduce((total, { count }) => total + count, 0);
}

const REPEATED_TEXTS = {
  'rows of one marker': (index) => `TSH    ${index}.5    mIU/L    0.4-4.0\n`,
  'ranges under one row': (index) =>
    `${index ? '' : 'FSH  7 IU/L'}           Luteal ${index}-900\n`,
  'numbers on one line': (index) => `${index}   `,
  'one sentence': (index) => `her TSH was ${index} mU/L and\n`,
  'dated headers': (index) => `Test   1${index % 9}/01/25   14/02/26   Range\n`,
  'cards in a grid': (index) => `TSH          Ferritin\n${index} mU/L     45 ug/L\n`,
  'wrapped names': () => 'Testosterone,\n',
};

for (const [title, createText] of Object.entries(REPEATED_TEXTS)) {
  test(`work is linear in the length of ${title}`, async () => {
    const repeatText = (length) => Array.from({ length }, (_, index) => createText(index)).join('');
    const ratio =
      (await countOperations(repeatText(960))) / (await countOperations(repeatText(240)));
    assert.ok(ratio > 2 && ratio < 6, `4 times the input took ${ratio} times the operations`);
  });
}
