import { screen, waitFor } from '@testing-library/react-native';
import { approvePlan, findTask, getTodayProtocol } from '../../../../backend/testing/protocols';
import { saveResults } from '../../../../backend/testing/results';
import {
  createFakeServer,
  fillField,
  pressButton,
  pressControl,
  renderScreen,
} from '../../../testing';
import { NewPlanNotice, protocolScreens } from '.';

const FOLIC_ACID = 'Take 400 µg of folic acid';
const STRENGTH = 'Fit in two strength sessions';

async function createPlan() {
  const server = createFakeServer();
  const member = await server.createMember();
  const reviewer = await server.createStaff('reviewer');
  await approvePlan({ member, reviewer }, { VITAMIN_D: 18 });
  return { server, member, reviewer, client: member };
}

describe('Protocol tab', () => {
  it('asks for a report when there is none', async () => {
    const { navigatedRoutes } = await renderScreen(protocolScreens.Protocol);
    await pressButton('Upload a lab report');
    expect(navigatedRoutes).toMatchObject([{ name: 'UploadReport' }]);
  });

  it('shows no task before approval', async () => {
    const server = createFakeServer();
    const client = await server.createMember();
    await saveResults(client, '2025-12-14', { TSH: 2 });
    await renderScreen(protocolScreens.Protocol, { server, client });
    await screen.findByText('Your plan is being reviewed');
    expect(screen.queryByRole('checkbox')).toBeNull();
  });

  it.each([
    [false, /Your vitamin D was 18 ng\/mL/],
    [true, /Hidden while privacy mode is on/],
  ])('expands a why, with privacy mode %s', async (isPrivacyModeEnabled, expectedText) => {
    await renderScreen(protocolScreens.Protocol, {
      ...(await createPlan()),
      preferences: { isPrivacyModeEnabled },
    });
    await pressButton(/^Why: Take 1,000 IU/);
    expect(screen.getAllByText(expectedText)).not.toHaveLength(0);
    expect(screen.queryAllByText(/18 ng/)).toHaveLength(isPrivacyModeEnabled ? 0 : 1);
  });

  it('counts a check queued offline for the version approved meanwhile', async () => {
    const plan = await createPlan();
    const { setOffline, services } = await renderScreen(protocolScreens.Protocol, plan);
    await screen.findByText('0 of 10 done');
    await setOffline(true);
    await pressControl('checkbox', FOLIC_ACID);
    expect(screen.getByRole('checkbox', { name: FOLIC_ACID })).toBeChecked();
    await screen.findByText('1 of 10 done');
    expect(services.haptics.playSuccess).toHaveBeenCalledTimes(1);

    await approvePlan(plan, { FERRITIN: 12 });
    await setOffline(false);
    await screen.findByText(/Plan version 2/);
    expect(screen.getByRole('checkbox', { name: FOLIC_ACID })).toBeChecked();
    expect(findTask(await getTodayProtocol(plan.member), 'folic_acid').done).toBe(true);
  });

  it('starts the next day unchecked while offline, without the finished weekly task', async () => {
    const plan = await createPlan();
    const { setOffline, restart } = await renderScreen(protocolScreens.Protocol, plan);
    await screen.findByText(FOLIC_ACID);
    await setOffline(true);
    await pressControl('checkbox', FOLIC_ACID);
    await pressControl('checkbox', STRENGTH);
    await screen.findByText('2 of 10 done');

    plan.server.clock.set('2027-01-16T08:00:00Z');
    await restart();
    await screen.findByText('0 of 9 done');
    expect(screen.getByLabelText(/15 Jan: 2 of 9 tasks done/)).toBeOnTheScreen();
    expect(screen.getByText('Done for this week')).toBeOnTheScreen();
    await pressControl('checkbox', STRENGTH);
    expect(await screen.findByText('0 of 10 done')).toBeOnTheScreen();
  });

  it('unchecks a task whose check the server refuses', async () => {
    const { server } = await renderScreen(protocolScreens.Protocol, await createPlan());
    await screen.findByText('0 of 10 done');
    server.switches.errorStatus = 409;
    await pressControl('checkbox', FOLIC_ACID);
    expect(screen.getByRole('checkbox', { name: FOLIC_ACID })).toBeChecked();
    await screen.findByRole('checkbox', { name: FOLIC_ACID, checked: false });
  });

  it('replaces a suspended task with the reason', async () => {
    const plan = await createPlan();
    await plan.member.put('/me/health-profile', { conditions: ['thyroid'] });
    await renderScreen(protocolScreens.Protocol, plan);
    await screen.findByText('Paused: Take 150 µg of iodine');
    expect(screen.queryByRole('checkbox', { name: /iodine/ })).toBeNull();
  });
});

describe('NewPlanNotice', () => {
  it('shows until the member has opened the plan', async () => {
    const screens = { Tabs: protocolScreens.Protocol };
    await renderScreen(NewPlanNotice, { ...(await createPlan()), screens });
    await pressButton('See my plan');
    await screen.findByText(FOLIC_ACID);
    expect(screen.queryByText('Your plan is ready', { includeHiddenElements: true })).toBeNull();
  });
});

describe('Health profile', () => {
  it('keeps the answers through a failed save, then saves them', async () => {
    const { client, setOffline, navigatedRoutes } = await renderScreen(
      protocolScreens.HealthProfile,
    );
    await pressControl('radio', 'Trying');
    await pressButton(/^Trying since/);
    await pressButton('Previous year');
    await pressControl('radio', 'Mar 2026');
    await pressButton(/^Medicines/);
    await pressControl('checkbox', 'Metformin');
    await fillField('Other medicines', ' Cetirizine ');

    await setOffline(true);
    await pressButton('Save');
    await screen.findByText(/You're offline\. Check/);
    await setOffline(false);
    await pressButton('Save');
    await waitFor(() => expect(navigatedRoutes).toMatchObject([{ name: 'GO_BACK' }]));
    expect((await client.get('/me')).body.healthProfile).toMatchObject({
      conceptionStage: 'trying',
      tryingSince: '2026-03',
      medicines: ['metformin'],
      otherMedicines: 'Cetirizine',
    });
  });

  it('does not ask a male member about pregnancy or breastfeeding', async () => {
    const server = createFakeServer();
    const client = await server.createMember({ sexAtBirth: 'male' });
    await renderScreen(protocolScreens.HealthProfile, { server, client });
    await screen.findByText('Trying');
    expect(screen.queryByText(/^(Pregnant|Breastfeeding)$/)).toBeNull();
  });
});
