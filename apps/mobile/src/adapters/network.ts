export interface NetworkAdapter {
  /** Calls `listener` with the current state and on every change. Returns the function that unsubscribes. */
  subscribeToConnection(listener: (isConnected: boolean) => void): () => void;
}
