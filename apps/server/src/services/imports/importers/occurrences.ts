// Every occurrence of a recurring activity has the same process, title and site, so the due date selects among them.
import { isActivityFinished, type Activity, type CalendarDate } from "@ottempera/domain";

import { CellError } from "../cells/values";

/** Returns true when `dueDate` is the occurrence's date, now or before someone moved it. */
export function hasDueDate(activity: Activity, dueDate: CalendarDate | undefined): boolean {
  return activity.dueDate === dueDate || activity.originalDueDate === dueDate;
}

/**
 * Returns the occurrence that a row describes, or undefined when the row is a new deadline. A finished occurrence is
 * returned for a row that it has overtaken, so an old file never brings back work that was done or cancelled.
 */
export function findOccurrence(
  occurrences: Activity[],
  dueDate: CalendarDate | undefined,
  assigneeId: string | undefined,
): Activity | undefined {
  const unfinished = occurrences.filter((activity) => !isActivityFinished(activity));
  const onDueDate = unfinished.filter((activity) => hasDueDate(activity, dueDate));
  const finishedMatch = occurrences
    .filter(isActivityFinished)
    .find((activity) =>
      dueDate === undefined ? unfinished.length === 0 : dueDate <= activity.dueDate || hasDueDate(activity, dueDate),
    );
  if (finishedMatch && onDueDate.length === 0) {
    return finishedMatch;
  }
  const ofAssignee = onDueDate.filter((activity) => activity.assigneeId === assigneeId);
  const matches = [ofAssignee, onDueDate].find((activities) => activities.length > 0) ?? unfinished;
  if (matches.length > 1) {
    throw new CellError("title", "import_value_ambiguous", `${matches.length} unfinished activities match this row`);
  }
  return matches[0];
}
