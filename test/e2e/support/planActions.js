import { expect } from '@playwright/test';
import { getButton, getField } from './actions.js';

/** Types into the fields of `scope` (a page or a dialog), given as `{ label: text }`. */
export async function fillFields(scope, textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) await getField(scope, label).fill(text);
}

/** Takes the wizard from its product step to its guarantor step with the standard plan's terms. */
export async function enterStandardSale(page) {
  await getField(page, 'Product name').fill('Galaxy A15');
  await page.getByRole('radio', { name: 'Mobile' }).click();
  await getButton(page, 'Next').click();
  await fillFields(page, { 'Cash price': '60000', Advance: '10000', Markup: '20' });
  await page.getByRole('radio', { name: '6 months, Rs 10,000' }).click();
  await getButton(page, 'Next').click();
}

/** Taps `button`, and the same point again once `replacement` shows, with the page's clock paused. */
export async function doubleTap(page, button, replacement) {
  const { x, y, width, height } = await button.boundingBox();
  const tapCenter = () => page.mouse.click(x + width / 2, y + height / 2);
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000);
  await tapCenter();
  await expect(replacement).toBeVisible();
  await tapCenter();
  await page.clock.resume();
}

export const getInstallmentRows = (page) =>
  page.getByRole('list', { name: 'Installments' }).getByRole('listitem');

export async function expectPlanBalance(page, amountText) {
  await expect(
    page.getByRole('heading', { name: `Balance ${amountText}`, exact: true }),
  ).toBeVisible();
}
