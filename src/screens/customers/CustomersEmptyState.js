import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/Button.js';
import { EmptyState } from '../../components/EmptyState.js';
import { usePermission } from '../../hooks/usePermission.js';

export function CustomersEmptyState({ isFiltered }) {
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
      />
    );
  }
  return (
    <EmptyState
      icon="people-outline"
      title="No customers yet"
      message="Everyone who buys on installments is listed here, with what they owe."
      actionLabel="Add your first customer"
      onAction={openForm}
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
