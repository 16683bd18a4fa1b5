import { normalizeLine } from '@rotunda/protocol/text.js';
import { useState } from 'react';
import { useDebouncedValue } from './useDebouncedValue.js';

/** The API's limit for the `search` parameter. */
const MAX_SEARCH_LENGTH = 100;

/** Returns the props of a SearchField, and its debounced `search` parameter (undefined when blank). */
export function useSearchText() {
  const [text, setText] = useState('');
  return {
    search: useDebouncedValue(normalizeLine(text)) || undefined,
    fieldProps: { value: text, onChangeText: setText, maxLength: MAX_SEARCH_LENGTH },
  };
}
