import { Image } from 'react-native';
import logoImage from '../../../assets/icons/logo.png';
import { Text } from '../Text.js';
import { View } from '../View';

/** Qistwar's mark beside its name. */
export function Logo() {
  return (
    <View className="flex-row items-center gap-3">
      <Image source={logoImage} aria-hidden style={{ width: 36, height: 36 }} />
      <Text className="text-xl font-bold">Qistwar</Text>
    </View>
  );
}
