import { ROLE_LABELS } from '@qistwar/core/labels.js';
import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import { useEffect } from 'react';
import { Avatar } from '../components/Avatar.js';
import { Logo } from '../components/shell/Logo.js';
import { Text } from '../components/Text.js';
import { Touchable } from '../components/Touchable';
import { View } from '../components/View';
import { useSearchShortcut } from '../hooks/useSearchShortcut';
import { useSessionStore } from '../stores/sessionStore.js';
import { TabIcon } from './TabIcon.js';

function RailTab({ route, isSelected, onPress }) {
  return (
    <Touchable
      role="tab"
      aria-label={route.title}
      aria-selected={isSelected}
      onPress={onPress}
      className={`min-h-12 flex-row items-center gap-3 rounded-xl px-3 ${isSelected ? 'bg-primary-tint' : ''}`}
    >
      <TabIcon name={route.tabIcon} size={22} isSelected={isSelected} />
      <Text className={isSelected ? 'font-semibold text-primary' : 'font-medium text-muted-strong'}>
        {route.title}
      </Text>
    </Touchable>
  );
}

function MemberSummary() {
  const member = useSessionStore((session) => session.member);
  return (
    <View className="flex-row items-center gap-3 border-t border-line p-4">
      <Avatar name={member.name} size={36} />
      <View className="flex-1">
        <Text variant="label" numberOfLines={1}>
          {member.name}
        </Text>
        <Text variant="small">{ROLE_LABELS[member.role]}</Text>
      </View>
    </View>
  );
}

/** A screen opened by its URL came from no tab, so it selects the tab that starts its path, if any. */
function getSelectedTabName(tabRoutes, { routes: [tabsRoute, firstPushedRoute] }) {
  if (!firstPushedRoute?.path) return getFocusedRouteNameFromRoute(tabsRoute) ?? 'Home';
  const [, firstSegment] = firstPushedRoute.path.split(/[/?]/);
  return tabRoutes.find(({ path }) => path === firstSegment)?.name;
}

/** The tabs of the wide layout. `stackState` and `navigation` belong to the member's stack. */
export function NavigationRail({ routes, stackState, navigation }) {
  const selectedName = getSelectedTabName(routes, stackState);
  const requestedTab = stackState.routes[0].params?.requestedTab;
  const openTab = (name) => navigation.popTo('Tabs', { requestedTab: name });
  const isCustomersTabShown = selectedName === 'Customers' && stackState.routes.length === 1;

  // On its own tab, the search field takes the shortcut itself.
  useSearchShortcut(() => {
    if (!isCustomersTabShown) openTab('Customers');
  });

  // Closing the pushed screens and changing the tab are separate updates. As one, they would replace
  // the browser's first history entry, and Back would leave the portal and sign the user out.
  useEffect(() => {
    if (!requestedTab) return undefined;
    const timer = setTimeout(() => navigation.navigate('Tabs', { screen: requestedTab }));
    return () => clearTimeout(timer);
  }, [navigation, requestedTab]);

  return (
    <View role="navigation" className="w-56 border-r border-line bg-card">
      <View className="px-5 py-4">
        <Logo />
      </View>
      <View role="tablist" className="flex-1 gap-1 p-3">
        {routes.map((route) => (
          <RailTab
            key={route.name}
            route={route}
            isSelected={route.name === selectedName}
            onPress={() => openTab(route.name)}
          />
        ))}
      </View>
      <MemberSummary />
    </View>
  );
}
