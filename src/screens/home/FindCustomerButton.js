import { useNavigation } from '@react-navigation/native';
import { HeaderButton } from '../../components/HeaderButton.js';

export function FindCustomerButton() {
  const navigation = useNavigation();
  return (
    <HeaderButton
      label="Find a customer"
      icon="search-outline"
      onPress={() => navigation.navigate('Customers', { startSearch: true })}
    />
  );
}
