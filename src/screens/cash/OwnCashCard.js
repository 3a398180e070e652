import { getHandoverLimit } from '@qistwar/core/cash/handovers.js';
import { formatRupees } from '@qistwar/core/money.js';
import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { Money } from '../../components/Money.js';
import { Notice } from '../../components/Notice.js';
import { Text } from '../../components/Text.js';

export function OwnCashCard({ balance, unsentAmount, onHandOver }) {
  const navigation = useNavigation();
  const heldAmount = balance.inHand + unsentAmount;
  return (
    <Card>
      <Text variant="caption">{heldAmount < 0 ? 'The shop owes you' : 'You are holding'}</Text>
      <Money amount={Math.abs(heldAmount)} variant="display" tone="primary" />
      {unsentAmount > 0 && (
        <Notice
          tone="warning"
          icon="cloud-upload"
          message={`${formatRupees(unsentAmount)} of this is not sent yet. You can hand it over once you are online.`}
        />
      )}
      {getHandoverLimit(balance) > 0 && <Button title="Hand over cash" onPress={onHandOver} />}
      <Button
        variant="secondary"
        title="See what I took"
        onPress={() => navigation.navigate('CashEntries', { memberId: balance.memberId })}
      />
    </Card>
  );
}
