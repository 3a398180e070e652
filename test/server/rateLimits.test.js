import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import countBy from 'lodash/countBy.js';
import { assertRefusal } from '../support/assertRefusal.js';
import { startTestServer } from '../support/testServer.js';
import { createShop, signUpUser } from '../support/testShop.js';

const server = await startTestServer({ config: { trustProxy: 1 } });
after(server.stop);
const user = await signUpUser(server);

const endAllWindows = () => server.pool.query('UPDATE rate_limits SET expire = 1');
beforeEach(endAllWindows);

const exhaustOpenSignInCounters = () =>
  server.pool.query(
    `UPDATE rate_limits SET points = 1000 WHERE key LIKE 'signIn:%' AND expire > 1`,
  );

/** Posts to the test server as a proxy would for a client at `address`. */
async function postFrom(address, path, body) {
  const response = await fetch(server.apiUrl + path, {
    method: 'POST',
    headers: { 'content-type': 'application/json', 'x-forwarded-for': address },
    body: JSON.stringify(body),
  });
  const { status, headers } = response;
  return { status, headers, body: status === 204 ? null : await response.json() };
}

const sendSignIn = (password, address = '192.0.2.1', email = user.email) =>
  postFrom(address, '/auth/signin', { email, password });
const sendWrongResetCode = (email, address = '192.0.2.1') =>
  postFrom(address, '/auth/reset-password', {
    email,
    code: 'AAAAAAAA',
    password: 'a new password',
  });

async function countStatuses(requestCount, sendRequest) {
  const requests = Array.from({ length: requestCount }, (_, index) => sendRequest(index));
  return countBy(await Promise.all(requests), 'status');
}

const reachSignInLimit = (address) => countStatuses(10, () => sendSignIn('wrong', address));

test('only ten of the wrong passwords sent at once get a result', async () => {
  assert.deepEqual(await countStatuses(15, () => sendSignIn('wrong')), { 401: 10, 429: 5 });
});

test('at the limit the right password is refused too, with the time to wait', async () => {
  await reachSignInLimit();
  const response = await sendSignIn(user.password);
  assertRefusal(response, 429, 'too_often');
  assert.match(response.body.error.message, /Try again in \d+ minutes/);
  assert.match(response.headers.get('retry-after'), /^\d+$/);
});

test('the limit ends with its window', async () => {
  await reachSignInLimit();
  await endAllWindows();
  assert.equal((await sendSignIn(user.password)).status, 200);
});

test('a colleague behind the same address can still sign in', async () => {
  const colleague = await signUpUser(server);
  await reachSignInLimit();
  await countStatuses(100, () => sendSignIn('wrong'));
  assert.equal((await sendSignIn(colleague.password, '192.0.2.1', colleague.email)).status, 200);
});

test('failures at one address do not lock the user out at another', async () => {
  await reachSignInLimit();
  assert.equal((await sendSignIn(user.password, '192.0.2.2')).status, 200);
});

test('the addresses of one IPv6 /64 count together', async () => {
  await reachSignInLimit('2001:db8::1');
  assert.equal((await sendSignIn(user.password, '2001:db8::2')).status, 429);
});

test('an address that the client put in X-Forwarded-For is ignored', async () => {
  await reachSignInLimit();
  assert.equal((await sendSignIn(user.password, '192.0.2.9, 192.0.2.1')).status, 429);
});

test('successful sign-ins are not counted', async () => {
  assert.deepEqual(await countStatuses(12, () => sendSignIn(user.password)), { 200: 12 });
});

test("other clients' failures do not lock a user out where they have signed in before", async () => {
  await sendSignIn(user.password);
  await sendSignIn('wrong', '192.0.2.1', 'stranger@example.test');
  await sendSignIn('wrong', '192.0.2.2');
  await exhaustOpenSignInCounters();
  assert.equal((await sendSignIn(user.password)).status, 200);
});

test('guesses at one user from many addresses stop sign-in from a new address', async () => {
  await sendSignIn('wrong', '192.0.2.2');
  await exhaustOpenSignInCounters();
  assert.equal((await sendSignIn(user.password, '192.0.2.3')).status, 429);
});

test("an address gets ten guesses at a user's reset code", async () => {
  assert.deepEqual(await countStatuses(12, () => sendWrongResetCode(user.email)), {
    422: 10,
    429: 2,
  });
});

test("another client's wrong reset codes do not block the user's own", async () => {
  await countStatuses(12, () => sendWrongResetCode(user.email));
  assert.equal((await sendWrongResetCode(user.email, '192.0.2.2')).status, 422);
});

test('one address gets 100 guesses over all users', async () => {
  const statuses = await countStatuses(102, (index) => sendWrongResetCode(`${index}@example.test`));
  assert.deepEqual(statuses, { 422: 100, 429: 2 });
});

test('an e-mail address gets five reset mails', async () => {
  const statuses = await countStatuses(6, () =>
    postFrom('192.0.2.1', '/auth/forgot-password', { email: user.email }),
  );
  assert.deepEqual(statuses, { 204: 5, 429: 1 });
});

test('after ten wrong invite codes the right one is refused', async () => {
  const { code } = await (await createShop(server)).owner.post('/invites', { role: 'staff' });
  await countStatuses(10, () => user.request('post', '/invites/accept', { code: 'AAAAAAAA' }));
  assertRefusal(await user.request('post', '/invites/accept', { code }), 429, 'too_often');
});

test('a signed-in device gets ten guesses at the password', async () => {
  const statuses = await countStatuses(11, () =>
    user.request('post', '/account/delete-request', { password: 'wrong' }),
  );
  assert.deepEqual(statuses, { 422: 10, 429: 1 });
});
