import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import { resultRowSchema } from '../schemas/resultRows.js';
import { getMarker, listMarkersForSex, listUnits, SCORING_PHASES, scoreResult } from './index.js';

const MALE = { sexAtBirth: 'male' };

function scoreValue(markerCode, value, fields = {}, member = {}) {
  const unit = getMarker(markerCode).canonicalUnit;
  const row = resultRowSchema.parse({ markerCode, value, unit, ...fields });
  return scoreResult(row, { sexAtBirth: 'female', age: 32, ...member });
}

const getStatus = (...scoreArguments) => scoreValue(...scoreArguments).status;

describe('scoreResult with default ranges', () => {
  it('treats bounds as inclusive', () => {
    assert.deepEqual(
      [14.9, 15, 49.9, 50, 150, 150.1].map((value) => getStatus('FERRITIN', value)),
      ['attention', 'in_range', 'in_range', 'optimal', 'optimal', 'attention'],
    );
  });

  it('chooses the range by sex and age', () => {
    assert.deepEqual(
      [10, 30, 250].map((value) => getStatus('FERRITIN', value, {}, MALE)),
      ['attention', 'in_range', 'optimal'],
    );
    assert.equal(getStatus('AMH', 0.8, {}, { age: 29 }), 'attention');
    assert.equal(getStatus('AMH', 0.8, {}, { age: 30 }), 'in_range');
  });

  it('rounds away conversion error', () => {
    const { status, referral } = scoreValue('HBA1C', 38, { unit: 'mmol/mol' });
    assert.deepEqual([status, referral], ['in_range', null]);
    assert.equal(getStatus('GLUCOSE_FASTING', 5.5, { unit: 'mmol/L' }), 'optimal');
  });

  it('is in range at best when the phase is unknown', () => {
    assert.equal(getStatus('LH', 8), 'in_range');
    assert.equal(getStatus('LH', 8, { labRefLow: 2, labRefHigh: 12 }), 'in_range');
    assert.equal(getStatus('LH', 8, {}, { cyclePhase: 'early_follicular' }), 'optimal');
  });

  it('prefers a stated phase to an inferred one', () => {
    const score = scoreValue('LH', 40, { statedCyclePhase: 'ovulatory' }, { cyclePhase: 'luteal' });
    assert.deepEqual([score.status, score.cyclePhase], ['optimal', 'ovulatory']);
  });

  it('leaves an unknown unit and a marker of the other sex unscored', () => {
    const scores = [scoreValue('VITAMIN_D', 5, { unit: 'xyz' }), scoreValue('AMH', 0.1, {}, MALE)];
    assert.deepEqual(
      scores.map(({ status, referral, scoringFlags }) => [status, referral, ...scoringFlags]),
      [
        [null, null, 'unknown_unit'],
        [null, null, 'not_applicable'],
      ],
    );
  });

  it('scores and flags an implausible value', () => {
    const { status, scoringFlags } = scoreValue('HBA1C', 38);
    assert.deepEqual([status, scoringFlags], ['attention', ['implausible_value']]);
  });
});

describe("scoreResult with the laboratory's range", () => {
  it('replaces the reference range and clips the optimal range', () => {
    const labRange = { unit: 'pmol/L', labRefLow: 7.9, labRefHigh: 14.4 };
    assert.equal(getStatus('FREE_T4', 18, labRange), 'attention');
    assert.equal(getStatus('FREE_T4', 9, labRange), 'optimal');
    const { optimalRange } = scoreValue('FERRITIN', 60, { labRefLow: 10, labRefHigh: 120 });
    assert.deepEqual(optimalRange, { low: 50, high: 120 });
  });

  it('treats a missing bound as open', () => {
    const { referenceRange } = scoreValue('VITAMIN_B12', 1200, { labRefLow: 200 });
    assert.deepEqual(referenceRange, { low: 200, high: null });
  });

  it('converts the range from its own unit, and flags it if that unit is unknown', () => {
    const fields = { unit: 'nmol/L', labRefLow: 30, labRefHigh: 100 };
    assert.equal(getStatus('VITAMIN_D', 60, { ...fields, labRefUnit: 'ng/mL' }), 'attention');
    const score = scoreValue('VITAMIN_D', 60, { ...fields, labRefUnit: 'xyz' });
    assert.deepEqual([score.rangeSource, score.scoringFlags], ['default', ['unknown_range_unit']]);
  });

  it('does not round a value into the printed range', () => {
    const fields = { unit: 'nmol/L', labRefLow: 75, labRefHigh: 200 };
    assert.equal(getStatus('VITAMIN_D', 74.9, fields), 'attention');
    assert.equal(getStatus('VITAMIN_D', 75, fields), 'optimal');
  });
});

