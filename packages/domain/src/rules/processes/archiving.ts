import type { Activity, CalendarDate, Language } from "../../schemas";
import { isActivityFinished } from "../activities";

/** The `cancellationReason` of the activities that archiving a process cancels. */
export const PROCESS_ARCHIVED_REASON: Record<Language, string> = { it: "Processo archiviato", en: "Process archived" };

/** Overdue activities are left out, so archiving a process cannot remove them from the compliance percentage. */
export function isCancelledWithProcess(activity: Activity, today: CalendarDate): boolean {
  return !isActivityFinished(activity) && activity.dueDate >= today;
}
