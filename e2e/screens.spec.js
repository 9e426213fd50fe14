import { expect, expectAccessible, test } from './support/index.js';
import { expectValidLayout } from './support/layoutChecks.js';
import { SCREEN_WALKTHROUGHS } from './support/screenWalkthroughs.js';

// A reference range is not the member's own figure.
const REFERENCE_RANGE = /range: [\d.–]+\s\S+\/\S+/gi;
const HEALTH_FIGURES = [
  /\d\s\S+\/[md]?L/,
  /Optimal\b|In range|Needs attention/,
  /% optimal|Markers in range: \d/,
  /Day \d|Cycle day \d|\d-day|window in \d|Ovulation around/,
];

/** Runs `walkthrough`, and `checkScreen` on each of its screens once that has loaded. */
function checkScreens(walkthrough, { page, server }, checkScreen) {
  const pendingRequests = new Set();
  page.on('request', (request) => pendingRequests.add(request));
  page.on('requestfinished', (request) => pendingRequests.delete(request));
  page.on('requestfailed', (request) => pendingRequests.delete(request));
  page.on('framenavigated', () => pendingRequests.clear());

  const inspectScreen = (name) =>
    test.step(name, async () => {
      await expect(page.getByLabel('Loading', { exact: true })).toHaveCount(0);
      await expect.poll(() => pendingRequests.size, { intervals: [20] }).toBe(0);
      await checkScreen();
    });
  return walkthrough({ page, server, inspectScreen });
}

test.use({ viewport: { width: 320, height: 640 } });
test.describe.configure({ mode: 'parallel' });

for (const [name, walkthrough] of Object.entries(SCREEN_WALKTHROUGHS)) {
  test(`${name}: every screen passes axe and fits a narrow phone`, ({ page, server }) =>
    checkScreens(walkthrough, { page, server }, async () => {
      await expectAccessible(page);
      await expectValidLayout(page);
    }));
}

for (const name of ['report entry', 'tabs', 'menu']) {
  test(`${name}: privacy mode masks every figure and its label`, async ({ page, server }) => {
    await page.addInitScript(
      `localStorage.setItem('preferences', '{"isPrivacyModeEnabled":true}')`,
    );
    await checkScreens(SCREEN_WALKTHROUGHS[name], { page, server }, async () => {
      const body = page.locator('body');
      const text = `${await body.innerText()}\n${await body.ariaSnapshot()}`;
      const lines = text.replace(REFERENCE_RANGE, '').split('\n');
      expect(lines.filter((line) => HEALTH_FIGURES.some((pattern) => pattern.test(line)))).toEqual(
        [],
      );
    });
  });
}
