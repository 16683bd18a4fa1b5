import { createContext, useContext, useMemo, useState } from 'react';

export const CHAT_TAB_ID = 'chat';

const DrawerContext = createContext(null);

/** Returns `openDrawer(tabId)`, `closeDrawer()` and `openTabId`, which is null while it is closed. */
export function useDrawer() {
  return useContext(DrawerContext);
}

export function DrawerProvider({ children }) {
  const [openTabId, setOpenTabId] = useState(null);
  const drawer = useMemo(
    () => ({ openTabId, openDrawer: setOpenTabId, closeDrawer: () => setOpenTabId(null) }),
    [openTabId],
  );
  return <DrawerContext value={drawer}>{children}</DrawerContext>;
}
