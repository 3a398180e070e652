import { AddButton } from '../../components/AddButton.js';
import { PersonCard } from '../../components/customers/PersonCard.js';
import { usePersonSearch } from '../../components/customers/usePersonSearch.js';
import { EmptyState } from '../../components/EmptyState.js';
import { PagedList } from '../../components/PagedList.js';
import { Screen } from '../../components/Screen.js';
import { SearchField } from '../../components/SearchField.js';
import { useIsWide } from '../../hooks/useIsWide.js';
import { usePermission } from '../../hooks/usePermission.js';

const NO_GUARANTORS_STATE = {
  icon: 'shield-checkmark-outline',
  title: 'No guarantors yet',
  message: 'A guarantor is entered once and can stand for any number of customers.',
};
const NO_MATCH_STATE = {
  icon: 'search-outline',
  title: 'No guarantor matches',
  message: 'Try part of a name, CNIC or phone number.',
};

export function GuarantorsScreen({ navigation }) {
  const isWide = useIsWide();
  const canEdit = usePermission('editAccounts');
  const openForm = canEdit ? () => navigation.navigate('GuarantorForm') : undefined;
  const openGuarantor = ({ id }) => navigation.navigate('GuarantorDetail', { guarantorId: id });
  const { query, searchTerm, fieldProps } = usePersonSearch({
    path: '/guarantors',
    onSubmit: (matches) => {
      if (matches.length === 1) openGuarantor(matches[0]);
    },
  });

  return (
    <Screen
      title="Guarantors"
      scroll={false}
      right={canEdit && <AddButton label="Add guarantor" onPress={openForm} />}
      toolbar={
        <SearchField
          label="Search guarantors"
          placeholder="Name, CNIC or phone"
          autoFocus={isWide}
          {...fieldProps}
        />
      }
    >
      <PagedList
        query={query}
        resetKey={searchTerm}
        empty={
          <EmptyState
            {...(searchTerm ? NO_MATCH_STATE : NO_GUARANTORS_STATE)}
            actionLabel="Add a new guarantor"
            onAction={openForm}
          />
        }
        renderItem={(guarantor) => (
          <PersonCard person={guarantor} onPress={() => openGuarantor(guarantor)} />
        )}
      />
    </Screen>
  );
}
