import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useToast } from '../../ui/useToast.js';
import { liveConnection } from '../liveWorld.js';
import { selectConnection } from '../state/selectors.js';
import { useWorldSelector } from '../worldContext.js';
import { CONNECTION_LOST_REASON } from './closeReasons.js';

/** Leaves the session when the screen closes, and closes the screen when the session does. */
export function useSessionExit() {
  const navigation = useNavigation();
  const { showToast } = useToast();
  const { status, closeReason, closeMessage } = useWorldSelector(selectConnection);

  useEffect(
    () =>
      navigation.addListener('beforeRemove', (event) => {
        // A listener that runs after this one can still prevent the removal.
        queueMicrotask(() => {
          if (!event.defaultPrevented) liveConnection.leaveSession();
        });
      }),
    [navigation],
  );

  useEffect(() => {
    if (status !== 'closed') return;
    showToast(closeMessage);
    navigation.popTo(
      'Tabs',
      closeReason === CONNECTION_LOST_REASON ? { screen: 'Explore' } : undefined,
    );
  }, [status, closeReason, closeMessage, navigation, showToast]);
}
