import { addDays } from '@seedleaf/domain';
import { linkPartners } from '../backend/testing/partners.js';
import { saveResults } from '../backend/testing/results.js';
import {
  expect,
  expectAccessible,
  expectSuccess,
  fillField,
  getButton,
  getVisibleText,
  openFromMenu,
  openTab,
  signIn,
  test,
} from './support/index.js';

const NEW_PASSWORD = 'violet kettle meadow';

async function receiveCode(server, subjectPattern) {
  const findMail = () => server.sentMail.findLast(({ subject }) => subjectPattern.test(subject));
  await expect.poll(findMail).toBeDefined();
  return findMail().text.match(/\d{8}/)[0];
}

test('a new member signs up, is onboarded and stays signed in', async ({ page, server }) => {
  const credentials = { email: 'zoe@example.com', password: NEW_PASSWORD };
  await page.goto('/');
  await getButton(page, 'Create an account').click();
  await fillField(page, 'Email', 'Zoe@Example.com');
  await fillField(page, 'Password', credentials.password);
  await getButton(page, 'Create account').click();
  await expect(page.getByText('Please accept the disclaimer')).toBeVisible();
  await page.getByRole('checkbox', { name: 'I understand and accept' }).click();
  await getButton(page, 'Create account').click();

  await fillField(page, 'Your name', 'Zoë');
  await getButton(page, 'Continue').click();
  await page.getByRole('radio', { name: 'Female' }).click();
  await fillField(page, 'Date of birth', addDays(server.today, -17 * 365));
  await getButton(page, 'Continue').click();
  await expect(page.getByText('Seedleaf is for adults aged 18 and over.')).toBeVisible();
  await expectAccessible(page);
  await fillField(page, 'Date of birth', '1994-03-02');
  await getButton(page, 'Continue').click();
  await fillField(page, 'First day of your last period', addDays(server.today, -9));
  await fillField(page, 'Typical cycle length', '31');
  await getButton(page, 'Finish').click();
  await expect(getButton(page, 'Upload your first lab report')).toBeVisible();

  await page.reload();
  await expect(page.getByRole('heading', { name: 'Zoë' })).toBeVisible();
  await expect(page.getByText('Day 10')).toBeVisible();
  const { user } = await expectSuccess(server.anonymous.post('/auth/signin', credentials));
  expect(user).toMatchObject({ birthDate: '1994-03-02', typicalCycleLength: 31 });
});

test('a member verifies their email and later resets their password', async ({ page, server }) => {
  const member = await server.createMember();
  await signIn(page, member);
  await getButton(page, 'Enter code').click();
  await fillField(page, 'Code from the email', await receiveCode(server, /verif/i));
  await getButton(page, 'Verify').click();
  await openFromMenu(page, 'Settings');
  await expect(getButton(page, 'Enter code')).toBeHidden();
  await getButton(page, 'Sign out').click();

  await fillField(page, 'Email', member.email);
  await getButton(page, 'Forgot your password?').click();
  await getButton(page, 'Send code').click();
  await fillField(page, 'Code from the email', await receiveCode(server, /reset/i));
  await fillField(page, 'New password', NEW_PASSWORD);
  await expectAccessible(page);
  await getButton(page, 'Save new password').click();
  await expect(getButton(page, 'Upload your first lab report')).toBeVisible();
  expect((await member.get('/me')).status).toBe(401);
});

test('settings are saved and accessible in the dark theme', async ({ page, server }) => {
  const member = await server.createMember();
  await signIn(page, member);
  await openFromMenu(page, 'Settings');
  await page.getByRole('radio', { name: 'Dark' }).click();
  await page.getByRole('radio', { name: 'SI', exact: true }).click();
  await page.getByRole('switch', { name: 'Daily reminder' }).click();
  await page.getByRole('button', { name: 'Reminder time' }).click();
  await fillField(page, 'Reminder time', '21:30');
  await getButton(page, 'Save').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expectAccessible(page);

  for (const name of ['Change password', 'Staff access', 'Privacy', 'Disclaimer']) {
    await getButton(page, name).click();
    await expect(page.getByRole('heading', { name, level: 1 })).toBeVisible();
    await expectAccessible(page);
    await getButton(page, 'Back').click();
  }

  await getButton(page, 'Edit profile').click();
  await page.getByRole('radio', { name: 'Male', exact: true }).click();
  await getButton(page, 'Back').click();
  await getButton(page, 'Keep editing').click();
  await expectAccessible(page);
  await getButton(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(page.getByRole('tab')).toHaveText(['Home', 'Markers', 'Protocol']);
  expect(await expectSuccess(member.get('/me'))).toMatchObject({
    sexAtBirth: 'male',
    reminderTime: '21:30',
    unitSystem: 'si',
  });
});

test('privacy mode masks values and labels, also after a restart', async ({ page, server }) => {
  const member = await server.createMember();
  await saveResults(member, '2025-12-14', { FERRITIN: 87.3 });
  await signIn(page, member);
  await openTab(page, 'Markers');
  await expect(getVisibleText(page, '87.3')).toBeVisible();
  await openTab(page, 'Home');
  await getButton(page, 'Hide my figures').click();

  await page.reload();
  await expect(page.getByRole('heading', { name: 'My Health' })).toBeVisible();
  expect(await page.getByRole('main').ariaSnapshot()).not.toMatch(/100|1 of 1/);
  await openTab(page, 'Markers');
  await page.getByRole('button', { name: 'Ferritin' }).click();
  await expect(page.getByRole('heading', { name: 'Ferritin', level: 1 })).toBeVisible();
  await expect(page.getByText('87.3').or(page.getByLabel('87.3'))).toHaveCount(0);
});

test('with motion enabled, a sheet closes by drag, backdrop and Escape', async ({
  page,
  server,
}) => {
  await page.emulateMedia({ reducedMotion: 'no-preference' });
  await signIn(page, await server.createMember());
  const dialog = page.getByRole('dialog', { name: 'Menu' });
  const dismissals = [
    async () => {
      await page.mouse.down();
      await page.mouse.move(150, 500, { steps: 10 });
      await page.mouse.up();
    },
    () => page.mouse.click(195, 10),
    () => page.keyboard.press('Escape'),
  ];
  for (const dismissSheet of dismissals) {
    await getButton(page, 'Menu').click();
    await dialog.getByRole('heading', { name: 'Menu' }).hover();
    await dismissSheet();
    await expect(dialog).toBeHidden();
  }
});

test('acceptance check 12: deletion signs out, ends the link and blocks sign-in', async ({
  page,
  server,
}) => {
  const member = await server.createMember();
  const partner = await server.createMember({ sexAtBirth: 'male' });
  await linkPartners(member, partner);
  await signIn(page, member);
  await openFromMenu(page, 'Settings');
  await getButton(page, 'Delete account').click();
  await expect(getButton(page, 'Delete forever')).toBeDisabled();
  await fillField(page, 'Type DELETE to confirm', 'DELETE');
  await getButton(page, 'Delete forever').click();

  await expect(page.getByText('Your account has been deleted.')).toBeVisible();
  expect((await expectSuccess(partner.get('/partner/summary'))).partner).toBeNull();
  await expect
    .poll(async () => JSON.stringify(await page.context().storageState()))
    .not.toContain(member.user.id);

  await fillField(page, 'Email', member.email);
  await fillField(page, 'Password', member.password);
  await getButton(page, 'Sign in').click();
  await expect(page.getByText("That email and password don't match.")).toBeVisible();
});
