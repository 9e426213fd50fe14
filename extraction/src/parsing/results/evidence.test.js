import { testLayout } from '../../../evaluation/layoutTest.js';

testLayout(
  "a phone's status bar and a letterhead's fields are not results",
  `
18:03                      LTE 47 %
Addressed to: Whom it may concern       Fasting: 10 hours

Body mass index      24.1     kg/m2`,
  ['"Body mass index" 24.1 kg/m2'],
);

testLayout(
  'a description with a percentage does not take the ranges below it',
  `
Testosterone (nmol/l)                 21.4
Falls by about 1% a year after 30.
<8.64 Low     8.64 - 29.0 Optimal     >29.0 High`,
  ['TESTOSTERONE_TOTAL 21.4 nmol/l 8.64..29 (3 ranges)'],
);
