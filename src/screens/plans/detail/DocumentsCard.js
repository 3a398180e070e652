import { useNavigation } from '@react-navigation/native';
import { Card } from '../../../components/Card.js';
import { ListRow } from '../../../components/ListRow.js';
import { RowList } from '../../../components/RowList.js';

/** `plan.agreement` is null for an imported plan, and for a role that may not see it. */
export function DocumentsCard({ plan }) {
  const navigation = useNavigation();
  const { id: planId, customerId, agreement } = plan;
  return (
    <Card title="Documents">
      <RowList className="-my-2">
        {agreement && (
          <ListRow
            icon="document-text-outline"
            title="View agreement"
            subtitle={agreement.signed ? 'Signed' : 'Not signed yet'}
            onPress={() => navigation.navigate('Agreement', { planId })}
          />
        )}
        {plan.status === 'completed' && !plan.isFromBook && (
          <ListRow
            icon="ribbon-outline"
            tone="success"
            title="Clearance letter"
            subtitle="Confirms nothing is owed"
            onPress={() => navigation.navigate('ClearanceLetter', { planId })}
          />
        )}
        <ListRow
          icon="list-outline"
          title="Statement"
          subtitle="The whole account"
          onPress={() => navigation.navigate('Statement', { customerId })}
        />
      </RowList>
    </Card>
  );
}
