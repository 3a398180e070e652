import { formatCount, PAYMENT_METHOD_LABELS } from '@qistwar/core/labels.js';
import { useNavigation } from '@react-navigation/native';
import { Card } from '../../components/Card.js';
import { Text } from '../../components/Text.js';
import { BreakdownRow } from './BreakdownRow.js';
import { CardRow } from './CardRow.js';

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

export function CollectionBreakdowns({ report }) {
  const { byUser, byMethod } = report.collections;
  return (
    <CardRow>
      {report.scope === 'business' && (
        <Card title="By team member" className="grow">
          {byUser.map(({ memberId, name, ...item }) => (
            <CollectionRow
              key={memberId}
              report={report}
              label={name}
              item={item}
              filter={{ memberId }}
            />
          ))}
          {byUser.length === 0 && <Text variant="caption">Nobody collected on these days.</Text>}
        </Card>
      )}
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
