import { STAFF_ACTIONS } from '@seedleaf/domain';
import { screen, waitFor } from '@testing-library/react-native';
import { fillField, pressButton, pressControl, renderScreen, setAppState } from '../../../testing';
import { i18n } from '../../shared/i18n';
import { themes } from '../../shared/theme/themes';
import { accountScreens } from '.';

const { Settings, ...screens } = accountScreens;

async function renderSettings() {
  const result = await renderScreen(Settings, { screens });
  return { ...result, getUser: async () => (await result.client.get('/me')).body };
}

it('saves the units, and reverts a choice that cannot be saved', async () => {
  const { getUser, setOffline } = await renderSettings();
  await pressControl('radio', 'SI');
  await waitFor(async () => expect((await getUser()).unitSystem).toBe('si'));

  await setOffline(true);
  await pressControl('radio', 'Conventional');
  expect(await screen.findByText(/^You're offline/)).toBeOnTheScreen();
  expect(await screen.findByRole('radio', { name: 'SI', checked: true })).toBeOnTheScreen();
});

it('keeps the theme across a restart', async () => {
  const { restart } = await renderSettings();
  await pressControl('radio', 'Dark');
  await restart();
  expect(screen.getByText('Settings')).toHaveStyle({ color: themes.dark.colors.text });
});

it('sets, changes and clears the reminder, with a hint while the permission is denied', async () => {
  const { services, getUser } = await renderSettings();
  services.reminders.requestPermission.mockResolvedValue(false);
  services.reminders.hasPermission.mockResolvedValue(false);
  await pressControl('switch', 'Daily reminder');
  await pressButton('Open settings');
  expect(services.openSettings).toHaveBeenCalledTimes(1);

  await pressButton(/^Reminder time/);
  await fillField('Reminder time', '21:30');
  await pressButton('Save');
  await screen.findByText('Reminder set for 21:30');
  expect((await getUser()).reminderTime).toBe('21:30');

  services.reminders.hasPermission.mockResolvedValue(true);
  await setAppState('active');
  expect(screen.queryByText('Open settings')).toBeNull();

  await pressControl('switch', 'Daily reminder');
  await waitFor(async () => expect((await getUser()).reminderTime).toBeNull());
});

it('enables the lock only after a successful biometric prompt', async () => {
  const { services } = await renderSettings();
  services.biometrics.isAvailable.mockResolvedValueOnce(false);
  await pressControl('switch', 'Biometric lock');
  await screen.findByText(/^Set up face or fingerprint/);

  services.biometrics.authenticate.mockResolvedValueOnce(false);
  await pressControl('switch', 'Biometric lock');
  await screen.findByText(/the lock is still off/);
  expect(screen.getByRole('switch', { name: 'Biometric lock' })).not.toBeChecked();

  await pressControl('switch', 'Biometric lock');
  expect(
    await screen.findByRole('switch', { name: 'Biometric lock', checked: true }),
  ).toBeOnTheScreen();
});

it('edits the profile, warning about rescoring and unsaved changes', async () => {
  const { getUser } = await renderSettings();
  await pressButton('Edit profile');
  await fillField('Your name', 'Sam');
  await fillField('Typical cycle length', 'invalid');
  await pressControl('radio', 'Male');
  expect(await screen.findByText(/score your results again/)).toBeOnTheScreen();

  await pressButton('Back');
  await pressButton('Keep editing');
  await pressButton('Save');
  expect(await screen.findByText('Sam')).toBeOnTheScreen();
  expect(await getUser()).toMatchObject({ displayName: 'Sam', sexAtBirth: 'male' });

  await pressButton('Edit profile');
  await fillField('Your name', 'Unsaved');
  await pressButton('Back');
  await pressButton('Discard');
  expect(await screen.findByText('Sam')).toBeOnTheScreen();
});

it('verifies the email address', async () => {
  const { server, getUser } = await renderSettings();
  await pressButton('Enter code');
  await pressButton('Send a new code');
  await screen.findByText('A new code is on its way.');
  await fillField('Code from the email', server.sentMail.at(-1).text.match(/\d{8}/)[0]);
  await pressButton('Verify');
  await screen.findByText('Settings');
  expect(screen.queryByText('Verify your email')).toBeNull();
  expect((await getUser()).isEmailVerified).toBe(true);
});

it('changes the password only with the current one', async () => {
  const { client } = await renderSettings();
  await pressButton('Change password');
  await fillField('Current password', 'not the password');
  await fillField('New password', 'violet kettle meadow');
  await pressButton('Save new password');
  expect(await screen.findByHintText(/current password/)).toHaveDisplayValue('not the password');

  await fillField('Current password', client.password);
  await pressButton('Save new password');
  await screen.findByText('Your password has been changed.');
  expect((await client.get('/me')).status).toBe(401);
});

it('lists staff access', async () => {
  const { server, client } = await renderSettings();
  await pressButton('Staff access');
  await screen.findByText("Our team hasn't seen your data");
  await pressButton('Back');

  const reviewer = await server.createStaff('reviewer');
  server.context.recordStaffAccess(reviewer.user, 'protocol_approved', [client.user.id]);
  await pressButton('Staff access');
  expect(await screen.findByText('Approved your plan')).toBeOnTheScreen();
  expect(
    STAFF_ACTIONS.filter((action) => !i18n.exists(`account.accessLog.actions.${action}`)),
  ).toEqual([]);
});

it('opens the privacy page, disclaimer, health profile and export', async () => {
  const { navigatedRoutes } = await renderSettings();
  await pressButton('Privacy');
  await screen.findByText('What your partner sees');
  await pressButton('Back');
  await pressButton('Disclaimer');
  await screen.findByText(/not diagnosis or treatment/);
  await pressButton('Back');
  await pressButton('Health profile');
  await pressButton('Export data');
  expect(navigatedRoutes.map(({ name }) => name)).toEqual(['HealthProfile', 'ExportData']);
});
