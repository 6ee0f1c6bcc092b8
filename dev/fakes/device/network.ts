import type { NetworkAdapter } from "../../../apps/mobile/src/adapters/network";

export interface FakeNetwork extends NetworkAdapter {
  /** Changes the reported state only; it does not block requests. */
  setConnected(isConnected: boolean): void;
}

export function createFakeNetwork(): FakeNetwork {
  const listeners = new Set<(isConnected: boolean) => void>();
  let isConnected = true;

  return {
    subscribeToConnection(listener) {
      listeners.add(listener);
      listener(isConnected);
      return () => {
        listeners.delete(listener);
      };
    },
    setConnected(value) {
      isConnected = value;
      listeners.forEach((listener) => listener(value));
    },
  };
}
