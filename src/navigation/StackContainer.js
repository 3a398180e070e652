import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { colors } from '../styles/theme.js';
import { LazyScreen } from './LazyScreen.js';
import { navigationRef } from './navigationRef.js';
import { renderScene } from './Scene';

export const Stack = createStackNavigator();

const THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.page } };
const DOCUMENT_TITLE = {
  formatter: (options) => (options?.title ? `${options.title} · Qistwar` : 'Qistwar'),
};
const SCREEN_OPTIONS = {
  headerShown: false,
  // Without `flex: 1` a card grows with its content on web, and FlashList mounts every row.
  cardStyle: { flex: 1 },
  // On web, detaching sets `display: none`. Scene hides the previous screen instead.
  detachPreviousScreen: Platform.OS !== 'web',
};

/** A navigation container with a stack of `children` (Stack.Screen elements), then `routes`. */
export function StackContainer({ routes, layout, children, ...containerProps }) {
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
