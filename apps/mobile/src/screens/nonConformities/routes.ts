import type { RouteTable } from "../routeTypes";

export type NonConformityRouteParams = {
  NonConformityList: { assetId?: string; activityId?: string; processId?: string } | undefined;
  NonConformityDetail: { nonConformityId: string };
  NonConformityForm: { nonConformityId?: string; activityId?: string; assetId?: string } | undefined;
};

export const nonConformityRoutes: RouteTable<NonConformityRouteParams> = {};
