import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { decodeJwt } from 'jose';
import { describeDevice } from '../../server/auth/describeDevice.js';
import { purgeExpiredCredentials } from '../../server/auth/purgeExpiredCredentials.js';
import { DAY_MS, MINUTE_MS } from '../../server/durations.js';
import { createApiClient } from '../support/apiClient.js';
import { assertRefusal } from '../support/assertRefusal.js';
import { startTestServer } from '../support/testServer.js';
import { signUpUser } from '../support/testShop.js';

const server = await startTestServer();
after(server.stop);
const anonymous = createApiClient(server.apiUrl);

const startSession = async () => (await signUpUser(server)).session;
const sendRefresh = ({ refreshToken }) =>
  anonymous.request('post', '/auth/refresh', { refreshToken });
const refreshTokens = ({ refreshToken }) => anonymous.post('/auth/refresh', { refreshToken });

async function getAccessStatus({ accessToken }) {
  return (await createApiClient(server.apiUrl, { accessToken }).request('get', '/me')).status;
}

async function addDevice({ email, password }) {
  return createApiClient(server.apiUrl, await anonymous.post('/auth/signin', { email, password }));
}

describe('an access token', () => {
  test('expires after 15 minutes', async () => {
    const session = await startSession();
    server.clock.advance(15 * MINUTE_MS - 1000);
    assert.equal(await getAccessStatus(session), 200);
    server.clock.advance(1000);
    assert.equal(await getAccessStatus(session), 401);
  });

  test("is refused with another token's signature", async () => {
    const [header, payload] = (await startSession()).accessToken.split('.');
    const [, , signature] = (await startSession()).accessToken.split('.');
    assert.equal(await getAccessStatus({ accessToken: `${header}.${payload}.${signature}` }), 401);
  });

  test('is refused unsigned', async () => {
    const [, payload] = (await startSession()).accessToken.split('.');
    const header = Buffer.from('{"alg":"none"}').toString('base64url');
    assert.equal(await getAccessStatus({ accessToken: `${header}.${payload}.` }), 401);
  });

  test('gives its own user, or none after a sign-out, when lookups share a query', async () => {
    const users = [await signUpUser(server), await signUpUser(server), await signUpUser(server)];
    await anonymous.post('/auth/signout', { refreshToken: users[1].session.refreshToken });
    const sessionIds = [2, 1, 0, 2].map((index) => decodeJwt(users[index].session.accessToken).sid);

    const identities = await Promise.all(sessionIds.map(server.dependencies.loadIdentity));

    assert.deepEqual(
      identities.map((identity) => identity?.user.email),
      [users[2].email, undefined, users[0].email, users[2].email],
    );
  });

  test('stops working at sign-out', async () => {
    const session = await startSession();
    await anonymous.post('/auth/signout', { refreshToken: session.refreshToken });
    assert.equal(await getAccessStatus(session), 401);
  });
});

describe('a refresh token', () => {
  test('is exchanged for a new pair', async () => {
    const first = await startSession();
    server.clock.advance(DAY_MS);
    const second = await refreshTokens(first);
    assert.notEqual(second.refreshToken, first.refreshToken);
    assert.equal(await getAccessStatus(second), 200);
  });

  test('works again after a lost reply', async () => {
    const first = await startSession();
    await refreshTokens(first);
    assert.equal((await sendRefresh(await refreshTokens(first))).status, 200);
  });

  test('gives one successor to five requests at once', async () => {
    const first = await startSession();
    const replies = await Promise.all(Array.from({ length: 5 }, () => refreshTokens(first)));
    assert.equal(new Set(replies.map((reply) => reply.refreshToken)).size, 1);
  });

  test('ends the session when it is used after its successor', async () => {
    const first = await startSession();
    const third = await refreshTokens(await refreshTokens(first));
    assertRefusal(await sendRefresh(first), 401, 'not_signed_in');
    assert.deepEqual([await getAccessStatus(third), (await sendRefresh(third)).status], [401, 401]);
  });

  test('that is wrong leaves the session alone', async () => {
    const session = await startSession();
    assert.equal((await sendRefresh({ refreshToken: `${session.refreshToken}x` })).status, 401);
    assert.equal((await sendRefresh(session)).status, 200);
  });

  test('expires after a year without use', async () => {
    const session = await startSession();
    server.clock.advance(365 * DAY_MS);
    assertRefusal(await sendRefresh(session), 401, 'not_signed_in');
  });

  test('whose reply was lost survives the purge job', async () => {
    const first = await startSession();
    await refreshTokens(first);
    server.clock.advance(60 * DAY_MS);
    await purgeExpiredCredentials(server.dependencies);
    assert.equal((await sendRefresh(first)).status, 200);
  });

  test('is not stored', async () => {
    const { refreshToken } = await startSession();
    const encodings = [Buffer.from(refreshToken), Buffer.from(refreshToken, 'base64url')];
    const { rowCount } = await server.pool.query(
      'SELECT FROM refresh_tokens WHERE token_hash = ANY($1)',
      [encodings],
    );
    assert.equal(rowCount, 0);
  });
});

describe('devices', () => {
  test('are listed newest first, with the current one marked', async () => {
    const user = await signUpUser(server);
    server.clock.advance(MINUTE_MS);
    await addDevice(user);
    const firstPage = await user.get('/me/devices?limit=1');
    const secondPage = await user.get(`/me/devices?cursor=${firstPage.nextCursor}`);
    assert.deepEqual(
      [...firstPage.items, ...secondPage.items].map((device) => device.isCurrent),
      [false, true],
    );
  });

  test('a remote sign-out holds from the next request', async () => {
    const user = await signUpUser(server);
    const lostPhone = await addDevice(user);
    const { id } = (await user.get('/me/devices')).items.find((device) => !device.isCurrent);
    await user.delete(`/me/devices/${id}`);
    assert.equal((await lostPhone.request('get', '/me')).status, 401);
  });

  test('signing out all others leaves the current one', async () => {
    const user = await signUpUser(server);
    await Promise.all([addDevice(user), addDevice(user)]);
    await user.delete('/me/devices');
    assert.deepEqual(
      (await user.get('/me/devices')).items.map((device) => device.isCurrent),
      [true],
    );
  });

  test("another user's cannot be signed out", async () => {
    const [user, stranger] = await Promise.all([signUpUser(server), signUpUser(server)]);
    const [{ id }] = (await user.get('/me/devices')).items;
    assertRefusal(await stranger.request('delete', `/me/devices/${id}`), 404, 'not_found');
  });

  test('a browser is named with its system', () => {
    const userAgent = 'Mozilla/5.0 (Windows NT 10.0) Chrome/130.0 Safari/537.36 Edg/130.0';
    assert.deepEqual(describeDevice({ 'user-agent': userAgent }), {
      deviceName: 'Edge on Windows',
      isBrowser: true,
    });
  });

  test('a phone is named by its model', () => {
    const headers = { 'user-agent': 'okhttp/4.12.0', 'x-device-name': 'Infinix X6525' };
    assert.deepEqual(describeDevice(headers), { deviceName: 'Infinix X6525', isBrowser: false });
  });
});

test('the purge job deletes expired sessions', async () => {
  await startSession();
  server.clock.advance(365 * DAY_MS);
  await purgeExpiredCredentials(server.dependencies);
  assert.equal((await server.pool.query('SELECT FROM sessions')).rowCount, 0);
});
