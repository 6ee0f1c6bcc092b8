// Art. 6(2)(d): which audit events are reported to the supervisory body.
import { CORE_MODULE_KEY, type AuditEvent, type Member, type Process, type SupervisoryKind } from "../../schemas";

/** The records of an event as they were once it was written, whatever happened to them later. */
interface EventHistory {
  /** The event's process, or that of its activity. */
  getProcess: () => Pick<Process, "type" | "riskLevel" | "offenseKeys">;
  getMember: () => Pick<Member, "role">;
}

type KindMatches = (SupervisoryKind | false)[];

function matchApprovalKinds({ action }: AuditEvent): KindMatches {
  return [
    action === "refuse_self_approval" && "self_approval_refused",
    action === "refuse_over_limit_approval" && "over_limit_approval_refused",
    action === "reject" && "approval_rejected",
  ];
}

function matchActivityKinds({ action, diff }: AuditEvent, { getProcess }: EventHistory): KindMatches {
  const isPostponed = action === "update" && !!diff.dueDate && String(diff.dueDate.to) > String(diff.dueDate.from);
  return [
    action === "mark_overdue" && getProcess().riskLevel === "high" && "high_risk_overdue",
    action === "cancel" && getProcess().type === "legal_obligation" && "obligation_cancelled",
    isPostponed && getProcess().type === "legal_obligation" && "obligation_postponed",
    diff.isOnTimeByDeviceClockOnly?.to === true && "on_time_by_device_clock",
  ];
}

function matchNonConformityKinds({ diff }: AuditEvent): KindMatches {
  return [
    diff.severity?.to === "high" && "severe_non_conformity",
    diff.isSelfClosed?.to === true && "self_closed_non_conformity",
    diff.isModelViolation?.to === true && "model_violation",
  ];
}

/** A downgrade is reported because it keeps the process's later delays and cancellations out of the feed. */
function matchProcessKinds({ action, diff }: AuditEvent, { getProcess }: EventHistory): KindMatches {
  const isMappingChanged =
    action === "create" || action === "archive" ? getProcess().offenseKeys.length > 0 : "offenseKeys" in diff;
  return [
    isMappingChanged && "offense_mapping_changed",
    (diff.riskLevel?.from === "high" || diff.type?.from === "legal_obligation") && "process_downgraded",
  ];
}

function matchMemberKinds({ action, diff }: AuditEvent, { getMember }: EventHistory): KindMatches {
  return action === "create"
    ? []
    : [
        "role" in diff && "role_changed",
        "approvalLimitCents" in diff && "limit_changed",
        diff.active?.to === false && getMember().role === "auditor" && "auditor_deactivated",
      ];
}

function matchKinds(event: AuditEvent, history: EventHistory): KindMatches {
  switch (event.entityType) {
    case "approval_request":
      return matchApprovalKinds(event);
    case "activity":
      return matchActivityKinds(event, history);
    case "non_conformity":
      return matchNonConformityKinds(event);
    case "process":
      return matchProcessKinds(event, history);
    case "member":
      return matchMemberKinds(event, history);
    case "module":
      return [event.entityLabel !== CORE_MODULE_KEY && "module_changed"];
    case "offense_exclusion":
      return ["offense_mapping_changed"];
    default:
      return [];
  }
}

/** Returns the reasons for which `event` is reported; none when it is routine. */
export function listSupervisoryKinds(event: AuditEvent, history: EventHistory): SupervisoryKind[] {
  return matchKinds(event, history).filter((kind) => kind !== false);
}
