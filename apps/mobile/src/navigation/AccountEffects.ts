import type { NavigationContainerRef } from "@react-navigation/native";

import type { RouteParams } from "./routes";
import { useInterruptedScreen } from "./useInterruptedScreen";
import { useRejectionAlerts } from "./useRejectionAlerts";
import { useReminderSchedule, useReminderTaps } from "./useReminders";

/** Behavior that belongs to the selected account and to no single screen. It mounts once navigation is ready. */
export function AccountEffects({ navigation }: { navigation: NavigationContainerRef<RouteParams> }): null {
  useInterruptedScreen(navigation);
  useRejectionAlerts(navigation);
  useReminderSchedule();
  useReminderTaps(navigation);
  return null;
}
