import { activityRoutes, type ActivityRouteParams } from "../screens/activities/routes";
import { approvalRoutes, type ApprovalRouteParams } from "../screens/approvals/routes";
import { assetRoutes, type AssetRouteParams } from "../screens/assets/routes";
import { auditRoutes, type AuditRouteParams } from "../screens/audit/routes";
import { controlRoutes, type ControlRouteParams } from "../screens/controls/routes";
import { dashboardRoutes, type DashboardRouteParams } from "../screens/dashboard/routes";
import { importRoutes, type ImportRouteParams } from "../screens/imports/routes";
import { moduleRoutes, type ModuleRouteParams } from "../screens/modules/routes";
import { nonConformityRoutes, type NonConformityRouteParams } from "../screens/nonConformities/routes";
import { organizationRoutes, type OrganizationRouteParams } from "../screens/organization/routes";
import { processRoutes, type ProcessRouteParams } from "../screens/processes/routes";
import { roundRoutes, type RoundRouteParams } from "../screens/rounds/routes";
import { settingsRoutes, type SettingsRouteParams } from "../screens/settings/routes";
import { siteRoutes, type SiteRouteParams } from "../screens/sites/routes";

export type RouteParams = ActivityRouteParams &
  ApprovalRouteParams &
  AssetRouteParams &
  AuditRouteParams &
  ControlRouteParams &
  DashboardRouteParams &
  ImportRouteParams &
  ModuleRouteParams &
  NonConformityRouteParams &
  OrganizationRouteParams &
  ProcessRouteParams &
  RoundRouteParams &
  SettingsRouteParams &
  SiteRouteParams;

export const routes = {
  ...activityRoutes,
  ...approvalRoutes,
  ...assetRoutes,
  ...auditRoutes,
  ...controlRoutes,
  ...dashboardRoutes,
  ...importRoutes,
  ...moduleRoutes,
  ...nonConformityRoutes,
  ...organizationRoutes,
  ...processRoutes,
  ...roundRoutes,
  ...settingsRoutes,
  ...siteRoutes,
};
