import NetInfo, { NetInfoStateType, type NetInfoState } from '@react-native-community/netinfo';
import type { NetworkMonitor } from '../types';

/** Both systems report `isConnected: false` for the type "unknown". The request itself then finds out. */
function getIsOnline(state: NetInfoState): boolean {
  return state.type !== NetInfoStateType.none;
}

export function createNetworkMonitor(): NetworkMonitor {
  // By default the library polls a third party's server to test reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    checkIsOnline: async () => getIsOnline(await NetInfo.refresh()),
    subscribe(listener) {
      // Each `refresh` notifies the subscribers, so one that calls `checkIsOnline` would loop forever.
      let previousType: NetInfoStateType | undefined;
      return NetInfo.addEventListener((state) => {
        if (state.type === previousType) return;
        previousType = state.type;
        listener(getIsOnline(state));
      });
    },
  };
}
