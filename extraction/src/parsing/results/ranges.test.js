import assert from 'node:assert/strict';
import { test } from 'node:test';
import { scoreResult } from '@seedleaf/domain';
import { parseText, testLayout } from '../../../evaluation/layoutTest.js';

const listRanges = (text) =>
  parseText(text).rows.map(({ printedRanges }) =>
    printedRanges.map(({ low, high, sex, cyclePhase, ageMin, ageMax, tier }) =>
      [
        `${low ?? ''}..${high ?? ''}`,
        cyclePhase ?? sex,
        (ageMin ?? ageMax) && `age ${ageMin ?? ''}..${ageMax ?? ''}`,
        tier,
      ]
        .filter(Boolean)
        .join(' '),
    ),
  );

test('scoring selects the printed range that fits the member, not the first', () => {
  const [row] = parseText('Ferritin    20    ng/mL    M: 30-400  F: 13-150').rows;
  assert.deepEqual(scoreResult(row, { sexAtBirth: 'female', age: 30 }).referenceRange, {
    low: 13,
    high: 150,
  });
  assert.equal(scoreResult(row, { sexAtBirth: 'male', age: 30 }).status, 'attention');
});

test('a sex on its own line applies to the age bands below it', () => {
  const text = `
SHBG     48    nmol/L     Men
                          20-49 years   18.3 - 54.1
                          >= 50 years   20.6 - 76.7
                          Women
                          20-49 years   32.4 - 128`;
  assert.deepEqual(listRanges(text), [
    ['18.3..54.1 male age 20..49', '20.6..76.7 male age 50..', '32.4..128 female age 20..49'],
  ]);
});

test('captions may follow their ranges', () => {
  const text = `
LH     6,1    mUI/mL     2,4 - 12,6 (fase folicular)
                         14,0 - 95,6 (pico ovulatorio)
                         1,0 - 11,4 (fase lútea)`;
  assert.deepEqual(listRanges(text), [
    ['2.4..12.6 follicular', '14..95.6 ovulatory', '1..11.4 luteal'],
  ]);
});

test('ranges centred on their row are not given to the row above', () => {
  const text = `
TSH     1,6    mU/l     0,27 - 4,2
                        Follikelphase 3,5 - 12,5
FSH     7,0    U/l      Ovulationsphase 4,7 - 21,5
                        Lutealphase 1,7 - 7,7
                        Follikelphase 2,4 - 12,6
LH      5,0    U/l      Ovulationsphase 14 - 95,6
                        Lutealphase 1,0 - 11,4`;
  assert.deepEqual(listRanges(text), [
    [],
    ['3.5..12.5 follicular', '4.7..21.5 ovulatory', '1.7..7.7 luteal'],
    ['2.4..12.6 follicular', '14..95.6 ovulatory', '1..11.4 luteal'],
  ]);
});

test('an age column without the word "years" is not a range', () => {
  const text = `
AMH      2.4 ng/mL
   Age         Range
   25-29       0.89 - 9.85
   30-34       0.58 - 8.13`;
  assert.deepEqual(listRanges(text), [['0.89..9.85 age 25..29', '0.58..8.13 age 30..34']]);
});

testLayout(
  'the sufficient tier is the range',
  `
Vitamin D, 25-OH     24    ng/mL    Deficient: <20
                                    Insufficient: 20 - 29
                                    Sufficient: 30 - 100
                                    Toxic: >100`,
  ['VITAMIN_D 24 ng/mL 30..100 (4 ranges)'],
);

testLayout(
  'one-sided ranges in symbols and in words',
  `
Estradiol       31     pg/mL    < OR = 39
Homocystein     9.1    umol/L   bis 12
Folate          12     ng/mL    Greater than 5.4
hs-CRP          0.8    mg/L     Up to 3.0
Vitamin D       44     ng/mL    30 or more`,
  [
    'ESTRADIOL 31 pg/mL ..39',
    'HOMOCYSTEINE 9.1 umol/L ..12',
    'FOLATE 12 ng/mL 5.4..',
    'HS_CRP 0.8 mg/L ..3',
    'VITAMIN_D 44 ng/mL 30..',
  ],
);

