import { memo } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from '../components/Text.js';
import { Touchable } from '../components/Touchable';
import { View } from '../components/View';
import { useIsKeyboardVisible } from '../hooks/useIsKeyboardVisible.js';
import { TabIcon } from './TabIcon.js';

// Memoized, because the bar renders on every navigation and at most two of its tabs change.
const BarTab = memo(function BarTab({ navigation, route, title, icon, isSelected }) {
  function handlePress() {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!isSelected && !event.defaultPrevented) navigation.navigate(route.name, route.params);
  }

  return (
    <Touchable
      role="tab"
      aria-label={title}
      aria-selected={isSelected}
      onPress={handlePress}
      className="h-[60px] flex-1 items-center justify-center gap-0.5 web:focus-visible:-outline-offset-2"
    >
      <TabIcon name={icon} size={24} isSelected={isSelected} />
      {/* Five labels share a phone's width, and a larger font would truncate them. */}
      <Text
        allowFontScaling={false}
        className={`font-medium text-[11px] leading-4 ${isSelected ? 'text-primary' : 'text-muted'}`}
      >
        {title}
      </Text>
    </Touchable>
  );
});

/**
 * The tab navigator's bar. The default one renders every tab twice over on each navigation,
 * and on web once more for each frame of its press animation.
 */
export function TabBar({ tabRoutes, state, navigation }) {
  const insets = useSafeAreaInsets();
  if (useIsKeyboardVisible()) return null;
  return (
    <View
      role="tablist"
      className="flex-row border-t border-line bg-card"
      style={{ paddingBottom: insets.bottom }}
    >
      {tabRoutes.map(({ name, title, tabIcon }, index) => (
        <BarTab
          key={name}
          navigation={navigation}
          route={state.routes[index]}
          title={title}
          icon={tabIcon}
          isSelected={index === state.index}
        />
      ))}
    </View>
  );
}
