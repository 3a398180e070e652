import { formatDay, getBusinessDay } from '@qistwar/core/days.js';
import { formatRupees } from '@qistwar/core/money.js';
import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { PersonHeading } from '../../components/customers/PersonHeading.js';
import { Text } from '../../components/Text.js';
import { View } from '../../components/View';
import { usePermission } from '../../hooks/usePermission.js';
import { confirmRemoveFromBlacklist } from './customerConfirmations.js';

function describeAccount({ isDeleted, balance }) {
  if (isDeleted) return 'Profile deleted';
  return balance > 0 ? `Owes ${formatRupees(balance)}` : 'Nothing owed';
}

export function BlacklistEntryCard({ entry }) {
  const navigation = useNavigation();
  const canManage = usePermission('manageBlacklist');
  const { customerId, name } = entry;

  return (
    <Card
      onPress={
        entry.isDeleted ? undefined : () => navigation.navigate('CustomerDetail', { customerId })
      }
      footer={
        <>
          <Text variant={entry.balance > 0 ? 'strong' : 'caption'} className="flex-1">
            {describeAccount(entry)}
          </Text>
          {canManage && (
            <Button
              variant="secondary"
              size="small"
              title="Remove"
              aria-label={`Remove ${name}`}
              onPress={() => confirmRemoveFromBlacklist(customerId, name)}
            />
          )}
        </>
      }
    >
      <PersonHeading person={{ ...entry, blacklisted: true }} />
      <View className="gap-0.5">
        <Text>{entry.reason}</Text>
        {entry.createdAt && (
          <Text variant="small">
            Added by {entry.createdByName} on {formatDay(getBusinessDay(entry.createdAt))}
          </Text>
        )}
      </View>
    </Card>
  );
}
