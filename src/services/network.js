import NetInfo from '@react-native-community/netinfo';
import { SERVER_URL } from '../config/serverUrl';

// By default netinfo probes a Google address. The sync poll already tests the app's own server.
NetInfo.configure({
  reachabilityUrl: `${SERVER_URL}/api/health`,
  reachabilityShouldRun: () => false,
});

/** Calls `listener(isConnected)` now and on each change of network. Returns the unsubscriber. */
export function subscribeToNetwork(listener) {
  // isConnected is null while the state is unknown.
  return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
}
