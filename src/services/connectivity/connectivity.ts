export interface ConnectivityService {
  /**
   * Calls `listener` with the current state and on every change, and returns
   * the unsubscribe function. `isConnected` is false only when the device has
   * no network at all; true does not guarantee that the server is reachable.
   * It is called again with true when the server becomes reachable.
   */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}