describe('scoreResult with several printed ranges', () => {
  const phaseRanges = [
    { low: 25, high: 135, cyclePhase: 'postmenopausal' },
    { low: 1, high: 12, sex: 'male' },
    { low: 3, high: 9, sex: 'female', cyclePhase: 'follicular' },
    { low: 5, high: 20, cyclePhase: 'ovulatory' },
  ];
  const selectRange = (markerCode, printedRanges, member) => {
    const { referenceRange, scoringFlags } = scoreValue(markerCode, 6, { printedRanges }, member);
    return [referenceRange.low, referenceRange.high, ...scoringFlags];
  };

  it('selects by phase, sex, age and tier', () => {
    assert.deepEqual(selectRange('FSH', phaseRanges, { cyclePhase: 'early_follicular' }), [3, 9]);
    assert.deepEqual(selectRange('FSH', phaseRanges, MALE), [1, 12]);
    const ageRanges = [
      { low: 2, high: 9, ageMax: 29 },
      { low: 1, high: 8, ageMin: 30, ageMax: 34 },
    ];
    assert.deepEqual(selectRange('AMH', ageRanges), [1, 8]);
    const tiers = [
      { high: 20, tier: 'abnormal' },
      { low: 30, high: 100, tier: 'normal' },
    ];
    assert.deepEqual(selectRange('VITAMIN_D', tiers), [30, 100]);
  });

  it('sets a lone printed range aside when its caption excludes the member, until it is edited', () => {
    const fields = {
      labRefLow: 30,
      labRefHigh: 400,
      printedRanges: [{ low: 30, high: 400, sex: 'male' }],
    };
    const getSource = (changes, member) => {
      const score = scoreValue('FERRITIN', 20, { ...fields, ...changes }, member);
      return [score.rangeSource, ...score.scoringFlags];
    };
    assert.deepEqual(getSource({}, MALE), ['lab']);
    assert.deepEqual(getSource({}), ['default', 'range_unclear']);
    assert.deepEqual(getSource({ labRefLow: 13 }), ['lab']);
  });

  it('flags and unites the cycle-phase ranges when the phase is unknown', () => {
    assert.deepEqual(selectRange('FSH', phaseRanges), [3, 20, 'range_unclear']);
  });

  it('flags and uses the default when none or several fit', () => {
    assert.deepEqual(selectRange('FSH', phaseRanges, { cyclePhase: 'luteal' }), [
      1.7,
      7.7,
      'range_unclear',
    ]);
    assert.deepEqual(selectRange('VITAMIN_D', [{ high: 20 }, { low: 30 }]), [
      20,
      80,
      'range_unclear',
    ]);
  });
});

describe('scoreResult with a comparator', () => {
  it('scores just past the limit', () => {
    assert.equal(getStatus('FERRITIN', '<15'), 'attention');
    assert.equal(getStatus('HS_CRP', '<1', { labRefHigh: 1 }), 'optimal');
    assert.equal(getStatus('HS_CRP', '<0.02', { labRefLow: 0, labRefHigh: 3 }), 'optimal');
    assert.equal(scoreValue('TSH', '<0.1').referral.urgency, 'prompt');
  });

  it('flags an interval that spans statuses', () => {
    assert.deepEqual(scoreValue('HS_CRP', '<5').scoringFlags, ['spans_statuses']);
    assert.deepEqual(scoreValue('FOLATE', '>20').scoringFlags, []);
  });

  it('gives no direction that the comparator contradicts', () => {
    assert.equal(scoreValue('HS_CRP', '<5').direction, null);
    assert.equal(scoreValue('VITAMIN_D', '>20').direction, null);
    assert.equal(scoreValue('HS_CRP', '>5').direction, 'high');
    assert.equal(scoreValue('VITAMIN_D', '<25').direction, 'low');
  });

  it('does not refer for a high value on an upper limit, or a low value on a lower limit', () => {
    assert.equal(scoreValue('HOMOCYSTEINE', '<20').referral, null);
    assert.equal(scoreValue('SPERM_CONCENTRATION', '>15').referral, null);
  });
});

describe('scoreResult referrals', () => {
  it("takes the most urgent threshold, whatever the laboratory's range", () => {
    assert.equal(scoreValue('TSH', 4.5).referral, null);
    const { status, referral } = scoreValue('VITAMIN_D', 160, { labRefLow: 30 });
    assert.deepEqual([status, referral], ['in_range', { urgency: 'urgent', direction: 'high' }]);
  });

  it('applies a phase threshold only in that phase', () => {
    const getReferral = (cyclePhase) =>
      scoreValue('PROGESTERONE', 0.5, {}, { cyclePhase }).referral;
    assert.equal(getReferral('early_follicular'), null);
    assert.equal(getReferral('mid_luteal').urgency, 'routine');
  });

  it('treats a sperm concentration of 0 as a value', () => {
    const { status, referral } = scoreValue('SPERM_CONCENTRATION', 0, {}, MALE);
    assert.deepEqual([status, referral.urgency], ['attention', 'prompt']);
  });
});

describe('scoreResult properties', () => {
  const figures = fc.oneof(fc.nat(30), fc.nat(100_000)).map((hundredths) => hundredths / 100);
  const subjects = ['female', 'male'].flatMap((sexAtBirth) =>
    listMarkersForSex(sexAtBirth).flatMap(({ code }) =>
      listUnits(code).map((unit) => ({ sexAtBirth, code, unit })),
    ),
  );
  const inputs = fc.record({
    subject: fc.constantFrom(...subjects),
    age: fc.integer({ min: 10, max: 100 }),
    cyclePhase: fc.constantFrom(null, ...SCORING_PHASES),
    value: figures,
  });
  const scoreInput = ({ subject: { sexAtBirth, code, unit }, value, ...member }, fields) =>
    scoreValue(code, value, { unit, ...fields }, { sexAtBirth, ...member });

  it('has a default range for every member, with the optimal range inside it', () => {
    const property = fc.property(inputs, (input) => {
      const { referenceRange, optimalRange } = scoreInput(input);
      const { low, high } = optimalRange ?? referenceRange;
      assert.ok((low ?? 0) >= (referenceRange.low ?? 0));
      assert.ok((high ?? Infinity) <= (referenceRange.high ?? Infinity));
    });
    fc.assert(property, { seed: 1, numRuns: 3000 });
  });

  it("needs attention exactly when the value is outside the laboratory's range", () => {
    const property = fc.property(inputs, figures, figures, (input, ...bounds) => {
      const [labRefLow, labRefHigh] = bounds.sort((a, b) => a - b);
      const { status } = scoreInput(input, { labRefLow, labRefHigh });
      assert.equal(status === 'attention', input.value < labRefLow || input.value > labRefHigh);
    });
    fc.assert(property, { seed: 1, numRuns: 3000 });
  });
});
