import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Text } from 'react-native';
import { createFakeServer, renderScreen, setAppState } from '../../testing';
import { useApiQuery, useIsOffline } from '../shared/api';
import { useEnqueueWrite, useQueuedQuery, useUnsentWriteCount } from '../shared/offline';
import { useServices } from '../shared/services';
import { useSessionActions, useToday, useUser } from '../shared/session';

const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

afterEach(() => jest.useRealTimers());

function SessionProbe() {
  const { signOut, updateProfile } = useSessionActions();
  return (
    <>
      <Text>{useUser()?.timeZone ?? 'signed out'}</Text>
      <Text>{useToday()}</Text>
      <Text>{useIsOffline() ? 'offline' : 'online'}</Text>
      <Text onPress={() => updateProfile({ reminderTime: '21:05' })}>change reminder</Text>
      <Text onPress={signOut}>sign out</Text>
    </>
  );
}

function applyPeriod(data, { body }) {
  return { ...data, entries: [...data.entries.filter(({ id }) => id !== body.id), body] };
}

function QueueProbe({ route }) {
  const { createId } = useServices();
  const request = { queryKey: ['cycle'], url: '/cycle' };
  const { data } = useQueuedQuery({ ...request, applyWrite: applyPeriod });
  const enqueueWrite = useEnqueueWrite();
  const logPeriod = () =>
    enqueueWrite({ ...request, method: 'POST', body: { id: createId(), ...route.params } });
  return (
    <Text
      onPress={logPeriod}
    >{`${data?.entries.length} shown, ${useUnsentWriteCount()} unsent`}</Text>
  );
}

async function renderSessionProbe(profile) {
  const server = createFakeServer();
  return renderScreen(SessionProbe, { server, client: await server.createMember(profile) });
}

test('shows an offline write at once and after a cold start, and sends it on reconnection', async () => {
  const { client, setOffline, restart } = await renderScreen(QueueProbe, {
    params: { periodStart: '2027-01-10' },
  });
  await screen.findByText('0 shown, 0 unsent');
  await setOffline(true);
  fireEvent.press(screen.getByText('0 shown, 0 unsent'));
  expect(screen.getByText('1 shown, 1 unsent')).toBeOnTheScreen();

  await restart();
  expect(screen.getByText('1 shown, 1 unsent')).toBeOnTheScreen();

  await setOffline(false);
  await screen.findByText('1 shown, 0 unsent');
  expect((await client.get('/cycle')).body.entries).toMatchObject([{ periodStart: '2027-01-10' }]);
});

test("undoes a refused write and shows the server's reason", async () => {
  await renderScreen(QueueProbe, { params: { periodStart: '2027-06-01' } });
  fireEvent.press(await screen.findByText('0 shown, 0 unsent'));
  await screen.findByText(/One of your changes wasn't saved\. .*future/);
  expect(screen.getByText('0 shown, 0 unsent')).toBeOnTheScreen();
});

test("changes today's date at the member's midnight and on resume", async () => {
  jest.useFakeTimers();
  const { server } = await renderSessionProbe({ timeZone: 'Asia/Kathmandu' });
  server.clock.set('2027-01-15T18:14:59Z');
  await advanceTime(60_000);
  expect(screen.getByText('2027-01-15')).toBeOnTheScreen();

  server.clock.set('2027-01-15T18:15:00Z');
  await advanceTime(60_000);
  expect(screen.getByText('2027-01-16')).toBeOnTheScreen();

  server.clock.set('2027-01-20T08:00:00Z');
  await setAppState('active');
  expect(screen.getByText('2027-01-20')).toBeOnTheScreen();
});

test("moves the member's time zone to the device's on resume", async () => {
  jest.useFakeTimers();
  const { client, services } = await renderSessionProbe({ timeZone: 'Europe/London' });
  await setAppState('background');
  services.localization.getTimeZone.mockReturnValue('Asia/Tokyo');
  await advanceTime(60_000);
  await setAppState('active');
  await screen.findByText('Asia/Tokyo');
  expect((await client.get('/me')).body.timeZone).toBe('Asia/Tokyo');
});

test('detects the return of an unreachable server without a network event', async () => {
  jest.useFakeTimers();
  const { server, restart } = await renderSessionProbe();
  server.switches.isOffline = true;
  await restart();
  await screen.findByText('offline');
  server.switches.isOffline = false;
  await advanceTime(5_000);
  expect(screen.getByText('online')).toBeOnTheScreen();
});

test('schedules a neutral reminder, follows a change and cancels it on sign-out', async () => {
  const { reminders } = (await renderSessionProbe({ reminderTime: '08:30' })).services;
  expect(reminders.schedule).toHaveBeenLastCalledWith({
    hour: 8,
    minute: 30,
    title: 'Your daily check-in',
    body: "Take a minute for today's plan.",
    channelName: 'Daily reminder',
  });

  fireEvent.press(screen.getByText('change reminder'));
  await waitFor(() =>
    expect(reminders.schedule.mock.lastCall).toMatchObject([{ hour: 21, minute: 5 }]),
  );
  expect(reminders.cancel).not.toHaveBeenCalled();

  fireEvent.press(screen.getByText('sign out'));
  await waitFor(() => expect(reminders.cancel).toHaveBeenCalled());
});

test('refetches a stale query when its screen regains focus', async () => {
  function NameScreen({ navigation }) {
    const { data } = useApiQuery({ queryKey: ['name'], url: '/me', staleTime: 0 });
    return <Text onPress={() => navigation.navigate('Other')}>{data?.displayName}</Text>;
  }
  const Other = ({ navigation }) => <Text onPress={() => navigation.goBack()}>back</Text>;
  const { client } = await renderScreen(NameScreen, { screens: { Other } });
  fireEvent.press(await screen.findByText('Test Member'));
  await client.put('/me', { displayName: 'Renamed' });
  fireEvent.press(screen.getByText('back'));
  expect(await screen.findByText('Renamed')).toBeOnTheScreen();
});

test('offers a retry, and keeps the session, when the keychain cannot be read', async () => {
  const { services, restart } = await renderSessionProbe({ timeZone: 'Europe/London' });
  services.secureStorage.getItem.mockRejectedValueOnce(new Error('The keychain is locked.'));
  console.error = jest.fn();
  await restart();
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', { name: /try again|retry/i }));
  expect(await screen.findByText('Europe/London')).toBeOnTheScreen();
});
