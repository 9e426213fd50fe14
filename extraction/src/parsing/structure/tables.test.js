import { testLayout } from '../../../evaluation/layoutTest.js';

testLayout(
  'the value may precede the name',
  `
Result    Units     Test             Range
1.8       mIU/L     TSH              0.4-4.0
139       mmol/L    Sodium           133-146`,
  ['TSH 1.8 mIU/L 0.4..4', '"Sodium" 139 mmol/L 133..146'],
);

testLayout(
  'row numbers, method columns and separate Min and Max columns',
  `
No.   Test Name                  Technology    Value    Units     Min     Max
1     25-OH VITAMIN D (TOTAL)    C.L.I.A       18.4     ng/mL     30      100
2     VITAMIN B - 12             E.C.L.I.A     1,245    pg/mL     211     911
3     CA 125                     C.M.I.A       12       U/mL              35`,
  ['VITAMIN_D 18.4 ng/mL 30..100', 'VITAMIN_B12 1245 pg/mL 211..911', '"CA 125" 12 U/mL ..35'],
);

testLayout(
  'several numbers under no header are flagged',
  'TSH      2.9     1.6     mIU/L    0.4-4.0',
  ['TSH 2.9 mIU/L 0.4..4 !uncertain_layout'],
);

testLayout(
  'columns continue on the next page',
  `
Test          Previous    Result    Units    Range
TSH           2.9         1.6       mIU/L    0.4-4.0\f
Ferritin      20          45        ug/L     15-150`,
  ['TSH 1.6 mIU/L 0.4..4', 'FERRITIN 45 ug/L 15..150'],
);

testLayout(
  'tables side by side',
  `
Test        Result   Units   Range        Test         Result   Units    Range
TSH         1.6      mIU/L   0.4-4.0      Ferritin     45       ug/L     15-150
Sodium      140      mmol/L  133-146      Free T4      15.2     pmol/L   12-22
Prolactin   Pending                       Iron         17       umol/L   10-30
                                          Folate       9.1      ug/L     >3.9`,
  [
    'TSH 1.6 mIU/L 0.4..4',
    '"Sodium" 140 mmol/L 133..146',
    'FERRITIN 45 ug/L 15..150',
    'FREE_T4 15.2 pmol/L 12..22',
    '"Iron" 17 umol/L 10..30',
    'FOLATE 9.1 ug/L 3.9..',
  ],
);

testLayout(
  'pending and cancelled tests give no row',
  `
AMH             Pending                 1.0-4.0 ng/mL
hs-CRP          Cancelled               <3.0 mg/L
Homocysteine    TNP                     <15 umol/L
Progesterone    <0.2 ng/mL              0.1-0.9`,
  ['PROGESTERONE <0.2 ng/mL 0.1..0.9'],
);

testLayout(
  'a wrapped name is read whole, whichever line holds the value',
  `
Test                   Result   Units    Range
Sex Hormone Binding
Globulin               52       nmol/L   32-128

Testosterone,          1.1      ng/dL    0.1-0.9
Free

17-Hydroxy
Progesterone           0.8      ng/mL    0.2-1.3

Thyroid Stimulating    1.7      mIU/L    0.4-4.0
Hormone`,
  [
    'SHBG 52 nmol/L 32..128',
    '"Testosterone, Free" 1.1 ng/dL 0.1..0.9',
    '"17-Hydroxy Progesterone" 0.8 ng/mL 0.2..1.3',
    'TSH 1.7 mIU/L 0.4..4',
  ],
);

testLayout(
  'a row under a heading inherits its name',
  `
TESTOSTERONE
   Total        512     ng/dL    264-916
   Free         11.2    ng/dL    5.0-21.0
FERRITIN
   (CLIA)       88      ng/mL    30-400`,
  [
    'TESTOSTERONE_TOTAL 512 ng/dL 264..916',
    '"TESTOSTERONE Free" 11.2 ng/dL 5..21',
    'FERRITIN 88 ng/mL 30..400',
  ],
);

testLayout(
  'dot leaders and table borders separate cells',
  `
Ferritina..............45 ng/mL......(15 - 150)
| TSH | 1,85 | µUI/mL | 0,27 - 4,20 |
Homocisteína . . . . . . 8,2 µmol/L    Hasta 15`,
  ['FERRITIN 45 ng/mL 15..150', 'TSH 1.85 µUI/mL 0.27..4.2', 'HOMOCYSTEINE 8.2 µmol/L ..15'],
);

testLayout(
  'the unit may be in the name, and the flag before the value',
  `
Ferritin (ug/L)        L 11       15-150
Vitamin D [nmol/L]     * 38       50-150`,
  ['FERRITIN 11 ug/L 15..150', 'VITAMIN_D 38 nmol/L 50..150'],
);

testLayout(
  'the standard range is preferred to an optimal range',
  `
Biomarker     Result    Optimal range    Standard range    Units
TSH           2.8       1.0 - 2.0        0.4 - 4.5         mIU/L`,
  ['TSH 2.8 mIU/L 0.4..4.5'],
);

testLayout(
  'addresses, identifiers and tables of interpretation give no rows',
  `
14 Sample Street, Suite 200        Phone: 555 0100
Age: 34 years                      Lab No. : 000771
Test                Result     Units      Reference
HbA1c               5.4        %          4.0 - 5.6
Interpretation
Non diabetic        <5.7
At risk             5.7 - 6.4
HbA1c (%)           6      7      8
Mean glucose        126    154    183
Page 1 of 2`,
  ['HBA1C 5.4 % 4..5.6'],
);