testLayout(
  'a result in two units is one row with the range of its own unit',
  `
Glucose, fasting     90 mg/dL    70-99       5.0 mmol/L    3.9-5.5
HbA1c (NGSP)         5.4 %       4.0-5.6
HbA1c (IFCC)         36 mmol/mol   20-38
Vitamin D            30 ng/mL (75 nmol/L)    30-100 ng/mL`,
  ['GLUCOSE_FASTING 90 mg/dL 70..99', 'HBA1C 5.4 % 4..5.6', 'VITAMIN_D 30 ng/mL 30..100'],
);

test('a range in another unit keeps that unit', () => {
  const [row] = parseText('Vitamin D     30 ng/mL     50 - 125 nmol/L').rows;
  assert.deepEqual([row.unit, row.labRefLow, row.labRefUnit], ['ng/mL', 50, 'nmol/L']);
});

test('the title of a column qualifies the ranges in it', () => {
  const text = `
Test        Result    Units    Male        Female
Ferritin    45        ng/mL    30-400      13-150`;
  assert.deepEqual(listRanges(text), [['30..400 male', '13..150 female']]);
});

testLayout(
  "the lab's range is preferred to an optimal band and to the outer zones of a bar",
  `
Vitamin D     44 ng/mL     Optimal: 50-80
Lab range: 30-100

Ferritin      45 ng/mL
<15      15-150      >150`,
  ['VITAMIN_D 44 ng/mL 30..100', 'FERRITIN 45 ng/mL 15..150'],
);

testLayout(
  'a status after the range is not its tier',
  `
TSH                         0.21 mIU/L
Range: 0.40 - 4.50                 Low

Ferritin                     9 ng/mL
15 - 150                         Low`,
  ['TSH 0.21 mIU/L 0.4..4.5', 'FERRITIN 9 ng/mL 15..150'],
);

testLayout(
  'a method line with the second unit is not another test',
  `
Vitamine B12             301 pmol/L     145 à 569
(Automate Exemple)       408 ng/L       197 à 771`,
  ['VITAMIN_B12 301 pmol/L 145..569'],
);

test('a separate matrix of ranges applies to the results above it', () => {
  const text = `
FSH      3     IU/L
LH       6     IU/L

                    FSH        LH
Follicular          2-10       2-7
Post menopausal     >20        10-65`;
  assert.deepEqual(listRanges(text), [
    ['2..10 follicular', '20.. postmenopausal'],
    ['2..7 follicular', '10..65 postmenopausal'],
  ]);
});

testLayout(
  'a citation between a row and its range does not start another test',
  `
AMH            2.31         ng/mL
        Clin. Chem. 2000; 46: 1037-1038.
        Reference Range:
        Females 31 - 35y: 0.66 - 8.75`,
  ['AMH 2.31 ng/mL 0.66..8.75'],
);

testLayout(
  'a row does not take the ranges that end the row above it',
  `
Vitamin B12    312     pmol/L     138-652
                                  150-220 pmol/L: Borderline
Ferritin       12      ug/L
TSH            2.31    mIU/L      0.54-5.3
                                  First trimester: 0.33-4.59
Vitamin D      14.2    ng/mL      Deficiency: < 30
                                  Sufficiency: 30-100`,
  [
    'VITAMIN_B12 312 pmol/L 138..652',
    'FERRITIN 12 ug/L',
    'TSH 2.31 mIU/L 0.54..5.3',
    'VITAMIN_D 14.2 ng/mL 30..100 (2 ranges)',
  ],
);

testLayout(
  'a tier may be wrapped above its range',
  `
Vitamin D      14.2    ng/mL      Deficiency:
                                  < 30.0
                                  Sufficiency:
                                  30.0 - 100.0`,
  ['VITAMIN_D 14.2 ng/mL 30..100 (2 ranges)'],
);

testLayout(
  'a range may be open at one end of its dash',
  `
Analyse        Resultat    Einheit    Referenz
Homocystein    8.1         µmol/l     - 12.0
Folsäure       18          nmol/l     10.0 -`,
  ['HOMOCYSTEINE 8.1 µmol/l ..12', 'FOLATE 18 nmol/l 10..'],
);

testLayout(
  'a range in the unit of another quantity is left out',
  `
Diastolic pressure      65 mmHg
Desirable range <100 mg/dL`,
  ['"Diastolic pressure" 65 mmHg'],
);

