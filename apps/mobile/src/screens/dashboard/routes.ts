import type { RouteTable } from "../routeTypes";
import { DashboardScreen } from "./DashboardScreen";

export type DashboardRouteParams = { Dashboard: undefined };

export const dashboardRoutes: RouteTable<DashboardRouteParams> = {
  Dashboard: { component: DashboardScreen, titleKey: "navigation.dashboard" },
};
