import { useNavigation } from '@react-navigation/native';
import { usePermission } from '../../hooks/usePermission.js';

/** Returns the action of an empty recovery list: to clear its filter, or else to make a sale. */
export function useEmptyAction(filter, setFilter) {
  const navigation = useNavigation();
  const canSell = usePermission('editAccounts');
  if (filter.area || filter.memberId) {
    return { actionLabel: 'Show all customers', onAction: () => setFilter({}) };
  }
  return canSell ? { actionLabel: 'New sale', onAction: () => navigation.navigate('NewPlan') } : {};
}
