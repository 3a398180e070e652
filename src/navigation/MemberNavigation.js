import { useMemo, useState } from 'react';
import { createMemberLinking } from './linking.js';
import { MemberLayout } from './MemberLayout.js';
import { getRoleRoutes } from './routes/index.js';
import { Stack, StackContainer } from './StackContainer.js';
import { TabNavigator } from './TabNavigator.js';
import { usePrefetch } from './usePrefetch';

/** The tabs and pushed screens that `role` may open, starting at the URL path `initialPath`. */
export function MemberNavigation({ role, initialPath, onReady }) {
  const routes = useMemo(() => getRoleRoutes(role), [role]);
  const linking = useMemo(() => createMemberLinking(routes), [routes]);
  const [initialState] = useState(() => linking.getStateFromPath(initialPath));
  const { tabRoutes, stackRoutes } = routes;

  usePrefetch(routes);

  return (
    <StackContainer
      routes={stackRoutes}
      linking={linking}
      initialState={initialState}
      onReady={onReady}
      layout={(props) => <MemberLayout tabRoutes={tabRoutes} {...props} />}
    >
      <Stack.Screen name="Tabs">{() => <TabNavigator routes={tabRoutes} />}</Stack.Screen>
    </StackContainer>
  );
}
