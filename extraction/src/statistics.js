export const sumValues = (values) => values.reduce((total, value) => total + value, 0);

/** Returns the lower `fraction` quantile of `values`, or undefined when there are none. */
export const getQuantile = (values, fraction) =>
  Float64Array.from(values).sort()[Math.floor((values.length - 1) * fraction)];

export const getMedian = (values) => getQuantile(values, 0.5);

export const clampValue = (value, minimum, maximum) => Math.min(maximum, Math.max(minimum, value));

export const getMean = (values) => sumValues(values) / values.length;
