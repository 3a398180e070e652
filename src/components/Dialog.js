import { ScrollView } from 'react-native';
import { Avatar } from './Avatar.js';
import { DoubleTapGuard } from './DoubleTapGuard.js';
import { Overlay } from './Overlay.js';
import { Text } from './Text.js';
import { View } from './View';

/** A centred dialog. A tap outside does not close it, so that typed text is not lost. */
export function Dialog({ isOpen, onClose, title, message, icon, tone = 'primary', children }) {
  if (!isOpen) return null;
  return (
    <Overlay label={title} onClose={onClose} className="justify-center p-5">
      {/* The panel takes the initial focus, so that a stray Enter confirms nothing. */}
      <View
        tabIndex={-1}
        className="w-full max-w-dialog shrink overflow-hidden rounded-dialog bg-card"
      >
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-3 p-6">
          <View className="mb-2 items-center gap-2">
            {icon && <Avatar icon={icon} tone={tone} size={60} className="mb-2" />}
            <Text
              role="heading"
              aria-level={2}
              variant="heading"
              className="max-w-full text-center font-bold"
            >
              {title}
            </Text>
            {message ? <Text className="max-w-full text-center text-muted">{message}</Text> : null}
          </View>
          <DoubleTapGuard className="gap-3">{children}</DoubleTapGuard>
        </ScrollView>
      </View>
    </Overlay>
  );
}
