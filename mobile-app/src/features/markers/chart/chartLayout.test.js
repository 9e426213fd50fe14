import { computeChartLayout, selectSpacedItems } from './chartLayout';

const SIZE = { width: 120, height: 100, inset: 10 };
const createResult = (measuredOn, valueCanonical) => ({ measuredOn, valueCanonical });

describe('computeChartLayout', () => {
  it('spaces points by elapsed time, oldest first', () => {
    const results = [
      createResult('2026-04-11', 3),
      createResult('2026-01-11', 2),
      createResult('2026-01-01', 1),
    ];
    const { points } = computeChartLayout({ ...SIZE, results });
    expect(points.map(({ x }) => x)).toEqual([10, 20, 110]);
    expect(points[0].y).toBeGreaterThan(points[2].y);
  });

  it('centres a single point', () => {
    const { points } = computeChartLayout({ ...SIZE, results: [createResult('2026-01-01', 0)] });
    expect(points).toMatchObject([{ x: 60, y: 50 }]);
  });

  it('extends an open band to the edge of the plot', () => {
    const range = { low: 16, high: null };
    const layout = computeChartLayout({
      ...SIZE,
      results: [createResult('2026-01-01', 4)],
      ranges: [range],
    });
    expect(layout.getBand(range)).toEqual({ y: 0, height: layout.getY(16) });
    expect(layout.getY(16)).toBeGreaterThan(0);
  });
});

describe('selectSpacedItems', () => {
  it('drops an item that would overlap one of higher priority', () => {
    expect(selectSpacedItems([100, 0, 10, 50, 90], (position) => position, 40)).toEqual([
      100, 0, 50,
    ]);
  });
});
