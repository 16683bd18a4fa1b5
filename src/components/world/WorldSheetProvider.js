import { createContext, useContext, useMemo, useState } from 'react';
import { SheetHost } from '../ui/SheetHost.js';

const WorldSheetContext = createContext(null);

/**
 * Returns `openSheet(Component, props)`, which replaces the open sheet with
 * `<Component visible onClose {...props} />`, and `closeSheet()`.
 */
export function useWorldSheet() {
  return useContext(WorldSheetContext);
}

/** Owns the open sheet, so that a sheet outlives the menu tile or the row that opened it. */
export function WorldSheetProvider({ children }) {
  const [sheet, setSheet] = useState({ Component: null, props: {}, isOpen: false, openCount: 0 });
  const actions = useMemo(
    () => ({
      openSheet: (Component, props) =>
        setSheet(({ openCount }) => ({ Component, props, isOpen: true, openCount: openCount + 1 })),
      closeSheet: () => setSheet((currentSheet) => ({ ...currentSheet, isOpen: false })),
    }),
    [],
  );
  const { Component, props, isOpen, openCount } = sheet;

  return (
    <WorldSheetContext value={actions}>
      <SheetHost>
        {children}
        {Component && (
          <Component key={openCount} visible={isOpen} onClose={actions.closeSheet} {...props} />
        )}
      </SheetHost>
    </WorldSheetContext>
  );
}
