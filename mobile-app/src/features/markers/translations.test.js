import { COMPARISON_REASONS, listMarkersForSex, SCORING_FLAGS } from '@seedleaf/domain';
import { i18n } from '../../shared/i18n';

describe('marker translations', () => {
  it.each(['female', 'male'])('explain every %s marker and both of its directions', (sex) => {
    const missingKeys = listMarkersForSex(sex)
      .flatMap(({ code }) =>
        [sex, 'low', 'high'].map((part) => `markers.explanations.${code}.${part}`),
      )
      .filter((key) => !i18n.exists(key, { context: sex }));
    expect(missingKeys).toEqual([]);
  });

  it('cover every scoring flag and comparison reason', () => {
    const keys = [
      ...SCORING_FLAGS.map((flag) => `markers.scoringFlags.${flag}`),
      ...COMPARISON_REASONS.map((reason) => `markers.comparison.reasons.${reason}`),
    ];
    expect(keys.filter((key) => !i18n.exists(key))).toEqual([]);
  });
});
