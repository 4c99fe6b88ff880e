import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import type { NetworkMonitor } from '../services/NetworkMonitor';

export const networkMonitor: NetworkMonitor = {
  subscribe(onChange) {
    const reportState = (state: NetworkState): void => onChange(state.isConnected !== false);
    void getNetworkStateAsync().then(reportState);
    const subscription = addNetworkStateListener(reportState);
    return () => subscription.remove();
  },
};
