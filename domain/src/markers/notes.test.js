import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { createTestResult } from '../../testing/results.js';
import { listResultNotes } from './index.js';

describe('listResultNotes', () => {
  const lowFerritin = createTestResult({ markerCode: 'FERRITIN', value: 18 });

  it('notes a ferritin that is in range yet low, and its effect on HbA1c', () => {
    const hba1c = createTestResult({ markerCode: 'HBA1C', value: 5.6 });
    assert.deepEqual(listResultNotes(lowFerritin, [lowFerritin]), ['low_iron_stores']);
    assert.deepEqual(listResultNotes(hba1c, [hba1c, lowFerritin]), ['low_iron_raises_hba1c']);
  });

  it('notes inflammation only when it was measured around the same time', () => {
    const ferritin = createTestResult({ markerCode: 'FERRITIN', value: 70 });
    const listNotes = (measuredOn) =>
      listResultNotes(ferritin, [
        createTestResult({ markerCode: 'HS_CRP', value: 12, measuredOn }),
      ]);
    assert.deepEqual(listNotes(ferritin.measuredOn), ['inflammation_raises_ferritin']);
    assert.deepEqual(listNotes('2026-06-01'), []);
  });

  it('draws no conclusion from a limit that leaves it open', () => {
    const ferritin = createTestResult({ markerCode: 'FERRITIN', value: '>20' });
    const crp = createTestResult({ markerCode: 'HS_CRP', value: '<10' });
    assert.deepEqual(listResultNotes(ferritin, [ferritin, crp]), []);
  });
});
