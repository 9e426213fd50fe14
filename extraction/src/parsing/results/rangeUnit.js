import { getMarker } from '@seedleaf/domain';
import { sumValues } from '../../statistics.js';
import { convertPrintedValue } from '../tokens/units.js';

/** Sums the distance of each of `ranges`, taken to be in `unit`, from the nearest default range. */
function measureMisfit(markerCode, ranges, unit) {
  const getDistance = ({ low, high }, [defaultLow, defaultHigh]) => {
    const pairs = [
      [low, defaultLow],
      [high, defaultHigh],
    ].filter((pair) => pair.every(Boolean));
    return sumValues(
      pairs.map(([bound, limit]) =>
        Math.abs(Math.log(convertPrintedValue(markerCode, bound, unit) / limit)),
      ),
    );
  };
  const defaults = getMarker(markerCode).ranges;
  return sumValues(
    ranges.map((range) =>
      Math.min(...defaults.map(({ reference }) => getDistance(range, reference))),
    ),
  );
}

/** Returns the unit token of the ranges. After a result in two units, their size shows which. */
export function findRangeUnit({ markerCode, unit, secondValue }, { labRange, usedRanges }) {
  const range = labRange ?? usedRanges[0];
  if (!range || range.unit || !secondValue) return range?.unit;
  if (range.entry !== secondValue.entry || range.token.left < secondValue.token.left)
    return undefined;
  const [firstMisfit, secondMisfit] = [unit, secondValue.unit].map((candidate) =>
    measureMisfit(markerCode, usedRanges, candidate),
  );
  return secondMisfit < firstMisfit ? secondValue.unit : undefined;
}
