import { getBusinessDay } from '@qistwar/core/days.js';
import { hasPermission } from '@qistwar/core/roles.js';
import { parseInput } from '@qistwar/core/schemas/parseInput.js';
import { createForbiddenError, HttpError, requireRecord } from '../../server/http/errors.js';
import { createNotSignedInError } from './errors.js';

const matchPath = (route, path) =>
  new RegExp(`^${route.path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`).exec(path);

function authorizeRequest({ usersByAccessToken }, access, accessToken) {
  const user = usersByAccessToken.get(accessToken);
  if (access === 'public') return user;
  if (!user) throw createNotSignedInError();
  if (access === 'user') return user;
  if (!user.member) throw new HttpError(403, 'no_business', 'You are not a member of a business.');
  if (!hasPermission(user.member.role, access)) throw createForbiddenError();
  return user;
}

/**
 * Runs the first route that matches and returns `{ status, body }`. A route has the form of the
 * server's, plus `findRepeat(context)`, which returns the record of a repeated `clientId`.
 */
export async function dispatchRequest(state, { method, path, query, body, accessToken }) {
  const route = requireRecord(
    state.routes.find((candidate) => candidate.method === method && matchPath(candidate, path)),
    'address',
  );
  const user = authorizeRequest(state, route.access, accessToken);
  const now = state.clock.now();
  const context = {
    ...state,
    user,
    member: user?.member,
    shop: user?.shop,
    now,
    today: getBusinessDay(now),
    params: { ...matchPath(route, path).groups },
    query: route.query ? parseInput(route.query, query) : query,
    body: route.body ? parseInput(route.body, body ?? {}) : body,
  };
  const repeatedRecord = route.findRepeat?.(context);
  if (repeatedRecord) return { status: 200, body: repeatedRecord };
  return { status: route.status ?? 200, body: await route.handle(context) };
}
