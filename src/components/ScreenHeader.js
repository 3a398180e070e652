import { useNavigation } from '@react-navigation/native';
import { IconButton } from './IconButton.js';
import { Text } from './Text.js';
import { View } from './View';

export function ScreenHeader({ title, subtitle, variant, right, onBack }) {
  const navigation = useNavigation();
  const hasBackButton = Boolean(onBack) || (variant === 'stack' && navigation.canGoBack());
  return (
    <View className="min-h-16 flex-row items-center gap-2 px-5 py-2">
      {hasBackButton && (
        <IconButton
          icon="arrow-back"
          label="Back"
          onPress={onBack ?? navigation.goBack}
          className="-ml-3"
        />
      )}
      <View className="flex-1">
        <Text
          role="heading"
          aria-level={1}
          variant={variant === 'tab' ? 'title' : 'heading'}
          numberOfLines={1}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {right}
    </View>
  );
}
