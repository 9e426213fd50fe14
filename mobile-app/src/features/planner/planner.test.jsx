import { screen, waitFor } from '@testing-library/react-native';
import { linkPartners } from '../../../../backend/testing/partners';
import { saveResults } from '../../../../backend/testing/results';
import { createFakeServer, pressButton, pressControl, renderScreen } from '../../../testing';
import { NextTestCard } from './components/NextTestCard';
import { TestPlanScreen } from './screens/TestPlanScreen';
import { VisitSummaryScreen } from './screens/VisitSummaryScreen';

async function createCouple(healthProfile = {}) {
  const server = createFakeServer();
  const client = await server.createMember({
    lastPeriodStart: '2027-01-05',
    typicalCycleLength: 35,
  });
  const man = await server.createMember({ displayName: 'Ben', sexAtBirth: 'male' });
  await client.put('/me/health-profile', healthProfile);
  await saveResults(client, '2026-09-01', { TSH: 14 });
  await linkPartners(client, man, { joinerSettings: { shareMarkers: true } });
  return { server, client };
}

describe('TestPlanScreen', () => {
  it("shows both partners' visits with dates, reasons, preparation and advice", async () => {
    await renderScreen(
      TestPlanScreen,
      await createCouple({ conceptionStage: 'trying', tryingSince: '2025-11' }),
    );
    await screen.findByText('10 Feb – 12 Feb');
    for (const text of [
      'It may be time for a fertility check-up',
      /^Outside the range on 1 Sept? 2026/,
      /speak to a doctor about TSH/,
      /^High-dose biotin/,
      'For Ben',
      'Semen analysis',
    ]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
    expect(screen.queryByLabelText('Dismiss Semen analysis')).toBeNull();
  });

  it('dismisses and restores a visit', async () => {
    await renderScreen(TestPlanScreen, await createCouple());
    await pressButton('Dismiss Estradiol, FSH and LH');
    await waitFor(() => expect(screen.queryByText('10 Feb – 12 Feb')).not.toBeOnTheScreen());
    await pressButton('Restore Estradiol, FSH and LH');
    await screen.findByText('10 Feb – 12 Feb');
  });

  it('hides names, dates and reasons in privacy mode', async () => {
    const preferences = { isPrivacyModeEnabled: true };
    await renderScreen(TestPlanScreen, { ...(await createCouple()), preferences });
    await screen.findByText('For Ben');
    expect(screen.queryAllByText(/TSH|Feb|Outside|Semen/)).toEqual([]);
    expect(screen.queryAllByLabelText(/TSH|Feb/)).toEqual([]);
  });

  it('suggests nothing while paused', async () => {
    await renderScreen(TestPlanScreen, await createCouple({ conceptionStage: 'pregnant' }));
    await screen.findByText('Test planning is paused');
    expect(screen.queryByText('For Ben')).toBeNull();
  });
});

it('opens the planner from the card with the next visit', async () => {
  const { navigatedRoutes } = await renderScreen(NextTestCard, await createCouple());
  await pressButton(/^Next test to consider\. TSH, Progesterone.* 2 Feb$/);
  expect(navigatedRoutes).toEqual([expect.objectContaining({ name: 'TestPlan' })]);
});

it('shares the visit summary with the chosen pages and paper size', async () => {
  const { services } = await renderScreen(VisitSummaryScreen, await createCouple());
  await pressControl('switch', /^Add a page for Ben/);
  await pressControl('radio', 'US Letter');
  await pressButton('Share PDF');
  await waitFor(() => expect(services.fileSharing.shareFile).toHaveBeenCalledTimes(1));
  expect(services.fileSharing.downloadFile).toHaveBeenCalledWith(
    expect.objectContaining({
      url: expect.stringContaining('/visit-summary?paperSize=letter&includePartner=false'),
      fileName: 'seedleaf-visit-summary-2027-01-15.pdf',
    }),
  );
});
