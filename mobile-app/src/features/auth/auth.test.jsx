import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createFakeServer, fillField, pressButton, renderApp } from '../../../testing';

const PASSWORD = 'violet kettle meadow';

async function renderSignedOutApp() {
  const server = createFakeServer();
  const member = await server.createMember({ displayName: 'Maya' });
  return { member, ...(await renderApp({ server, client: null })) };
}

it('keeps the credentials through a refusal and an outage, then signs in', async () => {
  const { member, setOffline } = await renderSignedOutApp();
  await fillField('Email', ` ${member.email.toUpperCase()} `);
  await fillField('Password', 'not the password');
  await pressButton('Sign in');
  expect(await screen.findByText(/don't match/)).toBeOnTheScreen();

  await fillField('Password', member.password);
  await setOffline(true);
  await pressButton('Sign in');
  expect(await screen.findByText(/^You're offline/)).toBeOnTheScreen();

  await setOffline(false);
  await pressButton('Sign in');
  expect(await screen.findByText('Maya')).toBeOnTheScreen();
});

it('requires a long password and consent to sign up, and records the consent', async () => {
  const { server } = await renderSignedOutApp();
  await fillField('Email', 'new@example.com');
  await pressButton('Create an account');
  await fillField('Password', 'short');
  await pressButton('Create account');
  expect(await screen.findByText(/^Use at least 8 characters/)).toBeOnTheScreen();
  expect(screen.getByText('Please accept the disclaimer to use Seedleaf.')).toBeOnTheScreen();

  await fillField('Password', PASSWORD);
  fireEvent.press(screen.getByRole('checkbox', { name: 'I understand and accept' }));
  await pressButton('Create account');
  expect(await screen.findByText('What shall we call you?')).toBeOnTheScreen();
  await waitFor(async () => {
    const { body } = await server.anonymous.post('/auth/signin', {
      email: 'new@example.com',
      password: PASSWORD,
    });
    expect(body.user.disclaimerAcceptedAt).not.toBeNull();
  });
});

it('resets a password with the latest emailed code', async () => {
  const { server, member } = await renderSignedOutApp();
  const readLatestCode = () => server.sentMail.at(-1).text.match(/\d{8}/)[0];
  await member.post('/auth/verification-code', {});
  await member.post('/auth/verify-email', { code: readLatestCode() });

  await fillField('Email', member.email);
  await pressButton('Forgot your password?');
  await pressButton('Send code');
  await fillField('Code from the email', '123');
  await fillField('New password', PASSWORD);
  await pressButton('Save new password');
  expect(await screen.findByText('Enter the 8-digit code from the email.')).toBeOnTheScreen();

  await pressButton('Send a new code');
  await screen.findByText('A new code is on its way.');
  await fillField('Code from the email', readLatestCode().replace(/^\d{4}/, '$& '));
  await pressButton('Save new password');
  expect(await screen.findByText('Maya')).toBeOnTheScreen();
  expect((await member.get('/me')).status).toBe(401);
});

it('explains a session that the server revoked', async () => {
  const { client, restart } = await renderApp();
  await client.post('/auth/change-password', {
    currentPassword: client.password,
    newPassword: PASSWORD,
  });
  await restart();
  expect(
    await screen.findByText('Your session has ended. Please sign in again.'),
  ).toBeOnTheScreen();
});
