/** Checks the rules that span a row's fields. Returns `{ field, message }`, or null. */
export function findRowIssue({ markerCode, value, labRefLow, labRefHigh }) {
  if (markerCode && value < 0) return { field: 'value', message: "This value can't be negative." };
  if ((labRefLow ?? -Infinity) > (labRefHigh ?? Infinity)) {
    return { field: 'labRefHigh', message: "The range's upper limit is below its lower limit." };
  }
  return null;
}
