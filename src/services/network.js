import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

export function createNetwork() {
  return {
    async isOnline() {
      const state = await getNetworkStateAsync();
      return state.isInternetReachable === true;
    },

    /** Calls listener(isOnline) on each change. Returns the unsubscribe function. */
    addListener(listener) {
      let wasOnline = null;
      const subscription = addNetworkStateListener((state) => {
        const isOnline = state.isInternetReachable === true;
        // Android also emits when only the bandwidth or signal strength changes.
        if (isOnline !== wasOnline) {
          wasOnline = isOnline;
          listener(isOnline);
        }
      });
      return () => subscription.remove();
    },
  };
}
