import { expect } from '@playwright/test';

const MIN_TOUCH_SIZE = 44;

/** Runs in the page. Lists text that leaves the window or its control, and undersized controls. */
function listLayoutViolations(minTouchSize) {
  const isRendered = (element) =>
    element.checkVisibility({ opacityProperty: true }) && !element.closest('[inert]');
  const violations = [];

  const textNodes = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (textNodes.nextNode()) {
    const { parentElement, textContent } = textNodes.currentNode;
    if (!isRendered(parentElement)) continue;
    const range = document.createRange();
    range.selectNodeContents(textNodes.currentNode);
    const isTruncated = getComputedStyle(parentElement).textOverflow === 'ellipsis';
    const { left, right } = (isTruncated ? parentElement : range).getBoundingClientRect();
    const container = parentElement.parentElement.closest('[role]')?.getBoundingClientRect();
    const minLeft = Math.max(container?.left ?? 0, 0);
    const maxRight = Math.min(container?.right ?? Infinity, window.innerWidth);
    // A space at the end of a wrapped line may hang past the edge.
    if (left < minLeft - 1 || right > maxRight + 5) violations.push(`Overflows: ${textContent}`);
  }

  const selector = 'button, input, [role=checkbox], [role=radio], [role=switch], [role=tab]';
  for (const control of [...document.querySelectorAll(selector)].filter(isRendered)) {
    const { offsetWidth, offsetHeight, ariaLabel } = control;
    if (Math.min(offsetWidth, offsetHeight) < minTouchSize) {
      violations.push(`Measures ${offsetWidth}x${offsetHeight}: ${ariaLabel}`);
    }
  }
  return violations;
}

export async function expectValidLayout(page) {
  expect(await page.evaluate(listLayoutViolations, MIN_TOUCH_SIZE)).toEqual([]);
}
