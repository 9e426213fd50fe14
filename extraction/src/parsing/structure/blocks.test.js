import { testLayout } from '../../../evaluation/layoutTest.js';

testLayout(
  'a card gives the value above its range bar, not a tick label',
  `
TSH
Normal range: 0.45 - 4.50 uIU/mL
            1.93
     0.45              4.5

Potassium
Normal range: 3.5 - 5.2 mmol/L
              4.4
     3.5               5.2`,
  ['TSH 1.93 uIU/mL 0.45..4.5', '"Potassium" 4.4 mmol/L 3.5..5.2'],
);

testLayout(
  'cards in a grid',
  `
Ferritin                              Iron
Normal range: 15 - 150 ng/mL          Normal range: 27 - 159 ug/dL
       31                                       88
  15          150                        27           159

Vitamin B12                           Folate
Normal range: 232 - 1,245 pg/mL       Normal value: >3.0 ng/mL
       418                            Value
  232         1,245                   >20.0`,
  [
    'FERRITIN 31 ng/mL 15..150',
    '"Iron" 88 ug/dL 27..159',
    'VITAMIN_B12 418 pg/mL 232..1245',
    'FOLATE >20 ng/mL 3..',
  ],
);

testLayout(
  'a card with captions ignores the previous value',
  `
Serum ferritin level                   View trends
Previous result: 12 ug/L
Result: 34 ug/L
Normal range: 13 to 150 ug/L

Serum TSH level
Your result
2.1 mU/L
The normal range is between 0.27 and 4.2`,
  ['FERRITIN 34 ug/L 13..150', 'TSH 2.1 mU/L 0.27..4.2'],
);

testLayout(
  'a card with a header of its own',
  `
Prolactin
Your Value          Standard Range
14.2 ng/mL          4.8 - 23.3 ng/mL`,
  ['PROLACTIN 14.2 ng/mL 4.8..23.3'],
);

testLayout(
  'a dated history gives its newest value',
  `
Vitamin D
12 Mar 2025      31 nmol/L
20 Sep 2026      72 nmol/L
15 Jan 2026      55 nmol/L`,
  ['VITAMIN_D 72 nmol/L'],
);

testLayout(
  'a list with a date on each row gives the newest of each test',
  `
18-Aug-2026   Serum TSH level        2.2 mU/L     (0.27 - 4.2)
02-Feb-2026   Serum TSH level        5.1 mU/L     (0.27 - 4.2)`,
  ['TSH 2.2 mU/L 0.27..4.2'],
);

testLayout(
  'a card without a result does not take the value of the next',
  `
Ferritin
Pending

Cortisol
140 ng/mL`,
  ['"Cortisol" 140 ng/mL'],
);

testLayout(
  'a record with a field on each line',
  `
Test:        Anti-Mullerian Hormone
Result:      14.2
Units:       pmol/L
Ref. range:  4.1 - 58.0`,
  ['AMH 14.2 pmol/L 4.1..58'],
);

testLayout(
  'a status beside or above the value is not a name',
  `
Ferritin                    Optimal
In range     68 ng/mL
Range 15-150

Vitamin D
Needs attention
21 ng/mL     Low
Range 30-100`,
  ['FERRITIN 68 ng/mL 15..150', 'VITAMIN_D 21 ng/mL 30..100'],
);

testLayout(
  'tiles with the value above the name',
  `
45 ng/mL
Ferritin


14.2 ng/mL
Prolactin`,
  ['FERRITIN 45 ng/mL', 'PROLACTIN 14.2 ng/mL'],
);

testLayout(
  '"In range" before a censored value is its status',
  `
hs-CRP
In Range · <0.2 mg/L`,
  ['HS_CRP <0.2 mg/L'],
);

testLayout(
  'a status badge between a name and its value is not part of the name',
  `
Free T4
Within range                         0.94
Typical range: 0.61 - 1.44 ng/dL     ng/dL

Prolactin
Higher than typical                  28.9
Typical range: 3.3 - 26.7 ng/mL      ng/mL`,
  ['FREE_T4 0.94 ng/dL 0.61..1.44', 'PROLACTIN 28.9 ng/mL 3.3..26.7'],
);

