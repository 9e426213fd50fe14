import { fireEvent, screen } from '@testing-library/react-native';
import { createFakeServer, fillField, pressButton, renderApp } from '../../../../testing';

const CREDENTIALS = { email: 'new@example.com', password: 'violet kettle meadow' };

/** Renders the second step for a member who has not accepted the disclaimer. */
async function renderBirthStep({ region = 'GB' } = {}) {
  const server = createFakeServer();
  await server.anonymous.post('/auth/signup', CREDENTIALS);
  const { services } = await renderApp({ server, client: CREDENTIALS });
  services.localization.getRegion.mockReturnValue(region);
  await fillField('Your name', '  Zoë ');
  await pressButton('Continue');
  return { getSavedProfile: () => server.requests.findLast(({ method }) => method === 'PUT').body };
}

async function fillBirthStep(sexLabel, birthDate) {
  fireEvent.press(await screen.findByRole('radio', { name: sexLabel }));
  await fillField('Date of birth', birthDate);
}

async function finishWithConsent() {
  fireEvent.press(screen.getByRole('checkbox', { name: 'I understand and accept' }));
  await pressButton('Finish');
  await screen.findByText('Upload your first lab report');
}

it('saves a female profile, keeping the input of a step that was left', async () => {
  const { getSavedProfile } = await renderBirthStep();
  await fillBirthStep('Female', '1994-03-02');
  await pressButton('Continue');
  await fillField('First day of your last period', '2027-01-05');
  await fillField('Typical cycle length', '50');
  await pressButton('Back');
  await pressButton('Continue');
  await pressButton('Finish');
  expect(await screen.findByText('Enter a whole number of days from 21 to 45.')).toBeOnTheScreen();

  await fillField('Typical cycle length', ' 31 ');
  await finishWithConsent();
  expect(getSavedProfile()).toEqual({
    displayName: 'Zoë',
    sexAtBirth: 'female',
    birthDate: '1994-03-02',
    lastPeriodStart: '2027-01-05',
    typicalCycleLength: 31,
    unitSystem: 'si',
    disclaimerAccepted: true,
    timeZone: 'UTC',
  });
});

it('sends no cycle data after the sex is changed to male', async () => {
  const { getSavedProfile } = await renderBirthStep({ region: 'US' });
  await fillBirthStep('Female', '1990-06-01');
  await pressButton('Continue');
  await fillField('First day of your last period', '2027-01-05');
  await pressButton('Back');
  await fillBirthStep('Male', '1990-06-01');
  await pressButton('Finish');
  expect(
    await screen.findByText('Please accept the disclaimer to use Seedleaf.'),
  ).toBeOnTheScreen();

  await finishWithConsent();
  expect(getSavedProfile()).toEqual({
    displayName: 'Zoë',
    sexAtBirth: 'male',
    birthDate: '1990-06-01',
    unitSystem: 'conventional',
    disclaimerAccepted: true,
    timeZone: 'UTC',
  });
});

it('accepts a member from their 18th birthday', async () => {
  await renderBirthStep();
  await pressButton('Continue');
  expect(await screen.findByText('Choose female or male.')).toBeOnTheScreen();

  await fillBirthStep('Female', '2009-01-16');
  await pressButton('Continue');
  expect(await screen.findByText('Seedleaf is for adults aged 18 and over.')).toBeOnTheScreen();

  await fillField('Date of birth', '2009-01-15');
  await pressButton('Continue');
  expect(await screen.findByLabelText('Step 3 of 3')).toBeOnTheScreen();
});
