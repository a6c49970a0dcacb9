import { MINUTE } from '@campus/contract/time';
import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { SERVER_URL } from '@/lib/server-url';

export function watchOnline(listener: (online: boolean) => void): void {
  // By default NetInfo polls an address of Google's.
  NetInfo.configure({
    reachabilityUrl: `${SERVER_URL}/api/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async response => response.ok,
    reachabilityLongTimeout: 5 * MINUTE,
    useNativeReachability: false,
  });
  NetInfo.addEventListener(state =>
    listener(state.isConnected !== false && state.isInternetReachable !== false)
  );
  // iOS reports no change that happened while the app was suspended.
  AppState.addEventListener('change', state => state === 'active' && void NetInfo.refresh());
}
