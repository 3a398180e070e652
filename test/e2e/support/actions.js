import { readFileSync } from 'node:fs';
import { expect } from '@playwright/test';

const AXE_SOURCE = readFileSync(new URL(import.meta.resolve('axe-core/axe.min.js')), 'utf8');
// A document preview is a sandboxed iframe, in which axe cannot run.
const AXE_OPTIONS = { iframes: false, resultTypes: ['violations'] };

/** Finds a field on the visible screen. The screens beneath it in the stack stay in the DOM. */
export function getField(page, label) {
  return page.getByRole('textbox', { name: label, exact: true });
}

export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

export async function submitSignIn(page, { email, password }) {
  await getField(page, 'Email').fill(email);
  await getField(page, 'Password').fill(password);
  await getButton(page, 'Sign in').click();
}

/** Opens `path` and signs in. Tokens live in memory, so a later `page.goto` signs the user out. */
export async function signIn(page, user, path = '/') {
  await page.goto(path);
  await submitSignIn(page, user);
  await expect(page).not.toHaveTitle(/^Sign in/);
}

export async function openTab(page, name) {
  await page.getByRole('tab', { name, exact: true }).click();
}

/** Fails on any serious or critical axe violation in the page's current state. */
export async function expectAccessible(page) {
  if (!(await page.evaluate(() => 'axe' in globalThis))) await page.evaluate(AXE_SOURCE);
  const violations = await page.evaluate(
    async (options) => (await globalThis.axe.run(options)).violations,
    AXE_OPTIONS,
  );
  const seriousViolations = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => ({ id, html, failureSummary })),
    );
  expect(seriousViolations).toEqual([]);
}
