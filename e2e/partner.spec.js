import { addDays } from '@seedleaf/domain';
import { HOUR_MS } from '../backend/src/infrastructure/clock.js';
import { saveResults } from '../backend/testing/results.js';
import {
  expect,
  expectAccessible,
  expectSuccess,
  getButton,
  getVisibleText,
  openFromMenu,
  openTab,
  signIn,
  test,
} from './support/index.js';

async function createCouple(server) {
  return {
    woman: await server.createMember({
      displayName: 'Ada',
      lastPeriodStart: addDays(server.today, -5),
    }),
    man: await server.createMember({ displayName: 'Ben', sexAtBirth: 'male' }),
  };
}

async function enterCode(page, inviteCode) {
  await openFromMenu(page, 'Partner');
  await page.getByRole('button', { name: 'Enter a code' }).click();
  await page.getByLabel('Invite code').fill(inviteCode);
  await getButton(page, 'Link accounts').click();
}

test('acceptance check 7: shared markers appear side by side and the cycle stays hidden', async ({
  page,
  server,
}) => {
  const { woman, man } = await createCouple(server);
  await saveResults(woman, '2025-12-14', { FERRITIN: 30 });
  await saveResults(man, '2025-12-14', { FERRITIN: 100 });
  await expectSuccess(woman.put('/me/share-settings', { shareMarkers: true }));
  const { inviteCode } = await expectSuccess(woman.post('/partner/invite', {}));

  await signIn(page, man);
  await enterCode(page, `${inviteCode.slice(0, 3)} ${inviteCode.slice(3)}`.toLowerCase());
  await expect(page.getByRole('dialog')).toBeHidden();
  const selfBox = await page.getByLabel('You, Ferritin, Optimal').boundingBox();
  const partnerBox = await page.getByLabel('Ada, Ferritin, In range').boundingBox();
  expect(partnerBox.y).toBe(selfBox.y);
  expect(partnerBox.x).toBeGreaterThan(selfBox.x + selfBox.width);
  await expect(getVisibleText(page, 'Not shared', { exact: true })).toHaveCount(2);
  await expect(page.getByText('Fertile window')).toHaveCount(0);
  await expectAccessible(page);

  await getButton(page, 'Back').click();
  await expect(page.getByRole('tab')).toHaveText(['Home', 'Markers', 'Protocol']);

  await expectSuccess(woman.put('/me/share-settings', { shareCycle: true }));
  await page.reload();
  await openTab(page, 'Cycle');
  await expect(page.getByRole('heading', { name: "Ada's cycle" })).toBeVisible();
  await expectAccessible(page);
});

test('acceptance check 8: a code older than 48 hours shows "Code expired"', async ({
  page,
  server,
}) => {
  const { woman, man } = await createCouple(server);
  const { inviteCode } = await expectSuccess(woman.post('/partner/invite', {}));
  server.clock.advance(48 * HOUR_MS + 1);

  await signIn(page, man);
  await enterCode(page, inviteCode);
  await expect(getVisibleText(page, 'Code expired')).toBeVisible();
  await expectAccessible(page);
  expect((await man.get('/partner/summary')).body.partner).toBeNull();
});

test('the inviter chooses what to share, sees who joined and unlinks', async ({ page, server }) => {
  const { woman, man } = await createCouple(server);
  await signIn(page, woman);
  await openFromMenu(page, 'Partner');
  await page.getByRole('button', { name: 'Invite your partner' }).click();
  await page.getByRole('switch', { name: 'Share cycle' }).click();
  await getButton(page, 'Create code').click();
  const inviteCode = await page.getByLabel('Your code:').textContent();
  await expectAccessible(page);

  const { partner } = await expectSuccess(man.post('/partner/join', { inviteCode }));
  expect([partner.markers, partner.cycle.entries.length]).toEqual([null, 1]);
  await expect(page.getByRole('heading', { name: 'You and Ben' })).toBeVisible();

  await getButton(page, 'Unlink').click();
  await getButton(page.getByRole('dialog'), 'Unlink').click();
  await expect(page.getByRole('heading', { name: 'Prepare together' })).toBeVisible();
  expect((await man.get('/partner/summary')).body.partner).toBeNull();
});
