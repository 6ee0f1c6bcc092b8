import type { RouteTable } from "../routeTypes";

export type ApprovalRouteParams = {
  ApprovalList: undefined;
  ApprovalDetail: { requestId: string };
};

export const approvalRoutes: RouteTable<ApprovalRouteParams> = {};
