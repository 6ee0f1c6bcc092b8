import { CommonActions, type NavigationContainerRef } from "@react-navigation/native";
import { useEffect } from "react";

import type { RouteParams } from "./routes";
import { useAccount } from "../hooks/useAccount";
import { createContext } from "../services/context";
import { deleteDraft, findInterruptedRoute } from "../services/drafts";
import type { Account } from "../sync/account";

/** One attempt for each run of the app, so that a screen that crashes cannot reopen on every retry. */
const attemptedAccounts = new WeakSet<Account>();

async function reopenInterruptedScreen(
  account: Account,
  navigation: NavigationContainerRef<RouteParams>,
): Promise<void> {
  const route = await findInterruptedRoute(createContext(account));
  if (!route) {
    return;
  }
  navigation.dispatch(CommonActions.navigate(route.name, route.params));
  // A screen whose record is no longer available cannot delete its own drafts, and would reopen at every start.
  const unsubscribe = navigation.addListener("state", () => {
    const stackRoutes = navigation.getRootState()?.routes[0]?.state?.routes;
    if (stackRoutes?.every(({ name }) => name !== route.name)) {
      unsubscribe();
      void deleteDraft(createContext(account), { route, purpose: "form" });
      void deleteDraft(createContext(account), { route, purpose: "picker" });
    }
  });
}

/** Reopens the screen that held unsaved work when the app last died. */
export function useInterruptedScreen(navigation: NavigationContainerRef<RouteParams>): void {
  const account = useAccount();
  useEffect(() => {
    if (!attemptedAccounts.has(account)) {
      attemptedAccounts.add(account);
      void reopenInterruptedScreen(account, navigation);
    }
  }, [account, navigation]);
}
