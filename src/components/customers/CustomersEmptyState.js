import { useNavigation } from '@react-navigation/native';
import { Button } from '../Button.js';
import { EmptyState } from '../EmptyState.js';
import { usePermission } from '../../hooks/usePermission.js';

export function CustomersEmptyState({ isFiltered = false, className }) {
  const navigation = useNavigation();
  const canEdit = usePermission('editAccounts');
  const canImport = usePermission('manageBusiness');
  const openForm = canEdit ? () => navigation.navigate('CustomerForm') : undefined;

  if (isFiltered) {
    return (
      <EmptyState
        icon="search-outline"
        title="No customer matches"
        message="Try another filter, or part of a name, CNIC, phone, khata, agreement, IMEI or registration number."
        actionLabel="Add a new customer"
        onAction={openForm}
        className={className}
      />
    );
  }
  return (
    <EmptyState
      icon="people-outline"
      title="No customers yet"
      message={
        canEdit ? 'Add one, then make your first sale.' : 'They appear here after the first sale.'
      }
      actionLabel="Add your first customer"
      onAction={openForm}
      className={className}
    >
      {canImport && (
        <Button
          variant="tint"
          title="Import your register"
          onPress={() => navigation.navigate('ImportRegister')}
        />
      )}
    </EmptyState>
  );
}
