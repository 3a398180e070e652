import { expect } from '@playwright/test';
import times from 'lodash/times.js';

const KEY_REPEAT_COUNT = 20;

/** Runs inside the page. A control of an account's card is logged with its index in that card. */
function startFocusLog() {
  const labels = [];
  globalThis.addEventListener('focusin', ({ target }) => {
    const card = target.closest('[role="group"]');
    const index = card && [...card.querySelectorAll('button')].indexOf(target);
    const name = /(Customer|Guarantor) \d{3}/.exec((card ?? target).textContent)?.[0];
    labels.push(card ? `${name}, control ${index}` : (name ?? target.textContent));
  });
  return labels;
}

/**
 * Holds Tab, or Shift+Tab if `isBackward`, and expects the focus to visit `expectedLabels` in order.
 * The repeats are sent without waiting for the page, so several arrive within one frame.
 */
export async function expectTabOrder(page, expectedLabels, { isBackward = false } = {}) {
  const focusLog = await page.evaluateHandle(startFocusLog);
  let labels = [];
  if (isBackward) await page.keyboard.down('Shift');
  while (labels.length < expectedLabels.length) {
    const repeatCount = Math.min(KEY_REPEAT_COUNT, expectedLabels.length - labels.length);
    await Promise.all(times(repeatCount, () => page.keyboard.down('Tab')));
    labels = await focusLog.jsonValue();
    expect(labels).toEqual(expectedLabels.slice(0, labels.length));
  }
  await page.keyboard.up('Tab');
  if (isBackward) await page.keyboard.up('Shift');
  await expect(page.locator(':focus')).toBeInViewport();
}
