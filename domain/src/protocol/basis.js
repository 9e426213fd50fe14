import { addMonths, getAge } from '../dates/index.js';
import { getLatestResults } from '../markers/index.js';

/** Guidelines advise an evaluation after 12 months of trying, or 6 for a woman from age 35. */
export function isEvaluationDue({ sexAtBirth, birthDate, healthProfile }, today) {
  const { conceptionStage, tryingSince } = healthProfile;
  if (conceptionStage !== 'trying' || tryingSince === null) return false;
  const monthCount = sexAtBirth === 'female' && getAge(birthDate, today) >= 35 ? 6 : 12;
  return addMonths(`${tryingSince}-01`, monthCount) <= today;
}

/**
 * Everything that the rules read. A protocol stores its basis, so that a later change can be
 * judged by what it would do to the plan.
 */
export function buildProtocolBasis(user, results, today) {
  return {
    sexAtBirth: user.sexAtBirth,
    age: getAge(user.birthDate, today),
    healthProfile: user.healthProfile,
    isEvaluationDue: isEvaluationDue(user, today),
    results: getLatestResults(results).map((result) => ({
      markerCode: result.markerCode,
      valueCanonical: result.valueCanonical,
      value: result.value,
      comparator: result.comparator,
      unit: result.unit,
      measuredOn: result.measuredOn,
      status: result.status,
      direction: result.direction,
      urgency: result.referral?.urgency ?? null,
      hasUnscoredRetest: results.some(
        ({ markerCode, measuredOn }) =>
          markerCode === result.markerCode && measuredOn > result.measuredOn,
      ),
    })),
  };
}