testLayout(
  'a status under the value is not the tier of its only range',
  `
Testosterone, Total
    1200 ng/dL            Reference Value
    High                  240-950`,
  ['TESTOSTERONE_TOTAL 1200 ng/dL 240..950'],
);

testLayout(
  'columns titled by tier give the normal range',
  `
Test      Result    Optimal    Moderate    High     Units
HbA1c     5.5       <5.7       5.7-6.4     >6.4     %`,
  ['HBA1C 5.5 % ..5.7 (3 ranges)'],
);

test('after a result in two units, the size of a range shows its unit', () => {
  const readUnit = (text) => parseText(text).rows[0].labRefUnit;
  assert.equal(readUnit('Vitamin D     12 ng/mL (30 nmol/L)     30 - 100'), 'ng/mL');
  assert.equal(readUnit('Vitamin D     12 ng/mL (30 nmol/L)     75 - 250'), 'nmol/L');
});

testLayout(
  'the tiers of a scale may stand above its ranges',
  `
TSH                          Your result: 2.1 mIU/L
      Low            Normal            High
   0 - 0.27        0.27 - 4.2        4.2 - 10`,
  ['TSH 2.1 mIU/L 0.27..4.2 (3 ranges)'],
);

testLayout(
  'a tier may repeat the name of its test',
  `
Vitamin D                   41 nmol/L
   Vitamin D deficient      <25 nmol/L
   Vitamin D adequate       >50 nmol/L
Vitamin D                   1 ng/mL = 2.5 nmol/L`,
  ['VITAMIN_D 41 nmol/L 50.. (2 ranges)'],
);

testLayout(
  'a range may be wrapped at its dash, and a LOINC code is not a range',
  `
Code       Test            Result     Units     Reference
2132-9     Vitamin B12     412        pg/mL     232 -
                                                1245`,
  ['VITAMIN_B12 412 pg/mL 232..1245'],
);

testLayout(
  'ranges whose captions cannot be told apart are flagged',
  `
Estradiol      48     pg/mL    Women, days 1-10      21-251
                               Women, days 11-20     38-649`,
  ['ESTRADIOL 48 pg/mL (2 ranges) !uncertain_range'],
);

test('closely spaced captions each keep their own sex', () => {
  const { rows } = parseText(`
PROLACTIN                  44.6 ng/mL
   Adult Male       3.0 - 14.7
   Adult Female     3.8 - 23.0

TSH                        2.8 mIU/L`);
  assert.deepEqual(
    rows[0].printedRanges.map(({ sex }) => sex),
    ['male', 'female'],
  );
});

test('a status or site code after a lone range is not a sex', () => {
  for (const code of ['F', 'M']) {
    const [row] = parseText(`Testosterone     196     240-950     ng/dL     ${code}`).rows;
    assert.deepEqual([row.labRefLow, row.printedRanges], [240, []]);
  }
});

testLayout(
  'bounds in columns of their own are joined, also where OCR has lost a dash',
  `
TSH          1.8     mIU/L     0.4          -   4.0
Ferritin     44      ng/mL     15               150
Folate       12      ng/mL     4            -   20`,
  ['TSH 1.8 mIU/L 0.4..4', 'FERRITIN 44 ng/mL 15..150', 'FOLATE 12 ng/mL 4..20'],
  'ocr',
);

testLayout(
  'the number of a request is not a range',
  `
Ferritin     67     ug/L
Lab reference: 26-41882207`,
  ['FERRITIN 67 ug/L'],
);

testLayout(
  'a duration in the description before the value is not an age',
  `
HbA1c     Reflects 8 to 12 weeks     5.2 %     4.0 - 5.6`,
  ['HBA1C 5.2 % 4..5.6'],
);

test('a unit between a caption and its range is the unit of that range', () => {
  const [row] = parseText(`
Estradiol          72.8     pg/mL
   Follicular      pmol/L   45-854
   Luteal phase    pmol/L   82-1251`).rows;
  assert.equal(row.labRefUnit, 'pmol/L');
  assert.deepEqual(
    row.printedRanges.map(({ cyclePhase, low, high }) => [cyclePhase, low, high]),
    [
      ['follicular', 45, 854],
      ['luteal', 82, 1251],
    ],
  );
});
