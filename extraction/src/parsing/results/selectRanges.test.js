import assert from 'node:assert/strict';
import { test } from 'node:test';
import { convertToCanonical, scoreResult } from '@seedleaf/domain';
import { parseText, testLayout } from '../../../evaluation/layoutTest.js';

/** Each case gives the range that scoring must apply at age 32, by sex or by a woman's cycle phase. */
const CASES = [
  [
    'a range for a random sample',
    `
Glucose     92    mg/dL     Fasting 70-99
                            Random 70-140`,
    { female: '70..99' },
  ],
  [
    'a description that names a sex',
    `
Testosterone      1.1 nmol/L
Male sex hormone
Range 0.3 - 1.7`,
    { female: '0.3..1.7' },
  ],
  [
    'a method before the general range',
    `
TSH     1.8   mIU/L    ECLIA    0.27-4.2
                                Pregnancy: 0.1-2.5`,
    { female: '0.27..4.2' },
  ],
  [
    'a lone range of one phase',
    'Progesterone    14.2   ng/mL    Follicular: 0.1 - 0.9',
    { follicular: '0.1..0.9', mid_luteal: 'default' },
  ],
  [
    'a lone range of one sex',
    'Ferritin     20    ng/mL     Male: 30 - 400',
    { male: '30..400', female: 'default' },
  ],
  [
    'Tanner stages above the adult range',
    `
Testosterone     480    ng/dL     Tanner Stage I    <20
                                  Tanner Stage II   2 - 149
                                  Tanner Stage V    188 - 882
                                  Adult             264 - 916`,
    { male: '264..916' },
  ],
  [
    'a table of Tanner stages',
    `
Testosterone     480    ng/dL
      Tanner Stage     Male          Female
      I                <3            <3 - 6
      II               3 - 432       3 - 10
      V                188 - 882     5 - 38`,
    { male: 'default', female: 'default' },
  ],
  [
    'numbered Tanner stages',
    `
Testosterone     480    ng/dL     Tanner 1    <20
                                  Tanner 5    188 - 882`,
    { male: 'default' },
  ],
  [
    'an evening range above the morning one',
    `
Testosterone     18    nmol/L     PM: 5.0 - 20
                                  AM: 8.6 - 29`,
    { male: '8.6..29' },
  ],
  [
    'clock times',
    `
Testosterone     18    nmol/L     4-6 pm: 5.0 - 20
                                  7-10 am: 8.6 - 29`,
    { male: '8.6..29' },
  ],
  [
    'ages in days and months',
    `
TSH     5.2    mIU/L      0-6 days: 0.7 - 15.2
                          1-12 months: 0.73 - 8.35
                          1-6 years: 0.7 - 5.97
                          Adults: 0.27 - 4.2`,
    { female: '0.27..4.2' },
  ],
  [
    'an age with no upper end',
    `
Testosterone    480   ng/dL    Males 18 years and over: 264 - 916
                               Females 18 years and over: 8 - 48`,
    { male: '264..916', female: '8..48' },
  ],
  [
    'an age band before a colon',
    `
Testosterone   480   ng/dL     Male 20-49: 249 - 836
                               Male >50: 193 - 740`,
    { male: '249..836' },
  ],
  [
    'a pregnancy heading',
    `
TSH     3.2    mIU/L      Pregnancy:
                          1st: 0.1 - 2.5
                          2nd: 0.2 - 3.0
                          Adults: 0.27 - 4.2`,
    { female: '0.27..4.2' },
  ],
  [
    'a pregnancy heading above a sex',
    `
Prolactin   25   ng/mL     Pregnant
                           Women 18-45 years   10 - 209`,
    { female: 'default' },
  ],
  [
    'a sentence about pregnancy',
    `
TSH     3.2    mIU/L
     In pregnancy the reference range is lower.
     0.1 - 2.5`,
    { female: 'default' },
  ],
  [
    'a negated pregnancy',
    `
Prolactine    25   ng/ml    Femme non enceinte : 4,8 - 23,3
                            Femme enceinte : 10 - 209`,
    { female: '4.8..23.3' },
  ],
  [
    'a heading for children',
    `
TSH     3.2    mIU/L
        Children:
          Male     0.7 - 6.0
          Female   0.6 - 5.8
        Adults:    0.27 - 4.2`,
    { male: '0.27..4.2', female: '0.27..4.2' },
  ],
  ['a lone diabetic target', 'HbA1c     6.2   %       Diabetic target: <7.0', { male: 'default' }],
  [
    'a heading for diabetic patients',
    `
HbA1c     6.2   %
     Reference range for diabetic patients
     <7.0`,
    { male: 'default' },
  ],
  [
    'a heading of treatment goals',
    `
HbA1c    5.9    %
     Therapeutic goals
     Adults   < 7.0
     Children   < 7.5`,
    { male: 'default' },
  ],
  [
    'equivalent units',
    `
Ferritin    20   ng/mL    Male: 30 - 400 ng/mL
                          Female: 13 - 150 ug/L`,
    { male: '30..400', female: '13..150' },
  ],
  [
    'tiers of the likelihood of ovulation',
    `
Progesterone    45   nmol/L
    <10 nmol/L    Ovulation unlikely
    10-30 nmol/L  Equivocal
    >30 nmol/L    Ovulation likely`,
    { female: 'default' },
  ],
  [
    'a group of patients',
    `
AMH     2.1    ng/mL     PCOS: 1.86 - 18.9
                         25-29 years: 0.89 - 9.85
                         30-34 years: 0.58 - 8.13`,
    { female: '0.58..8.13' },
  ],
  [
    'a lone abnormal tier',
    'Vitamin D    25   ng/mL     Insufficiency 20 - 29',
    { male: 'default' },
  ],
  ['a status before a lone range', 'Ferritin    9   ng/mL    Low 15 - 150', { female: '15..150' }],
  [
    'an optimal tier above the adequate one',
    `
Vitamin D     60   ng/mL    Deficient <20
                            Adequate 20 - 30
                            Optimal 30 - 80`,
    { male: '20..80' },
  ],
  [
    'tiers after their limits',
    `
hs-CRP    1.9    mg/L
Reference interval:
< 1.00 - Low Risk
1.00 - 3.00 - Average Risk`,
    { male: '..1' },
  ],
  [
    'tiers with unmapped ligatures',
    `
Vitamin D    17    ng/mL    De\uFFFDciency: <20
                            Su\uFFFDciency: 30 - 80`,
    { male: '30..80' },
  ],
  [
    'two phases in one caption',
    `
FSH     7    IU/L      Follicular/Luteal: 2 - 10
                       Mid-cycle: 7 - 24`,
    { follicular: '2..10', luteal: '2..10' },
  ],
  [
    'parts of a phase',
    `
Estradiol    45   pg/mL     Early follicular: 20 - 80
                            Late follicular: 100 - 400
                            Mid-luteal: 60 - 250`,
    { early_follicular: '20..80', mid_luteal: '60..250' },
  ],
  [
    'a luteal peak',
    `
Progesterone    12   ng/mL     Follicular: 0.1 - 1.4
                               Luteal peak: 3.3 - 25.6`,
    { luteal: '3.3..25.6', ovulatory: 'default' },
  ],
  [
    'captions under their ranges',
    `
FSH    7   IU/L       3.5 - 12.5
                      (Follicular phase)
                      1.7 - 7.7
                      (Luteal phase)`,
    { follicular: '3.5..12.5', luteal: '1.7..7.7' },
  ],
  [
    'a threshold for ovulation',
    `
Progesterone    47.2 nmol/L
Ovulation: >30 nmol/L`,
    { female: 'default' },
  ],
  [
    'a subtitle that names a phase',
    `
LH
Ovulation
14.1 IU/L
Expected: 2.4 - 12.6`,
    { follicular: '2.4..12.6' },
  ],
  [
    'a list beside the result in a second unit',
    `
Estradiol    46 pg/mL      Follicular: 20 - 144
             169 pmol/L    Mid-cycle: 64 - 357
                           Luteal: 56 - 214`,
    { ovulatory: '64..357' },
  ],
  [
    'Spanish initials of the sexes',
    'Ferritina    20   ng/mL    H: 30-400  M: 13-150',
    { male: '30..400', female: '13..150' },
  ],
  [
    'initials in a column of their own',
    `
Ferritin     20    ng/mL     M    30-400
                             F    13-150`,
    { male: '30..400', female: '13..150' },
  ],
  [
    'a column for each sex',
    `
Ferritin    20   ng/mL
     Age            Male        Female
     1-15 years     7-140       7-140
     Adult          30-400      13-150`,
    { male: '30..400', female: '13..150' },
  ],
  [
    'a pregnancy range in a letter',
    'Her TSH was 3.2 mIU/L (pregnancy range 0.1 - 2.5).',
    { female: 'default' },
  ],
  [
    'a phase range in a letter',
    'Her FSH was 7.2 IU/L (normal: follicular 3.5 - 12.5, luteal 1.7 - 7.7).',
    { follicular: '3.5..12.5', luteal: 'default' },
  ],
];

