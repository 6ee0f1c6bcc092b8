import type { RouteTable } from "../routeTypes";
import { ApprovalDetailScreen } from "./ApprovalDetailScreen";
import { ApprovalListScreen } from "./ApprovalListScreen";
import { DelegationFormScreen } from "./DelegationFormScreen";
import { DelegationListScreen } from "./DelegationListScreen";

export type ApprovalRouteParams = {
  ApprovalList: undefined;
  ApprovalDetail: { requestId: string };
  DelegationList: undefined;
  DelegationForm: undefined;
};

export const approvalRoutes: RouteTable<ApprovalRouteParams> = {
  ApprovalList: { component: ApprovalListScreen, titleKey: "navigation.approvals" },
  ApprovalDetail: { component: ApprovalDetailScreen, titleKey: "approvals.detailTitle" },
  DelegationList: { component: DelegationListScreen, titleKey: "approvals.delegations.title" },
  DelegationForm: { component: DelegationFormScreen, titleKey: "approvals.delegations.new" },
};
