import assert from 'node:assert/strict';
import { test } from 'node:test';
import { testLayout } from '../../../evaluation/layoutTest.js';
import { createTextPages } from '../../../evaluation/textPages.js';
import { parseReport } from '../index.js';

for (const [title, text, expectedRow, source] of [
  ['an unknown unit', 'Vitamin D    32 xyz    30-100', 'VITAMIN_D 32 xyz 30..100 !unknown_unit'],
  ['a unit of another marker', 'FSH    7 mIU/L', 'FSH 7 mIU/L !unknown_unit'],
  ['no unit', 'Ferritin    45    15-150', 'FERRITIN 45 15..150 !missing_unit'],
  ['an implausible value', 'HbA1c    54 %', 'HBA1C 54 % !implausible_value'],
  [
    'an ambiguous separator',
    'Vitamin B12    1,250 pg/mL',
    'VITAMIN_B12 1250 pg/mL !ambiguous_number',
  ],
  ['a misspelt name', 'Feritin    45 ng/mL', 'FERRITIN 45 ng/mL !uncertain_name'],
  ['an unknown qualifier', 'Prolactin fraction    9 ng/mL', 'PROLACTIN 9 ng/mL !uncertain_name'],
  [
    'a flag that contradicts the value',
    'TSH    1.8 H    mIU/L    0.4-4.0',
    'TSH 1.8 mIU/L 0.4..4 !flag_mismatch',
  ],
  ['an inverted range', 'TSH    1.8 mIU/L    4.0-0.4', 'TSH 1.8 mIU/L 4..0.4 !uncertain_range'],
  [
    'a range of another analyte',
    'Free T4    7.1 ng/dL    4.5-12.0',
    'FREE_T4 7.1 ng/dL 4.5..12 !uncertain_range',
  ],
  [
    'glucose not stated to be fasting',
    'Glucose    88 mg/dL',
    'GLUCOSE_FASTING 88 mg/dL !fasting_unknown',
  ],
  [
    'a decimal point lost by OCR',
    'TSH    186 mIU/L    0.4-4.0',
    'TSH 186 mIU/L 0.4..4 !implausible_value',
    'ocr',
  ],
  ['a truncated unit', 'SHBG    48.6 nmol/', 'SHBG 48.6 nmol/L !unclear_text', 'ocr'],
  [
    'a damaged unit with two readings',
    'Vitamin B12    400 pml/L',
    'VITAMIN_B12 400 pml/L !unknown_unit',
    'ocr',
  ],
  ['µ read as p', 'Homocysteine    8.8 pmol/L', 'HOMOCYSTEINE 8.8 µmol/L !unclear_text', 'ocr'],
]) {
  testLayout(`${title} is flagged`, text, [expectedRow], source);
}

testLayout(
  'two values of one marker are both kept and flagged',
  `
TSH    1.8 mIU/L    0.4-4.0
TSH    2.6 mIU/L    0.4-4.0
TSH    1.8 mIU/L    0.4-4.0`,
  ['TSH 1.8 mIU/L 0.4..4 !duplicate_marker', 'TSH 2.6 mIU/L 0.4..4 !duplicate_marker'],
);

testLayout(
  'look-alike characters and dropped spaces need no flag',
  `
HbAlc    36 mmo1/mol    20-41
SerumfreeT4level13.9pmol/L[12.0-22.0]
TSH    1.93 ulU/mL    0.45-4.5
SerumvitaminB12level342ng/L[197-771]
25-0H Vitamin D    68 nmoI/L`,
  [
    'HBA1C 36 mmol/mol 20..41',
    'FREE_T4 13.9 pmol/L 12..22',
    'TSH 1.93 µIU/mL 0.45..4.5',
    'VITAMIN_B12 342 ng/L 197..771',
    'VITAMIN_D 68 nmol/L',
  ],
  'ocr',
);

test('one improbable digit flags the row', () => {
  const pages = createTextPages('Ferritin    45 ng/mL', 'ocr');
  pages[0].words[1].characterConfidences = [0.99, 0.55];
  const [row] = parseReport(pages).rows;
  assert.deepEqual([row.value, row.flagReasons], [45, ['unclear_text']]);
  assert.ok(row.confidence < 0.7);
});

testLayout(
  'a printed range confirms or contradicts a completed unit',
  `
TSH        3.12    mU/     0.27-4.20
Free T4    1.2     ng/     0.8-1.8`,
  ['TSH 3.12 mIU/L 0.27..4.2', 'FREE_T4 1.2 ng/L 0.8..1.8 !uncertain_range'],
  'ocr',
);

testLayout(
  'a scanned value is doubted when it lacks the flag or the decimals that it should have',
  `
TSH         486 H    mIU/L    0.27-4.20
Ferritin    4        ng/mL    15-150`,
  ['TSH 486 mIU/L 0.27..4.2 !implausible_value', 'FERRITIN 4 ng/mL 15..150 !flag_mismatch'],
  'ocr',
);

testLayout(
  'a decimal point that OCR has split off or read as a colon is restored and flagged',
  `
TSH          1. 80     0.40-4.00     mIU/L
Prolactin    12:3      4.8-23.3      ng/mL
FSH          6.1       .5-12.5       IU/L`,
  [
    'TSH 1.8 mIU/L 0.4..4 !unclear_text',
    'PROLACTIN 12.3 ng/mL 4.8..23.3 !unclear_text',
    'FSH 6.1 IU/L 0.5..12.5 !unclear_text',
  ],
  'ocr',
);

testLayout(
  'a range outside every default range is flagged',
  `
HbA1c        5.5     %         5.7-6.4
Vitamin D    14      ng/mL     <12`,
  ['HBA1C 5.5 % 5.7..6.4 !uncertain_range', 'VITAMIN_D 14 ng/mL ..12 !uncertain_range'],
);

testLayout(
  'a value that is dated before the collection is flagged',
  `
Prélevé le 12/01/2026
FSH                    UI/l       8,7 le 17/03/25`,
  ['FSH 8.7 UI/l !uncertain_layout'],
);

testLayout(
  'vitamin D3 is flagged where vitamin D2 is reported and the total is not',
  `
Vitamin D, 25-OH, D3     27 ng/mL
Vitamin D, 25-OH, D2     7 ng/mL`,
  ['VITAMIN_D 27 ng/mL !uncertain_name', '"Vitamin D, 25-OH, D2" 7 ng/mL'],
);

testLayout(
  'a range confirms a percent sign or a slash that OCR has lost',
  `
HbA1c     5.4                4.8-5.6
TSH       2.31 μUVmL         0.55-4.78`,
  ['HBA1C 5.4 % 4.8..5.6', 'TSH 2.31 µIU/mL 0.55..4.78'],
  'ocr',
);

testLayout(
  'a value whose name OCR has lost does not replace the censored value beside it',
  `
hs-CRP      : <1.9 mg/L                    : 6.3 UVL`,
  ['HS_CRP <1.9 mg/L !uncertain_layout'],
  'ocr',
);

testLayout(
  'a damaged unit in brackets after the name is completed',
  `
Fasting insulin [mU/]     13.1     2.6 - 24.9`,
  ['INSULIN_FASTING 13.1 mIU/L 2.6..24.9'],
  'ocr',
);

testLayout(
  'punctuation after a damaged unit is no part of it',
  `
- FSH 9,3 UIL,
- LH 4,1 UIL.`,
  ['FSH 9.3 IU/L !unclear_text', 'LH 4.1 IU/L !unclear_text'],
  'ocr',
);
