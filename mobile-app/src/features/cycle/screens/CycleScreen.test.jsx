import { screen, waitFor } from '@testing-library/react-native';
import { logPeriods } from '../../../../../backend/testing/cycles';
import { linkPartners } from '../../../../../backend/testing/partners';
import { createFakeServer, renderScreen } from '../../../../testing';
import { fillField, pressButton } from '../../../../testing/interactions';
import { CycleScreen } from './CycleScreen';

// The fake server's today is 15 January 2027.
const REGULAR_STARTS = ['2026-10-07', '2026-11-06', '2026-12-07', '2027-01-05'];

async function renderCycle(periodStarts, { healthProfile, ...options } = {}) {
  const server = createFakeServer();
  const client = await server.createMember({ typicalCycleLength: 28 });
  await logPeriods(client, periodStarts);
  if (healthProfile) await client.put('/me/health-profile', healthProfile);
  return renderScreen(CycleScreen, { server, client, ...options });
}

const expectServerCycle = (client, expected) =>
  waitFor(async () => expect((await client.get('/cycle')).body).toMatchObject(expected));

it('shows the status, the estimates and a calendar whose states are spoken', async () => {
  await renderCycle(REGULAR_STARTS);
  await screen.findByText('Fertile window starts tomorrow');
  expect(screen.getByLabelText('Cycle day 11')).toBeOnTheScreen();
  expect(screen.getByText('Likely to start 2 Feb – 6 Feb')).toBeOnTheScreen();
  expect(screen.getByText(/average 30 days.*not contraception/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/ 5 January 2027, Period$/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/21 January 2027, Likely ovulation$/)).toBeOnTheScreen();
  expect(screen.getByText('Likely ovulation')).toBeOnTheScreen();
  await pressButton('Next month');
  expect(screen.queryByText('Likely ovulation')).toBeNull();
  expect(screen.getByLabelText(/ 4 February 2027, Expected period$/)).toBeOnTheScreen();
});

it('says how late a period is and suggests a test', async () => {
  await renderCycle(['2026-12-15']);
  await screen.findByText('3 days late');
  expect(screen.getByText('You could take a pregnancy test')).toBeOnTheScreen();
});

it('explains an estimate made from outliers only', async () => {
  await renderCycle(['2026-08-08', '2026-09-27', '2026-11-18', '2027-01-05']);
  expect(await screen.findByText(/uses your typical length of 28 days.*doctor/)).toBeOnTheScreen();
});

it('stops predicting and prompting in pregnancy', async () => {
  await renderCycle(['2026-12-15'], { healthProfile: { conceptionStage: 'pregnant' } });
  await screen.findByText('Predictions are paused');
  expect(screen.queryByText(/\blate\b|pregnan|Fertile window/)).toBeNull();
});

it('hides figures and marks in privacy mode, from screen readers too', async () => {
  await renderCycle(['2026-12-15'], { preferences: { isPrivacyModeEnabled: true } });
  await screen.findByLabelText('Cycle day hidden');
  expect(screen.queryByText(/days|pregnan|Dec|\d Jan/)).toBeNull();
  expect(screen.queryByLabelText(/Expected period|Dec 2026/)).toBeNull();
});

it('logs from quick add, keeping the dates when one is refused', async () => {
  const { client } = await renderCycle([], { params: { openLog: true } });
  await fillField('First day', '2027-01-10');
  await fillField('Last day', '2027-01-09');
  await pressButton('Save');
  await screen.findByText("A period can't end before it starts.");

  await fillField('Last day', '2027-01-14');
  await pressButton('Save');
  await screen.findByText('5-day period');
  await expectServerCycle(client, {
    entries: [{ periodStart: '2027-01-10', periodEnd: '2027-01-14' }],
  });
});

it('applies every kind of write offline, keeps them over a restart and then syncs', async () => {
  const { client, setOffline, restart } = await renderCycle(['2026-12-07']);
  await screen.findByText('11 days late');
  await setOffline(true);

  for (const labels of [
    [/ 3 January/, 'A new period started'],
    [/ 7 January/, 'My period ended on this day'],
    [/ 2 January/, "Move my period's start to this day"],
    [/13 January/, 'Positive ovulation test'],
    [/14 January/, 'Positive ovulation test'],
    [/14 January/, 'Remove the ovulation test', 'Remove'],
    [/Edit period: 7 Dec/, 'Delete this period', 'Delete'],
  ]) {
    for (const label of labels) await pressButton(label);
  }
  await screen.findByText('6-day period');
  await restart();
  expect(await screen.findByLabelText(/28 January 2027, Expected period/)).toBeOnTheScreen();

  await setOffline(false);
  await expectServerCycle(client, {
    entries: [{ periodStart: '2027-01-02', periodEnd: '2027-01-07' }],
    ovulationTests: [{ testedOn: '2027-01-13' }],
    prediction: { nextPeriodStart: '2027-01-28' },
  });
});

it('ends a recent period and logs a test from the status card', async () => {
  const { client } = await renderCycle(['2027-01-11']);
  await pressButton('Log the end of your period');
  await pressButton('Save');
  await screen.findByText('5-day period');
  await pressButton('Log a positive ovulation test');
  await pressButton('Save');
  await screen.findByText(/Based on this cycle's positive ovulation test/);
  await expectServerCycle(client, {
    entries: [{ periodEnd: '2027-01-15' }],
    ovulationTests: [{ testedOn: '2027-01-15' }],
  });
});

it('offers no logging on a future day', async () => {
  await renderCycle(REGULAR_STARTS);
  await pressButton(/16 January/);
  await screen.findByText('You can log this day once it arrives.');
  expect(screen.queryByLabelText('A new period started')).toBeNull();
});

it("shows a man his partner's cycle read-only, without lateness, and never stores it", async () => {
  const server = createFakeServer();
  const woman = await server.createMember({ displayName: 'Ada', lastPeriodStart: '2026-12-15' });
  const client = await server.createMember({ sexAtBirth: 'male' });
  await linkPartners(woman, client, { inviterSettings: { shareCycle: true } });
  const { setOffline, restart } = await renderScreen(CycleScreen, { server, client });

  await screen.findByText("Ada's cycle");
  expect(screen.getByLabelText(/12 January 2027, Expected period/)).toHaveProp('role', 'img');
  expect(screen.queryByText(/late|pregnan|Cycle day|Log a/)).toBeNull();

  await setOffline(true);
  await restart();
  await screen.findByLabelText('Try again');
  expect(screen.queryByText(/Ada/)).toBeNull();
});
