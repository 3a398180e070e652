import { TextBox } from './form/TextBox.js';
import { IconButton } from './IconButton.js';

const MAX_QUERY_LENGTH = 100;

export function SearchField({ value, onChangeText, label = 'Search', ...inputProps }) {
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
