import type { Role } from "@ottempera/domain";

import type { RouteTable } from "../routeTypes";
import { ApprovalLimitFormScreen } from "./ApprovalLimitFormScreen";
import { ApprovalLimitsScreen } from "./ApprovalLimitsScreen";
import { MemberDetailScreen } from "./MemberDetailScreen";
import { MemberFormScreen } from "./MemberFormScreen";
import { OrganizationFormScreen } from "./OrganizationFormScreen";
import { OrganizationScreen } from "./OrganizationScreen";
import { ReassignmentScreen } from "./ReassignmentScreen";
import { UnitFormScreen } from "./UnitFormScreen";

export type OrganizationRouteParams = {
  /** `unitId` presets the filter of the People tab. */
  Organization: { tab?: "units" | "people"; unitId?: string } | undefined;
  OrganizationForm: undefined;
  /** With `unitId` it edits; `parentId` presets a new unit. */
  UnitForm: { unitId?: string; parentId?: string };
  MemberDetail: { memberId: string };
  /** With `memberId` it edits; `unitId` and `role` preset an invitation. */
  MemberForm: { memberId?: string; unitId?: string; role?: Role };
  ApprovalLimits: undefined;
  ApprovalLimitForm: { memberId: string };
  Reassignment: { memberId: string };
};

export const organizationRoutes: RouteTable<OrganizationRouteParams> = {
  Organization: { component: OrganizationScreen, titleKey: "navigation.organization" },
  OrganizationForm: { component: OrganizationFormScreen, titleKey: "organization.details.title" },
  UnitForm: { component: UnitFormScreen, titleKey: "organization.units.new" },
  MemberDetail: { component: MemberDetailScreen, titleKey: "values.entityType.member" },
  MemberForm: { component: MemberFormScreen, titleKey: "organization.members.invite" },
  ApprovalLimits: { component: ApprovalLimitsScreen, titleKey: "organization.limits.title" },
  ApprovalLimitForm: { component: ApprovalLimitFormScreen, titleKey: "organization.limits.limit" },
  Reassignment: { component: ReassignmentScreen, titleKey: "organization.reassignment.title" },
};
