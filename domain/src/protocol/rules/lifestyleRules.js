import { SEMEN_MARKERS } from './markerGroups.js';
import { SOURCES } from './sources.js';

export const LIFESTYLE_RULES = [
  {
    key: 'smoke_free',
    frequency: 'daily',
    priority: 65,
    appliesTo: (facts) => facts.shouldAvoidAlcohol,
    title: 'Keep today free of alcohol and smoke',
    why: () => [
      'Guidelines advise no alcohol while you are pregnant or could be.',
      'There is strong evidence that smoking harms fertility and pregnancy, so avoid second-hand smoke and recreational drugs too.',
      'If stopping is hard, a doctor can help you do it safely.',
    ],
    evidence: 'strong',
    source: SOURCES.niceFertility,
  },
  {
    key: 'smoke_free',
    frequency: 'daily',
    priority: 65,
    appliesTo: (facts) => !facts.shouldAvoidAlcohol,
    title: 'Keep today smoke-free',
    why: () => [
      'There is strong evidence that smoking harms your reproductive health, and second-hand smoke affects those around you.',
      'Avoid recreational drugs too. If stopping is hard, a doctor or pharmacist can help.',
    ],
    evidence: 'strong',
    source: SOURCES.niceFertility,
  },
  {
    key: 'alcohol_limit',
    frequency: 'weekly',
    priority: 44,
    title: 'Keep alcohol to 14 units or fewer',
    why: () => [
      'Guidelines advise no more than 14 UK units a week, about six pints of beer or six medium glasses of wine.',
      'If you drink heavily, cut down with a doctor’s help.',
    ],
    evidence: 'guideline',
    source: SOURCES.nhsFertility,
  },
  {
    key: 'heat',
    frequency: 'daily',
    priority: (facts) => (SEMEN_MARKERS.some(facts.isLow) ? 78 : 42),
    appliesTo: (facts) => facts.isMale,
    findMarkers: (facts) => SEMEN_MARKERS.filter(facts.isLow),
    title: 'Skip hot tubs, hot baths and saunas',
    why: () => [
      'Your sperm develop best a little below body temperature, over about three months.',
      'The evidence is limited to very small studies, but the change is harmless.',
    ],
    evidence: 'low',
    source: SOURCES.wetHeat,
  },
  {
    key: 'sleep',
    frequency: 'daily',
    priority: 41,
    title: 'Give yourself 7 to 9 hours of sleep',
    why: () => [
      'Regular sleep supports your mood and energy, and makes the rest of your plan easier.',
      'Evidence of a link with fertility is limited.',
    ],
    evidence: 'low',
    source: SOURCES.commonPractice,
  },
  {
    key: 'unwind',
    frequency: 'daily',
    priority: 43,
    appliesTo: (facts) => facts.stage === 'paused',
    title: 'Set aside ten minutes for yourself',
    why: () => [
      'You are taking a break, and this is simply time for whatever feels good.',
      'The evidence is limited, and nothing that has happened is down to how well you relax.',
    ],
    evidence: 'low',
    source: SOURCES.commonPractice,
  },
];
