import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/Button.js';
import { View } from '../../components/View';

const LINK_PROPS = {
  variant: 'plain',
  size: 'small',
  className: 'grow border border-line bg-card',
};

export function RelatedListLinks() {
  const navigation = useNavigation();
  return (
    <View className="flex-row gap-2">
      <Button
        icon="shield-checkmark-outline"
        title="Guarantors"
        onPress={() => navigation.navigate('Guarantors')}
        {...LINK_PROPS}
      />
      <Button
        icon="ban-outline"
        title="Blacklist"
        onPress={() => navigation.navigate('Blacklist')}
        {...LINK_PROPS}
      />
    </View>
  );
}
