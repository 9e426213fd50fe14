import { screen, waitFor } from '@testing-library/react-native';
import { runExport } from '../../../../backend/testing/exports';
import { createFakeServer, pressButton, renderScreen, setAppState } from '../../../testing';
import { ExportDataScreen } from './screens/ExportDataScreen';

const HOUR_MS = 3_600_000;

it('opens the share sheet once the export is ready', async () => {
  const { server, services } = await renderScreen(ExportDataScreen);
  await pressButton('Export');
  await screen.findByText(/^We're preparing your export/);
  await server.runJobs();
  await waitFor(() => expect(services.fileSharing.shareFile).toHaveBeenCalledTimes(1));
  expect(services.fileSharing.shareFile).toHaveBeenCalledWith(
    expect.objectContaining({
      fileName: 'seedleaf-export-2027-01-15.zip',
      mimeType: 'application/zip',
    }),
  );
  await screen.findByRole('button', { name: 'Share export', busy: false });
});

it('waits for a tap when the app was in the background meanwhile', async () => {
  const { server, services } = await renderScreen(ExportDataScreen);
  await pressButton('Export');
  await screen.findByText(/^We're preparing your export/);
  await setAppState('background');
  await server.runJobs();
  await setAppState('active');
  await screen.findByText(/^Your export is ready/);
  expect(services.fileSharing.downloadFile).not.toHaveBeenCalled();
});

it('offers an earlier export without sharing it, until it expires', async () => {
  const server = createFakeServer();
  const client = await server.createMember();
  await runExport(server, client);
  const { services } = await renderScreen(ExportDataScreen, { server, client });
  await screen.findByText(/^Your export is ready/);

  server.clock.advance(24 * HOUR_MS);
  await pressButton('Share export');
  await screen.findByText(/It may have expired/);
  await screen.findByRole('button', { name: 'Export' });
  expect(services.fileSharing.shareFile).not.toHaveBeenCalled();
});

it('reports a failed export and lets the member try again', async () => {
  const { server } = await renderScreen(ExportDataScreen);
  await pressButton('Export');
  await screen.findByText(/^We're preparing your export/);
  server.clock.advance(HOUR_MS);
  await screen.findByText(/^We couldn't prepare your export/);
  await pressButton('Export');
  await screen.findByText(/^We're preparing your export/);
});

it('needs a connection', async () => {
  const { setOffline } = await renderScreen(ExportDataScreen);
  await setOffline(true);
  await pressButton('Export');
  expect(await screen.findByText(/^You're offline/)).toBeOnTheScreen();
});
