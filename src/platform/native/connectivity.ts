import NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from '../types';

/** The socket's heartbeat detects an outage, so NetInfo's default of one minute only costs data. */
const ONLINE_CHECK_INTERVAL_MS = 60 * 60_000;

/** Online means that the latest request to the API's `/health` succeeded. */
export function createConnectivity(apiUrl: string): Connectivity {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isOnline: boolean | null = null;

  function setOnline(value: boolean): void {
    if (value !== isOnline) {
      isOnline = value;
      listeners.forEach(listener => listener(value));
    }
  }

  NetInfo.configure({
    useNativeReachability: false,
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityLongTimeout: ONLINE_CHECK_INTERVAL_MS,
    reachabilityTest: async response => {
      setOnline(response.ok);
      return response.ok;
    },
  });

  // On every Android network change, NetInfo overwrites `isInternetReachable`
  // with the system's value, so `true` does not mean that the API responded.
  NetInfo.addEventListener(({ isInternetReachable }) => {
    if (isInternetReachable === false) {
      setOnline(false);
    }
  });

  return {
    subscribe(listener) {
      listeners.add(listener);
      if (isOnline !== null) {
        listener(isOnline);
      }
      return () => listeners.delete(listener);
    },
  };
}
