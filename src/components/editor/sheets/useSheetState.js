import { useState } from 'react';

/** Opens and closes a Sheet with `props`. `key` changes on each opening, to reset a form. */
export function useSheetState() {
  const [{ visible, key }, setState] = useState({ visible: false, key: 0 });
  const open = () => setState((state) => ({ visible: true, key: state.key + 1 }));
  const close = () => setState((state) => ({ ...state, visible: false }));
  return { key, open, close, props: { visible, onClose: close } };
}
