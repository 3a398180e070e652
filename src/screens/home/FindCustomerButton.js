import { useNavigation } from '@react-navigation/native';
import { ActionButton } from '../../components/recovery/ActionButton.js';
import { useIsWide } from '../../hooks/useIsWide.js';

export function FindCustomerButton() {
  const navigation = useNavigation();
  return (
    <ActionButton
      title="Find a customer"
      icon="search-outline"
      variant="secondary"
      size="small"
      isCompact={!useIsWide()}
      onPress={() => navigation.navigate('Customers', { startSearch: true })}
    />
  );
}
