import { ChangePasswordScreen } from "./ChangePasswordScreen";
import { ConflictScreen } from "./ConflictScreen";
import { PendingChangeScreen } from "./PendingChangeScreen";
import { PendingChangesScreen } from "./PendingChangesScreen";
import { SettingsScreen } from "./SettingsScreen";
import type { RouteTable } from "../routeTypes";

export type SettingsRouteParams = {
  Settings: undefined;
  ChangePassword: undefined;
  PendingChanges: undefined;
  PendingChange: { actionId: string };
  Conflict: { actionId: string };
};

export const settingsRoutes: RouteTable<SettingsRouteParams> = {
  Settings: { component: SettingsScreen, titleKey: "navigation.settings" },
  ChangePassword: { component: ChangePasswordScreen, titleKey: "settings.password.title" },
  PendingChanges: { component: PendingChangesScreen, titleKey: "settings.pending.title" },
  PendingChange: { component: PendingChangeScreen, titleKey: "settings.pending.detailTitle" },
  Conflict: { component: ConflictScreen, titleKey: "settings.conflict.title" },
};
