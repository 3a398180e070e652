import { getBusinessDay, getDayStart } from '@qistwar/core/days.js';
import sortBy from 'lodash/sortBy.js';

const OPENING_TIME_MS = 10 * 60 * 60 * 1000;
const EVENT_INTERVAL_MS = 17 * 60 * 1000;
const MAX_TIME_OF_DAY_MS = 21 * 60 * 60 * 1000;

/**
 * Collects dated events and replays them in order, moving `clock` to each event's day.
 * `sessions` holds each login's latest session, and `accounts` the customers with their plans.
 */
export function createShopTimeline({ apiUrl, clock }) {
  const startedAtMs = clock.now().getTime();
  const today = getBusinessDay(startedAtMs);
  const sessions = {};
  const events = [];

  function sendRequest(login, method, path, body) {
    const headers = { 'Content-Type': 'application/json' };
    if (login) headers.Authorization = `Bearer ${sessions[login].accessToken}`;
    return fetch(apiUrl + path, { method, headers, body: JSON.stringify(body) });
  }

  /** Calls the API as `login`, a key of SAMPLE_LOGINS, or anonymously if it is null. */
  async function request(login, method, path, body) {
    let response = await sendRequest(login, method, path, body);
    if (response.status === 401 && login) {
      const { refreshToken } = sessions[login];
      sessions[login] = await request(null, 'POST', '/auth/refresh', { refreshToken });
      response = await sendRequest(login, method, path, body);
    }
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} answered ${response.status}: ${text}`);
    return text && JSON.parse(text);
  }

  /** Registers `runEvent` for `day`. An event dated after today is dropped. */
  function schedule(day, runEvent) {
    if (day <= today) events.push({ day, runEvent });
  }

  async function runSchedule() {
    let timeMs = 0;
    for (const { day, runEvent } of sortBy(events, 'day')) {
      const dayStartMs = getDayStart(day).getTime();
      timeMs = Math.max(timeMs, dayStartMs + OPENING_TIME_MS) + EVENT_INTERVAL_MS;
      timeMs = Math.min(timeMs, dayStartMs + MAX_TIME_OF_DAY_MS, startedAtMs);
      clock.set(new Date(timeMs));
      await runEvent();
    }
    clock.set(null);
  }

  return { today, sessions, accounts: [], request, schedule, runSchedule };
}
