import { getStateFromPath } from '@react-navigation/native';
import { businessSetupRoutes, signedOutRoutes } from './routes/auth.js';

function buildScreenPaths(routes) {
  return Object.fromEntries(routes.map(({ name, path, parse }) => [name, { path, parse }]));
}

const AUTH_CONFIG = { screens: buildScreenPaths([...signedOutRoutes, ...businessSetupRoutes]) };

/** Maps URLs to `routes`. Any other URL opens the first of them. */
export function createAuthLinking(routes) {
  const config = { screens: buildScreenPaths(routes) };
  return {
    prefixes: [],
    config,
    getStateFromPath: (path) =>
      getStateFromPath(path, config) ?? { routes: [{ name: routes[0].name }] },
  };
}

/** Maps URLs to a member's screens, each with the tabs beneath it. A sign-in URL opens Home. */
export function createMemberLinking({ tabRoutes, stackRoutes }) {
  const config = {
    initialRouteName: 'Tabs',
    screens: { Tabs: { screens: buildScreenPaths(tabRoutes) }, ...buildScreenPaths(stackRoutes) },
  };
  return {
    prefixes: [],
    config,
    getStateFromPath: (path) =>
      getStateFromPath(getStateFromPath(path, AUTH_CONFIG) ? '/' : path, config),
  };
}
