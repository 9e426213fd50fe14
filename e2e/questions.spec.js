import { saveResults } from '../backend/testing/results.js';
import {
  expect,
  expectAccessible,
  getButton,
  getVisibleText,
  openFromMenu,
  openFromQuickAdd,
  signIn,
  test,
} from './support/index.js';
import { switchAccount } from './support/switchAccount.js';

const QUESTION = 'Is my ferritin high enough to start trying?';
const ANSWER = 'It is below the range, so please ask your doctor for a blood count.';

test("acceptance check 10: a specialist's answer appears in the member's thread", async ({
  page,
  server,
}) => {
  const member = await server.createMember({ displayName: 'Zelda' });
  await saveResults(member, server.today, { FERRITIN: 10 });
  await signIn(page, member);
  await openFromQuickAdd(page, 'Ask a doctor');
  await page.getByLabel('Your question').fill(QUESTION);
  await page.getByRole('checkbox', { name: 'Ferritin' }).click();
  await expectAccessible(page);
  await getButton(page, 'Send question').dblclick();
  await expect(getVisibleText(page, 'Waiting for an answer')).toBeVisible();

  await switchAccount(page, await server.createStaff('specialist'));
  const inboxCard = page.getByRole('button', { name: QUESTION });
  await expect(inboxCard).toHaveCount(1);
  await inboxCard.click();
  await expect(getVisibleText(page, 'Needs attention')).toBeVisible();
  await expect(page.getByText('Zelda')).toHaveCount(0);
  await page.getByLabel('Your answer').fill(ANSWER);
  await getButton(page, 'Send answer').click();
  await expect(page.getByLabel('Add a follow-up')).toBeEmpty();

  await switchAccount(page, member);
  await getButton(page, 'Read the answer').click();
  await expect(getVisibleText(page, ANSWER)).toBeVisible();
  await expect(getVisibleText(page, 'Answered', { exact: true })).toBeVisible();
  await getButton(page, 'Back').click();
  await openFromMenu(page, 'Ask a Doctor');
  await expect(page.getByRole('button', { name: /^Answered/ })).toBeVisible();
});
