import { createContext, useContext, useEffect, useId, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

const SheetStackContext = createContext(null);

/**
 * Draws the Sheets of its descendants above them. A Sheet's content sees the contexts that surround
 * its nearest SheetHost, so a screen with a context of its own nests a SheetHost inside it.
 */
export function SheetHost({ children }) {
  const [openSheetIds, setOpenSheetIds] = useState([]);
  const sheetStack = useMemo(() => ({ openSheetIds, setOpenSheetIds }), [openSheetIds]);
  const hasOpenSheet = openSheetIds.length > 0;
  return (
    <SheetStackContext value={sheetStack}>
      <Portal.Host>
        <View
          aria-hidden={hasOpenSheet}
          collapsable={false}
          style={[styles.content, hasOpenSheet && styles.covered]}
        >
          {children}
        </View>
      </Portal.Host>
    </SheetStackContext>
  );
}

/** Registers a sheet with its host while `isOpen`, and returns whether a later sheet covers it. */
export function useIsSheetCovered(isOpen) {
  const sheetId = useId();
  const { openSheetIds, setOpenSheetIds } = useContext(SheetStackContext);

  useEffect(() => {
    if (!isOpen) return undefined;
    setOpenSheetIds((sheetIds) => [...sheetIds, sheetId]);
    return () => setOpenSheetIds((sheetIds) => sheetIds.filter((id) => id !== sheetId));
  }, [isOpen, sheetId, setOpenSheetIds]);

  return openSheetIds.includes(sheetId) && openSheetIds.at(-1) !== sheetId;
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  // On Android, gesture handlers receive touches through a backdrop that has no background.
  covered: { pointerEvents: 'none' },
});
