import { testLayout } from '../../../evaluation/layoutTest.js';

testLayout(
  'a previous result, its date and a lab code are not the result',
  `
Test                     Current Result and Flag   Previous Result and Date   Units    Reference Interval
TSH 01                     2.140                     3.010    03/14/2025      uIU/mL   0.450-4.500
Hemoglobin A1c 01          5.9      High             5.5      03/14/2025      %        4.8-5.6
   Please Note: 01
        Prediabetes: 5.7 - 6.4
        Diabetes: >6.4
        Glycemic control for adults with diabetes: <7.0
Ferritin 02                                          44       03/14/2025      ng/mL    15-150
Folate (Folic Acid), Serum >20.0                     14.1     03/14/2025      ng/mL    >3.0`,
  ['TSH 2.14 uIU/mL 0.45..4.5', 'HBA1C 5.9 % 4.8..5.6', 'FOLATE >20 ng/mL 3..'],
);

testLayout(
  'a previous column may precede the result, under a header of two lines',
  `
                 Previous     Current                Reference
Test             Result       Result      Units      Range
Ferritin         18           41          ug/L       13 - 150
Vitamin B12                   388         ng/L       197 - 771`,
  ['FERRITIN 41 ug/L 13..150', 'VITAMIN_B12 388 ng/L 197..771'],
);

testLayout(
  'the newest dated column is the result wherever it stands',
  `
Component    Ref Range & Units      3/14/2026   9/2/2025   1/20/2025
TSH          0.40 - 4.50 mIU/L      1.62        2.90       4.71 (H)
Ferritin     16 - 154 ng/mL                     22         9 (L)`,
  ['TSH 1.62 mIU/L 0.4..4.5'],
);

testLayout(
  'dated columns beside a Result column are history',
  `
Analyse       Ergebnis    Einheit   Referenzbereich    12.03.25   04.11.24
TSH basal     1,92        mU/l      0,27 - 4,20        2,44       3,10
Ferritin      11     -    µg/l      15   -   150       19         25`,
  ['TSH 1.92 mU/l 0.27..4.2', 'FERRITIN 11 µg/l 15..150'],
);

testLayout(
  'dated columns whose order is ambiguous are flagged',
  `
Test     03/04/2026   04/03/2026   Units
TSH      1.6          2.9          mIU/L`,
  ['TSH 1.6 mIU/L !uncertain_layout'],
);

testLayout(
  'a transposed table gives its newest row',
  `
Date           FSH          LH           Oestradiol
               IU/L         IU/L         pmol/L
14 Jan 2026    9.4          6.0          150
17 Mar 2026    7.1          4.8          171
Reference      3.5-12.5     2.4-12.6     45-854`,
  ['FSH 7.1 IU/L 3.5..12.5', 'LH 4.8 IU/L 2.4..12.6', 'ESTRADIOL 171 pmol/L 45..854'],
);

testLayout(
  'columns dated by their age',
  `
Component      2 yr ago    3 d ago    6 mo ago    Units
TSH            4.7         1.62       2.90        mIU/L`,
  ['TSH 1.62 mIU/L'],
);

testLayout(
  'columns may be titled by year alone',
  `
Biomarker        2024      2025      2026      Reference
Ferritin         12        25        41        15-150 ng/mL`,
  ['FERRITIN 41 ng/mL 15..150'],
);

testLayout(
  'the heading of a printed message does not make its results previous ones',
  `
3/5/2026, 6:12 PM                   Mail - Your baseline labs
FSH: 8.9 mIU/mL
Vitamin D: 27 ng/mL - please add 2000 IU daily`,
  ['FSH 8.9 mIU/mL', 'VITAMIN_D 27 ng/mL'],
);

testLayout(
  'the dates of a transposed table may have a title of any wording, and a time zone',
  `
Blood collected          Oestradiol     LH
                         (pmol/L)       (IU/L)
21/05/2026 09:12 CDT     284            5.8
26/05/2026 08:40 CDT     1032           41.7`,
  ['ESTRADIOL 1032 pmol/L', 'LH 41.7 IU/L'],
);

testLayout(
  'an ordinary row ends a transposed table',
  `
Date                          TSH        Free T4
                              mIU/L      pmol/L
12/10/26                      1.76       15.4
Serum Folate                  33.8       nmol/L      (> 9.0)`,
  ['TSH 1.76 mIU/L', 'FREE_T4 15.4 pmol/L', 'FOLATE 33.8 nmol/L 9..'],
);

testLayout(
  'values under a tab that looks like a column of previous results are flagged, not dropped',
  `
Lab Results                      Past Results
TSH                              1.8 mIU/L`,
  ['TSH 1.8 mIU/L !uncertain_layout'],
);

testLayout(
  '"Last result" is the result where there is no other',
  `
Test        Last result      Range
TSH         1.8 mIU/L        0.4-4.0`,
  ['TSH 1.8 mIU/L 0.4..4'],
);
