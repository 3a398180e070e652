import { createStore } from 'zustand/vanilla';
import { createCanceledError } from './apiError.js';
import { sendRequest } from './sendRequest.js';

/**
 * The API client of one device. `http` is an axios instance and `tokenStorage` keeps the tokens
 * across restarts. `store` holds `{ isOnline, accessToken }`.
 */
export function createApiClient({ http, tokenStorage }) {
  const store = createStore(() => ({ isOnline: true, accessToken: null }));
  // One object for each sign-in, so that a request is never retried with another user's token.
  let activeSession = null;

  function setOnline(isOnline) {
    if (store.getState().isOnline !== isOnline) store.setState({ isOnline });
  }

  async function send(options, accessToken) {
    const authorization = accessToken && { Authorization: `Bearer ${accessToken}` };
    try {
      const headers = { ...options.headers, ...authorization };
      const body = await sendRequest(http, { ...options, headers });
      setOnline(true);
      return body;
    } catch (error) {
      if (error.code !== 'canceled') setOnline(!error.isOffline);
      throw error;
    }
  }

  async function refreshTokens(session) {
    try {
      const body = { refreshToken: session.refreshToken };
      const { accessToken, refreshToken } = await send({
        method: 'post',
        path: '/auth/refresh',
        body,
      });
      if (session !== activeSession) return;
      // On a full disk the stored refresh token stays in use: it works until its successor is used.
      session.refreshToken = await tokenStorage.save({ accessToken, refreshToken }).then(
        () => refreshToken,
        () => session.refreshToken,
      );
      session.accessToken = accessToken;
      if (session === activeSession) store.setState({ accessToken });
    } catch (error) {
      if (error.status === 401 && session === activeSession) session.onExpired();
      throw error;
    } finally {
      session.pendingRefresh = null;
    }
  }

  async function sendWithRefresh(session, options) {
    const { accessToken } = session;
    try {
      return await send(options, accessToken);
    } catch (error) {
      if (error.status !== 401 || session !== activeSession) throw error;
    }
    // Requests that fail together share one refresh; one that fails later finds the new token.
    if (session.accessToken === accessToken) {
      await (session.pendingRefresh ??= refreshTokens(session));
    }
    if (session !== activeSession) throw createCanceledError();
    return send(options, session.accessToken);
  }

  /** Takes `{ method, path, params, body, ...axiosOptions }`; returns the body or throws ApiError. */
  async function request(options) {
    const session = activeSession;
    if (!session) return send(options);
    try {
      return await sendWithRefresh(session, options);
    } catch (error) {
      if (error.status === 403 && session === activeSession) session.onForbidden();
      throw error;
    }
  }

  /** `onExpired` runs when the refresh token is refused, and `onForbidden` after any 403. */
  function startSession({ accessToken, refreshToken }, { onExpired, onForbidden }) {
    activeSession = { accessToken, refreshToken, onExpired, onForbidden, pendingRefresh: null };
    store.setState({ accessToken });
  }

  /** Returns the ended session's refresh token, if there was a session. */
  function endSession() {
    const refreshToken = activeSession?.refreshToken;
    activeSession = null;
    store.setState({ accessToken: null });
    return refreshToken;
  }

  return { store, request, setOnline, startSession, endSession };
}
