import { formatCount, PAYMENT_METHOD_LABELS } from '@qistwar/core/labels.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Card } from '../../components/Card.js';
import { ShowAllButton } from '../../components/ShowAllButton.js';
import { Text } from '../../components/Text.js';
import { BreakdownRow } from './BreakdownRow.js';
import { CardRow } from './CardRow.js';

const COLLAPSED_MEMBER_COUNT = 8;

function CollectionRow({ report: { from, to, collections }, label, item, filter }) {
  const navigation = useNavigation();
  return (
    <BreakdownRow
      label={label}
      caption={formatCount(item.count, 'payment')}
      amount={item.amount}
      total={collections.total}
      tone="success"
      onPress={() => navigation.navigate('Payments', { from, to, ...filter })}
    />
  );
}

function MemberCollectionsCard({ report }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const { byUser } = report.collections;
  const shownMembers = isExpanded ? byUser : byUser.slice(0, COLLAPSED_MEMBER_COUNT);
  return (
    <Card title="By team member" className="grow">
      {shownMembers.map(({ memberId, name, ...item }) => (
        <CollectionRow
          key={memberId}
          report={report}
          label={name}
          item={item}
          filter={{ memberId }}
        />
      ))}
      {byUser.length === 0 && <Text variant="caption">Nobody collected on these days.</Text>}
      {byUser.length > COLLAPSED_MEMBER_COUNT && (
        <ShowAllButton
          totalCount={byUser.length}
          pluralName="members"
          isExpanded={isExpanded}
          onChange={setIsExpanded}
        />
      )}
    </Card>
  );
}

export function CollectionBreakdowns({ report }) {
  const { byMethod } = report.collections;
  return (
    <CardRow>
      {report.scope === 'business' && <MemberCollectionsCard report={report} />}
      <Card title="By payment method" className="grow">
        {byMethod.map(({ method, ...item }) => (
          <CollectionRow
            key={method}
            report={report}
            label={PAYMENT_METHOD_LABELS[method]}
            item={item}
            filter={{ method }}
          />
        ))}
      </Card>
    </CardRow>
  );
}
