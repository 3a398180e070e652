import './src/styles/global.css';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { KitRoot } from './src/components/KitRoot.js';
import { ErrorBoundary } from './src/components/shell/ErrorBoundary.js';
import { ServicesContext } from './src/hooks/useServices.js';
import { AppNavigation } from './src/navigation/AppNavigation.js';
import { fontAssets } from './src/styles/fontAssets.js';
import { registerUrduFont } from './src/styles/registerUrduFont';

// StackContainer hides the splash screen once the session is restored.
SplashScreen.preventAutoHideAsync();
registerUrduFont();

/** The root component. `services` holds the optional `push` and `subscriptions` providers. */
export function App({ services }) {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  if (!areFontsLoaded && !fontError) return null;

  return (
    <ServicesContext value={services}>
      <StatusBar style="dark" />
      <KitRoot>
        <ErrorBoundary>
          <AppNavigation />
        </ErrorBoundary>
      </KitRoot>
    </ServicesContext>
  );
}
