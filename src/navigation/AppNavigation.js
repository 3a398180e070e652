import { useEffect, useState } from 'react';
import { AppLockGate } from '../components/settings/AppLockGate';
import { restoreSession } from '../stores/sessionActions.js';
import { useSessionStore } from '../stores/sessionStore.js';
import { AuthNavigation } from './AuthNavigation.js';
import { getReturnPath, registerLaunch } from './launch';
import { MemberNavigation } from './MemberNavigation.js';
import { businessSetupRoutes, signedOutRoutes } from './routes/auth.js';

const DEFAULT_LAUNCH = { isFirstLaunch: false, path: '/' };
const WELCOME_STATE = { routes: [{ name: 'Welcome' }] };

/** Shows the screens that fit the session: sign-in, business set-up, or a member's own. */
export function AppNavigation() {
  const status = useSessionStore((session) => session.status);
  const role = useSessionStore((session) => session.member?.role);
  const [launch, setLaunch] = useState(null);
  const resetLaunch = () => setLaunch(DEFAULT_LAUNCH);

  useEffect(() => {
    restoreSession();
    registerLaunch().then(setLaunch, resetLaunch);
  }, []);

  // A subscriber runs before the render in which Sign-in replaces the URL.
  useEffect(
    () =>
      useSessionStore.subscribe(({ hasExpired }) => {
        if (hasExpired) setLaunch({ ...DEFAULT_LAUNCH, path: getReturnPath() });
      }),
    [],
  );

  if (status === 'restoring' || !launch) return null;
  if (status === 'signedOut') {
    const initialState = launch.isFirstLaunch ? WELCOME_STATE : undefined;
    return <AuthNavigation key={status} routes={signedOutRoutes} initialState={initialState} />;
  }
  if (!role) return <AuthNavigation key={status} routes={businessSetupRoutes} />;
  // The launch applies once: whoever signs in next on this device starts at Home.
  return (
    <AppLockGate>
      <MemberNavigation role={role} initialPath={launch.path} onReady={resetLaunch} />
    </AppLockGate>
  );
}
