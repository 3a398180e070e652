import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { colors } from '../styles/theme.js';
import { LazyScreen } from './LazyScreen.js';
import { navigationRef } from './navigationRef.js';
import { renderScene, SceneHost } from './Scene';
import { useDocumentTitle } from './useDocumentTitle';

export const Stack = createStackNavigator();

const THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.page } };
const DOCUMENT_TITLE = { enabled: false };
const SCREEN_OPTIONS = { headerShown: false };

const renderPlainLayout = ({ children }) => <SceneHost>{children}</SceneHost>;

/**
 * A navigation container with a stack of `children` (Stack.Screen elements), then `routes`.
 * A custom `layout` must put its children in a SceneHost.
 */
export function StackContainer({
  routes,
  layout = renderPlainLayout,
  children,
  ...containerProps
}) {
  useDocumentTitle();
  useEffect(() => {
    SplashScreen.hide();
  }, []);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={THEME}
      documentTitle={DOCUMENT_TITLE}
      {...containerProps}
    >
      <Stack.Navigator screenOptions={SCREEN_OPTIONS} layout={layout} screenLayout={renderScene}>
        {children}
        {routes.map(({ name, title, loadScreen }) => (
          <Stack.Screen key={name} name={name} options={{ title }}>
            {(props) => <LazyScreen loadScreen={loadScreen} {...props} />}
          </Stack.Screen>
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
