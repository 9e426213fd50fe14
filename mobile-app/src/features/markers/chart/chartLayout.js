import { countDaysBetween } from '@seedleaf/domain';

const DOMAIN_PADDING = 0.22;

function createScale([domainStart, domainEnd], [rangeStart, rangeEnd]) {
  const domainSpan = domainEnd - domainStart;
  return (value) => {
    const fraction = domainSpan === 0 ? 0.5 : (value - domainStart) / domainSpan;
    return rangeStart + fraction * (rangeEnd - rangeStart);
  };
}

export function listBounds(ranges) {
  const bounds = ranges.flatMap((range) => (range ? [range.low, range.high] : []));
  return [...new Set(bounds.filter((bound) => bound !== null))];
}

/**
 * Positions `results` on a true time axis. The value axis spans them and the bounds of `ranges`.
 * `inset` keeps the first and last point away from the left and right edges.
 */
export function computeChartLayout({ results, ranges = [], width, height, inset }) {
  const orderedResults = [...results]
    .reverse()
    .sort((a, b) => countDaysBetween(b.measuredOn, a.measuredOn));
  const getDayIndex = ({ measuredOn }) =>
    countDaysBetween(orderedResults[0].measuredOn, measuredOn);
  const getX = createScale([0, getDayIndex(orderedResults.at(-1))], [inset, width - inset]);

  const values = [...results.map(({ valueCanonical }) => valueCanonical), ...listBounds(ranges)];
  const [min, max] = [Math.min(...values), Math.max(...values)];
  const padding = DOMAIN_PADDING * (max - min);
  const getY = createScale([min - padding, max + padding], [height, 0]);

  const points = orderedResults.map((result) => ({
    result,
    x: getX(getDayIndex(result)),
    y: getY(result.valueCanonical),
  }));
  return {
    points,
    linePoints: points.map(({ x, y }) => `${x},${y}`).join(' '),
    getY,
    /** An open bound extends to the edge of the plot. */
    getBand({ low, high }) {
      const y = high === null ? 0 : getY(high);
      return { y, height: (low === null ? height : getY(low)) - y };
    },
  };
}

/** Keeps each of `items`, in priority order, whose position is `minGap` from those already kept. */
export function selectSpacedItems(items, getPosition, minGap) {
  const selectedItems = [];
  for (const item of items) {
    const isClear = (other) => Math.abs(getPosition(other) - getPosition(item)) >= minGap;
    if (selectedItems.every(isClear)) selectedItems.push(item);
  }
  return selectedItems;
}
