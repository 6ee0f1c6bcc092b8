import type { RouteTable } from "../routeTypes";
import { AuditLogScreen } from "./AuditLogScreen";

export type AuditRouteParams = {
  /** With `entityId` it is the history of one record. */
  AuditLog: { entityId?: string } | undefined;
};

export const auditRoutes: RouteTable<AuditRouteParams> = {
  AuditLog: { component: AuditLogScreen, titleKey: "navigation.auditLog" },
};
