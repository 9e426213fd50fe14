export * from './catalogue/index.js';
export * from './compareResults.js';
export * from './constants.js';
export * from './displayUnits.js';
export * from './latestResults.js';
export * from './notes.js';
export { parseTypedNumber, removeFloatError } from './numbers.js';
export * from './resultRecords.js';
export { scoreResult } from './scoreResult.js';
export {
  convertToCanonical,
  findUnit,
  isKnownUnit,
  isPlausibleValue,
  listUnits,
  normalizeUnit,
} from './units.js';
