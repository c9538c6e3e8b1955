import * as Network from "expo-network";

export interface ConnectivityService {
  /** Calls `listener` with the current state and after each change. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export const deviceConnectivity: ConnectivityService = {
  subscribe(listener) {
    const reportState = (state: Network.NetworkState) => listener(state.isConnected !== false);
    void Network.getNetworkStateAsync().then(reportState);
    const subscription = Network.addNetworkStateListener(reportState);
    return () => subscription.remove();
  },
};
