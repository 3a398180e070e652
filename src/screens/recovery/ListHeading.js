import { useState } from 'react';
import { Button } from '../../components/Button.js';
import { Text } from '../../components/Text.js';
import { View } from '../../components/View';
import { RemindAllSheet } from './RemindAllSheet.js';

/** The heading of a list of installments, with "Remind all" for the rows of its paged `query`. */
export function ListHeading({ title, caption, query }) {
  const [isReminding, setIsReminding] = useState(false);
  return (
    <View className="min-h-11 flex-row items-center gap-3">
      <View className="flex-1">
        <Text role="heading" aria-level={2} variant="strong">
          {title}
        </Text>
        {caption ? <Text variant="caption">{caption}</Text> : null}
      </View>
      {query.items.length > 0 && (
        <Button
          title="Remind all"
          icon="logo-whatsapp"
          variant="success"
          size="small"
          onPress={() => setIsReminding(true)}
        />
      )}
      {isReminding && <RemindAllSheet query={query} onClose={() => setIsReminding(false)} />}
    </View>
  );
}
