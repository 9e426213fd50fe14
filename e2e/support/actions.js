import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

export const getButton = (scope, name) => scope.getByRole('button', { name, exact: true });

/** Screens below the current one stay in the document, hidden. */
export const getVisibleText = (scope, text, options) =>
  scope.getByText(text, options).filter({ visible: true });

export function fillField(page, label, text) {
  return page.getByLabel(label, { exact: true }).filter({ visible: true }).fill(text);
}

export async function chooseReportFile(page, buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose a file').click();
  await (await fileChooser).setFiles({ name: 'report.pdf', mimeType: 'application/pdf', buffer });
}

export async function signIn(page, { email, password }) {
  if (page.url() === 'about:blank') await page.goto('/');
  await page.getByLabel('Email', { exact: true }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await getButton(page, 'Sign in').click();
  await expect(page.getByLabel('Password', { exact: true })).toBeHidden();
}

export function openTab(page, name) {
  return page.getByRole('tab', { name }).click();
}

async function chooseFromSheet(page, buttonName, itemName) {
  await getButton(page, buttonName).click();
  await page.getByRole('dialog').getByRole('button', { name: itemName }).click();
}

export const openFromMenu = (page, name) => chooseFromSheet(page, 'Menu', new RegExp(`^${name}`));

export const openFromQuickAdd = (page, name) => chooseFromSheet(page, 'Add', name);

export async function expectAccessible(page) {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  const descriptions = violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html.slice(0, 200)} ${failureSummary}`),
  );
  expect(descriptions).toEqual([]);
}
