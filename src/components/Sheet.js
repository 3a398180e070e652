import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { twMerge } from 'tailwind-merge';
import { useIsWide } from '../hooks/useIsWide.js';
import { DoubleTapGuard } from './DoubleTapGuard.js';
import { IconButton } from './IconButton.js';
import { Overlay } from './Overlay.js';
import { Text } from './Text.js';
import { View } from './View';

/**
 * A bottom sheet, centred in a wide window. With `scroll={false}` it has a fixed height and its
 * children fill it, as a list needs.
 */
export function Sheet({ isOpen, onClose, title, footer, scroll = true, children }) {
  const isWide = useIsWide();
  const insets = useSafeAreaInsets();
  if (!isOpen) return null;

  return (
    <Overlay
      label={title}
      onClose={onClose}
      onBackdropPress={onClose}
      className={isWide ? 'justify-center p-8' : 'justify-end pt-6'}
    >
      <View
        className={twMerge(
          'w-full max-w-form shrink overflow-hidden bg-card',
          isWide ? 'rounded-dialog' : 'rounded-t-dialog',
          !scroll && 'h-[720px]',
        )}
        style={{ paddingBottom: isWide ? 0 : insets.bottom }}
      >
        <View className="flex-row items-center gap-2 border-b border-line py-2 pl-5 pr-2">
          <Text
            role="heading"
            aria-level={2}
            variant="heading"
            numberOfLines={2}
            className="flex-1"
          >
            {title}
          </Text>
          <IconButton icon="close" label="Close" onPress={onClose} />
        </View>
        {scroll ? (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="p-5">
            <DoubleTapGuard className="gap-3">{children}</DoubleTapGuard>
          </ScrollView>
        ) : (
          <View className="flex-1">{children}</View>
        )}
        {footer ? (
          <DoubleTapGuard className="gap-2 border-t border-line px-5 py-3">{footer}</DoubleTapGuard>
        ) : null}
      </View>
    </Overlay>
  );
}
