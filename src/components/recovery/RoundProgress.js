import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { usePermission } from '../../hooks/usePermission.js';
import { Button } from '../Button.js';
import { Card } from '../Card.js';
import { Money } from '../Money.js';
import { Notice } from '../Notice.js';
import { ProgressBar } from '../ProgressBar.js';
import { Text } from '../Text.js';

function Figure({ label, amount, tone }) {
  return (
    <View className="grow">
      <Text variant="caption">{label}</Text>
      <Money amount={amount} tone={tone} className="font-bold text-xl" />
    </View>
  );
}

/** How far along the round for `filter` is, with the way to its run sheet. */
export function RoundProgress({ round, filter }) {
  const navigation = useNavigation();
  const collectedLabel = usePermission('viewAllReports') ? 'Collected' : 'You collected';
  const accountCount = round.items.length;
  return (
    <Card
      title="Today's round"
      action={
        <Button
          title="Run sheet"
          icon="print-outline"
          variant="ghost"
          size="small"
          className="-mr-3"
          onPress={() => navigation.navigate('RunSheet', filter)}
        />
      }
    >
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
      {round.isTruncated && (
        <Notice
          tone="warning"
          message="There are more accounts than one round can hold. Choose an area in Recovery to see the others."
        />
      )}
    </Card>
  );
}
