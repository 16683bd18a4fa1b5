import { useEffect, useState } from 'react';
import { usePreference } from '../../data/preferences.js';
import { useServices } from '../../global/services.js';

function useIsScreenReaderEnabled() {
  const { screenReader } = useServices();
  const [isEnabled, setIsEnabled] = useState(null);
  useEffect(() => {
    screenReader.isEnabled().then(setIsEnabled, () => setIsEnabled(false));
    return screenReader.subscribeToChanges(setIsEnabled);
  }, [screenReader]);
  return isEnabled;
}

/** Returns whether sessions open in list view, or null until the screen reader's state is known. */
export function useListViewPreference() {
  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  return usePreference('prefersListView') ?? isScreenReaderEnabled;
}
