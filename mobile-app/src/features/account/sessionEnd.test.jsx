import { fireEvent, screen } from '@testing-library/react-native';
import { approvePlan } from '../../../../backend/testing/protocols';
import { createFakeServer, fillField, pressButton, renderApp } from '../../../testing';

async function openSettings() {
  await pressButton('Menu');
  await pressButton('Settings');
}

it('asks before signing out with an unsent write', async () => {
  const server = createFakeServer();
  const member = await server.createMember();
  await approvePlan({ member, reviewer: await server.createStaff('reviewer') }, { VITAMIN_D: 18 });
  const { setOffline } = await renderApp({ server, client: member });
  fireEvent.press(screen.getByRole('tab', { name: 'Protocol' }));
  const [task] = await screen.findAllByRole('checkbox');
  await setOffline(true);
  fireEvent.press(task);

  await openSettings();
  await pressButton('Sign out');
  expect(screen.getByText(/^1 change on this phone hasn't been sent/)).toBeOnTheScreen();
  await pressButton('Sign out anyway');
  expect(await screen.findByText('Create an account')).toBeOnTheScreen();
});

it('deletes the account only online and after DELETE is typed', async () => {
  const { client, setOffline } = await renderApp();
  await openSettings();
  await pressButton('Delete account');
  await fillField('Type DELETE to confirm', 'delete');
  expect(screen.getByText('Type DELETE in capitals to confirm.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Delete forever')).toBeDisabled();

  await fillField('Type DELETE to confirm', 'DELETE ');
  await setOffline(true);
  await pressButton('Delete forever');
  await screen.findByText(/^You're offline\./);
  await setOffline(false);
  expect((await client.get('/me')).status).toBe(200);

  await pressButton('Delete forever');
  expect(await screen.findByText('Your account has been deleted.')).toBeOnTheScreen();
  expect((await client.get('/me')).status).toBe(401);
});