testLayout(
  'captions do not end a row of cards',
  `
AMH                                   FSH
3.42                                  6.05
Your range: 0.89 - 9.85 ng/mL         Your range: 3.85 - 8.78 mIU/mL`,
  ['AMH 3.42 ng/mL 0.89..9.85', 'FSH 6.05 mIU/mL 3.85..8.78'],
);

testLayout(
  'each part of a result may be a labelled field',
  `
      Test Name: FSH
         Result: 2.9
          Units: mIU/mL
Reference Range: (1.4-18.1)`,
  ['FSH 2.9 mIU/mL 1.4..18.1'],
);

testLayout(
  'a value with its unit may stand before the name',
  `
98 mg/dL       Fasting Glucose`,
  ['GLUCOSE_FASTING 98 mg/dL'],
);

testLayout(
  'a comparison beside the value does not separate it from its name',
  `
FSH
You: 6.1 IU/L         Similar women:   7.0 IU/L`,
  ['FSH 6.1 IU/L'],
);

testLayout(
  "a name in the value's cell completes or replaces the name before it",
  `
Testosterone      Free 9.1 ng/dL
Iron studies      Ferritin 41 ng/mL
Motility          PR 41 %`,
  ['"Testosterone Free" 9.1 ng/dL', 'FERRITIN 41 ng/mL', 'SPERM_MOTILITY_PROGRESSIVE 41 %'],
);

testLayout(
  'a comparator in words is a result when a range follows',
  `
Estradiol        inférieur à 5 pg/mL     (12-166)`,
  ['ESTRADIOL <5 pg/mL 12..166'],
);

testLayout(
  'a description under a name is not another test',
  `
Fasting insulin
Lets cells take up glucose from the blood.
52.1 pmol/l`,
  ['INSULIN_FASTING 52.1 pmol/l'],
);

testLayout(
  'a name in a row of cards may end in a digit',
  `
FSH                     IGF-1
0.4 mIU/mL              204 ng/mL
Range 1.5 - 12.4        Range 95 - 290`,
  ['FSH 0.4 mIU/mL 1.5..12.4', '"IGF-1" 204 ng/mL 95..290'],
);

testLayout(
  'a dial may separate a value from its range',
  `
AMH
14.6
pmol/L




Reference range: 4.1 - 58 pmol/L`,
  ['AMH 14.6 pmol/L 4.1..58'],
);

testLayout(
  'a title that repeats the marker introduces the ranges of the result above it',
  `
FSH          6.5    IU/L
   Expected values for FSH
   Follicular phase    2.5 - 10.2
   Luteal phase        1.5 - 9.1`,
  ['FSH 6.5 IU/L (2 ranges)'],
);

testLayout(
  'the ranges under the title of another marker do not belong to the result above it',
  `
FSH          6.5    IU/L
   Expected values for LH
   Follicular phase    2.4 - 12.6
   Luteal phase        1.0 - 11.4`,
  ['FSH 6.5 IU/L'],
);

testLayout(
  'a title that repeats the marker passes its qualifier to the ranges under it',
  `
TSH          2.9    mIU/L
   Expected TSH in pregnancy
   0.1 - 2.5`,
  ['TSH 2.9 mIU/L'],
);

testLayout(
  'the first tier under a title of ranges is not the result of another test',
  `
Test                        Result     Units     Expected
Vitamin D                   19         ng/mL     See below
   *** INTERPRETIVE RANGES ***
   Deficient       ng/mL    <20
   Insufficient    ng/mL    20-29
   Optimal         ng/mL    30-100`,
  ['VITAMIN_D 19 ng/mL 30..100 (3 ranges)'],
);

testLayout(
  'text after the value of a card is not its name, and is flagged if it is unknown',
  `
Semen Volume
The amount of fluid in your sample.     3.1      WHO benchmark
                                        ml       >= 1.4 ml

Total Motility
Sperm that move in any way.             48       Fertile cohort
                                        %        >= 42 %`,
  ['SEMEN_VOLUME 3.1 ml 1.4..', 'SPERM_MOTILITY_TOTAL 48 % 42.. !uncertain_layout'],
);

testLayout(
  'a number in the title after a card is not its value',
  `
Ferritin
48 ng/mL

Your 90 day plan

TSH
1.8 mIU/L

Your 3 results`,
  ['FERRITIN 48 ng/mL', 'TSH 1.8 mIU/L'],
);
