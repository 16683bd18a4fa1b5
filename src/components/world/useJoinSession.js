import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { playHaptic } from '../ui/haptics.js';
import { liveConnection, liveWorld } from './liveWorld.js';
import { selectConnection } from './state/selectors.js';

const WORLD_ROUTE_NAME = 'World';

/**
 * Returns `joinSession(path, body, { replace })`, which posts a REST join such as
 * `/sessions/ID/join` and opens World view. A refusal rejects with its ApiError. `replace` removes
 * the calling screen from the stack, and a call made during another one is ignored.
 *
 * `joiningPath` is the path of the pending call, or null.
 */
export function useJoinSession() {
  const navigation = useNavigation();
  const [joiningPath, setJoiningPath] = useState(null);
  const isJoinPending = useRef(false);

  const joinSession = useCallback(
    async (path, body, { replace = false } = {}) => {
      if (isJoinPending.current) return;
      isJoinPending.current = true;
      setJoiningPath(path);
      const isWorldOpen = selectConnection(liveWorld.store.getState()).status !== 'idle';
      try {
        await liveConnection.joinSession(path, body);
      } finally {
        isJoinPending.current = false;
        setJoiningPath(null);
      }
      playHaptic('success');
      // After Back during the request, `replace` would remove the screen below the calling one.
      const shouldReplace = replace && !isWorldOpen && navigation.isFocused();
      if (shouldReplace) navigation.dispatch(StackActions.replace(WORLD_ROUTE_NAME));
      else navigation.navigate(WORLD_ROUTE_NAME, undefined, { pop: true });
    },
    [navigation],
  );

  return { joinSession, joiningPath };
}
