import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { createTestResult } from '../../testing/results.js';
import {
  convertForDisplay,
  convertToCanonical,
  findUnit,
  getDisplayValue,
  listUnits,
  MARKERS,
} from './index.js';

describe('findUnit', () => {
  for (const [markerCode, text, expectedUnit] of [
    ['TSH', 'uIU/ml', 'µIU/mL'],
    ['TSH', 'μU / mL', 'µIU/mL'],
    ['FERRITIN', 'MCG/L', 'µg/L'],
    ['FERRITIN', 'ng∕mL\u200b', 'ng/mL'],
    ['HBA1C', '% of total Hgb', '%'],
    ['HS_CRP', 'mg/l', 'mg/L'],
    ['SPERM_CONCENTRATION', '×10⁶/mL', 'million/mL'],
    ['SPERM_CONCENTRATION', 'Mio./ml', 'million/mL'],
    ['SPERM_CONCENTRATION', 'million per ml', 'million/mL'],
    ['FSH', 'mIU/L', null],
    ['TESTOSTERONE_TOTAL', 'pg/mL', null],
    ['VITAMIN_D', 'constructor', null],
    [null, 'ng/mL', null],
  ]) {
    it(`maps "${text}" of ${markerCode} to ${expectedUnit}`, () => {
      assert.equal(findUnit(markerCode, text), expectedUnit);
    });
  }

  it('keeps the units of each marker distinct and includes both display units', () => {
    for (const { code, canonicalUnit, siUnit } of MARKERS) {
      for (const unit of [...listUnits(code), siUnit]) assert.equal(findUnit(code, unit), unit);
      assert.equal(convertToCanonical(code, 7, canonicalUnit), 7);
    }
  });
});

describe('display units', () => {
  const getDisplayedFigure = (row, unitSystem) =>
    getDisplayValue(createTestResult(row), unitSystem).value;

  it('converts in both directions, with an offset where one applies', () => {
    assert.equal(getDisplayedFigure({ markerCode: 'VITAMIN_D', value: 30 }, 'si'), 75);
    assert.equal(getDisplayedFigure({ markerCode: 'HBA1C', value: 6.5 }, 'si'), 48);
    assert.equal(
      getDisplayedFigure({ markerCode: 'HBA1C', value: 38, unit: 'mmol/mol' }, 'conventional'),
      5.6,
    );
  });

  it('keeps every printed digit when no conversion is needed', () => {
    assert.equal(
      getDisplayedFigure({ markerCode: 'TSH', value: 1.254, unit: 'uIU/mL' }, 'si'),
      1.254,
    );
  });

  it('does not round a small value to zero', () => {
    assert.equal(convertForDisplay('AMH', 0.003, 'si'), 0.021);
  });

  it('shows a result with an unknown unit as printed', () => {
    const result = createTestResult({ markerCode: 'VITAMIN_D', value: '<4', unit: 'xyz' });
    assert.deepEqual(getDisplayValue(result, 'si'), { value: 4, comparator: '<', unit: 'xyz' });
  });
});
