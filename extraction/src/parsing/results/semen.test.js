import { testLayout } from '../../../evaluation/layoutTest.js';

testLayout(
  'lower reference limits without a sign, with confidence intervals',
  `
Semen analysis
Parameter                       Result     Lower reference limit
Volume (ml)                     3.1        1.4 (1.3-1.5)
Sperm count (10^6 per ml)       44         16 (15-18)
Sperm count (10^6 per ejaculate)  136      39 (35-40)
Total motility (PR + NP, %)     55         42 (40-43)`,
  [
    'SEMEN_VOLUME 3.1 ml 1.4..',
    'SPERM_CONCENTRATION 44 10^6 per ml 16..',
    '"Sperm count (10^6 per ejaculate)" 136 10^6 per ejaculate 39..',
    'SPERM_MOTILITY_TOTAL 55 % 42..',
  ],
);

testLayout(
  'a post-wash section gives other rows',
  `
Semen analysis
Volume            2.5 mL
Motility          48 %

Post-wash
Volume            0.5 mL
Motility          92 %`,
  ['SEMEN_VOLUME 2.5 mL', 'SPERM_MOTILITY_TOTAL 48 %', '"Volume" 0.5 mL', '"Motility" 92 %'],
);

testLayout(
  'a transposed table gives the pre-wash row',
  `
Sperm preparation
               Volume      Concentration     Motility
Pre-wash       3.0 ml      52 M/ml           50 %
Post-wash      0.5 ml      30 M/ml           95 %`,
  ['SEMEN_VOLUME 3 ml', 'SPERM_CONCENTRATION 52 M/ml', 'SPERM_MOTILITY_TOTAL 50 %'],
);

testLayout(
  'grades a and b are added, and flagged, when their sum is not printed',
  `
Semen analysis
Rapid progressive (a)     20 %
Slow progressive (b)      15 %
Non-progressive (c)       10 %`,
  [
    '"Rapid progressive (a)" 20 %',
    '"Slow progressive (b)" 15 %',
    '"Non-progressive (c)" 10 %',
    'SPERM_MOTILITY_PROGRESSIVE 35 % !uncertain_layout',
  ],
);

testLayout(
  'bare names take their meaning from a subheading',
  `
SEMINOGRAMA
Movilidad
  Progresivos        38 %      > 30
  No progresivos     12 %
  Total              50 %      > 42
Morfología
  Normales           05 %      > 4
  Anormales          95 %`,
  [
    'SPERM_MOTILITY_PROGRESSIVE 38 % 30..',
    '"No progresivos" 12 %',
    'SPERM_MOTILITY_TOTAL 50 % 42..',
    'SPERM_MORPHOLOGY 5 % 4..',
    '"Morfología Anormales" 95 %',
  ],
);

testLayout(
  '"no sperm seen" is a flagged zero',
  'Sperm concentration     No sperm seen     >= 16 million/mL',
  ['SPERM_CONCENTRATION 0 million/mL 16.. !uncertain_layout'],
);

testLayout(
  'progressive motility above total motility flags both',
  `
Total motility          35 %
Progressive motility    53 %`,
  [
    'SPERM_MOTILITY_TOTAL 35 % !implausible_value',
    'SPERM_MOTILITY_PROGRESSIVE 53 % !implausible_value',
  ],
);

testLayout(
  'counts and volumes of other specimens are not semen results',
  `
Semen volume         2.0 mL
Haematology
Platelet count       250 10^9/L
Urinalysis
Volume               10 mL`,
  ['SEMEN_VOLUME 2 mL', '"Platelet count" 250 10^9/L', '"Volume" 10 mL'],
);

testLayout(
  'a unit may be split between the name and the value',
  `
Nº de espermatozoides/ml:       48 millones
Nº total de espermatozoides:    168 millones`,
  ['SPERM_CONCENTRATION 48 millones /ml', '"Nº total de espermatozoides" 168 millones'],
);

testLayout(
  '"actively motile" is only a grade beside a sluggish one',
  `
Actively Motile     : 40 %
Sluggish Motile     : 20 %`,
  [
    '"Actively Motile" 40 %',
    '"Sluggish Motile" 20 %',
    'SPERM_MOTILITY_PROGRESSIVE 60 % !uncertain_layout',
  ],
);

testLayout(
  'a post-wash heading below a grid of cards does not apply to its right column',
  `
Sperm concentration        Total motility
56 M/mL                    62 %

Post-wash
Total motility                    92 %`,
  ['SPERM_CONCENTRATION 56 M/mL', 'SPERM_MOTILITY_TOTAL 62 %', '"Total motility" 92 %'],
);

testLayout(
  '"Percentage" in a name is not a unit',
  `
Percentage motility     60     %     > 40`,
  ['SPERM_MOTILITY_TOTAL 60 % 40..'],
);

testLayout(
  'motility is read from the column of percentages',
  `
Semen analysis
                      Cells     M/mL      %         Ref.
Progressive (PR)      91        14.29     38.20     ≥ 30`,
  ['SPERM_MOTILITY_PROGRESSIVE 38.2 % 30..'],
);

testLayout(
  '"total motility (a+b)" is total motility, and flagged',
  `
Total motility (a+b)     52 %
Motility (a+b)           41 %`,
  ['SPERM_MOTILITY_TOTAL 52 % !uncertain_name', 'SPERM_MOTILITY_PROGRESSIVE 41 %'],
);

testLayout(
  'a repeated parameter without a reference limit is of the prepared sample',
  `
Seminograma
Concentración     14,2 mill/ml     (≥ 16 mill/ml)

Gradientes
Concentración     12,0 mill/ml`,
  ['SPERM_CONCENTRATION 14.2 mill/ml 16..', '"Concentración" 12 mill/ml'],
);

testLayout(
  '"% motile" and "mls" are units',
  `
Progressive motility    41     % motile     >32
Volume                  2.5    mls          >1.5`,
  ['SPERM_MOTILITY_PROGRESSIVE 41 % 32..', 'SEMEN_VOLUME 2.5 mL 1.5..'],
);

testLayout(
  'a concentration without its power of ten is flagged, and a limit may be aligned apart from its word',
  `
Sperm concentration     11.8 /ml
Volumen                 3.8 ml       (mind.   1.4)`,
  ['SPERM_CONCENTRATION 11.8 /ml !implausible_value', 'SEMEN_VOLUME 3.8 ml 1.4..'],
);
