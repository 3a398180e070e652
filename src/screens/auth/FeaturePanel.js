import { Icon } from '../../components/Icon.js';
import { Text } from '../../components/Text.js';
import { View } from '../../components/View';
import { colors } from '../../styles/theme.js';
import { FEATURES } from './features.js';

export function FeaturePanel() {
  return (
    <View className="w-5/12 items-center justify-center bg-primary p-10">
      <View className="w-full max-w-dialog gap-8">
        <Text variant="display" className="text-white">
          Your installment register, always up to date
        </Text>
        {FEATURES.map(({ icon, title, message }) => (
          <View key={title} className="flex-row gap-4">
            <View className="h-12 w-12 items-center justify-center rounded-xl bg-primary-pressed">
              <Icon name={icon} size={24} color={colors.white} />
            </View>
            <View className="flex-1">
              <Text variant="heading" className="text-white">
                {title}
              </Text>
              <Text className="text-primary-tint">{message}</Text>
            </View>
          </View>
        ))}
      </View>
    </View>
  );
}
