import assert from 'node:assert/strict';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { setImmediate } from 'node:timers/promises';
import pino from 'pino';
import { createPdfRenderer } from '../../server/documents/createPdfRenderer.js';
import { createChromiumRecorder } from '../support/chromiumRecorder.js';
import { inspectPdf } from '../support/pdf.js';

const logger = pino({ level: 'silent' });

/** Creates a renderer whose Chromium starts through a script that records its process id. */
async function createObservedRenderer(t, options) {
  const directory = await mkdtemp(path.join(tmpdir(), 'qistwar-chromium-'));
  const { chromiumPath, readPids } = await createChromiumRecorder(directory);
  const renderer = createPdfRenderer({ chromiumPath, logger, ...options });
  t.after(async () => {
    await renderer.close();
    await rm(directory, { recursive: true });
  });
  return {
    renderTitle: async (html) => inspectPdf(await renderer.renderPdf(html)).title,
    readPids,
  };
}

test('concurrent renders share one Chromium and each gets its own document', async (t) => {
  const { renderTitle, readPids } = await createObservedRenderer(t);
  const titles = ['One', 'Two', 'Three', 'Four', 'Five'];
  const renderedTitles = await Promise.all(
    titles.map((title) => renderTitle(`<title>${title}</title>`)),
  );
  assert.deepEqual(renderedTitles, titles);
  assert.equal((await readPids()).length, 1);
});

test('a document runs no script and makes no request', async (t) => {
  const handleRequest = t.mock.fn((_request, response) => response.end());
  const listener = createServer(handleRequest).listen(0, '127.0.0.1');
  t.after(() => listener.close());
  await once(listener, 'listening');
  const { renderTitle } = await createObservedRenderer(t);

  const title = await renderTitle(`<title>Original</title>
    <script>document.title = 'Changed'</script>
    <img src="http://127.0.0.1:${listener.address().port}/logo.png">`);

  assert.equal(title, 'Original');
  assert.equal(handleRequest.mock.callCount(), 0);
});

test('a render that exceeds the timeout is refused', async (t) => {
  const { renderTitle } = await createObservedRenderer(t, { timeoutMs: 1 });
  await assert.rejects(renderTitle('<title>Slow</title>'), { status: 503, code: 'pdf_failed' });
});

test(
  'a frozen Chromium is replaced as soon as a render times out',
  { timeout: 60_000 },
  async (t) => {
    const timeoutMs = 20_000;
    const { renderTitle, readPids } = await createObservedRenderer(t, { timeoutMs });
    await renderTitle('<title>Before</title>');
    const [pid] = await readPids();
    process.kill(pid, 'SIGSTOP');
    // If this test timed out, the stopped process would hang its cleanup and outlive the run.
    const killChromium = () => process.kill(pid, 'SIGKILL');
    t.signal.addEventListener('abort', killChromium);

    t.mock.timers.enable({ apis: ['setTimeout'] });
    const frozenRender = renderTitle('<title>Frozen</title>');
    await setImmediate();
    t.mock.timers.tick(timeoutMs);
    await assert.rejects(frozenRender, { status: 503, code: 'pdf_failed' });
    t.mock.timers.reset();
    t.signal.removeEventListener('abort', killChromium);
    t.signal.throwIfAborted();

    assert.equal(await renderTitle('<title>After</title>'), 'After');
  },
);

test('renders beyond the queue limit are refused', async () => {
  const renderer = createPdfRenderer({ chromiumPath: '/nonexistent/chromium', logger });
  const outcomes = await Promise.allSettled(
    Array.from({ length: 60 }, () => renderer.renderPdf('')),
  );
  assert.equal(outcomes.at(-1).reason.code, 'pdf_busy');
});
