import { getTextDirection } from '@qistwar/core/documents/html.js';
import { Text } from '../Text.js';
import { View } from '../View';

/** A message as a chat bubble. Each line takes its own direction, as it does in WhatsApp. */
export function MessagePreview({ text }) {
  const alignment = getTextDirection(text) === 'rtl' ? 'text-right' : 'text-left';
  return (
    <View
      role="group"
      aria-label="Message preview"
      className="rounded-xl rounded-tr-sm bg-success-tint p-3"
    >
      {text.split('\n').map((line, index) => (
        <Text key={index} className={alignment}>
          {line || ' '}
        </Text>
      ))}
    </View>
  );
}
