import { ScrollView } from 'react-native';
import { Button } from '../../components/Button.js';
import { View } from '../../components/View';
import { useIsWide } from '../../hooks/useIsWide.js';

/** On a phone the buttons scroll in one row, which keeps the preview close to its field. */
export function PlaceholderButtons({ names, onInsert }) {
  const isWide = useIsWide();
  const buttons = names.map((name) => (
    <Button
      key={name}
      title={`{${name}}`}
      variant="secondary"
      size="small"
      onPress={() => onInsert(name)}
    />
  ));

  if (isWide) return <View className="flex-row flex-wrap gap-2">{buttons}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4 grow-0"
      contentContainerClassName="gap-2 px-4"
    >
      {buttons}
    </ScrollView>
  );
}
