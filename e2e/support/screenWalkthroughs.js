// Each walkthrough opens a group of screens and sheets, and awaits `inspectScreen(name)` on each.
import { expect } from '@playwright/test';
import { addDays } from '@seedleaf/domain';
import { PDF_BYTES } from '../../backend/testing/deployment.js';
import {
  chooseReportFile,
  fillField,
  getButton,
  openFromMenu,
  openFromQuickAdd,
  openTab,
  signIn,
} from './actions.js';
import { switchAccount } from './switchAccount.js';

function createSteps(page, inspectScreen) {
  const pressButton = (name) => getButton(page, name).first().click();

  async function inspectAfterPress(buttonName, screenName) {
    await pressButton(buttonName);
    await inspectScreen(screenName);
  }

  /** Runs `visitChildren` while the screen is open, then goes back. */
  async function visitScreen(buttonName, screenName, visitChildren) {
    await inspectAfterPress(buttonName, screenName);
    await visitChildren?.();
    await pressButton('Back');
  }

  async function visitSheet(buttonName, sheetName) {
    await pressButton(buttonName);
    await page.getByRole('dialog').waitFor();
    await inspectScreen(sheetName);
    await page.keyboard.press('Escape');
    await expect(page.getByRole('dialog')).toBeHidden();
  }

  async function visitMenuItem(name, visitChildren) {
    await openFromMenu(page, name);
    await inspectScreen(name);
    await visitChildren?.();
    await pressButton('Back');
  }

  async function visitTab(name) {
    await openTab(page, name);
    await inspectScreen(name);
  }

  return {
    pressButton,
    inspectAfterPress,
    visitScreen,
    visitSheet,
    visitMenuItem,
    visitTab,
  };
}

async function visitSignUp({ page, server, inspectScreen }) {
  const { pressButton, inspectAfterPress, visitScreen } = createSteps(page, inspectScreen);
  await page.goto('/');
  await fillField(page, 'Email', 'alexandria.featherstonehaugh@mail.example.com');
  await inspectScreen('Sign in');
  await visitScreen('Forgot your password?', 'Forgot password', () =>
    visitScreen('Send code', 'Reset password'),
  );
  await inspectAfterPress('Create an account', 'Sign up');
  await inspectAfterPress('Create account', 'Sign up with errors');
  await fillField(page, 'Password', 'violet kettle meadow');
  await page.getByRole('checkbox').click();
  await pressButton('Create account');
  await fillField(page, 'Your name', 'Alexandria Featherstonehaugh-Cholmondeley');
  await inspectScreen('Name step');
  await inspectAfterPress('Continue', 'Birth step');
  await page.getByRole('radio', { name: 'Female' }).click();
  await fillField(page, 'Date of birth', '1994-03-02');
  await inspectAfterPress('Continue', 'Cycle step');
  await fillField(page, 'First day of your last period', addDays(server.today, -31));
  await pressButton('Finish');
  await getButton(page, 'Upload your first lab report').waitFor();
  await inspectScreen('Home');
  await visitScreen('Enter code', 'Verify email');
  await openTab(page, 'Cycle');
  await inspectScreen('Late period');
}

async function visitEmptyStates({ page, server, inspectScreen }) {
  const steps = createSteps(page, inspectScreen);
  await signIn(page, await server.createMember());
  for (const name of ['Markers', 'Protocol', 'Cycle']) await steps.visitTab(name);
  for (const name of ['Reports', 'Ask a Doctor', 'Test planner']) await steps.visitMenuItem(name);
  await steps.visitMenuItem('Insights', () => steps.visitScreen('Compare reports', 'Comparison'));
  await steps.visitMenuItem('Partner', async () => {
    await steps.visitSheet(/^Enter a code/, 'Join sheet');
    await steps.inspectAfterPress(/^Invite your partner/, 'Invite sheet');
    await steps.inspectAfterPress('Create code', 'Pending invite');
    await steps.visitSheet('Cancel invite', 'Invite cancellation');
  });
}

async function visitReportEntry({ page, server, inspectScreen }) {
  const { pressButton, inspectAfterPress, visitSheet } = createSteps(page, inspectScreen);
  await signIn(page, (await server.seedDemoData()).woman);
  await openFromQuickAdd(page, 'Type in results');
  await inspectScreen('Manual entry');
  await inspectAfterPress('Add a result', 'Marker picker');
  await pressButton('FSH');
  await fillField(page, 'Value', '1,250');
  await inspectAfterPress('Done', 'New row with an error');
  await fillField(page, 'Value', '12,5');
  await pressButton('Done');
  await page.getByRole('group', { name: 'FSH' }).waitFor();
  await inspectScreen('Flagged row');
  await inspectAfterPress('Back', 'Discard confirmation');
  await pressButton('Discard');

  await openFromQuickAdd(page, 'Upload a lab report');
  await inspectScreen('Upload');
  await chooseReportFile(page, Buffer.from('%PDF-1.7\ntruncated'));
  await inspectAfterPress('Yesterday', 'Upload with a file');

  await pressButton('Read my report');
  await getButton(page, 'Replace the file').waitFor({ timeout: 60_000 });
  await inspectScreen('Failed report');
  await pressButton('Replace the file');
  await chooseReportFile(page, PDF_BYTES);
  await inspectAfterPress('Read my report', 'Reading');
  await getButton(page, 'Check my results').waitFor({ timeout: 60_000 });
  await inspectScreen('Ready to confirm');
  await inspectAfterPress('Check my results', 'Confirm results');
  await visitSheet(/^Edit /, 'Row editor');
  await inspectAfterPress('Save results', 'Retest');
}

