import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTextPages } from '../../../evaluation/textPages.js';
import { parseReport } from '../index.js';

const TABLE = `
                        118        45 - 854
Oestradiol                                        Within range
                        pmol/L     pmol/L


                        0.71       0.29 - 1.67
Testosterone                                      Within range
                        nmol/L     nmol/L


Sex Hormone-Binding     141
                                   32.4 - 128     High
Globulin                nmol/L`;

for (const pitchRatio of [0.45, 0.5, 0.6]) {
  test(`cells centred between a value and its unit join its row, at ${pitchRatio} of the line pitch`, () => {
    const [page] = createTextPages(TABLE);
    for (const word of page.words) {
      const offset = word.top * (1 - pitchRatio);
      Object.assign(word, { top: word.top - offset, bottom: word.bottom - offset });
    }
    const rows = parseReport([page]).rows.map(
      (row) =>
        `${row.markerCode} ${row.value} ${row.unit} ${row.labRefLow}..${row.labRefHigh}${row.flagReasons}`,
    );
    assert.deepEqual(rows, [
      'ESTRADIOL 118 pmol/L 45..854',
      'TESTOSTERONE_TOTAL 0.71 nmol/L 0.29..1.67',
      'SHBG 141 nmol/L 32.4..128',
    ]);
  });
}
