import type { NavigationContainerRef } from "@react-navigation/native";
import { differenceInSeconds } from "date-fns";
import { useEffect, useEffectEvent } from "react";

import type { RouteParams } from "./routes";
import type { OutboxItem } from "../database/schema";
import { showToast } from "../hooks/toast";
import { useAccount } from "../hooks/useAccount";
import { useOutboxText } from "../hooks/useOutboxText";

/** After this long the user has moved on, and a conflict must not interrupt their other work. */
const MAX_RECENT_SAVE_SECONDS = 20;

/** Reports each rejection at once. A conflict on a change that was just saved also opens the Conflict screen. */
export function useRejectionAlerts(navigation: NavigationContainerRef<RouteParams>): void {
  const { store, adapters } = useAccount();
  const { getItemLabel, getRejectionMessage } = useOutboxText();

  const reportRejection = useEffectEvent((item: OutboxItem | null) => {
    if (!item?.rejection) {
      return;
    }
    showToast("rejection", getRejectionMessage(item.rejection), getItemLabel(item));
    const isRecent = differenceInSeconds(adapters.system.getCurrentTime(), item.createdAt) <= MAX_RECENT_SAVE_SECONDS;
    if (item.rejection.code === "version_conflict" && isRecent) {
      navigation.navigate("Conflict", { actionId: item.actionId });
    }
  });

  useEffect(
    () =>
      store.subscribe(({ lastRejectedItem }, previousState) => {
        if (lastRejectedItem !== previousState.lastRejectedItem) {
          reportRejection(lastRejectedItem);
        }
      }),
    [store],
  );
}
