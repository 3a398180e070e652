import { formatCount } from '@qistwar/core/labels.js';
import { buildReminder } from '@qistwar/core/messages/reminders.js';
import { formatPhone } from '@qistwar/core/phone.js';
import { useState } from 'react';
import { joinDetails } from '../../components/bidiText.js';
import { Button } from '../../components/Button.js';
import { EmptyState } from '../../components/EmptyState.js';
import { Notice } from '../../components/Notice.js';
import { ProgressBar } from '../../components/ProgressBar.js';
import { FallbackButtons } from '../../components/recovery/FallbackButtons.js';
import { MessagePreview } from '../../components/recovery/MessagePreview.js';
import { composeMessage, sendMessage } from '../../components/recovery/sendMessage.js';
import { Sheet } from '../../components/Sheet.js';
import { Skeleton } from '../../components/Skeleton.js';
import { Text } from '../../components/Text.js';
import { View } from '../../components/View';
import { useToday } from '../../hooks/useToday.js';
import { useSessionStore } from '../../stores/sessionStore.js';
import { useReminderQueue } from './useReminderQueue.js';

function describeLeftOut({ skippedCount, alreadyRemindedCount }) {
  return joinDetails([
    skippedCount > 0 && `${skippedCount} skipped`,
    alreadyRemindedCount > 0 && `${alreadyRemindedCount} already reminded today`,
  ]);
}

function SendControls({ message, onHandled }) {
  const [hasWhatsAppFailed, setHasWhatsAppFailed] = useState(false);

  async function openWhatsApp() {
    const isSent = await sendMessage('whatsapp', message);
    setHasWhatsAppFailed(!isSent);
    if (isSent) onHandled({ isSent });
  }

  return (
    <>
      {hasWhatsAppFailed && (
        <Notice tone="warning" message="WhatsApp did not open. Use SMS or Copy." />
      )}
      <FallbackButtons message={message} onSent={() => onHandled({ isSent: true })}>
        <Button
          title="Skip"
          variant="secondary"
          size="small"
          className="flex-1"
          onPress={() => onHandled({ isSent: false })}
        />
      </FallbackButtons>
      <Button
        title="Send on WhatsApp"
        icon="logo-whatsapp"
        variant="success"
        onPress={openWhatsApp}
      />
    </>
  );
}

function CurrentReminder({ queue, message, hasMore }) {
  const position = `${queue.handledCount + 1} of ${queue.totalCount}${hasMore ? '+' : ''}`;
  return (
    <>
      <View className="gap-1.5">
        <Text variant="caption">{joinDetails([position, describeLeftOut(queue)])}</Text>
        <ProgressBar
          label="Customers done"
          tone="success"
          value={queue.handledCount / queue.totalCount}
        />
      </View>
      <View aria-live="polite">
        <Text variant="strong">{message.customer.name}</Text>
        <Text variant="caption">{formatPhone(message.mobile)}</Text>
      </View>
      <MessagePreview text={message.text} />
    </>
  );
}

/** Reminds the customers of `query`, one tap each. */
export function RemindAllSheet({ query, onClose }) {
  const today = useToday();
  const business = useSessionStore((session) => session.business);
  const queue = useReminderQueue(query, today);
  const message =
    queue.currentRow && composeMessage(buildReminder(queue.currentRow, today), business);

  return (
    <Sheet
      isOpen
      title="Remind all"
      onClose={onClose}
      footer={
        message ? (
          <SendControls message={message} onHandled={queue.advanceQueue} />
        ) : (
          <Button title="Done" onPress={onClose} />
        )
      }
    >
      {message && <CurrentReminder queue={queue} message={message} hasMore={query.hasMore} />}
      {!message && !queue.isFinished && <Skeleton rowCount={2} />}
      {queue.isFinished && (
        <EmptyState
          icon="checkmark-done-outline"
          tone="success"
          title={
            queue.handledCount > 0
              ? `${formatCount(queue.sentCount, 'customer')} reminded`
              : 'Nobody left to remind'
          }
          message={describeLeftOut(queue)}
          className="py-4"
        />
      )}
    </Sheet>
  );
}