async function visitTabs({ page, server, inspectScreen }) {
  const steps = createSteps(page, inspectScreen);
  const { inspectAfterPress, visitScreen, visitSheet, visitTab } = steps;
  const { woman, man } = await server.seedDemoData();
  await signIn(page, woman);
  await inspectScreen('Home');
  await visitSheet('Menu', 'Menu');
  await visitSheet('Add', 'Quick add');
  await visitTab('Markers');
  await visitScreen(/^Vitamin D,/, 'Marker detail', () =>
    visitSheet(/^Edit the result/, 'Result editor'),
  );
  await visitScreen('Compare reports', 'Comparison', () =>
    visitSheet(/^Earlier report/, 'Report selector'),
  );
  await visitTab('Protocol');
  await inspectAfterPress(/^Why: .*vitamin D/, 'Task rationale');
  await visitTab('Cycle');
  await visitSheet('Log a period', 'New period');
  await visitSheet('Log a positive ovulation test', 'Ovulation test');
  await visitSheet(/, Today/, 'Day sheet');
  await visitSheet(/^Edit period/, 'Period editor');

  await switchAccount(page, man);
  await inspectScreen('Home of a male member');
  await openTab(page, 'Cycle');
  await inspectScreen('Shared cycle');
}

async function visitMenu({ page, server, inspectScreen }) {
  const { visitScreen, visitSheet, visitMenuItem } = createSteps(page, inspectScreen);
  await signIn(page, (await server.seedDemoData()).woman);
  await visitMenuItem('Reports', () =>
    visitScreen(/11 results/, 'Report detail', async () => {
      await visitSheet(/Change date or lab$/, 'Report editor');
      await visitSheet('Delete report', 'Report deletion');
    }),
  );
  await visitMenuItem('Partner', () => visitSheet('Unlink', 'Unlink confirmation'));
  await visitMenuItem('Ask a Doctor', async () => {
    await visitScreen(/^New answer/, 'Question thread');
    await visitScreen('Ask a question', 'New question');
  });
  for (const name of ['Insights', 'Test planner', 'Visit summary']) await visitMenuItem(name);
}

async function visitSettings({ page, server, inspectScreen }) {
  const steps = createSteps(page, inspectScreen);
  const { inspectAfterPress, visitScreen, visitSheet } = steps;
  await signIn(page, await server.createMember());
  await openFromMenu(page, 'Settings');
  await inspectScreen('Settings');
  await page.getByRole('switch', { name: 'Daily reminder' }).click();
  await visitSheet(/^Reminder time/, 'Reminder time');
  for (const name of ['Edit profile', 'Change password', 'Staff access', 'Privacy', 'Disclaimer']) {
    await visitScreen(name, name);
  }
  await visitScreen('Export data', 'Export', async () => {
    await steps.pressButton('Export');
    await expect(getButton(page, 'Share export')).toBeEnabled();
    await inspectScreen('Finished export');
  });
  await inspectAfterPress('Health profile', 'Health profile');
  await page.getByRole('radio', { name: 'Trying' }).click();
  await visitSheet(/^Trying since/, 'Month picker');
  await inspectAfterPress(/^Medicines/, 'Medicine list');
  await steps.pressButton('Save');
  await visitSheet('Delete account', 'Account deletion');

  // Later prompts have no listener, so Playwright dismisses them and the app stays locked.
  page.once('dialog', (dialog) => dialog.accept());
  await page.getByRole('switch', { name: 'Biometric lock' }).click();
  await expect(page.getByRole('switch', { name: 'Biometric lock' })).toBeChecked();
  await page.reload();
  await getButton(page, 'Use my password').waitFor();
  await inspectScreen('Lock');
  await inspectAfterPress('Use my password', 'Lock with password');
}

async function visitStaffScreens({ page, server, inspectScreen }) {
  const { visitScreen, visitSheet } = createSteps(page, inspectScreen);
  const { reviewer, specialist } = await server.seedDemoData();
  await signIn(page, reviewer);
  await inspectScreen('Review console');
  await visitScreen(/^Draft plan, version 2/, 'Draft plan', async () => {
    await visitSheet(/^Edit: /, 'Task editor');
    await visitSheet(/^Remove: /, 'Task removal');
    await visitSheet('Reject', 'Rejection');
    await visitSheet('Approve', 'Approval');
  });
  await visitScreen(/^Uncertain reading/, 'Uncertain reading', async () => {
    await visitSheet('Correct it', 'Correction');
    await visitSheet('It matches', 'Verification');
  });

  await switchAccount(page, specialist);
  await inspectScreen('Specialist inbox');
  await visitScreen(/^Male, /, 'Specialist question', () =>
    visitSheet('Close question', 'Question closing'),
  );
  await visitScreen('Settings', 'Staff settings');
}

async function visitFailures({ page, server, inspectScreen }) {
  await signIn(page, await server.createMember());
  await getButton(page, 'Upload your first lab report').waitFor();
  await page.route('**/api/results', (route) => route.fulfill({ json: { results: [null] } }));
  await page.reload();
  await page.getByRole('heading', { name: 'Something went wrong' }).waitFor();
  await inspectScreen('Crash');

  await page.route('**/api/**', (route) => route.abort());
  await getButton(page, 'Try again').click();
  await page.getByRole('heading', { name: "You're offline" }).waitFor();
  await inspectScreen('Offline');
}

export const SCREEN_WALKTHROUGHS = {
  'sign-up': visitSignUp,
  'empty states': visitEmptyStates,
  'report entry': visitReportEntry,
  tabs: visitTabs,
  menu: visitMenu,
  settings: visitSettings,
  staff: visitStaffScreens,
  failures: visitFailures,
};
