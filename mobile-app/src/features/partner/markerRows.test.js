import { buildMarkerRows } from './markerRows';

const createMarkers = (...codes) => codes.map((markerCode) => ({ markerCode }));

it('puts a marker that both members tested in one row', () => {
  const groups = buildMarkerRows(createMarkers('FSH', 'LH', 'AMH'), createMarkers('LH'));
  expect(groups.map(({ category }) => category)).toEqual(['reproductive']);
  expect(groups[0].rows.map(({ self, partner }) => [self.markerCode, partner?.markerCode])).toEqual(
    [
      ['LH', 'LH'],
      ['FSH', undefined],
      ['AMH', undefined],
    ],
  );
});
