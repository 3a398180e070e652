import { usePermission } from '../../hooks/usePermission.js';
import { Card } from '../Card.js';
import { Money } from '../Money.js';
import { Notice } from '../Notice.js';
import { ProgressBar } from '../ProgressBar.js';
import { Text } from '../Text.js';
import { View } from '../View';

function Figure({ label, amount, tone }) {
  return (
    <View className="grow">
      <Text variant="caption">{label}</Text>
      <Money amount={amount} tone={tone} className="font-bold text-xl" />
    </View>
  );
}

export function RoundProgress({ round, children, ...cardProps }) {
  const collectedLabel = usePermission('viewAllReports') ? 'Collected' : 'You collected';
  const accountCount = round.items.length;
  return (
    <Card bodyClassName="gap-2 py-3" {...cardProps}>
      <View className="flex-row flex-wrap gap-3">
        <Figure label="Still to collect" amount={round.remainingAmount} tone="primary" />
        <Figure label={collectedLabel} amount={round.collectedAmount} tone="success" />
      </View>
      <View className="flex-row items-center gap-3">
        <ProgressBar
          label="Accounts done"
          tone="success"
          value={round.doneCount / accountCount}
          className="flex-1"
        />
        <Text variant="label" tone="neutral">
          {round.doneCount} of {accountCount} done
        </Text>
      </View>
      {children}
      {round.isTruncated && (
        <Notice
          tone="warning"
          message="There are more accounts than one round can hold. Choose an area in Recovery to see the others."
        />
      )}
    </Card>
  );
}
