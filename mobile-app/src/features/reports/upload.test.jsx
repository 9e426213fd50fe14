import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createPickedFile, renderScreen } from '../../../testing';
import { fillField, pressButton } from '../../../testing/interactions';
import { reportsScreens } from '.';

const POLL_TIMEOUT = { timeout: 15_000 };

const listReports = async (client) => (await client.get('/reports')).body.reports;

async function fillUploadForm(collectedOn = '2027-01-05') {
  const view = await renderScreen(reportsScreens.UploadReport);
  await pressButton('Choose a file');
  await fillField('Collection date', collectedOn);
  await fillField('Lab name (optional)', 'Example Lab');
  return view;
}

test('shows reading and then ready, and opens Confirm Results', async () => {
  const { server, client, navigatedRoutes } = await fillUploadForm();
  await pressButton('Read my report');
  await screen.findByText('Reading your report');
  await act(server.runJobs);
  await screen.findByText('We found 2 results', {}, POLL_TIMEOUT);
  await pressButton('Check my results');
  const [report] = await listReports(client);
  expect(report).toMatchObject({ collectedOn: '2027-01-05', labName: 'Example Lab' });
  expect(navigatedRoutes).toMatchObject([
    { name: 'ConfirmResults', params: { reportId: report.id } },
  ]);
});

test('asks for a file and a past date before sending anything', async () => {
  const { server } = await fillUploadForm('2027-02-01');
  await pressButton('Read my report');
  await screen.findByText("The collection date can't be in the future.");
  await pressButton('Remove report.pdf');
  await pressButton('Read my report');
  await screen.findByText('Add a file or a photo of your report.');
  expect(server.requests.filter(({ method }) => method === 'POST')).toEqual([]);
});

test('refuses a choice over a limit and keeps the pages already added', async () => {
  const { filePicker } = (await renderScreen(reportsScreens.UploadReport)).services;
  await pressButton('Take a photo');
  for (const [files, message] of [
    [[createPickedFile({ size: 20 * 2 ** 20 })], /larger than 20 MB/],
    [Array.from({ length: 10 }, () => createPickedFile()), /at most 10 pages/],
    [[createPickedFile({ size: 0 })], /file is empty/],
  ]) {
    filePicker.pickPhotos.mockResolvedValue({ status: 'picked', files });
    await pressButton('Photo library');
    await screen.findByText(message);
  }
  expect(filePicker.pickPhotos).toHaveBeenCalledWith({ selectionLimit: 9 });
  expect(screen.getAllByRole('button', { name: /^Remove/ })).toHaveLength(1);
});

test('falls back to the file picker, with a settings hint, when the camera is denied', async () => {
  const { services } = await renderScreen(reportsScreens.UploadReport);
  services.filePicker.takePhoto.mockResolvedValue({ status: 'denied', files: [] });
  await pressButton('Take a photo');
  await screen.findByText('report.pdf');
  await pressButton('Open settings');
  expect(services.openSettings).toHaveBeenCalled();
});

test('keeps the form when the response is lost, and stores the repeated upload once', async () => {
  const { server, client } = await fillUploadForm();
  server.switches.dropsResponses = true;
  await pressButton('Read my report');
  await screen.findByText(/^You're offline/);
  expect(screen.getByLabelText('Lab name (optional)')).toHaveDisplayValue('Example Lab');

  server.switches.dropsResponses = false;
  await pressButton('Read my report');
  await screen.findByText('Reading your report');
  expect(await listReports(client)).toHaveLength(1);
});

test('returns to the typed details when an unreadable file is replaced', async () => {
  const { server, client } = await fillUploadForm();
  server.setExtraction(new Error('This PDF is locked.'));
  await pressButton('Read my report');
  await act(server.runJobs);
  await screen.findByText('This PDF is locked.', {}, POLL_TIMEOUT);
  await pressButton('Replace the file');
  expect(await screen.findByLabelText('Lab name (optional)')).toHaveDisplayValue('Example Lab');
  expect(screen.queryByText('report.pdf')).toBeNull();
  expect(await listReports(client)).toEqual([]);
});

test('shows the progress of an upload, which can be cancelled', async () => {
  const { server } = await fillUploadForm();
  server.switches.latencyMs = 60_000;
  // The press handler settles only with the upload, so the test does not wait for it.
  await act(async () => void fireEvent.press(screen.getByText('Read my report')));
  await screen.findByText('100%');
  await pressButton('Cancel upload');
  await screen.findByText('report.pdf');
  await waitFor(() => expect(screen.getByRole('button', { name: 'Read my report' })).toBeEnabled());
});
