import { View } from 'react-native';
import { Screen } from '../../components/Screen.js';
import { Logo } from '../../components/shell/Logo.js';
import { Text } from '../../components/Text.js';
import { useIsWide } from '../../hooks/useIsWide.js';
import { FeaturePanel } from './FeaturePanel.js';

/** The centred form of a sign-in screen. In a wide window the product's features sit beside it. */
export function AuthPage({ title, message, children }) {
  return (
    <View className="flex-1 flex-row">
      {useIsWide() && <FeaturePanel />}
      <Screen variant="plain" width="form" className="justify-center">
        {/* react-native-web renders this role as a <form>, which password managers need. */}
        <View role="form" className="w-full max-w-dialog gap-3 self-center">
          <View className="mb-2 items-center gap-1">
            <Logo />
            <Text role="heading" aria-level={1} variant="title" className="mt-4 text-center">
              {title}
            </Text>
            <Text className="text-center text-muted">{message}</Text>
          </View>
          {children}
        </View>
      </Screen>
    </View>
  );
}
