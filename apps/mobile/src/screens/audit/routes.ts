import type { RouteTable } from "../routeTypes";

export type AuditRouteParams = {
  AuditLog: { entityId?: string } | undefined;
};

export const auditRoutes: RouteTable<AuditRouteParams> = {};
