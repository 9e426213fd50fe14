import { fireEventAsync, screen, waitFor, within } from '@testing-library/react-native';
import { uploadAndExtract } from '../../../../backend/testing/reportUploads';
import { createExtractedRow, createFakeServer, renderScreen } from '../../../testing';
import { fillField, pressButton, pressControl } from '../../../testing/interactions';
import { PendingReportsCard, reportsScreens } from '.';

const FERRITIN = {
  markerCode: 'FERRITIN',
  value: 30,
  unit: 'ng/mL',
  labRefLow: 15,
  labRefHigh: 150,
};
const VITAMIN_D = { markerCode: 'VITAMIN_D', value: 18, unit: 'xyz', confidence: 0.5 };
const OTHER = { markerCode: null, printedName: 'Thyrotropine', value: 1.8, unit: 'mIU/L' };

async function renderReport(
  rows,
  { Screen = reportsScreens.ConfirmResults, uploadCount = 1, ...options } = {},
) {
  const server = createFakeServer();
  const client = await server.createMember();
  server.setExtraction({
    collectedOn: '2026-11-02',
    rows: rows.map((row) => ({ ...createExtractedRow(row), crop: Buffer.from('jpeg') })),
  });
  let report;
  for (let count = 0; count < uploadCount; count += 1)
    report = await uploadAndExtract(server, client);
  const params = { reportId: report.id };
  return { params, ...(await renderScreen(Screen, { server, client, params, ...options })) };
}

async function saveResults({ client, navigatedRoutes }) {
  await pressButton('Save results');
  await waitFor(() => expect(navigatedRoutes).toMatchObject([{ params: { screen: 'Markers' } }]));
  return (await client.get('/results')).body.results.reverse();
}

const countCropRequests = ({ server }) =>
  server.requests.filter(({ url }) => url.endsWith('/crop')).length;

test('explains a flagged row, and clears the flag once its unit is edited', async () => {
  const view = await renderReport([FERRITIN, VITAMIN_D]);
  const card = within(await screen.findByLabelText('Vitamin D'));
  expect(card.getByText('50% confidence')).toBeVisible();
  expect(card.getByText(/don't recognise this unit/)).toBeVisible();
  await card.findByRole('button', { name: 'From the report: Vitamin D' });
  expect(screen.getByText("Lab's range: 15–150 ng/mL")).toBeVisible();

  await pressButton('Edit Vitamin D');
  await fillField('Value', '12,8');
  await pressControl('radio', 'ng/mL');
  await pressButton('Done');
  await screen.findByText('Edited by you');
  expect(screen.queryByText(/don't recognise this unit/)).toBeNull();
  expect(await saveResults(view)).toMatchObject([
    { value: 30, isMemberEdited: false },
    { value: 12.8, unit: 'ng/mL', status: 'attention', isMemberEdited: true },
  ]);
});

test('makes the member pick one of two duplicates', async () => {
  const view = await renderReport([FERRITIN, OTHER, { ...FERRITIN, value: 80 }]);
  await pressButton('Save results');
  await screen.findByText('Ferritin appears more than once. Please keep one.');
  await fireEventAsync.press(screen.getAllByText('Keep this one')[1]);
  expect(screen.queryByText(/appears more than once/)).toBeNull();
  expect(await saveResults(view)).toMatchObject([{ status: null }, { value: 80 }]);
});

test('removes, restores and reassigns rows, and takes the printed date', async () => {
  const view = await renderReport([FERRITIN, VITAMIN_D, OTHER], { uploadCount: 2 });
  await screen.findByText("You've uploaded this file before");
  await pressButton('Use that date');
  await pressButton('Remove Vitamin D');
  await pressButton('Remove Ferritin');
  await pressButton('Undo removing Ferritin');
  await pressButton('Edit Thyrotropine');
  await pressButton(/Choose a marker/);
  await pressButton('TSH');
  await pressButton('Done');
  expect(await saveResults(view)).toMatchObject([
    { markerCode: 'FERRITIN', measuredOn: '2026-11-02' },
    { markerCode: 'TSH', printedName: 'Thyrotropine', status: 'optimal' },
  ]);
});

test('lists each printed range, and loads no crop of an unflagged "other" row', async () => {
  const printedRanges = [
    { low: 3.5, high: 12.5, sex: 'female', ageMin: 18, ageMax: 45 },
    { low: 26, cyclePhase: 'postmenopausal' },
  ];
  const view = await renderReport([
    { markerCode: 'FSH', value: 7, unit: 'IU/L', printedRanges },
    ...Array(100).fill(OTHER),
  ]);
  await screen.findByText(/3.5–12.5 IU\/L · Female · Ages 18–45\s.*26 IU\/L.* · After menopause/);
  await screen.findByRole('button', { name: 'From the report: FSH' });
  expect(countCropRequests(view)).toBe(1);
  expect(await saveResults(view)).toHaveLength(101);
});

test('hides values and crops in privacy mode until asked', async () => {
  const view = await renderReport([FERRITIN], { preferences: { isPrivacyModeEnabled: true } });
  await screen.findByLabelText('Ferritin');
  expect(screen.queryByText('30 ng/mL')).toBeNull();
  expect(countCropRequests(view)).toBe(0);
  await pressButton('Turn off privacy mode');
  await screen.findByRole('button', { name: 'From the report: Ferritin' });
  expect(screen.getByText('30 ng/mL')).toBeVisible();
});

test('says why a report failed and reads it again', async () => {
  await renderReport([]);
  await screen.findByText(/couldn't find any results/);
  await pressButton('Try reading it again');
  expect(await screen.findByText('Reading your report')).toBeVisible();
});

test('resumes an unconfirmed report from its card', async () => {
  const { params, navigatedRoutes } = await renderReport([FERRITIN], {
    Screen: PendingReportsCard,
  });
  await pressButton(/Ready to confirm/);
  expect(navigatedRoutes).toEqual([{ name: 'ConfirmResults', params }]);
});

test('saves typed results, refusing an ambiguous number and keeping them while offline', async () => {
  const view = await renderScreen(reportsScreens.ManualEntry);
  await fillField('Collection date', '2027-01-05');
  await pressButton('Add a result');
  await pressButton('HbA1c');
  await fillField('Value', '5,200');
  await pressButton('Done');
  expect(screen.getByLabelText('Value')).toHaveProp('aria-invalid', true);
  await fillField('Value', '<5,2');
  await pressControl('radio', '%');
  await pressButton('Done');

  await view.setOffline(true);
  await pressButton('Save results');
  await screen.findByText(/^You're offline/);
  await view.setOffline(false);
  expect(await saveResults(view)).toMatchObject([
    { markerCode: 'HBA1C', value: 5.2, comparator: '<', unit: '%', measuredOn: '2027-01-05' },
  ]);
});
