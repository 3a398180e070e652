import { formatCount } from '@qistwar/core/labels.js';
import { FORGIVEN_KIND_LABELS } from '@qistwar/core/reports/sections.js';
import { useNavigation } from '@react-navigation/native';
import { Card } from '../../components/Card.js';
import { BreakdownRow } from './BreakdownRow.js';

export function ForgivenCard({ report: { from, to, forgiven, refunds } }) {
  const navigation = useNavigation();
  const openPlans = (closureKind) =>
    navigation.navigate('Plans', { closureKind, closedFrom: from, closedTo: to });
  return (
    <Card title="Discounts, write-offs and refunds" className="grow">
      {forgiven.byKind.map(({ kind, count, amount }) => (
        <BreakdownRow
          key={kind}
          label={FORGIVEN_KIND_LABELS[kind]}
          caption={formatCount(count, 'plan')}
          amount={amount}
          onPress={() => openPlans(kind)}
        />
      ))}
      <BreakdownRow
        label="Refunds"
        caption="On cancelled sales"
        amount={refunds}
        onPress={() => openPlans('cancelled')}
      />
    </Card>
  );
}
