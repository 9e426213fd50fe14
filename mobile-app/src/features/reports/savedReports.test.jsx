import { screen, waitFor } from '@testing-library/react-native';
import { uploadAndExtract } from '../../../../backend/testing/reportUploads';
import { createFakeServer, renderScreen } from '../../../testing';
import { fillField, pressButton } from '../../../testing/interactions';
import { reportsScreens } from '.';

test('opens a saved report, shares its file, corrects it and deletes it', async () => {
  const server = createFakeServer();
  const client = await server.createMember();
  const { id, rows } = await uploadAndExtract(server, client, { labName: 'Example Lab' });
  await client.post(`/reports/${id}/confirm`, { rows });
  const listResults = async () => (await client.get('/results')).body.results;
  const screens = { ReportDetail: reportsScreens.ReportDetail };
  const { services } = await renderScreen(reportsScreens.Reports, { server, client, screens });

  await pressButton('14 December 2025, 2 results · Example Lab');
  await pressButton(/^Open or share the file/);
  await waitFor(() =>
    expect(services.fileSharing.shareFile).toHaveBeenCalledWith(
      expect.objectContaining({ fileName: 'lab-report-2025-12-14-1.pdf' }),
    ),
  );

  await pressButton(/Change date or lab/);
  await fillField('Collection date', '2026-12-14');
  await pressButton('Save');
  await screen.findByText('Report updated');
  await pressButton(/^TSH/);
  await fillField('Value', '2.1');
  await pressButton('Save');
  await screen.findByRole('button', { name: /^TSH, 2.1/ });
  expect((await listResults())[0]).toMatchObject({ value: 2.1, measuredOn: '2026-12-14' });

  await pressButton('Delete report');
  await pressButton('Delete');
  await screen.findByText('No reports yet');
  expect(await listResults()).toEqual([]);
});
