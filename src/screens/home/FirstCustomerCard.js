import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { EmptyState } from '../../components/EmptyState.js';
import { usePermission } from '../../hooks/usePermission.js';

/** The empty state of a business that has no customers. */
export function FirstCustomerCard() {
  const navigation = useNavigation();
  const canAddCustomers = usePermission('editAccounts');
  const canImport = usePermission('manageBusiness');

  return (
    <Card>
      <EmptyState
        icon="people-outline"
        title="No customers yet"
        message={
          canAddCustomers
            ? 'Add one, then make your first sale.'
            : 'Accounts to collect appear here after the first sale.'
        }
        className="px-0 py-2"
      >
        {canAddCustomers && (
          <Button
            title="Add your first customer"
            onPress={() => navigation.navigate('CustomerForm')}
          />
        )}
        {canImport && (
          <Button
            variant="tint"
            title="Import your register"
            onPress={() => navigation.navigate('ImportRegister')}
          />
        )}
      </EmptyState>
    </Card>
  );
}
