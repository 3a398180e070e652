import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { runTransaction } from '../../server/database/runTransaction.js';
import { MINUTE_MS } from '../../server/durations.js';
import { createApiClient } from '../support/apiClient.js';
import { assertRefusal } from '../support/assertRefusal.js';
import { extractCode, listSentMail } from '../support/sentMail.js';
import { startTestServer } from '../support/testServer.js';
import { signUpUser } from '../support/testShop.js';

const NEW_PASSWORD = 'a new password';

const server = await startTestServer();
after(server.stop);
const anonymous = createApiClient(server.apiUrl);

const sendCodeRequest = ({ email }) =>
  anonymous.request('post', '/auth/forgot-password', { email });
const sendReset = ({ email }, code) =>
  anonymous.request('post', '/auth/reset-password', { email, code, password: NEW_PASSWORD });
const sendSignIn = ({ email }, password) =>
  anonymous.request('post', '/auth/signin', { email, password });

async function requestCode(user) {
  await sendCodeRequest(user);
  return extractCode((await listSentMail(server, user.email)).at(-1));
}

test('the mailed code sets a new password, whatever its case', async () => {
  const user = await signUpUser(server);
  await sendReset(user, ` ${(await requestCode(user)).toLowerCase()} `);
  assert.equal((await sendSignIn(user, NEW_PASSWORD)).status, 200);
  assert.equal((await sendSignIn(user, user.password)).status, 401);
});

test('a reset leaves only the requesting device signed in', async () => {
  const user = await signUpUser(server);
  const { body: session } = await sendReset(user, await requestCode(user));
  assert.equal((await user.request('get', '/me')).status, 401);
  assert.equal((await createApiClient(server.apiUrl, session).request('get', '/me')).status, 200);
});

test('a code works once, also for two requests at once', async () => {
  const user = await signUpUser(server);
  const code = await requestCode(user);
  const responses = await Promise.all([sendReset(user, code), sendReset(user, code)]);
  assert.deepEqual(responses.map((response) => response.status).sort(), [200, 422]);
});

test('a code expires after 30 minutes', async () => {
  const user = await signUpUser(server);
  const code = await requestCode(user);
  server.clock.advance(30 * MINUTE_MS);
  assertRefusal(await sendReset(user, code), 422, 'invalid_code', 'code');
});

test('an earlier code still works after a second request', async () => {
  const user = await signUpUser(server);
  const firstCode = await requestCode(user);
  await requestCode(user);
  assert.equal((await sendReset(user, firstCode)).status, 200);
});

test("a code does not reset another user's password", async () => {
  const [user, otherUser] = await Promise.all([signUpUser(server), signUpUser(server)]);
  assertRefusal(await sendReset(otherUser, await requestCode(user)), 422, 'invalid_code', 'code');
});

test('an unknown address gets the same response and no mail', async () => {
  const email = 'nobody@example.test';
  assert.equal((await sendCodeRequest({ email })).status, 204);
  assert.deepEqual(await listSentMail(server, email), []);
});

test('the response does not wait for the user to be looked up', async () => {
  const user = await signUpUser(server);
  const { status } = await runTransaction(server.pool, async (db) => {
    await db.query('LOCK users');
    return sendCodeRequest(user);
  });
  assert.equal(status, 204);
});

test('a reset lifts the sign-in limit that wrong passwords reached', async () => {
  const user = await signUpUser(server);
  await Promise.all(Array.from({ length: 10 }, () => sendSignIn(user, 'wrong')));
  await sendReset(user, await requestCode(user));
  assert.equal((await sendSignIn(user, NEW_PASSWORD)).status, 200);
});
