import type { NavigationContainerRef } from "@react-navigation/native";

import type { RouteParams } from "./routes";
import { useInterruptedScreen } from "./useInterruptedScreen";

/** Behavior that belongs to the selected account and to no single screen. It mounts once navigation is ready. */
export function AccountEffects({ navigation }: { navigation: NavigationContainerRef<RouteParams> }): null {
  useInterruptedScreen(navigation);
  return null;
}
