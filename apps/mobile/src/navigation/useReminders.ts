import { StackActions, type NavigationContainerRef } from "@react-navigation/native";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import type { RouteParams } from "./routes";
import { useAccount } from "../hooks/useAccount";
import { useIsInForeground } from "../hooks/useIsInForeground";
import { useRuntime, useSessionState } from "../hooks/useRuntime";
import { startReminderReconciler } from "../services/reminders/reconciler";
import { handleReminderTap } from "../services/reminders/taps";
import { synchronizeAccount } from "../sync/synchronize";

/** Keeps the reminders of all the user's memberships current while the app is in the foreground. */
export function useReminderSchedule(): void {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const selectedAccount = useAccount();
  const { accounts } = useSessionState();
  const isInForeground = useIsInForeground();

  useEffect(
    () => (isInForeground ? startReminderReconciler(runtime, accounts, t) : undefined),
    [runtime, accounts, t, isInForeground],
  );

  // Only the selected account polls, so the others sync once each time the app comes to the foreground.
  useEffect(() => {
    if (isInForeground) {
      void Promise.all(accounts.filter((account) => account !== selectedAccount).map(synchronizeAccount));
    }
  }, [accounts, selectedAccount, isInForeground]);
}

/** Opens the activity of a tapped reminder, or the member's list when the reminder covers several. */
export function useReminderTaps(navigation: NavigationContainerRef<RouteParams>): void {
  const runtime = useRuntime();
  const { memberId } = useAccount().membership;
  const { tappedReminder } = useSessionState();

  useEffect(
    () => runtime.adapters.notifications.subscribeToTaps((data) => void handleReminderTap(runtime, data)),
    [runtime],
  );

  useEffect(() => {
    if (tappedReminder?.memberId === memberId) {
      const { activityId } = tappedReminder;
      runtime.sessionStore.setState({ tappedReminder: null });
      navigation.dispatch(
        activityId
          ? StackActions.push("ActivityDetail", { activityId })
          : StackActions.push("ActivityList", { assigneeId: memberId }),
      );
    }
  }, [runtime, navigation, memberId, tappedReminder]);
}
