export * from './catalogue/index.js';
export * from './compareResults.js';
export * from './constants.js';
export * from './displayUnits.js';
export * from './latestResults.js';
export { isAboveLimit, isBelowLimit } from './limits.js';
export * from './notes.js';
export { removeFloatError } from './numbers.js';
export * from './resultRecords.js';
export * from './rowEdits.js';
export { scoreResult } from './scoreResult.js';
export * from './sorting.js';
export {
  convertFromCanonical,
  convertToCanonical,
  findUnit,
  isKnownUnit,
  isPlausibleValue,
  listUnits,
} from './units.js';
