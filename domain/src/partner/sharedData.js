import { removeCycleDetails } from '../markers/index.js';

export const DEFAULT_SHARE_SETTINGS = Object.freeze({
  shareMarkers: false,
  shareCycle: false,
  shareProtocol: false,
});

// An "other" row can be any analyte, including hCG, which would reveal a pregnancy.
const isCatalogueResult = (result) => result.markerCode !== null;

/**
 * The only function that decides what a partner may see of `memberData`, given its owner's share
 * settings. It copies an allowlist of fields, so the health profile can never pass through.
 * An unshared part is null.
 */
export function selectSharedData(memberData, { shareMarkers, shareCycle, shareProtocol }) {
  const { displayName, sexAtBirth, birthDate, results, cycleHistory, completionRate } = memberData;
  const redactResult = (result) => (shareCycle ? result : removeCycleDetails(result, memberData));
  return {
    displayName,
    sexAtBirth,
    // Results cannot be interpreted without the age at collection.
    birthDate: shareMarkers ? birthDate : null,
    results: shareMarkers ? results.filter(isCatalogueResult).map(redactResult) : null,
    cycleHistory: shareCycle && sexAtBirth === 'female' ? cycleHistory : null,
    completionRate: shareProtocol ? completionRate : null,
  };
}
