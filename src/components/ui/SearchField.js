import { sizes } from '../../global/theme.js';
import { IconButton } from './IconButton.js';
import { TextField } from './TextField.js';

/** A search input with a clear button. `label` is also its placeholder. */
export function SearchField({ label = 'Search', value, onChangeText, ...fieldProps }) {
  return (
    <TextField
      pill
      icon="magnify"
      role="searchbox"
      accessibilityLabel={label}
      placeholder={label}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        value !== '' && (
          <IconButton
            icon="close-circle"
            iconSize={sizes.icon}
            label="Clear"
            onPress={() => onChangeText('')}
          />
        )
      }
      {...fieldProps}
    />
  );
}
