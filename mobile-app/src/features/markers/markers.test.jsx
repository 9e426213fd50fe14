import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { uploadAndExtract } from '../../../../backend/testing/reportUploads';
import { saveResults } from '../../../../backend/testing/results';
import { createExtractedRow } from '../../../../dev/fake-server/extractor';
import { reviewResult } from '../../../../dev/fake-server/resultStore';
import {
  createFakeServer,
  createTestServices,
  fillField,
  pressButton,
  renderScreen,
} from '../../../testing';
import { HealthRingsCard, MarkerPickerSheet, markersScreens, ReferralNotices } from '.';

const { Markers, MarkerDetail } = markersScreens;
const PRIVACY_MODE = { isPrivacyModeEnabled: true };

const findButton = (name) => screen.findByRole('button', { name });

async function createRetestedMember(profile) {
  const server = createFakeServer();
  const client = await server.createMember({ unitSystem: 'conventional', ...profile });
  await saveResults(client, '2026-06-01', { VITAMIN_D: 18 });
  const { TSH } = await saveResults(client, '2026-12-14', {
    TSH: 45,
    VITAMIN_D: { value: 90, unit: 'nmol/L' },
    FERRITIN: { value: 60, unit: 'xyz' },
    other: { markerCode: null, printedName: 'Haemoglobin', value: 13.1, unit: 'g/dL' },
  });
  return { server, client, params: { confirmedReportId: TSH.reportId, markerCode: 'VITAMIN_D' } };
}

describe('Markers', () => {
  it('offers an upload when there are no results', async () => {
    const { navigatedRoutes } = await renderScreen(Markers);
    await pressButton('Upload a lab report');
    expect(navigatedRoutes).toMatchObject([{ name: 'UploadReport' }]);
  });

  it('shows statuses, a referral, what moved and the other rows', async () => {
    const { navigatedRoutes } = await renderScreen(Markers, await createRetestedMember());
    expect(await screen.findByText('See a doctor within a week')).toBeOnTheScreen();
    expect(screen.getByText('18 → 36.1 ng/mL')).toBeOnTheScreen();
    expect(await findButton(/^Ferritin, 60 xyz, Not scored/)).toBeOnTheScreen();
    await pressButton('Other results (1)');
    expect(screen.getByText('13.1 g/dL')).toBeOnTheScreen();

    fireEvent.press(screen.getByRole('checkbox', { name: /Needs attention, 1 marker/ }));
    expect(screen.queryByText('Vitamins')).toBeNull();
    await pressButton(/^TSH, 45 mIU\/L, Needs attention/);
    expect(navigatedRoutes).toEqual([{ name: 'MarkerDetail', params: { markerCode: 'TSH' } }]);
  });

  it('lists and counts the result that the rings use while a newer one is unscored', async () => {
    const options = await createRetestedMember();
    await saveResults(options.client, '2026-09-01', { FERRITIN: 10 });
    await renderScreen(Markers, { ...options, params: {} });
    expect(await findButton(/^Ferritin, 60 xyz, Not scored/)).toBeOnTheScreen();
    expect(await findButton(/^Ferritin, 10 ng\/mL, Needs attention/)).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: /Needs attention, 2 markers/ })).toBeOnTheScreen();
  });

  it('says when the usual ranges may not apply', async () => {
    const options = await createRetestedMember();
    options.client.user = (
      await options.client.put('/me/health-profile', { isBreastfeeding: true })
    ).body;
    await renderScreen(Markers, options);
    expect(await screen.findByText(/while you are breastfeeding/)).toBeOnTheScreen();
  });
});

