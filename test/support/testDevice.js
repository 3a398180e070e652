import { getBusinessDay } from '@qistwar/core/days.js';
import mapValues from 'lodash/mapValues.js';
import pick from 'lodash/pick.js';
import { createApiClient } from '../../src/services/createApiClient.js';
import { createPhotoPart } from '../../src/services/photoPart.web.js';
import { createDevice } from '../../src/stores/createDevice.js';
import { buildQueryKey, parseQueryKey } from '../../src/stores/queryKey.js';
import { createMemoryStorage } from './memoryStorage.js';
import { createTestNetwork } from './testNetwork.js';

const DEFAULT_LIMITS = { maxBookAccounts: 20_000, maxOutboxPhotoCharacters: 4_000_000 };
const STORAGE_METHODS = ['getAllKeys', 'getItem', 'setItem', 'multiSet', 'multiRemove'];

const buildQuery = (path, params) => ({
  ...parseQueryKey(buildQueryKey(path, params)),
  pageCount: 1,
});

/** Starts the app's real data layer. After `kill()`, none of its I/O starts or completes. */
function startApp({ server, network, storage, limits, clockErrorMs }) {
  let isKilled = false;
  const timers = new Set();
  const haltIfKilled = () => (isKilled ? new Promise(() => {}) : Promise.resolve());
  const makeKillable =
    (operation) =>
    (...values) =>
      haltIfKilled()
        .then(() => operation(...values))
        .finally(haltIfKilled);

  const appStorage = mapValues(pick(storage, STORAGE_METHODS), makeKillable);
  const tokenStorage = {
    load: async () => JSON.parse(await appStorage.getItem('tokens')),
    save: (tokens) => appStorage.setItem('tokens', JSON.stringify(tokens)),
    clear: () => appStorage.multiRemove(['tokens']),
  };
  const clock = {
    now: () => new Date(server.clock.now().getTime() + clockErrorMs),
    schedule(callback, delayMs) {
      const timer = { callback, delayMs };
      timers.add(timer);
      return () => timers.delete(timer);
    },
  };
  const api = createApiClient({ http: network.createHttpClient(makeKillable), tokenStorage });
  const device = createDevice({
    api,
    tokenStorage,
    cacheStorage: appStorage,
    outboxStorage: appStorage,
    createPhotoPart,
    clock,
    limits: { ...DEFAULT_LIMITS, ...limits },
  });

  function kill() {
    isKilled = true;
  }

  return { ...device, api, timers, kill };
}

/** A phone that talks to `server` (`{ apiUrl, clock }`). Its timers fire only by `runTimers()`. */
export function createTestDevice(
  server,
  { storage = createMemoryStorage(), limits, clockErrorMs = 0 } = {},
) {
  const network = createTestNetwork(server.apiUrl);
  let app = startApp({ server, network, storage, limits, clockErrorMs });
  const getWorkspace = () => app.getWorkspace();

  /** Returns the `{ data, error }` that a screen would show now, without a request. */
  function getResult(path, params) {
    const today = getBusinessDay(getWorkspace().clock.now());
    return getWorkspace().queryResults.createSelector(buildQuery(path, params), today)();
  }

  return {
    network,
    storage,
    getWorkspace,
    getResult,
    getSession: () => app.session.store.getState(),
    isOnline: () => app.api.store.getState().isOnline,
    getOutboxItems: () => getWorkspace().outbox.getItems(),
    getBook: () => getWorkspace().offlineBook.getBook(),
    signIn: ({ email, password }) => app.session.signIn({ email, password }),
    reloadProfile: () => app.session.reloadProfile(),
    signOut: () => app.session.signOut(),
    saveChange: (change) => getWorkspace().saveChange(change),
    sendOutbox: () => getWorkspace().reconnect(),
    pullChanges: () => getWorkspace().pullChanges(),
    listTimerDelays: () => [...app.timers].map((timer) => timer.delayMs),
    runTimers() {
      const timers = [...app.timers];
      app.timers.clear();
      return Promise.all(timers.map((timer) => timer.callback()));
    },
    /** Returns the data that a screen shows once its request has succeeded or failed. */
    async read(path, params) {
      await getWorkspace().queryCache.loadQuery(buildQuery(path, params));
      return getResult(path, params).data;
    },
    disconnect() {
      network.isConnected = false;
      app.api.setOnline(false);
    },
    /** Restores the network, sends the Outbox and updates the book. */
    async sync() {
      // An attempt that began while disconnected has to fail first.
      await getWorkspace().reconnect();
      network.isConnected = true;
      await getWorkspace().reconnect();
      await getWorkspace().pullChanges();
    },
    /** Kills the app wherever it is and starts it again from what it had stored. */
    async restart() {
      app.kill();
      app = startApp({ server, network, storage, limits, clockErrorMs });
      await app.session.restoreSession();
      await getWorkspace().waitUntilOpen();
    },
  };
}

/** Returns a device with `client` (`{ email, password }`) signed in and the book downloaded. */
export async function signInDevice(server, client, options) {
  const device = createTestDevice(server, options);
  await device.signIn(client);
  await device.sync();
  return device;
}
