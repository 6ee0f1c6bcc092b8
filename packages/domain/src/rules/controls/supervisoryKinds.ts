import {
  CORE_MODULE_KEY,
  supervisoryKindSchema,
  type AuditDiff,
  type AuditEvent,
  type Member,
  type Process,
  type Recurrence,
  type SupervisoryKind,
} from "../../schemas";
import { getIntervalMonths } from "../activities";

/** The records of an event as they were once it was written, whatever happened to them later. */
interface EventHistory {
  /** The event's process, or that of its activity. */
  getProcess: () => Pick<Process, "type" | "riskLevel" | "offenseKeys">;
  getMember: () => Pick<Member, "role">;
}

/** Removing the recurrence ends a series, as a cancellation with `endSeries` does. */
function isCancellation({ action, diff }: AuditEvent): boolean {
  return action === "cancel" || (action === "update" && diff.recurrence?.to === "none");
}

/** `intervalMonths` changes without `recurrence` only in a custom recurrence. */
function getChangedIntervalMonths({ recurrence, intervalMonths }: AuditDiff, side: "from" | "to"): number | null {
  return getIntervalMonths({
    recurrence: (recurrence?.[side] ?? "custom") as Recurrence,
    intervalMonths: (intervalMonths?.[side] ?? null) as number | null,
  });
}

/** A longer interval postpones every later occurrence. */
function isPostponement({ entityType, action, diff }: AuditEvent): boolean {
  if (entityType !== "activity" || action !== "update") {
    return false;
  }
  const isDueLater = !!diff.dueDate && String(diff.dueDate.to) > String(diff.dueDate.from);
  const previousMonths = getChangedIntervalMonths(diff, "from");
  return isDueLater || (previousMonths !== null && (getChangedIntervalMonths(diff, "to") ?? 0) > previousMonths);
}

function isMappingChange({ entityType, action, diff }: AuditEvent, { getProcess }: EventHistory): boolean {
  if (entityType !== "process") {
    return entityType === "offense_exclusion";
  }
  return action === "create" || action === "archive" ? getProcess().offenseKeys.length > 0 : "offenseKeys" in diff;
}

/** Art. 6(2)(d): the audit events that are reported to the supervisory body. */
const RULE_BY_KIND: Record<SupervisoryKind, (event: AuditEvent, history: EventHistory) => boolean> = {
  self_approval_refused: ({ action }) => action === "refuse_self_approval",
  over_limit_approval_refused: ({ action }) => action === "refuse_over_limit_approval",
  approval_rejected: ({ entityType, action }) => entityType === "approval_request" && action === "reject",
  high_risk_overdue: ({ action }, { getProcess }) => action === "mark_overdue" && getProcess().riskLevel === "high",
  obligation_cancelled: (event, { getProcess }) => isCancellation(event) && getProcess().type === "legal_obligation",
  obligation_postponed: (event, { getProcess }) => isPostponement(event) && getProcess().type === "legal_obligation",
  on_time_by_device_clock: ({ diff }) => diff.isOnTimeByDeviceClockOnly?.to === true,
  severe_non_conformity: ({ diff }) => diff.severity?.to === "high",
  self_closed_non_conformity: ({ diff }) => diff.isSelfClosed?.to === true,
  model_violation: ({ diff }) => diff.isModelViolation?.to === true,
  role_changed: ({ entityType, action, diff }) => entityType === "member" && action !== "create" && "role" in diff,
  limit_changed: ({ entityType, action, diff }) =>
    entityType === "member" && action !== "create" && "approvalLimitCents" in diff,
  module_changed: ({ entityType, entityLabel }) => entityType === "module" && entityLabel !== CORE_MODULE_KEY,
  offense_mapping_changed: isMappingChange,
  // These two would otherwise keep later events from the supervisory body without its knowledge.
  process_downgraded: ({ entityType, diff }) =>
    entityType === "process" && (diff.riskLevel?.from === "high" || diff.type?.from === "legal_obligation"),
  auditor_deactivated: ({ entityType, diff }, { getMember }) =>
    entityType === "member" && diff.active?.to === false && getMember().role === "auditor",
};

/** Returns the reasons for which `event` is reported; none when it is routine or lacks `requiredKind`. */
export function listSupervisoryKinds(
  event: AuditEvent,
  history: EventHistory,
  requiredKind?: SupervisoryKind,
): SupervisoryKind[] {
  if (requiredKind && !RULE_BY_KIND[requiredKind](event, history)) {
    return [];
  }
  return supervisoryKindSchema.options.filter((kind) => RULE_BY_KIND[kind](event, history));
}
