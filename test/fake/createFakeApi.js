import { EventEmitter, once } from 'node:events';
import mapValues from 'lodash/mapValues.js';
import { createAxiosAdapter } from './createAxiosAdapter.js';
import { dispatchRequest } from './dispatchRequest.js';
import { convertErrorToResponse } from './errors.js';
import { BUILT_IN_ROUTES } from './routes.js';

const cloneAsJson = (value) => value && JSON.parse(JSON.stringify(value));

function parseRequest({ path: pathAndQuery, params, ...request }) {
  const [path, queryString] = pathAndQuery.split('?');
  const query = { ...Object.fromEntries(new URLSearchParams(queryString)), ...params };
  return { ...request, path, query: mapValues(query, String) };
}

/**
 * An in-memory fake of the API's main endpoints, built on core. The app reaches it through
 * `adapter`, and `createShop(api)` fills it as it fills the real server.
 * test/server/contract.test.js runs against both.
 */
export function createFakeApi({ clock = { now: () => new Date() } } = {}) {
  const state = {
    clock,
    routes: [...BUILT_IN_ROUTES],
    users: [],
    usersByAccessToken: new Map(),
    usersByRefreshToken: new Map(),
  };
  const appRequests = [];
  const events = new EventEmitter().setMaxListeners(0);
  let writeCount = 0;
  let isOffline = false;
  const lostReplyKeys = new Set();

  async function sendRequest(request) {
    const response = await dispatchRequest(state, parseRequest(request)).catch(
      convertErrorToResponse,
    );
    if (request.method !== 'get') {
      writeCount += 1;
      events.emit('write');
    }
    return { status: response.status, body: cloneAsJson(response.body) };
  }

  async function sendAppRequest(request) {
    appRequests.push(parseRequest(request));
    const isLost = lostReplyKeys.delete(`${request.method} ${request.path}`);
    return { ...(await sendRequest(request)), isLost };
  }

  return {
    clock,
    sendRequest,
    adapter: createAxiosAdapter({ sendRequest: sendAppRequest, isOffline: () => isOffline }),

    /**
     * Adds or overrides a route such as `/plans/:id/close`. `handle({ params, query, body, member,
     * today })` returns the response body, or throws a RuleError or an HttpError to refuse.
     */
    addHandler(method, path, handle) {
      state.routes.unshift({ method, path, access: 'public', handle });
    },

    /** Returns the `{ query, body }` of each request that the app has sent to `path`. */
    listRequests: (method, path) =>
      appRequests.filter((request) => request.method === method && request.path === path),

    /** Affects only `adapter`, so a test can still act as another device. */
    setOffline(nextIsOffline) {
      isOffline = nextIsOffline;
    },

    /** The app's next such request is applied, but fails as if the connection had dropped. */
    loseNextReply: (method, path) => lostReplyKeys.add(`${method} ${path}`),

    getWriteCount: () => writeCount,
    waitForWrite: () => once(events, 'write'),

    expireAccessTokens: () => state.usersByAccessToken.clear(),
  };
}
