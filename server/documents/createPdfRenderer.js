import pLimit from 'p-limit';
import pTimeout from 'p-timeout';
import { HttpError } from '../http/errors.js';
import { launchChromium } from './launchChromium.js';

const MAX_CONCURRENT_RENDERS = 2;
const MAX_QUEUED_RENDERS = 50;
const RENDER_TIMEOUT_MS = 20_000;

async function openRestrictedPage(browser) {
  const page = await browser.newPage();
  await Promise.all([page.setJavaScriptEnabled(false), page.setOfflineMode(true)]);
  return page;
}

async function printPage({ browser, idlePages }, html) {
  // A page is reused because starting its process takes longer than a render.
  const page = idlePages.pop() ?? (await openRestrictedPage(browser));
  await page.setContent(html);
  const pdf = await page.pdf({ preferCSSPageSize: true, tagged: false });
  idlePages.push(page);
  return Buffer.from(pdf);
}

/**
 * Turns self-contained HTML into PDFs with one Chromium. It is started on first use, and again
 * after it crashes or a render fails.
 */
export function createPdfRenderer({ chromiumPath, logger, timeoutMs = RENDER_TIMEOUT_MS }) {
  const limitConcurrency = pLimit(MAX_CONCURRENT_RENDERS);
  const runExclusively = pLimit(1);
  let session = null;

  async function ensureSession() {
    if (session?.browser.connected) return session;
    const abortController = new AbortController();
    const browser = await launchChromium(chromiumPath, abortController.signal);
    session = { browser, abortController, idlePages: [] };
    return session;
  }

  async function renderInSession(html) {
    const currentSession = await runExclusively(ensureSession);
    try {
      return await pTimeout(printPage(currentSession, html), { milliseconds: timeoutMs });
    } catch (error) {
      // A frozen browser would not answer the request to close.
      currentSession.abortController.abort();
      await runExclusively(() => currentSession.browser.close());
      throw error;
    }
  }

  async function renderPdf(html) {
    if (limitConcurrency.pendingCount >= MAX_QUEUED_RENDERS) {
      throw new HttpError(503, 'pdf_busy', 'Many PDFs are being made. Try again in a minute.');
    }
    try {
      return await limitConcurrency(renderInSession, html);
    } catch (error) {
      logger.error({ stack: error.stack }, 'PDF render failed');
      if (error instanceof HttpError) throw error;
      throw new HttpError(503, 'pdf_failed', 'The PDF could not be made. Try again, or use Print.');
    }
  }

  const close = () => runExclusively(() => session?.browser.close());

  return { renderPdf, close };
}
