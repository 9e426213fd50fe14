import { testLayout } from '../../../evaluation/layoutTest.js';

testLayout(
  'a heading that repeats the analyte is not part of the name below it',
  `
TESTOSTERONE, FREE AND TOTAL
  TESTOSTERONE, TOTAL, MS    31      2-45 ng/dL



  TSH                        1.8     0.4-4.5 mIU/L`,
  ['TESTOSTERONE_TOTAL 31 ng/dL 2..45', 'TSH 1.8 mIU/L 0.4..4.5'],
);

testLayout(
  'a wrapped name with its value on the last line is not joined to the row above',
  `
TESTOSTERONE, FREE       2.9     0.1-6.4 pg/mL
ANTI-MULLERIAN HORMONE
 (AMH), FEMALE           3.12    0.36-10.07 ng/mL
SEX HORMONE BINDING
 GLOBULIN                64      17-124 nmol/L`,
  [
    '"TESTOSTERONE, FREE" 2.9 pg/mL 0.1..6.4',
    'AMH 3.12 ng/mL 0.36..10.07',
    'SHBG 64 nmol/L 17..124',
  ],
);

testLayout(
  'a heading joined to its first row also names the rows after it',
  `
Insulin
   Fasting     8      mU/L      <10
   1 hour      62     mU/L`,
  ['INSULIN_FASTING 8 mU/L ..10', '"Insulin 1 hour" 62 mU/L'],
);

testLayout(
  'specimen and method lines do not make a name too long for a test',
  `
Complete Blood Count (CBC)
  RDW (Red Cell Distribution Width)    12.6    11.9 - 15.5    %
  Sample: Whole Blood EDTA

  MCV                                  94.1    83 - 101       fL`,
  ['"RDW (Red Cell Distribution Width)" 12.6 % 11.9..15.5', '"MCV" 94.1 fL 83..101'],
);
