import NetInfo from '@react-native-community/netinfo';

/** Calls `listener` when the phone moves to another network. Returns the unsubscribe function. */
export function subscribeToNetworkChanges(listener) {
  let previousNetworkKey = null;
  return NetInfo.addEventListener(({ isConnected, type, details }) => {
    if (!isConnected) return;
    const networkKey = `${type} ${details?.ipAddress}`;
    const hasChanged = previousNetworkKey !== null && networkKey !== previousNetworkKey;
    previousNetworkKey = networkKey;
    if (hasChanged) listener();
  });
}
