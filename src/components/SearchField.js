import { useStore } from 'zustand';
import { TextBox } from './form/TextBox.js';
import { IconButton } from './IconButton.js';

const MAX_QUERY_LENGTH = 100;

/** Shows the text in `textStore`, which usePersonSearch provides in its `fieldProps`. */
export function SearchField({ textStore, onChangeText, label = 'Search', ...inputProps }) {
  const value = useStore(textStore);
  return (
    <TextBox
      aria-label={label}
      icon="search-outline"
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={MAX_QUERY_LENGTH}
      accessory={
        value ? <IconButton icon="close" label="Clear" onPress={() => onChangeText('')} /> : null
      }
      {...inputProps}
    />
  );
}
