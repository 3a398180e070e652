import { useMemo } from 'react';
import { createAuthLinking } from './linking.js';
import { StackContainer } from './StackContainer.js';

export function AuthNavigation({ routes, initialState }) {
  const linking = useMemo(() => createAuthLinking(routes), [routes]);
  return <StackContainer routes={routes} linking={linking} initialState={initialState} />;
}
