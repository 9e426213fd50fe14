import { testLayout } from '../../../evaluation/layoutTest.js';

testLayout(
  'a letter gives current values, not earlier ones, targets or doses',
  `
Her ferritin has risen from 9 ug/L to 38 ug/L. Last year her TSH was 5.2 mU/L. Her TSH
is now 1.9 mU/L (0.27-4.2), which suggests that the dose is right. Her free testosterone
was 12 pmol/L and her progesterone was less than 0.5 nmol/L. We aim for a vitamin D of
75 nmol/L, so she takes vitamin D 1000 IU and folic acid 5 mg daily.`,
  [
    'FERRITIN 38 ug/L',
    'TSH 1.9 mU/L 0.27..4.2',
    '"free testosterone" 12 pmol/L',
    'PROGESTERONE <0.5 nmol/L',
  ],
);

testLayout(
  'results listed on one line',
  'Day 3 bloods: FSH 7.2 IU/L, LH 5.1 IU/L, anti-Mullerian hormone (AMH) 18.4 pmol/L',
  ['FSH 7.2 IU/L', 'LH 5.1 IU/L', 'AMH 18.4 pmol/L'],
);

testLayout(
  'a semen analysis in a sentence, with values before and after their names',
  `
His semen analysis showed a volume of 2.8 ml and a sperm concentration of 34 million/ml, with
41% progressive motility and 5% normal forms.`,
  [
    'SEMEN_VOLUME 2.8 ml',
    'SPERM_CONCENTRATION 34 million/ml',
    'SPERM_MOTILITY_PROGRESSIVE 41 %',
    'SPERM_MORPHOLOGY 5 %',
  ],
);

testLayout(
  'sentences in German, French and Spanish',
  `
Der AMH-Wert lag bei 1,8 ng/ml, das TSH betrug 2,1 mU/l (Norm 0,3 bis 4,2).

Votre ferritine est à 24 µg/L et votre vitamine B12 est de 410 pg/mL.

Su prolactina fue de 18,5 ng/mL.`,
  [
    'AMH 1.8 ng/ml',
    'TSH 2.1 mU/l 0.3..4.2',
    'FERRITIN 24 µg/L',
    'VITAMIN_B12 410 pg/mL',
    'PROLACTIN 18.5 ng/mL',
  ],
);

testLayout(
  'numbers in commentary are not results',
  `
Ferritin     45    ng/mL    15-150

HbA1c 6.5% or higher indicates diabetes.
A TSH of 10 mIU/L is usually treated.
Vitamin D <20 ng/mL suggests deficiency.
AMH < 0.5 ng/mL foretells poor response.
In one study the mean AMH was 2.3 ng/mL.
If your prolactin is 100 ng/mL, see a doctor.
Conversion: testosterone 1 ng/mL = 3.47 nmol/L`,
  ['FERRITIN 45 ng/mL 15..150'],
);

testLayout(
  'the value of another test in the same sentence is not taken',
  'Her ferritin was normal and her cortisol was 140 ng/mL. Her TSH was fine, but her leptin was 9 mU/L.',
  ['"cortisol" 140 ng/mL'],
);

testLayout('a value without a unit is flagged', 'Her AMH was 14.2 when we measured it.', [
  'AMH 14.2 !missing_unit',
]);

testLayout(
  'a newer value replaces an older one, and a dated one is flagged',
  `
Her B12 was 300 ng/L in January and is now 450 ng/L. In 2024 her prolactin was 800 mU/L.`,
  ['VITAMIN_B12 450 ng/L', 'PROLACTIN 800 mU/L !uncertain_layout'],
);

testLayout(
  'asides and "respectively"',
  `
Your HbA1c, a measure of blood sugar, was 34 mmol/mol. FSH and LH were 6.8 and
4.1 IU/L respectively.`,
  ['HBA1C 34 mmol/mol', 'FSH 6.8 IU/L', 'LH 4.1 IU/L'],
);

testLayout(
  'a list may break between a value and its unit',
  `
Labor (3. ZT): FSH 10,8 IU/l, LH 4,6 IU/l, Östradiol 58
pg/ml; TSH 3,4 mU/l.`,
  ['FSH 10.8 IU/l', 'LH 4.6 IU/l', 'ESTRADIOL 58 pg/ml', 'TSH 3.4 mU/l'],
);

testLayout(
  'history extends over a list but not out of an aside',
  `
Last year her TSH was 5.2 mU/L and her free T4 was 11 pmol/L. Her AMH is 4.6 pmol/L
(previously 6.8) and her FSH is 11.9 IU/L.`,
  ['AMH 4.6 pmol/L', 'FSH 11.9 IU/L'],
);

testLayout(
  'a reference limit is not the result',
  'The lower limit for sperm concentration is 16 million/mL and yours was 9 million/mL.',
  ['SPERM_CONCENTRATION 9 million/mL'],
);

testLayout(
  'results may be linked by "with", or listed in brackets after a verdict',
  `
• Day 2 FSH at 10.4 IU/L with an oestradiol of 176 pmol/L.
• Normal thyroid function (TSH 1.85 mIU/L, free T4 15.2 pmol/L).`,
  ['FSH 10.4 IU/L', 'ESTRADIOL 176 pmol/L', 'TSH 1.85 mIU/L', 'FREE_T4 15.2 pmol/L'],
);

testLayout(
  'the range may be on the line under a sentence',
  `
Your AMH is 3.48 ng/mL
Typical range: 0.69 to 9.10 ng/mL. The average for people your age is 2.9 ng/mL.`,
  ['AMH 3.48 ng/mL 0.69..9.1'],
);

testLayout(
  'a name in a sentence may be abbreviated',
  `
Her Sex Horm Binding Glob was 66.1 nmol/l.`,
  ['SHBG 66.1 nmol/l'],
);
