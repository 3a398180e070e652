import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsWide } from '../hooks/useIsWide.js';
import { LazyScreen } from './LazyScreen.js';
import { renderScene, SceneHost } from './Scene';
import { TabBar } from './TabBar.js';

const Tab = createBottomTabNavigator();

const SCREEN_OPTIONS = { headerShown: false };

/** The bottom tabs. In the wide layout NavigationRail replaces the bar. */
export function TabNavigator({ routes }) {
  const isWide = useIsWide();
  return (
    <Tab.Navigator
      backBehavior="history"
      screenLayout={renderScene}
      screenOptions={SCREEN_OPTIONS}
      tabBar={() => null}
      // The bar is in the layout, because on web SceneHost shows only the screens.
      layout={({ state, navigation, children }) => (
        <>
          <SceneHost>{children}</SceneHost>
          {!isWide && <TabBar tabRoutes={routes} state={state} navigation={navigation} />}
        </>
      )}
    >
      {routes.map(({ name, title, loadScreen }) => (
        <Tab.Screen key={name} name={name} options={{ title }}>
          {(props) => <LazyScreen loadScreen={loadScreen} {...props} />}
        </Tab.Screen>
      ))}
    </Tab.Navigator>
  );
}
