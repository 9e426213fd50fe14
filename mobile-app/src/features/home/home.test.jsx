import { screen } from '@testing-library/react-native';
import { approvePlan } from '../../../../backend/testing/protocols';
import { saveResults } from '../../../../backend/testing/results';
import { createFakeServer, pressButton, renderScreen } from '../../../testing';
import { getDayPeriod } from './getDayPeriod';
import { HomeScreen } from './screens/HomeScreen';

async function renderHomeWithPlan() {
  const server = createFakeServer();
  const member = await server.createMember({ sexAtBirth: 'female' });
  await member.put('/me', { lastPeriodStart: '2027-01-04', typicalCycleLength: 28 });
  const reviewer = await server.createStaff('reviewer');
  const { tasks } = await approvePlan({ member, reviewer }, { VITAMIN_D: 18, TSH: 2 });
  return { tasks, ...(await renderScreen(HomeScreen, { server, client: member })) };
}

it('selects the greeting by hour', () => {
  expect([4, 5, 11, 12, 17, 18].map(getDayPeriod)).toEqual([
    'evening',
    'morning',
    'morning',
    'afternoon',
    'afternoon',
    'evening',
  ]);
});

it('offers the first upload and the shortcuts to a new member', async () => {
  const { navigatedRoutes } = await renderScreen(HomeScreen);
  for (const name of [
    'Upload your first lab report',
    'No file? Type the results in',
    'Partner',
    'Enter code',
  ]) {
    await pressButton(name);
  }
  expect(navigatedRoutes.map(({ name }) => name)).toEqual([
    'UploadReport',
    'ManualEntry',
    'Partner',
    'VerifyEmail',
  ]);

  await pressButton('Dismiss');
  expect(screen.queryByText('Verify your email')).toBeNull();
});

it('shows an error rather than the empty state when results fail to load', async () => {
  const server = createFakeServer();
  const member = await server.createMember();
  await saveResults(member, '2025-12-14', { TSH: 2 });
  server.switches.errorStatus = 500;
  await renderScreen(HomeScreen, { server, client: member });
  await screen.findByText("We couldn't load this");
  expect(screen.queryByText('Upload your first lab report')).toBeNull();

  server.switches.errorStatus = null;
  await pressButton('Try again');
  expect(await screen.findByText('My Health')).toBeOnTheScreen();
  expect(await screen.findByLabelText('Your daily plan: In review')).toBeOnTheScreen();
});

it('summarises tasks, markers and the cycle', async () => {
  const { tasks, navigatedRoutes } = await renderHomeWithPlan();
  await pressButton(`Tasks today: 0 of ${tasks.length}`);
  await pressButton('Markers in range: 1 of 2');
  await pressButton(/fertile window: Day 12$/);
  expect(navigatedRoutes.map(({ params }) => params.screen)).toEqual([
    'Protocol',
    'Markers',
    'Cycle',
  ]);
});

it('masks figures in text and accessibility labels in privacy mode', async () => {
  await renderHomeWithPlan();
  await screen.findByText('Day 12');
  await screen.findByText('1 of 2');
  await pressButton('Hide my figures');
  const privateContent = /Day 12|fertile|1 of 2$|\d+ ?(%|percent)/;
  expect(screen.queryAllByText(privateContent).length).toBe(0);
  expect(screen.queryAllByLabelText(privateContent).length).toBe(0);
  expect(screen.getByLabelText('Markers in range: hidden')).toBeOnTheScreen();

  await pressButton('Show my figures');
  expect(screen.getByText('Day 12')).toBeOnTheScreen();
});
