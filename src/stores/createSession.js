import isEqual from 'lodash/isEqual.js';
import noop from 'lodash/noop.js';
import { createStore } from 'zustand/vanilla';

const PROFILE_KEY = 'profile';
export const PLAN_DRAFT_KEY = 'planDraft';
export const FORM_BACKUP_KEY = 'formBackup';
const EMPTY_PROFILE = { user: null, member: null, business: null };

/**
 * Who is signed in on one device. `store` holds `{ status, user, member, business }`, and
 * `hasExpired`, which is true if the server ended the last session and the user did not.
 */
export function createSession({ api, tokenStorage, cacheStorage }) {
  const store = createStore(() => ({ status: 'restoring', hasExpired: false, ...EMPTY_PROFILE }));
  let profileRequestCount = 0;
  let appliedRequestNumber = 0;

  async function setProfile({ user, member, business }) {
    const state = { status: 'signedIn', hasExpired: false, user, member, business };
    if (isEqual(state, store.getState())) return;
    store.setState(state);
    // If this write fails, the next cold start asks the server for the profile.
    await cacheStorage
      .multiSet([[PROFILE_KEY, JSON.stringify({ user, member, business })]])
      .catch(noop);
  }

  /** Loads the user's name, role and business again. Throws ApiError when that fails. */
  async function reloadProfile() {
    const requestNumber = ++profileRequestCount;
    const profile = await api.request({ path: '/me' });
    if (requestNumber <= appliedRequestNumber) return;
    appliedRequestNumber = requestNumber;
    await setProfile(profile);
  }

  const reloadProfileInBackground = () => reloadProfile().catch(noop);

  async function endSession({ hasExpired = false } = {}) {
    const refreshToken = api.endSession();
    // Responses to profile requests still in flight belong to the ended session.
    appliedRequestNumber = profileRequestCount;
    store.setState({ status: 'signedOut', hasExpired, ...EMPTY_PROFILE });
    await Promise.all([
      tokenStorage.clear(),
      cacheStorage.multiRemove([PROFILE_KEY, PLAN_DRAFT_KEY, FORM_BACKUP_KEY]),
    ]);
    return refreshToken;
  }

  function startSession(tokens) {
    api.startSession(tokens, {
      onExpired: () => endSession({ hasExpired: true }),
      onForbidden: reloadProfileInBackground,
    });
  }

  async function authenticate(path, body) {
    const { accessToken, refreshToken, ...profile } = await api.request({
      method: 'post',
      path,
      body,
    });
    // A stored profile must never sit beside another user's tokens.
    await cacheStorage.multiRemove([PROFILE_KEY]);
    await tokenStorage.save({ accessToken, refreshToken });
    startSession({ accessToken, refreshToken });
    await setProfile(profile);
  }

  async function resumeStoredSession() {
    const [tokens, profileJson] = await Promise.all([
      tokenStorage.load(),
      cacheStorage.getItem(PROFILE_KEY),
    ]);
    if (!tokens) return false;
    startSession(tokens);
    if (profileJson) {
      await setProfile(JSON.parse(profileJson));
      reloadProfileInBackground();
    } else {
      await reloadProfile();
    }
    return true;
  }

  /** Resumes the stored session without waiting for the network. */
  async function restoreSession() {
    if (await resumeStoredSession().catch(() => false)) return;
    api.endSession();
    store.setState({ status: 'signedOut', ...EMPTY_PROFILE });
  }

  /** Works offline too: the server's session then ends when its refresh token expires. */
  async function signOut() {
    const refreshToken = await endSession();
    if (!refreshToken) return;
    api.request({ method: 'post', path: '/auth/signout', body: { refreshToken } }).catch(noop);
  }

  return {
    store,
    restoreSession,
    signIn: (credentials) => authenticate('/auth/signin', credentials),
    signUp: (account) => authenticate('/auth/signup', account),
    resetPassword: (reset) => authenticate('/auth/reset-password', reset),
    signOut,
    reloadProfile,
  };
}
