import { updateMember } from "../../../apps/server/src/services/members/editing";
import { HISTORY_DAYS, type Demo, type DemoStep } from "../demo";

function setApprovalLimits({ runAs, members }: Demo): Promise<void> {
  return runAs(members.admin, (context) => {
    const { approver, secondApprover } = members;
    updateMember(context, approver.id, { version: approver.version, approvalLimitCents: 5_000_000 });
    updateMember(context, secondApprover.id, { version: secondApprover.version, approvalLimitCents: 1_000_000 });
  });
}

export const organizationSteps: DemoStep[] = [{ daysAgo: HISTORY_DAYS, run: setApprovalLimits }];
