import { randomUUID } from "node:crypto";

import { listRecords } from "../../../apps/server/src/core/recordQueries";
import { createActivity } from "../../../apps/server/src/services/activities/editing";
import { createMember } from "../../../apps/server/src/services/members/creation";
import { updateMember } from "../../../apps/server/src/services/members/editing";
import { createProcess } from "../../../apps/server/src/services/processes/creation";
import { HISTORY_DAYS, type Demo, type DemoStep } from "../demo";

const FORMER_OPERATOR_EMAIL = "former.operator@example.com";

function setApprovalLimits({ runAs, members }: Demo): Promise<void> {
  return runAs(members.admin, (context) => {
    const { approver, secondApprover } = members;
    updateMember(context, approver.id, { version: approver.version, approvalLimitCents: 5_000_000 });
    updateMember(context, secondApprover.id, { version: secondApprover.version, approvalLimitCents: 1_000_000 });
  });
}

function addOperatorWithActivity({ runAs, members, unitIds, getDate }: Demo): Promise<void> {
  return runAs(members.admin, (context) => {
    const operator = createMember(context, {
      id: randomUUID(),
      email: FORMER_OPERATOR_EMAIL,
      displayName: "Matteo Fabbri",
      role: "operator",
      unitId: unitIds.forli,
    });
    const process = createProcess(context, {
      id: randomUUID(),
      type: "administrative",
      title: "Taratura degli strumenti di misura",
      ownerId: members.officer.id,
    });
    createActivity(context, {
      id: randomUUID(),
      processId: process.id,
      title: "Taratura delle chiavi dinamometriche",
      assigneeId: operator.id,
      dueDate: getDate(18),
      recurrence: "yearly",
    });
  });
}

/** The operator keeps the activity, so the demo always has work to reassign. */
function deactivateOperator({ runAs, members }: Demo): Promise<void> {
  return runAs(members.admin, (context) => {
    for (const { id, version } of listRecords(context, "members", { email: FORMER_OPERATOR_EMAIL })) {
      updateMember(context, id, { version, active: false });
    }
  });
}

function addPendingInvitation({ runAs, members, unitIds }: Demo): Promise<unknown> {
  return runAs(members.admin, (context) =>
    createMember(context, {
      id: randomUUID(),
      email: "invited.operator@example.com",
      displayName: "Irene Valli",
      role: "operator",
      unitId: unitIds.forli,
    }),
  );
}

export const organizationSteps: DemoStep[] = [
  { daysAgo: HISTORY_DAYS, run: setApprovalLimits },
  { daysAgo: 200, run: addOperatorWithActivity },
  { daysAgo: 3, run: deactivateOperator },
  { daysAgo: 2, run: addPendingInvitation },
];
