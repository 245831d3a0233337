import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import type { NetworkMonitor } from '../types';

/** `isConnected` is null while unknown. The request itself then finds out. */
function getIsOnline(state: NetInfoState): boolean {
  return state.isConnected !== false;
}

export function createNetworkMonitor(): NetworkMonitor {
  // By default the library polls a third party's server to test reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    checkIsOnline: async () => getIsOnline(await NetInfo.refresh()),
    subscribe: (listener) => NetInfo.addEventListener((state) => listener(getIsOnline(state))),
  };
}
