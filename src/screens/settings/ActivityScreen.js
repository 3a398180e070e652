import { formatDateTime } from '@qistwar/core/days.js';
import { MAX_PAGE_SIZE } from '@qistwar/core/schemas/list.js';
import { useState } from 'react';
import { Avatar } from '../../components/Avatar.js';
import { isolatePhrases, joinDetails } from '../../components/bidiText.js';
import { Card } from '../../components/Card.js';
import { EmptyState } from '../../components/EmptyState.js';
import { Icon } from '../../components/Icon.js';
import { PagedList } from '../../components/PagedList.js';
import { PillFilter } from '../../components/PillFilter.js';
import { Screen } from '../../components/Screen.js';
import { Text } from '../../components/Text.js';
import { View } from '../../components/View';
import { usePagedQuery } from '../../hooks/usePagedQuery.js';

// An action is named `<record>.<verb>`.
const ICON_BY_RECORD = {
  agreement: 'document-text-outline',
  area: 'map-outline',
  blacklist: 'ban-outline',
  business: 'storefront-outline',
  cash_entry: 'checkmark-outline',
  customer: 'person-outline',
  guarantor: 'shield-checkmark-outline',
  handover: 'wallet-outline',
  held_payment: 'alert-circle-outline',
  import: 'enter-outline',
  invite: 'mail-outline',
  member: 'people-outline',
  payment: 'cash-outline',
  plan: 'bag-handle-outline',
  reminder: 'logo-whatsapp',
  visit: 'clipboard-outline',
};
const DESTRUCTIVE_VERBS = ['delete', 'cancel', 'close', 'remove', 'undo', 'request_deletion'];

function ActivityCard({ entry, onOpenCustomer }) {
  const [recordName, verb] = entry.action.split('.');
  return (
    <Card
      bodyClassName="flex-row items-center p-3"
      onPress={entry.customerId ? () => onOpenCustomer(entry.customerId) : undefined}
    >
      <Avatar
        icon={ICON_BY_RECORD[recordName] ?? 'time-outline'}
        tone={DESTRUCTIVE_VERBS.includes(verb) ? 'danger' : 'primary'}
        size={36}
      />
      <View className="flex-1 gap-0.5">
        <Text variant="label">{isolatePhrases(entry.summary)}</Text>
        <Text variant="small">
          {joinDetails([entry.memberName ?? 'Automatic', formatDateTime(entry.createdAt)])}
        </Text>
      </View>
      {entry.customerId && <Icon name="chevron-forward" size={16} tone="neutral" />}
    </Card>
  );
}

export function ActivityScreen({ navigation }) {
  const [memberId, setMemberId] = useState(null);
  const members = usePagedQuery('/members', { includeRemoved: true, limit: MAX_PAGE_SIZE }).items;
  const query = usePagedQuery('/activity', { memberId });
  const options = [
    { value: null, label: 'Everyone' },
    ...members.map(({ id, name }) => ({ value: id, label: name })),
  ];
  const openCustomer = (customerId) => navigation.navigate('CustomerDetail', { customerId });

  return (
    <Screen
      title="Activity"
      scroll={false}
      toolbar={
        <PillFilter label="Member" options={options} value={memberId} onChange={setMemberId} />
      }
    >
      <PagedList
        query={query}
        resetKey={memberId}
        renderItem={(entry) => <ActivityCard entry={entry} onOpenCustomer={openCustomer} />}
        empty={
          <EmptyState
            icon="time-outline"
            title="No activity yet"
            message="Every sale, payment and change shows here."
          />
        }
      />
    </Screen>
  );
}
