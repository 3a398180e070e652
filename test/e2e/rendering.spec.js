import times from 'lodash/times.js';
import { getButton, openTab, signIn } from './support/actions.js';
import { expect, test } from './support/fixtures.js';

const DUE_PLAN_COUNT = 12;

// These two functions run inside the page.
const isRendered = (element) => element.checkVisibility({ contentVisibilityAuto: true });

function observeNextFrameShown(element) {
  async function checkRendered() {
    do await new Promise(globalThis.requestAnimationFrame);
    while (!element.checkVisibility());
    // A task that is queued during a frame runs once that frame has been painted.
    await globalThis.scheduler.postTask(() => {}, { priority: 'user-blocking' });
    return element.checkVisibility({ contentVisibilityAuto: true });
  }
  return { isRendered: checkRendered() };
}

/** Opens a Home several screens long, and returns a handle to the button of its last due card. */
async function openLongHome({ page, server, shop }) {
  const firstDueDate = server.clock.getToday();
  await Promise.all(times(DUE_PLAN_COUNT, () => shop.addPlan({ firstDueDate })));
  await signIn(page, shop.owner);
  const lastCard = page.getByRole('group').nth(DUE_PLAN_COUNT - 1);
  return getButton(lastCard, 'Record payment').elementHandle();
}

test('a card far below the fold is not rendered', async ({ page, server, shop }) => {
  const button = await openLongHome({ page, server, shop });

  await expect.poll(() => button.evaluate(isRendered)).toBe(false);
});

test('a card far below the fold is rendered when it is focused', async ({ page, server, shop }) => {
  const button = await openLongHome({ page, server, shop });

  await button.focus();

  await expect(page.locator(':focus')).toHaveText('Record payment');
  await expect(page.locator(':focus')).toBeInViewport({ ratio: 1 });
});

test('a card scrolled into view is in the first frame after a return', async ({
  page,
  server,
  shop,
}) => {
  const button = await openLongHome({ page, server, shop });
  await button.scrollIntoViewIfNeeded();
  await expect.poll(() => button.evaluate(isRendered)).toBe(true);
  await openTab(page, 'Settings');
  await expect(getButton(page, 'Sign out')).toBeVisible();
  const frame = await button.evaluateHandle(observeNextFrameShown);

  await openTab(page, 'Home');

  expect(await frame.evaluate((observed) => observed.isRendered)).toBe(true);
});
