import type { Activity, CreateActivityRequest } from "../../schemas";
import { getDayOfMonth } from "../calendar";
import type { NewRecord } from "../records";
import { clearChecklist, normalizeChecklist } from "./checklist";
import { calculateNextSchedule, normalizeIntervalMonths } from "./recurrence";

/** Returns the first occurrence of the series that `request` describes. */
export function buildNewActivity(request: CreateActivityRequest): NewRecord<Activity> {
  const recurrence = request.recurrence ?? "none";
  return {
    id: request.id,
    processId: request.processId,
    title: request.title,
    assigneeId: request.assigneeId,
    dueDate: request.dueDate,
    recurrence,
    intervalMonths: normalizeIntervalMonths({ recurrence, intervalMonths: request.intervalMonths ?? null }),
    recurrenceAnchor: request.recurrenceAnchor ?? "due_date",
    filingLeadMonths: request.filingLeadMonths ?? null,
    requiresEvidence: request.requiresEvidence ?? false,
    checklistItems: normalizeChecklist(request.checklistItems ?? []),
    siteId: request.siteId ?? null,
    assetId: request.assetId ?? null,
    subjectName: request.subjectName ?? null,
    assetCategory: request.assetCategory ?? null,
    status: "open",
    seriesId: request.id,
    seriesDate: request.dueDate,
    anchorDay: getDayOfMonth(request.dueDate),
    originalDueDate: null,
    dueDateChangeReason: null,
    completedAt: null,
    completedBy: null,
    receivedAt: null,
    isLate: false,
    expiryDate: null,
    previousCertificate: null,
    cancellationReason: null,
  };
}

/** Returns the occurrence that follows `finishedActivity`, or null when it does not recur. */
export function buildNextOccurrence(
  finishedActivity: Activity,
  id: string,
  timeZone: string,
): NewRecord<Activity> | null {
  const schedule = calculateNextSchedule(finishedActivity, timeZone);
  if (schedule === null) {
    return null;
  }
  const checklistItems = clearChecklist(finishedActivity.checklistItems);
  return {
    ...buildNewActivity({ ...finishedActivity, id, dueDate: schedule.dueDate, checklistItems }),
    seriesId: finishedActivity.seriesId,
    anchorDay: schedule.anchorDay,
  };
}
