import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseText } from '../../../evaluation/layoutTest.js';

for (const [text, expectedDate] of [
  ['Collected: 03/04/2026', null],
  ['Collected: 03/04/2026    DOB: 07/19/1984', '2026-03-04'],
  ['Collected: 03/04/2026    DOB: 19/07/1984', '2026-04-03'],
  ['Collected: 03/04/2026    DOB: 19/07/1984    Printed: 04/21/2026', null],
  ['Collected: 05/10/2026    Reported: 06 October 2026', '2026-10-05'],
  ['Prélevé le 03/04/2026 à 07h48', '2026-04-03'],
  ['Co11ected: 2026-Apr-03 08:05', '2026-04-03'],
  ['You took your sample on 31/08/2026, day 3 of your cycle.', '2026-08-31'],
  ['Entnahme: 03.04.26', '2026-04-03'],
  ['Fecha de toma: 3 de abril de 2026', '2026-04-03'],
  ['Collected on Apr 3, 2026 8:10 AM', '2026-04-03'],
  ['Date/Time Collected: 2026-04-03T08:10', '2026-04-03'],
  ['Sample received: 21-Feb-2026    Reported: 22-Feb-2026', null],
  ['Collected: 31/02/2026', null],
  [
    'Received       Collected      Reported\n15 May 2026    14 May 2026    16 May 2026',
    '2026-05-14',
  ],
  ['Collected: 14 May 2026\nCollected: 20 June 2026', null],
  ['Collected    14/01/26    20/06/26\nTSH          2.4         1.8       mU/L', '2026-06-20'],
  ['Collected: 14 May 2026\nTSH   2.4 mU/L\nCollected: 20 June 2026\nTSH   1.8 mU/L', '2026-06-20'],
]) {
  test(`${JSON.stringify(text)} gives ${expectedDate}`, () => {
    assert.equal(parseText(text).collectedOn, expectedDate);
  });
}
