import { memo, useMemo } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { OfflineBanner } from '../components/offline/OfflineBanner.js';
import { PushNotice } from '../components/settings/PushNotice.js';
import { View } from '../components/View';
import { useIsWide } from '../hooks/useIsWide.js';
import { useSync } from '../hooks/useSync.js';
import { NavigationRail } from './NavigationRail.js';
import { SceneHost } from './Scene';

// Memoized, because the layout renders on every navigation.
const Banners = memo(function Banners({ navigation }) {
  return (
    <>
      <OfflineBanner onPress={() => navigation.navigate('Outbox')} />
      <PushNotice />
    </>
  );
});

/** Surrounds the member's stack, so that the rail and the banner stay on pushed screens too. */
export function MemberLayout({ tabRoutes, state, navigation, children }) {
  useSync();
  const isWide = useIsWide();
  const { top, right, bottom, left } = useSafeAreaInsets();
  // The banner sits above the screens, so this layout takes every inset but the bottom one.
  const screenInsets = useMemo(() => ({ top: 0, right: 0, bottom, left: 0 }), [bottom]);

  return (
    <View
      className="flex-1 flex-row bg-card"
      style={{ paddingTop: top, paddingRight: right, paddingLeft: left }}
    >
      {isWide && <NavigationRail routes={tabRoutes} stackState={state} navigation={navigation} />}
      <View className="flex-1">
        <SafeAreaInsetsContext value={screenInsets}>
          <Banners navigation={navigation} />
          <SceneHost>{children}</SceneHost>
        </SafeAreaInsetsContext>
      </View>
    </View>
  );
}
