import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { enableScreens } from 'react-native-screens';
import { Icon } from '../components/Icon.js';
import { useIsWide } from '../hooks/useIsWide.js';
import { colors, fontFamilies } from '../styles/theme.js';
import { LazyScreen } from './LazyScreen.js';

// Off by default on web, where the keyboard would then reach the controls of hidden tabs.
if (Platform.OS === 'web') enableScreens();

const Tab = createBottomTabNavigator();

const TAB_BAR_HEIGHT = 60;

/** The bottom tabs. In the wide layout NavigationRail replaces the bar. */
export function TabNavigator({ routes }) {
  const isWide = useIsWide();
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      backBehavior="history"
      tabBar={isWide ? () => null : undefined}
      screenOptions={{
        headerShown: false,
        tabBarHideOnKeyboard: true,
        tabBarActiveTintColor: colors.primary.DEFAULT,
        tabBarInactiveTintColor: colors.muted.DEFAULT,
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
