import { fireEvent, screen } from '@testing-library/react-native';
import { linkPartners, SHARE_EVERYTHING } from '../../../backend/testing/partners';
import { createFakeServer, pressButton, renderApp } from '../../testing';

const listTabNames = () =>
  screen.queryAllByRole('tab').map(({ props }) => props.accessibilityLabel);

it('switches between the tabs of a female member', async () => {
  await renderApp();
  expect(listTabNames()).toEqual(['Home', 'Markers', 'Protocol', 'Cycle']);
  for (const name of listTabNames()) {
    fireEvent.press(screen.getByRole('tab', { name }));
    expect(await screen.findByRole('tab', { selected: true })).toHaveAccessibleName(name);
  }
});

it('shows a male member the Cycle tab only while his partner shares it', async () => {
  const server = createFakeServer();
  const man = await server.createMember({ sexAtBirth: 'male' });
  const { restart } = await renderApp({ server, client: man });
  await pressButton('Add');
  expect(screen.queryByText('Log a period')).toBeNull();
  expect(listTabNames()).toEqual(['Home', 'Markers', 'Protocol']);

  await linkPartners(await server.createMember({ sexAtBirth: 'female' }), man, {
    inviterSettings: SHARE_EVERYTHING,
  });
  await restart();
  expect(await screen.findByRole('tab', { name: 'Cycle' })).toBeOnTheScreen();
});

it.each([
  [
    'Menu',
    ['Reports', 'Insights', 'Partner', 'Ask a Doctor', 'Test planner', 'Visit summary', 'Settings'],
  ],
  ['Add', ['Upload a lab report', 'Type in results', 'Ask a doctor']],
])('opens and leaves every screen of the %s sheet', async (buttonName, destinations) => {
  await renderApp();
  fireEvent.press(screen.getByRole('tab', { name: 'Cycle' }));
  for (const destination of destinations) {
    await pressButton(buttonName);
    await pressButton(destination);
    expect(listTabNames()).toEqual([]);
    await pressButton('Back');
  }
});

it('opens the period form on the Cycle tab from quick add, repeatedly', async () => {
  await renderApp();
  for (let attempt = 0; attempt < 2; attempt += 1) {
    await pressButton('Add');
    fireEvent.press(screen.getByHintText('When it started or ended'));
    await pressButton('Close');
    expect(screen.getByRole('tab', { name: 'Cycle' })).toBeSelected();
  }
});

it.each(['reviewer', 'specialist'])('gives a %s Settings without member rows', async (role) => {
  const server = createFakeServer();
  await renderApp({ server, client: await server.createStaff(role) });
  expect(listTabNames()).toEqual([]);
  await pressButton('Settings');
  expect(screen.getByText('Change password')).toBeOnTheScreen();
  expect(screen.queryByText('Delete account')).toBeNull();
  await pressButton('Sign out');
  expect(await screen.findByText('Create an account')).toBeOnTheScreen();
});
