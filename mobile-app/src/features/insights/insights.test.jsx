import { fireEvent, screen } from '@testing-library/react-native';
import { saveResults } from '../../../../backend/testing/results';
import { createFakeServer, renderScreen } from '../../../testing';
import { insightsScreens, LatestInsightCard } from '.';

const { Insights, CompareReports } = insightsScreens;

async function createMemberWithHistory() {
  const server = createFakeServer();
  server.clock.set('2026-11-02T10:00:00Z');
  const client = await server.createMember({ unitSystem: 'conventional' });
  server.clock.set('2027-01-15T10:00:00Z');
  await saveResults(client, '2026-03-02', { FERRITIN: 12, TSH: 2 });
  await saveResults(client, '2026-06-01', {
    FERRITIN: 20,
    VITAMIN_D: { value: 45, unit: 'nmol/L' },
  });
  await saveResults(client, '2026-08-03', { AMH: 2 });
  await saveResults(client, '2026-12-14', { FERRITIN: 160, VITAMIN_D: 36 });
  return { server, client };
}

describe('Insights', () => {
  it('says when the first insight arrives', async () => {
    await renderScreen(Insights);
    expect(await screen.findByText(/On 1 February 2027/)).toBeOnTheScreen();
  });

  it('shows before and after, a month without data, and links to the marker', async () => {
    const { navigatedRoutes } = await renderScreen(Insights, await createMemberWithHistory());
    expect(await screen.findByText('1 improved, 1 changed')).toBeOnTheScreen();
    expect(screen.getByText('Not enough new data')).toBeOnTheScreen();
    fireEvent.press(screen.getByLabelText(/^Ferritin, from 20 ng\/mL to 160 ng\/mL.*Moved past/));
    expect(navigatedRoutes).toEqual([{ name: 'MarkerDetail', params: { markerCode: 'FERRITIN' } }]);
  });
});

describe('LatestInsightCard', () => {
  it('summarises the latest month and opens Insights', async () => {
    const { navigatedRoutes } = await renderScreen(
      LatestInsightCard,
      await createMemberWithHistory(),
    );
    fireEvent.press(
      await screen.findByLabelText(/^Insight for December 2026\. Improved: Vitamin D/),
    );
    expect(navigatedRoutes).toMatchObject([{ name: 'Insights' }]);
  });
});

describe('CompareReports', () => {
  it('needs two reports', async () => {
    await renderScreen(CompareReports);
    expect(await screen.findByText('It takes two reports to compare')).toBeOnTheScreen();
  });

  it('starts with the nearest report that shares a marker, and compares any other', async () => {
    await renderScreen(CompareReports, await createMemberWithHistory());
    expect(await screen.findByText('18 → 36 ng/mL')).toBeOnTheScreen();
    fireEvent.press(screen.getByLabelText(/^Earlier report, 1 June 2026/));
    fireEvent.press(await screen.findByRole('radio', { name: '2 March 2026' }));
    expect(await screen.findByText('12 → 160 ng/mL')).toBeOnTheScreen();
    expect(screen.getByText('Only in the earlier report')).toBeOnTheScreen();
  });
});
