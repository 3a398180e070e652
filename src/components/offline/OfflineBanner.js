import { formatCount } from '@qistwar/core/labels.js';
import { useBookStatus } from '../../hooks/useBookStatus.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { usePendingItems, useRefusedItems } from '../../hooks/useOutbox.js';
import { TONES } from '../../styles/tones.js';
import { Icon } from '../Icon.js';
import { Text } from '../Text.js';
import { Touchable } from '../Touchable';
import { View } from '../View';

function describeStatus({ isOnline, pendingCount, refusedCount }) {
  const pendingText = `${formatCount(pendingCount, 'change')} pending`;
  if (!isOnline) {
    return { tone: 'warning', icon: 'cloud-offline-outline', title: `Offline – ${pendingText}` };
  }
  if (refusedCount > 0) {
    const title = `${formatCount(refusedCount, 'change')} not accepted`;
    return { tone: 'danger', icon: 'alert-circle-outline', title };
  }
  if (pendingCount > 0) {
    return { tone: 'primary', icon: 'cloud-upload-outline', title: `Sending – ${pendingText}` };
  }
  return null;
}

/** Shows while the device is offline or the Outbox holds something. `onPress` opens the Outbox. */
export function OfflineBanner({ onPress }) {
  const isOnline = useIsOnline();
  const pendingCount = usePendingItems().length;
  const refusedCount = useRefusedItems().length;
  const book = useBookStatus();
  const status = describeStatus({ isOnline, pendingCount, refusedCount });
  if (!status) return null;

  const { tone, icon, title } = status;
  const readsPartialBook = book?.isPartial && (!isOnline || pendingCount > 0);
  return (
    <View role="status" aria-live="polite" className={TONES[tone].tint}>
      <Touchable onPress={onPress} className="min-h-11 flex-row items-center gap-2.5 px-5 py-1.5">
        <Icon name={icon} size={18} tone={tone} />
        <View className="flex-1">
          <Text variant="label" tone={tone} className="font-semibold">
            {title}
          </Text>
          {readsPartialBook && (
            <Text variant="small" tone={tone}>
              {`Showing only the ${formatCount(book.accountCount, 'account')} on this device`}
            </Text>
          )}
        </View>
        <Icon name="chevron-forward" size={18} tone={tone} />
      </Touchable>
    </View>
  );
}
