import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseText } from '../../../evaluation/layoutTest.js';

const CASES = [
  [
    'a cycle day gives the phase of phase-dependent markers only',
    `
Cycle day 3
FSH                    7.1 IU/L
TSH                    1.8 mU/L
Day 21 progesterone    41 nmol/L`,
    ['early_follicular', null, null],
  ],
  [
    'a span of cycle days gives no phase',
    `
Cycle day 2-5
FSH    7   IU/L`,
    [null],
  ],
  [
    'the date of day 1 gives no phase',
    `
Day 1 of cycle: 03/02/2026    Collected: 23/02/2026
Progesterone    12   ng/mL`,
    [null],
  ],
  [
    'an instruction gives no phase',
    `
Please repeat on day 3 of your cycle.
Progesterone    12   ng/mL`,
    [null],
  ],
  [
    "a later day after a value rules the report's phase out",
    'Bloods were taken on day 2 of her cycle. Her FSH was 7.2 IU/L. Her progesterone was 45 nmol/L on day 21.',
    ['early_follicular', null],
  ],
  [
    'specimens of different cycle days give no phase',
    `
Collected 01/03/2026    Cycle day 3
FSH     7    IU/L     3.5 - 12.5

Collected 19/03/2026    Cycle day 21
Progesterone    45    nmol/L`,
    [null, null],
  ],
  [
    'a row of cycle days gives no phase',
    `
Date          14/05/26     02/06/26
Cycle day     3            22
FSH           6.9          3.1        IU/L
Progesterone  0.8          46.8       nmol/L`,
    [null, null],
  ],
];

for (const [title, text, expectedPhases] of CASES) {
  test(title, () => {
    assert.deepEqual(
      parseText(text).rows.map((row) => row.statedCyclePhase),
      expectedPhases,
    );
  });
}