describe('MarkerDetail', () => {
  it('shows the change, the printed value and a spoken chart summary', async () => {
    await renderScreen(MarkerDetail, await createRetestedMember({ unitSystem: 'si' }));
    expect(await screen.findByText('Up 45 nmol/L since 1 Jun 2026')).toBeOnTheScreen();
    expect(screen.getByText('Printed as 18 ng/mL')).toBeOnTheScreen();
    expect(screen.getByText('75–125 nmol/L')).toBeOnTheScreen();
    expect(
      screen.getByLabelText(/2 results\. 45 nmol\/L on 1 June 2026: Needs attention\. 90/),
    ).toBeOnTheScreen();
  });

  it('keeps an invalid or unsent edit in the form, then saves it', async () => {
    const { setOffline } = await renderScreen(MarkerDetail, await createRetestedMember());
    await pressButton(/^Edit the result of 1 June 2026/);
    fireEvent.changeText(screen.getByLabelText('Value'), '1,250');
    await pressButton('Save');
    expect(await screen.findByText(/can be read in two ways/)).toBeOnTheScreen();

    await setOffline(true);
    fireEvent.changeText(screen.getByLabelText('Value'), '40,1');
    await pressButton('Save');
    expect(await screen.findByText(/You're offline/)).toBeOnTheScreen();
    await setOffline(false);
    await pressButton('Save');
    expect(await screen.findByText('Down 4 ng/mL since 1 Jun 2026')).toBeOnTheScreen();
  });

  it("corrects a misread unit for the value and the lab's range alike", async () => {
    const options = await createRetestedMember();
    await saveResults(options.client, '2026-12-20', {
      FREE_T4: { value: 18, unit: 'pmol/', labRefLow: 7.9, labRefHigh: 14.4 },
    });
    await renderScreen(MarkerDetail, { ...options, params: { markerCode: 'FREE_T4' } });
    await pressButton(/^Edit the result of/);
    fireEvent.changeText(screen.getByLabelText('Unit'), 'pmol/L');
    await pressButton('Save');
    expect(await screen.findByText(/This is above the reference range/)).toBeOnTheScreen();
  });

  it.each([
    ['de-DE', 12.8, '12,8'],
    ['de-DE', 1.125, '1,1250'],
    ['en-US', 1.125, '1.1250'],
  ])('in %s, edits %d as "%s" and saves it unchanged', async (locale, value, expectedText) => {
    const options = await createRetestedMember();
    const services = createTestServices(options.server);
    services.localization.getLocale.mockReturnValue(locale);
    await saveResults(options.client, '2026-12-20', { FERRITIN: value });
    await renderScreen(MarkerDetail, { ...options, services, params: { markerCode: 'FERRITIN' } });
    await pressButton(/^Edit the result.*ng\/mL/);
    expect(screen.getByLabelText('Value')).toHaveDisplayValue(expectedText);
    await pressButton('Save');
    await waitFor(() => expect(screen.queryByLabelText('Value')).toBeNull());
    expect((await options.client.get('/results')).body.results[0].value).toBe(value);
  });

  it('does not call an upper limit high', async () => {
    const options = await createRetestedMember();
    await saveResults(options.client, '2026-12-20', { HS_CRP: '<5' });
    await renderScreen(MarkerDetail, { ...options, params: { markerCode: 'HS_CRP' } });
    expect(await screen.findByText(/This limit is not exact enough/)).toBeOnTheScreen();
    expect(screen.queryByText('What a high result can mean')).toBeNull();
  });

  it('shows what a reviewer corrected', async () => {
    const server = createFakeServer();
    const client = await server.createMember();
    const row = { markerCode: 'FERRITIN', value: 18, unit: 'ng/mL', confidence: 0.5 };
    server.setExtraction({ collectedOn: null, rows: [createExtractedRow(row)] });
    const { id, rows } = await uploadAndExtract(server, client);
    await client.post(`/reports/${id}/confirm`, { rows });
    const [result] = (await client.get('/results')).body.results;
    await reviewResult(server.context, client.user.id, result.id, { value: 78 });
    await renderScreen(MarkerDetail, { server, client, params: { markerCode: 'FERRITIN' } });
    expect(await screen.findByText(/corrected this result from 18 ng\/mL to 78/)).toBeOnTheScreen();
  });

  it('deletes a result after confirmation and still explains the marker', async () => {
    await renderScreen(MarkerDetail, {
      ...(await createRetestedMember()),
      params: { markerCode: 'TSH' },
    });
    await pressButton(/^Edit the result/);
    await pressButton('Delete this result');
    await pressButton('Delete result');
    expect(await screen.findByText('Not tested yet')).toBeOnTheScreen();
    expect(screen.getByText(/tells your thyroid to work/)).toBeOnTheScreen();
  });
});

it('lists a changed result that needs attention before one that stayed optimal', async () => {
  const server = createFakeServer();
  const client = await server.createMember();
  await saveResults(client, '2026-06-01', { TSH: 2.2, FERRITIN: 60, AMH: 2 });
  const { TSH } = await saveResults(client, '2026-12-14', { TSH: 1.8, FERRITIN: 14, AMH: 2.6 });
  await renderScreen(Markers, { server, client, params: { confirmedReportId: TSH.reportId } });
  const rows = await screen.findAllByRole('button', { name: /, from .* to / });
  expect(rows).toHaveLength(3);
  expect(rows[0]).toHaveAccessibleName(/^Ferritin/);
});

describe('MarkerPickerSheet', () => {
  it.each([
    ['vit b-12', 'Vitamin B12'],
    ['anti mullerian', 'AMH'],
    ['hsCRP', 'hs-CRP'],
  ])('finds "%s" as %s', async (searchText, name) => {
    await renderScreen(() => <MarkerPickerSheet isVisible selectedCodes={[]} />);
    await fillField('Search markers', searchText);
    expect(await findButton(name)).toBeOnTheScreen();
    expect(screen.queryByText('Ferritin')).toBeNull();
  });
});

describe('HealthRingsCard', () => {
  it('distinguishes an empty ring from one with no data', async () => {
    await renderScreen(HealthRingsCard, await createRetestedMember());
    expect(
      await screen.findByLabelText('Hormones, 0% optimal or in range, 1 of 6 tested'),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Metabolic, No data, 0 of 5 tested')).toBeOnTheScreen();
  });
});

describe('ReferralNotices', () => {
  it('hides a dismissed notice except where it is persistent', async () => {
    const Notices = () => (
      <>
        <ReferralNotices />
        <ReferralNotices isPersistent />
      </>
    );
    await renderScreen(Notices, await createRetestedMember());
    expect(await screen.findAllByText('TSH was high: 45 mIU/L')).toHaveLength(2);
    await pressButton('Dismiss');
    expect(screen.getAllByText('TSH was high: 45 mIU/L')).toHaveLength(1);
  });
});

describe('privacy mode', () => {
  it.each([
    ['Markers', Markers, 'Vitamins'],
    ['MarkerDetail', MarkerDetail, 'History'],
    ['HealthRingsCard', HealthRingsCard, 'My Health'],
  ])('masks the text and labels of %s', async (_name, Component, loadedText) => {
    await renderScreen(Component, { ...(await createRetestedMember()), preferences: PRIVACY_MODE });
    await screen.findByText(loadedText);
    const privatePattern = /36\.1|\b(18|45|90)\b|100%|Needs attention/;
    expect(screen.queryAllByText(privatePattern)).toHaveLength(0);
    expect(screen.queryAllByLabelText(privatePattern)).toHaveLength(0);
  });

  it("hides a saved result's editor until privacy mode is turned off", async () => {
    await renderScreen(MarkerDetail, {
      ...(await createRetestedMember()),
      preferences: PRIVACY_MODE,
    });
    await pressButton(/^Edit the result of 14 December/);
    await screen.findByText('Edit Vitamin D');
    expect(screen.queryByLabelText('Value')).toBeNull();
    fireEvent.press(screen.getAllByRole('button', { name: 'Turn off privacy mode' }).at(-1));
    expect(await screen.findByLabelText('Value')).toHaveDisplayValue('90');
  });
});