testLayout(
  'a list of ranges continues on the next page',
  `
FSH         6.1      IU/L    Follicular 3.5-12.5\f
                             Luteal 1.7-7.7
LH          4.0      IU/L    2.4-12.6`,
  ['FSH 6.1 IU/L (2 ranges)', 'LH 4 IU/L 2.4..12.6'],
);

testLayout(
  '"Latest reference range" heads ranges, and a legend is not part of the last name',
  `
Component     Latest Ref Rng & Units     3/14/2024     1/15/2025
TSH           0.45 - 4.50 uIU/mL         5.21 (H)      2.44
Ferritin      16 - 154 ng/mL                           12 (L)
(L): Data is abnormally low`,
  ['TSH 2.44 uIU/mL 0.45..4.5', 'FERRITIN 12 ng/mL 16..154'],
);

testLayout(
  'digits in a translated name and footnote marks are not values',
  `
Analyte                                Result     Units      Range
Free T4          游离甲状腺素 4        15·2       pmol/L     (9.0-25.0)
Vitamin B12      维生素 B12            412 *1     pmol/L     (156-672)`,
  ['FREE_T4 15.2 pmol/L 9..25', 'VITAMIN_B12 412 pmol/L 156..672'],
);

testLayout(
  'a date is not a unit',
  `
Component     Value     Date
TSH           2.44      01/15/2025`,
  ['TSH 2.44 !missing_unit'],
);

testLayout(
  'the dates of a form are not a header',
  `
Name          Date of birth     Sample taken     Report date
Tom Reed      03 Jan 1989       21 Apr 2026      23 Apr 2026

FSH
              4.62 IU/L
Normal                             1.5              12.4`,
  ['FSH 4.62 IU/L'],
);

testLayout(
  'a page heading with a date is not a header, and both ends of a range may have the unit',
  `
12/19/26, 9:41 PM                      Results - Portal







TSH
2.44 mIU/L
Reference Range: 0.45 mIU/L - 5.33 mIU/L`,
  ['TSH 2.44 mIU/L 0.45..5.33'],
);

testLayout(
  'a code before the column of names is not part of the name',
  `
Kürzel    Bezeichnung      Wert     Einheit      Normwert
HBA1I     HbA1c (IFCC)     37       mmol/mol     < 39`,
  ['HBA1C 37 mmol/mol ..39'],
);

testLayout(
  'the line of a form that gives the date of birth is not a header',
  `
SEMEN ANALYSIS
PATIENT NAME     OWEN REED     BIRTH DATE     03/27/1990
VOLUME (ml)      5.1           WBC CONC.      0.4 M/ml`,
  ['SEMEN_VOLUME 5.1 ml', '"WBC CONC." 0.4 M/ml'],
);

testLayout(
  'a row with a word for its result keeps its range from the row above',
  `
AMH             2.3        ng/mL
Rubella IgG     Immune                 > 10`,
  ['AMH 2.3 ng/mL'],
);

testLayout(
  'results may be titled by their sample',
  `
Test          Sample 1      Normal Range      Units
Ferritin      41            15-150            ng/mL`,
  ['FERRITIN 41 ng/mL 15..150'],
);

testLayout(
  'a row of decision limits is not a result',
  `
Test          Result     Range        Units
Ferritin      41         15-150       ng/mL
HbA1c         <5.7       5.7-6.4      >6.4`,
  ['FERRITIN 41 ng/mL 15..150'],
);

testLayout(
  'results may be sorted into optimal and non-optimal columns',
  `
Test Name     Result      Result          Optimal    Moderate    High     Units
              Optimal     Non-Optimal
hs-CRP                    2.2             <1.0       1.0-3.0     >3.0     mg/L`,
  ['HS_CRP 2.2 mg/L ..1 (3 ranges)'],
);

testLayout(
  'a site code beside a name does not separate the range under it',
  `
Vitamin B12, S            SDL      Ferritin, S            SDL
162 ng/L      Reference Value      37 mcg/L   Reference Value
                      180-914                           6-175`,
  ['VITAMIN_B12 162 ng/L 180..914', 'FERRITIN 37 mcg/L 6..175'],
);

testLayout(
  'the comment mark CM is not the unit of the value before it',
  `
Component
Ref Range & Units     6/15/2026     11/15/2025
Hemoglobin A1C        5.2           5.1 CM
4.0 - 5.6 %
Ferritin              57 CM         24
12 - 150 ng/mL`,
  ['HBA1C 5.2 % 4..5.6', 'FERRITIN 57 ng/mL 12..150'],
);

testLayout(
  'AB titles a column of flags, and an exponent may be in brackets',
  `
SEMEN ANALYSIS
TEST                   RESULT    AB    UNITS         NORMAL
Abstinence             3               d             2-7
Sperm Concentration    6.3       L     x10(6)/mL     >=15.0
Round cells            0.4             10(6)/mL      <1.0`,
  [
    '"Abstinence" 3 d 2..7',
    'SPERM_CONCENTRATION 6.3 x10(6)/mL 15..',
    '"Round cells" 0.4 10(6)/mL ..1',
  ],
);

testLayout(
  'a column of explanations is no part of a name or range',
  `
Hormone     What it does               Your result     Reference range
SHBG        Binds testosterone         61 nmol/L       32 - 128
LH          Peaks before ovulation     5.9 IU/L        2.4 - 12.6
TSH         Controls 2 hormones        1.8 mIU/L       0.4 - 4.0`,
  ['SHBG 61 nmol/L 32..128', 'LH 5.9 IU/L 2.4..12.6', 'TSH 1.8 mIU/L 0.4..4'],
);
