import type { RouteTable } from "../routeTypes";

export type OrganizationRouteParams = {
  Organization: { tab?: "units" | "people" } | undefined;
  MemberDetail: { memberId: string };
  ApprovalLimits: undefined;
  Reassignment: { memberId: string };
};

export const organizationRoutes: RouteTable<OrganizationRouteParams> = {};
