import { useNavigation } from '@react-navigation/native';
import { ActionButton } from '../ActionButton.js';

export function RunSheetButton({ filter, ...buttonProps }) {
  const navigation = useNavigation();
  return (
    <ActionButton
      title="Run sheet"
      icon="print-outline"
      size="small"
      onPress={() => navigation.navigate('RunSheet', filter)}
      {...buttonProps}
    />
  );
}
