import assert from 'node:assert/strict';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, test } from 'node:test';
import { startTestServer } from '../support/testServer.js';

const INDEX_HTML = '<!doctype html><title>Qistwar</title>';
const PUBLIC_URL = 'https://qistwar.example.test';

const portalDirectory = await mkdtemp(path.join(tmpdir(), 'qistwar-portal-'));
await mkdir(path.join(portalDirectory, '_expo'));
await writeFile(path.join(portalDirectory, 'index.html'), INDEX_HTML);
await writeFile(path.join(portalDirectory, '_expo/index-0a1b.js'), '// script\n'.repeat(1000));
after(() => rm(portalDirectory, { recursive: true }));

const server = await startTestServer({
  config: { portalDirectory, publicUrl: PUBLIC_URL, mailFrom: 'Qistwar <help@example.test>' },
});
after(server.stop);

const fetchPage = (pagePath, headers) =>
  fetch(server.url + pagePath, { headers, redirect: 'manual' });
const getHeader = async (pagePath, name) => (await fetchPage(pagePath)).headers.get(name);

for (const screenPath of ['/', '/customers/42?q=a.b']) {
  test(`${screenPath} gets the portal`, async () => {
    assert.equal(await (await fetchPage(screenPath)).text(), INDEX_HTML);
  });
}

for (const missingPath of ['/_expo/old-build.js', '/api/nothing']) {
  test(`${missingPath} is a 404, not the portal`, async () => {
    assert.equal((await fetchPage(missingPath)).status, 404);
  });
}

test('the portal page is revalidated on every visit', async () => {
  assert.equal(await getHeader('/', 'cache-control'), 'no-cache');
});

test('a hashed file is cached for a year', async () => {
  assert.equal(
    await getHeader('/_expo/index-0a1b.js', 'cache-control'),
    'public, max-age=31536000, immutable',
  );
});

test('a script is compressed', async () => {
  const { headers } = await fetchPage('/_expo/index-0a1b.js', { 'accept-encoding': 'gzip' });
  assert.equal(headers.get('content-encoding'), 'gzip');
});

test("the content policy allows only the portal's own scripts", async () => {
  assert.match(await getHeader('/', 'content-security-policy'), /;script-src 'self';/);
});

test("an API response's content policy allows nothing", async () => {
  assert.equal(
    await getHeader('/api/health', 'content-security-policy'),
    "default-src 'none';frame-ancestors 'none'",
  );
});

test('an API response forbids content type sniffing', async () => {
  assert.equal(await getHeader('/api/health', 'x-content-type-options'), 'nosniff');
});

test('an HTTPS deployment sends HSTS', async () => {
  assert.match(await getHeader('/api/health', 'strict-transport-security'), /^max-age=31536000/);
});

test('a request that reached the proxy over HTTP is redirected to PUBLIC_URL', async () => {
  const { status, headers } = await fetchPage('/customers?q=ali', { 'x-forwarded-proto': 'http' });
  assert.deepEqual([status, headers.get('location')], [308, `${PUBLIC_URL}/customers?q=ali`]);
});

test('the privacy page is public and gives a contact address', async () => {
  assert.match(
    await (await fetchPage('/privacy')).text(),
    /<h1>Privacy policy.*&lt;help@example.test&gt;/s,
  );
});

test('the account deletion page is public and leads to the deletion screen', async () => {
  assert.match(
    await (await fetchPage('/account-deletion')).text(),
    /href="\/settings\/delete-account"/,
  );
});
