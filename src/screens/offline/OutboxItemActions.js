import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/Button.js';
import { confirmAction } from '../../components/confirmAction.js';
import { usePermission } from '../../hooks/usePermission.js';
import { useWorkspace } from '../../hooks/useWorkspace.js';
import { canDiscard } from '../../stores/outbox/outboxItem.js';
import { useSessionStore } from '../../stores/sessionStore.js';

const BUTTON_PROPS = { size: 'small', className: 'flex-1' };

/** What the user can do with an item that the server refused. */
export function OutboxItemActions({ item }) {
  const navigation = useNavigation();
  const { outbox } = useWorkspace();
  const businessId = useSessionStore((session) => session.member?.businessId);
  const canCorrect = usePermission('editAccounts') && item.op === 'customer';

  async function confirmDiscard() {
    const isConfirmed = await confirmAction({
      title: 'Discard this change?',
      message: 'It was never saved in the shop, and will be removed from this device.',
      confirmLabel: 'Discard change',
      tone: 'danger',
      icon: 'trash-outline',
    });
    if (isConfirmed) await outbox.discardItem(item.id);
  }

  if (item.status === 'held') {
    return (
      <Button
        {...BUTTON_PROPS}
        variant="secondary"
        title="Got it"
        onPress={() => outbox.discardItem(item.id)}
      />
    );
  }
  return (
    <>
      {canDiscard(item, businessId) && (
        <Button {...BUTTON_PROPS} variant="secondary" title="Discard" onPress={confirmDiscard} />
      )}
      {canCorrect ? (
        <Button
          {...BUTTON_PROPS}
          title="Correct"
          onPress={() => navigation.navigate('CustomerForm', { outboxItemId: item.id })}
        />
      ) : (
        <Button {...BUTTON_PROPS} title="Try again" onPress={() => outbox.retryItem(item.id)} />
      )}
    </>
  );
}
