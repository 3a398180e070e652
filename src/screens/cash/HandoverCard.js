import { HANDOVER_STATUS_LABELS } from '@qistwar/core/cash/handovers.js';
import { formatDateTime } from '@qistwar/core/days.js';
import { formatRupees } from '@qistwar/core/money.js';
import { useState } from 'react';
import { Badge } from '../../components/Badge.js';
import { isolateText } from '../../components/bidiText.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { confirmAction } from '../../components/confirmAction.js';
import { Money } from '../../components/Money.js';
import { showErrorToast, showToast } from '../../components/showToast.js';
import { Text } from '../../components/Text.js';
import { View } from '../../components/View';
import { usePermission } from '../../hooks/usePermission.js';
import { saveChange } from '../../stores/saveChange.js';
import { useSessionStore } from '../../stores/sessionStore.js';
import { RejectHandoverSheet } from './RejectHandoverSheet.js';

const TONE_BY_STATUS = { pending: 'warning', confirmed: 'success', rejected: 'danger' };

async function confirmHandover({ id, amount, memberName }) {
  const isConfirmed = await confirmAction({
    icon: 'wallet-outline',
    tone: 'success',
    title: `Received ${formatRupees(amount)}?`,
    message: `Count the cash from ${isolateText(memberName)} first. This cannot be undone.`,
    confirmLabel: 'Yes, received',
  });
  if (!isConfirmed) return;
  await saveChange({ path: `/handovers/${id}/confirm` });
  showToast('Hand-over confirmed');
}

export function HandoverCard({ handover }) {
  const { amount, memberName, status, isReturn, rejectReason, createdAt } = handover;
  const [isRejecting, setIsRejecting] = useState(false);
  const isOwn = useSessionStore((session) => session.member?.id === handover.memberId);
  const canDecide = usePermission('manageCash') && status === 'pending' && !isOwn;
  const footer = canDecide && (
    <>
      <Button
        size="small"
        variant="secondary"
        title="Reject"
        className="flex-1"
        onPress={() => setIsRejecting(true)}
      />
      <Button
        size="small"
        variant="success"
        title="Confirm"
        className="flex-1"
        onPress={() => confirmHandover(handover).catch(showErrorToast)}
      />
    </>
  );

  return (
    <Card footer={footer}>
      <View className="flex-row items-center gap-3">
        <Money amount={amount} variant="heading" className="flex-1" />
        <Badge label={HANDOVER_STATUS_LABELS[status]} tone={TONE_BY_STATUS[status]} />
      </View>
      <View>
        <Text>
          {isReturn ? 'Given back to' : 'Handed over by'} {memberName}
        </Text>
        <Text variant="caption">{formatDateTime(createdAt)}</Text>
      </View>
      {rejectReason ? <Text tone="danger">{rejectReason}</Text> : null}
      {isRejecting && (
        <RejectHandoverSheet handover={handover} onClose={() => setIsRejecting(false)} />
      )}
    </Card>
  );
}
