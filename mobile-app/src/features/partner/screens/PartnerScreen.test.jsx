import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { linkPartners, SHARE_EVERYTHING } from '../../../../../backend/testing/partners';
import { saveResults } from '../../../../../backend/testing/results';
import { createFakeServer, overrideWindowDimensions, renderScreen } from '../../../../testing';
import { fillField, pressButton, pressControl } from '../../../../testing/interactions';
import { NewPartnerNotice } from '../components/NewPartnerNotice';
import { PartnerScreen } from './PartnerScreen';

/** `client` is Ben. The couple is linked only when `inviterSettings`, Ada's settings, are given. */
async function createCouple(inviterSettings) {
  const server = createFakeServer();
  const woman = await server.createMember({ displayName: 'Ada', lastPeriodStart: '2027-01-05' });
  const client = await server.createMember({ displayName: 'Ben', sexAtBirth: 'male' });
  await saveResults(woman, '2025-12-14', { FERRITIN: 10 });
  await saveResults(client, '2025-12-14', { FERRITIN: 100 });
  if (inviterSettings) await linkPartners(woman, client, { inviterSettings });
  return { server, woman, client };
}

it('asks what to share, then creates, shares and cancels a code', async () => {
  const { client, services } = await renderScreen(PartnerScreen);
  await pressButton(/^Invite your partner/);
  await pressControl('switch', 'Share cycle');
  await pressButton('Create code');
  await pressButton('Share code');

  const { invite, self } = (await client.get('/partner/summary')).body;
  expect(self.shareSettings).toEqual({
    shareMarkers: false,
    shareCycle: true,
    shareProtocol: false,
  });
  expect(services.shareText).toHaveBeenCalledWith(expect.stringContaining(invite.inviteCode));

  await pressButton('Cancel invite');
  await screen.findByText('Cancel this invite?');
  fireEvent.press(screen.getAllByLabelText('Cancel invite').at(-1));
  await screen.findByText('Invite cancelled');
  expect((await client.get('/partner/summary')).body.invite).toBeNull();
});

it('keeps a typed code while offline, then joins and shows only what is shared', async () => {
  const { woman, ...options } = await createCouple();
  const { body } = await woman.post('/partner/invite', { shareSettings: { shareMarkers: true } });
  const { setOffline } = await renderScreen(PartnerScreen, options);
  await pressButton(/^Enter a code/);
  await fillField('Invite code', body.inviteCode.toLowerCase());
  expect(screen.queryByLabelText('Share cycle')).toBeNull();

  await setOffline(true);
  await pressButton('Link accounts');
  await screen.findByText(/^You're offline\. Check/);
  await setOffline(false);
  await pressButton('Link accounts');

  await screen.findByText('You and Ada');
  expect(screen.getByLabelText('You, Ferritin, Optimal')).toBeOnTheScreen();
  expect(screen.getByLabelText('Ada, Ferritin, Needs attention')).toBeOnTheScreen();
  expect(screen.getAllByText('Not shared')).toHaveLength(2);
});

it('opens a shared calendar, saves a toggle and unlinks after confirmation', async () => {
  const { woman, ...options } = await createCouple(SHARE_EVERYTHING);
  const { navigatedRoutes } = await renderScreen(PartnerScreen, options);
  await pressButton("Open Ada's calendar");
  expect(navigatedRoutes).toEqual([{ name: 'PartnerCycle' }]);

  await pressControl('switch', 'Share markers');
  await screen.findByText('Sharing updated');
  expect((await woman.get('/partner/summary')).body.partner.markers).toHaveLength(1);

  await pressButton('Unlink');
  await screen.findByText('Unlink from your partner?');
  fireEvent.press(screen.getAllByLabelText('Unlink').at(-1));
  await screen.findByText('Prepare together');
  expect((await woman.get('/partner/summary')).body.partner).toBeNull();
});

it('puts a toggle back when it could not be saved', async () => {
  const { setOffline } = await renderScreen(PartnerScreen, await createCouple({}));
  await screen.findByLabelText('Share markers');
  await setOffline(true);
  await pressControl('switch', 'Share markers');
  await screen.findByText(/^You're offline\. Check/);
  await waitFor(() => expect(screen.getByLabelText('Share markers')).not.toBeChecked());
});

it('hides both columns in privacy mode', async () => {
  const preferences = { isPrivacyModeEnabled: true };
  await renderScreen(PartnerScreen, { ...(await createCouple(SHARE_EVERYTHING)), preferences });
  await screen.findByLabelText('Share markers');
  const figurePattern = /%|Optimal|attention|\d (Jan|Feb) /;
  expect(screen.queryByText(figurePattern)).toBeNull();
  expect(screen.queryByLabelText(figurePattern)).toBeNull();
});

it('announces a new partner until the Partner screen has been opened', async () => {
  await renderScreen(NewPartnerNotice, {
    ...(await createCouple({})),
    screens: { Partner: PartnerScreen },
  });
  await screen.findByText('Ada is now linked with you.');
  await pressButton('See your progress together');
  await screen.findByLabelText('Share markers');
  expect(screen.queryByText(/now linked/, { includeHiddenElements: true })).toBeNull();
});

describe('with large text', () => {
  overrideWindowDimensions({ width: 390, fontScale: 2 });

  it('names the member above each stacked cell', async () => {
    await renderScreen(PartnerScreen, await createCouple(SHARE_EVERYTHING));
    await screen.findByLabelText('Ada, Ferritin, Needs attention');
    // Four rings, the tasks, the cycle and one marker.
    expect(screen.getAllByText('Ada')).toHaveLength(7);
    expect(screen.getAllByText('Your side is not shared')).toHaveLength(3);
  });
});
