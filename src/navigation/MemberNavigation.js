import noop from 'lodash/noop.js';
import { useEffect, useMemo, useState } from 'react';
import { Platform } from 'react-native';
import { loadSlideAnimation } from '../components/SlideIn.js';
import { createMemberLinking } from './linking.js';
import { MemberLayout } from './MemberLayout.js';
import { getRoleRoutes } from './routes/index.js';
import { prefetchScreens } from './screenCache.js';
import { Stack, StackContainer } from './StackContainer.js';
import { TabNavigator } from './TabNavigator.js';

/** The tabs and pushed screens that `role` may open, starting at the URL path `initialPath`. */
export function MemberNavigation({ role, initialPath, onReady }) {
  const routes = useMemo(() => getRoleRoutes(role), [role]);
  const linking = useMemo(() => createMemberLinking(routes), [routes]);
  const [initialState] = useState(() => linking.getStateFromPath(initialPath));
  const { tabRoutes, stackRoutes } = routes;

  useEffect(() => {
    // A browser tab must hold every screen before it goes offline. The Android bundle already does.
    if (Platform.OS === 'web') prefetchScreens([...tabRoutes, ...stackRoutes]);
    loadSlideAnimation().catch(noop);
  }, [tabRoutes, stackRoutes]);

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
