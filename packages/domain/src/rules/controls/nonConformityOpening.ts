import {
  ApiError,
  type Activity,
  type Asset,
  type CreateNonConformityRequest,
  type Member,
  type NonConformity,
  type Severity,
  type Survey,
} from "../../schemas";
import { resolveDeviceTime } from "../deviceTime";
import { assertPermission } from "../permissions";
import type { NewRecord } from "../records";

/** Returns the severity of the non-conformity that `survey` calls for, or null when it calls for none. */
export function findSurveySeverity({ condition, result }: Pick<Survey, "condition" | "result">): Severity | null {
  if (condition === "out_of_service") {
    return "high";
  }
  return condition === "poor" || result === "failed" || result === "not_found" ? "medium" : null;
}

/** Returns the id that a source record implies, or else the requested one. They must not contradict each other. */
export function resolveLinkId(
  fieldName: string,
  impliedId: string | null | undefined,
  requestedId: string | null | undefined,
): string | null {
  if (impliedId && requestedId && impliedId !== requestedId) {
    throw new ApiError(
      "non_conformity_link_mismatch",
      `${fieldName}=${requestedId} differs from ${fieldName}=${impliedId} of the linked record`,
    );
  }
  return impliedId ?? requestedId ?? null;
}

/** `activity` and `asset` are the records that `request` names or implies. */
export function buildNewNonConformity(
  { member, now }: { member: Member; now: Date },
  request: CreateNonConformityRequest,
  { activity, asset }: { activity: Activity | null; asset: Asset | null },
): NewRecord<NonConformity> {
  if (request.isModelViolation) {
    // Other members report a violation through the whistleblowing channel, which keeps their name out of the trail.
    assertPermission(member, "nonConformities.write");
  }
  return {
    id: request.id,
    reference: null,
    surveyId: request.surveyId ?? null,
    activityId: activity?.id ?? null,
    assetId: asset?.id ?? null,
    processId: resolveLinkId("processId", activity?.processId, request.processId),
    siteId: resolveLinkId("siteId", asset?.siteId ?? activity?.siteId, request.siteId),
    description: request.description,
    severity: request.severity ?? "medium",
    status: "open",
    openedAt: resolveDeviceTime(request.openedAt, now),
    openedBy: member.id,
    assigneeId: request.assigneeId ?? null,
    dueDate: request.dueDate ?? null,
    correctiveAction: null,
    correctiveActionBy: null,
    correctiveActionAt: null,
    closedAt: null,
    closedBy: null,
    isSelfClosed: false,
    isModelViolation: request.isModelViolation ?? false,
    disciplinaryOutcome: null,
    disciplinaryNote: null,
  };
}
