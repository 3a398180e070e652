import { Card } from '../../components/Card.js';
import { BlacklistedCnicNotice } from '../../components/customers/BlacklistedCnicNotice.js';
import { ProfileCard } from '../../components/customers/ProfileCard.js';
import { ProfileHeader } from '../../components/customers/ProfileHeader.js';
import { Money } from '../../components/Money.js';
import { QueryView } from '../../components/QueryView.js';
import { CallButton } from '../../components/recovery/CallButton.js';
import { Screen } from '../../components/Screen.js';
import { Text } from '../../components/Text.js';
import { View } from '../../components/View';
import { usePermission } from '../../hooks/usePermission.js';
import { useQuery } from '../../hooks/useQuery.js';
import { GuaranteedCustomersCard } from './GuaranteedCustomersCard.js';

export function GuarantorDetailScreen({ navigation, route }) {
  const { guarantorId } = route.params;
  const query = useQuery(`/guarantors/${guarantorId}`);
  const canEdit = usePermission('editAccounts');
  const openForm = canEdit
    ? () => navigation.navigate('GuarantorForm', { guarantorId })
    : undefined;

  return (
    <Screen title="Guarantor" onRefresh={query.refresh} isRefreshing={query.isRefreshing}>
      <QueryView query={query}>
        {(guarantor) => (
          <>
            <BlacklistedCnicNotice kind="guarantor" reason={guarantor.blacklistReason} />
            <Card>
              <ProfileHeader
                person={guarantor}
                onEdit={guarantor.isFromBook ? undefined : openForm}
              />
              <View className="border-t border-line pt-3">
                <Text variant="caption">Total at stake</Text>
                <Money amount={guarantor.totalAtStake} variant="display" />
                <Text variant="caption">Still unpaid on the plans they guarantee</Text>
              </View>
              {guarantor.mobile ? (
                <CallButton mobile={guarantor.mobile} name={guarantor.name} size="regular" />
              ) : null}
            </Card>
            <GuaranteedCustomersCard customers={guarantor.customers} />
            {!guarantor.isFromBook && <ProfileCard person={guarantor} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