function parseExpectedRange(text, { markerCode, unit }) {
  const [low, high] = text
    .split('..')
    .map((bound) => (bound ? convertToCanonical(markerCode, Number(bound), unit) : null));
  return { low, high };
}

for (const [title, text, expectedRanges] of CASES) {
  test(`scoring applies only the member's range, given ${title}`, () => {
    const [row] = parseText(text).rows;
    for (const [group, expected] of Object.entries(expectedRanges)) {
      const member = /male$/.test(group)
        ? { sexAtBirth: group }
        : { sexAtBirth: 'female', cyclePhase: group };
      const { rangeSource, referenceRange } = scoreResult(row, { ...member, age: 32 });
      assert.equal(rangeSource, expected === 'default' ? 'default' : 'lab', group);
      if (rangeSource === 'lab')
        assert.deepEqual(referenceRange, parseExpectedRange(expected, row), group);
    }
  });
}

test('a range takes its unit from its heading, its column or its sentence', () => {
  const texts = [
    `
Estradiol    150   pmol/L
                   pg/mL        pmol/L
   Follicular      12 - 166     46 - 607
   Luteal          44 - 211     161 - 774`,
    `
Estradiol    45   pg/mL
       Reference ranges (pmol/L)
       Follicular     46 - 607
       Luteal         161 - 774`,
    `
Test           Result     Units     Reference (nmol/L)
Vitamin D      30         ng/mL     50 - 125`,
    'Her vitamin D was 30 ng/mL (normal 50 - 125 nmol/L).',
  ];
  assert.deepEqual(
    texts.map((text) => parseText(text).rows[0].labRefUnit),
    ['pg/mL', 'pmol/L', 'nmol/L', 'nmol/L'],
  );
});

testLayout(
  'the first of a list with unknown captions is not applied',
  `
LH    7   IU/L     FP: 2.4-12.6
                   OP: 14-95
                   LP: 1-11`,
  ['LH 7 IU/L !uncertain_range'],
);

testLayout(
  'a lone range with an unknown caption is flagged',
  `
Ferritin    20   ng/mL    Smokers: 35 - 200`,
  ['FERRITIN 20 ng/mL 35..200 !uncertain_range'],
);

testLayout(
  'qualified ranges far from every default one are flagged',
  `
Ferritin     20    ng/mL     Male: 300 - 4000
                             Female: 130 - 1500`,
  ['FERRITIN 20 ng/mL (2 ranges) !uncertain_range'],
);
