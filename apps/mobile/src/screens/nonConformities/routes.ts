import type { NonConformityFilter } from "../../services/nonConformities/list";
import type { RouteTable } from "../routeTypes";

export type NonConformityRouteParams = {
  NonConformityList: NonConformityFilter | undefined;
  NonConformityDetail: { nonConformityId: string };
  NonConformityForm: { nonConformityId?: string; activityId?: string; assetId?: string } | undefined;
};

export const nonConformityRoutes: RouteTable<NonConformityRouteParams> = {};
