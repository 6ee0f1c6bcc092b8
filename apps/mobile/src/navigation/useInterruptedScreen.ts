import { CommonActions, type NavigationContainerRef } from "@react-navigation/native";
import { useEffect } from "react";

import type { RouteParams } from "./routes";
import { useAccount } from "../hooks/useAccount";
import { createContext } from "../services/context";
import { findInterruptedRoute } from "../services/drafts";

/** Reopens the screen that held unsaved work when the app last died. */
export function useInterruptedScreen(navigation: NavigationContainerRef<RouteParams>): void {
  const account = useAccount();
  useEffect(() => {
    void findInterruptedRoute(createContext(account)).then(
      (route) => route && navigation.dispatch(CommonActions.navigate(route.name, route.params)),
    );
  }, [account, navigation]);
}
