import type { RouteTable } from "../routeTypes";

export type ImportRouteParams = {
  DataTransfer: undefined;
  SiteReports: { siteId: string };
};

export const importRoutes: RouteTable<ImportRouteParams> = {};
