import { expect } from '@playwright/test';
import { signIn } from '../../test/e2e/support/actions.js';
import { SAMPLE_LOGINS, SAMPLE_PASSWORD } from '../sampleShop/team.js';

export const PIXEL_RATIO = 1.5;

const VIEWPORTS = { phone: { width: 360, height: 800 }, desktop: { width: 1280, height: 800 } };
const POLL_INTERVAL_MS = 500;
const TIMEOUT_MS = 30_000;

/** Resolves to a PNG of `page` once nothing is loading and two screenshots in a row are equal. */
async function takeStableScreenshot(page) {
  let latestPng = Buffer.alloc(0);
  await page.mouse.move(0, 0);
  await expect(async () => {
    await expect(page.getByRole('progressbar', { name: 'Loading', exact: true })).toHaveCount(0);
    const previousPng = latestPng;
    latestPng = await page.screenshot();
    expect(latestPng.equals(previousPng)).toBe(true);
  }).toPass({ intervals: [POLL_INTERVAL_MS], timeout: TIMEOUT_MS });
  return latestPng;
}

/** Opens one page at a time, and collects `{ device, png }` in `screenshots`. */
export function createRecorder(browser, baseUrl) {
  const screenshots = [];
  let current = null;

  const closePage = () => current?.page.close();

  /** `login` is a key of SAMPLE_LOGINS, or null to stay signed out. `device` is a key of VIEWPORTS. */
  async function openPage(login, path, device = 'phone') {
    await closePage();
    const page = await browser.newPage({
      baseURL: baseUrl,
      viewport: VIEWPORTS[device],
      deviceScaleFactor: PIXEL_RATIO,
    });
    current = { page, device };
    if (login) await signIn(page, { ...SAMPLE_LOGINS[login], password: SAMPLE_PASSWORD }, path);
    else await page.goto(path);
    return page;
  }

  async function takeScreenshot() {
    screenshots.push({ device: current.device, png: await takeStableScreenshot(current.page) });
  }

  return { screenshots, openPage, takeScreenshot, closePage };
}
