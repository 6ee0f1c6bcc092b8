import { Mutex } from "async-mutex";
import { createStore, type StoreApi } from "zustand/vanilla";

import type { Adapters } from "../adapters";
import { openDatabaseFile, type Database, type DatabaseFile } from "../database/connection";
import { preferencesSetting, type Preferences } from "../stores/preferences";
import { createSessionStore, type SessionState } from "../stores/sessionStore";

/** The state of one run of the app. Nothing is global, so tests can run several devices side by side. */
export interface AppRuntime {
  adapters: Adapters;
  /** Holds the settings that belong to the device and not to an account. */
  deviceDatabase: Database;
  sessionStore: StoreApi<SessionState>;
  preferencesStore: StoreApi<Preferences>;
  /** Each account's file is opened once, however often its member signs in. */
  accountFileByName: Map<string, DatabaseFile>;
  /** Serializes sign-in, sign-out and membership changes. */
  sessionMutex: Mutex;
}

export async function createAppRuntime(adapters: Adapters): Promise<AppRuntime> {
  const { database } = await openDatabaseFile(adapters.sqlite, "device.db");
  const preferences = await preferencesSetting.read(database);
  return {
    adapters,
    deviceDatabase: database,
    sessionStore: createSessionStore(adapters.system.defaultServerUrl),
    preferencesStore: createStore(() => preferences),
    accountFileByName: new Map(),
    sessionMutex: new Mutex(),
  };
}

export function updatePreferences(
  { preferencesStore, deviceDatabase }: AppRuntime,
  changes: Partial<Preferences>,
): Promise<void> {
  preferencesStore.setState(changes);
  return preferencesSetting.write(deviceDatabase, preferencesStore.getState());
}
