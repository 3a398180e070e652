import { ScrollView } from 'react-native';
import { Icon } from '../../components/Icon.js';
import { Text } from '../../components/Text.js';
import { View } from '../../components/View';
import { colors } from '../../styles/theme.js';

export function WelcomeSlide({ icon, title, message, width }) {
  return (
    <ScrollView
      style={{ width }}
      contentContainerClassName="grow items-center justify-center gap-2 px-8"
    >
      <View className="mb-6 h-44 w-44 items-center justify-center rounded-full bg-primary-tint">
        <View className="h-28 w-28 items-center justify-center rounded-full bg-primary">
          <Icon name={icon} size={56} color={colors.white} />
        </View>
      </View>
      <Text role="heading" variant="title" className="text-center">
        {title}
      </Text>
      <Text className="max-w-dialog text-center text-muted">{message}</Text>
    </ScrollView>
  );
}
