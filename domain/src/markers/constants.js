/** From worst to best. */
export const MARKER_STATUSES = ['attention', 'in_range', 'optimal'];

/** From least to most urgent. */
export const URGENCY_LEVELS = ['routine', 'prompt', 'urgent'];

export const SCORING_PHASES = [
  'early_follicular',
  'follicular',
  'ovulatory',
  'luteal',
  'mid_luteal',
];

export const SCORING_FLAGS = [
  'unknown_unit',
  'not_applicable',
  'range_unclear',
  'unknown_range_unit',
  'spans_statuses',
  'implausible_value',
];

export const COMPARISON_REASONS = [
  'toward_optimal',
  'away_from_optimal',
  'stayed_optimal',
  'overshoot',
  'different_phase',
  'unknown_phase',
  'different_range',
  'no_optimal_range',
  'censored',
  'paused',
];

export const LOW_CONFIDENCE_THRESHOLD = 0.7;
