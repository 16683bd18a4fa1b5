import { createContext, useContext, useMemo, useState } from 'react';
import { useListViewPreference } from '../graphics/useListViewPreference.js';

const ViewModeContext = createContext(null);

/**
 * @returns {{
 *   isListView: boolean,
 *   hasGraphicsFailed: boolean,
 *   setIsListView: (isListView: boolean) => void,
 *   reportGraphicsFailure: () => void,
 * }} `setIsListView` also clears `hasGraphicsFailed`.
 */
export function useViewMode() {
  return useContext(ViewModeContext);
}

/** Chooses between 3D and list view. A choice overrides the preference until World view closes. */
export function ViewModeProvider({ children }) {
  const prefersListView = useListViewPreference();
  const [choice, setChoice] = useState(null);
  const viewMode = useMemo(
    () => ({
      isListView: prefersListView,
      hasGraphicsFailed: false,
      ...choice,
      setIsListView: (isListView) => setChoice({ isListView }),
      reportGraphicsFailure: () => setChoice({ isListView: true, hasGraphicsFailed: true }),
    }),
    [prefersListView, choice],
  );
  if (prefersListView === null) return null;
  return <ViewModeContext value={viewMode}>{children}</ViewModeContext>;
}
