import { createContext, useContext } from "react";
import { useStore } from "zustand";

import type { Adapters } from "../adapters";
import type { AppRuntime } from "../services/runtime";
import type { Preferences } from "../stores/preferences";
import type { SessionState } from "../stores/sessionStore";

export const RuntimeContext = createContext<AppRuntime | null>(null);

export function useRuntime(): AppRuntime {
  const runtime = useContext(RuntimeContext);
  if (!runtime) {
    throw new Error("useRuntime requires a RuntimeContext provider");
  }
  return runtime;
}

export function useAdapters(): Adapters {
  return useRuntime().adapters;
}

export function useSessionState(): SessionState {
  return useStore(useRuntime().sessionStore);
}

export function usePreferences(): Preferences {
  return useStore(useRuntime().preferencesStore);
}
