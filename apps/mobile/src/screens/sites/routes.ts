import type { RouteTable } from "../routeTypes";

export type SiteRouteParams = {
  SiteList: undefined;
  SiteDetail: { siteId: string };
};

export const siteRoutes: RouteTable<SiteRouteParams> = {};
