import { formatRupees } from '@qistwar/core/money.js';
import { useNavigation } from '@react-navigation/native';
import { Card } from '../../components/Card.js';
import { DetailRow } from '../../components/DetailRow.js';
import { ProgressBar } from '../../components/ProgressBar.js';
import { Text } from '../../components/Text.js';
import { View } from '../../components/View';
import { BreakdownRow } from './BreakdownRow.js';

export function DueCard({ report: { from, to, due } }) {
  const navigation = useNavigation();
  return (
    <Card title="Collected against due" className="grow">
      <View className="flex-row items-center gap-3">
        <Text variant="title" tone="success">{`${due.collectedPct}%`}</Text>
        <Text variant="caption" className="flex-1">
          of the installments due on these days is paid so far
        </Text>
      </View>
      <ProgressBar label="Collected against due" value={due.collectedPct / 100} tone="success" />
      <DetailRow label="Due" value={formatRupees(due.total)} />
      <DetailRow label="Paid so far" value={formatRupees(due.collected)} />
      {due.forgiven > 0 && <DetailRow label="Given up" value={formatRupees(due.forgiven)} />}
      <View className="-mb-2 border-t border-line pt-1">
        <BreakdownRow
          label="Still owed"
          amount={due.unpaid}
          onPress={() => navigation.navigate('Installments', { dueFrom: from, dueTo: to })}
        />
      </View>
    </Card>
  );
}
