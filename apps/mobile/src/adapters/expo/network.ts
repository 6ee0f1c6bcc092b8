import { addEventListener, configure } from "@react-native-community/netinfo";

import type { NetworkAdapter } from "../network";

// The default reachability probe calls a third-party host, which says nothing about the app's server.
configure({ reachabilityShouldRun: () => false });

export const network: NetworkAdapter = {
  // An unknown state (null) counts as connected, so that requests are attempted.
  subscribeToConnection: (listener) => addEventListener((state) => listener(state.isConnected !== false)),
};
