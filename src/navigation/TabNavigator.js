import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../components/Icon.js';
import { useIsWide } from '../hooks/useIsWide.js';
import { colors, fontFamilies } from '../styles/theme.js';
import { LazyScreen } from './LazyScreen.js';
import { renderScene } from './Scene.js';

const Tab = createBottomTabNavigator();

const TAB_BAR_HEIGHT = 60;

/** The bottom tabs. In the wide layout NavigationRail replaces the bar. */
export function TabNavigator({ routes }) {
  const isWide = useIsWide();
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      backBehavior="history"
      screenLayout={renderScene}
      tabBar={isWide ? () => null : undefined}
      screenOptions={{
        headerShown: false,
        tabBarHideOnKeyboard: true,
        tabBarActiveTintColor: colors.primary.DEFAULT,
        tabBarInactiveTintColor: colors.muted.DEFAULT,
        // Five labels share a phone's width, and a larger font would truncate them.
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: { fontFamily: fontFamilies.medium, fontSize: 11, lineHeight: 16 },
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, borderColor: colors.line },
      }}
    >
      {routes.map(({ name, title, tabIcon, loadScreen }) => (
        <Tab.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarAccessibilityLabel: title,
            tabBarIcon: ({ focused, color }) => (
              <Icon name={focused ? tabIcon : `${tabIcon}-outline`} size={24} color={color} />
            ),
          }}
        >
          {(props) => <LazyScreen loadScreen={loadScreen} {...props} />}
        </Tab.Screen>
      ))}
    </Tab.Navigator>
  );
}
