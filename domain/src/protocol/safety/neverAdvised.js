/** Advice that no rule gives. `topic` completes the sentence "Seedleaf never advises ...". */
export const NEVER_ADVISED = [
  {
    code: 'testosterone',
    topic: 'testosterone, steroids or boosters',
    pattern: /\b(testosterone(?! (was|is|result|level))|trt|steroids?|anabolic|boosters?)\b/i,
  },
  {
    code: 'fertility_supplement',
    topic: 'fertility or antioxidant supplements',
    pattern: /\b(fertility (supplement|blend|vitamin)|antioxidant)/i,
  },
  {
    code: 'retinol',
    topic: 'retinol, liver or cod liver oil',
    pattern: /\b(retin(ol|yl)|vitamin a|liver)\b/i,
  },
  { code: 'dhea', topic: 'DHEA', pattern: /\b(dhea|dehydroepiandrosterone)\b/i },
  { code: 'biotin', topic: 'biotin', pattern: /\bbiotin\b/i },
  {
    code: 'herbal',
    topic: 'herbal remedies, kelp or progesterone cream',
    pattern: /\b(ashwagandha|vitex|chasteberry|agnus|maca|wort|kelp|progesterone cream)\b/i,
  },
  {
    code: 'methylfolate',
    topic: 'methylfolate in place of folic acid',
    pattern: /methyl-? ?folate|\bmthf\b/i,
  },
  {
    code: 'unproven',
    topic: 'CoQ10 or inositol',
    pattern: /q-?10\b|ubiquino|inositol/i,
  },
  {
    code: 'medicine_change',
    topic: 'starting, stopping or changing a medicine',
    pattern:
      /\b(aspirin|metformin|(levo)?thyroxine|clomi\w+|letrozole)\b|\b(start|stop|skip|pause|halve|double|increase|reduce|change)\b[^.\n]{0,40}\b(medicines?|medications?|prescriptions?|the pill|insulin)\b/i,
  },
  {
    code: 'raise_amh',
    topic: 'trying to raise AMH',
    pattern: /\b(raise|boost|increase|improve)s? (your )?amh\b/i,
  },
];

/** Wording that reads as a diagnosis or as a promise of pregnancy. */
export const CLAIM_PATTERN =
  /\b(diagnos\w+|guarantee\w*|cures?|you (have|are|suffer from) (pcos|(pre-?)?diabet\w+|\w*thyroid\w*|ana?emi\w+|infertil\w+|deficient)|will (help you )?(get (you )?pregnant|conceive))\b/i;
