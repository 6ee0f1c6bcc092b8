import type { RouteTable } from "../routeTypes";

export type OrganizationRouteParams = {
  Organization: { tab?: "units" | "people" } | undefined;
};

export const organizationRoutes: RouteTable<OrganizationRouteParams> = {};
