import type { RouteTable } from "../routeTypes";

export type SettingsRouteParams = {
  Settings: undefined;
  PendingChanges: undefined;
};

export const settingsRoutes: RouteTable<SettingsRouteParams> = {};
