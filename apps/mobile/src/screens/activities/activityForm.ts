import { createActivitySchema, textSchema, type Activity } from "@ottempera/domain";
import { z } from "zod";

import { withMessage } from "../../locales/validation";
import { createActivity, updateActivity } from "../../services/activities/commands";
import type { CommandContext } from "../../services/context";

export const activityFormSchema = createActivitySchema
  .omit({ id: true, assetCategory: true })
  .extend({ savedDueDate: z.string().nullable(), reason: textSchema, moveSeries: z.boolean() })
  .refine(
    (values) => values.recurrence !== "custom" || values.intervalMonths,
    withMessage("common.validation.required", "intervalMonths"),
  )
  .refine((values) => !isDueDateChanged(values) || values.reason, withMessage("common.validation.required", "reason"));

export type ActivityFormValues = z.input<typeof activityFormSchema>;

export function isDueDateChanged(values: { savedDueDate?: string | null; dueDate?: string }): boolean {
  return !!values.savedDueDate && values.dueDate !== values.savedDueDate;
}

/** `presetValues` apply to a new activity. */
export function getDefaultValues(
  activity: Activity | null,
  presetValues: Partial<ActivityFormValues>,
): Partial<ActivityFormValues> {
  const newActivityValues = {
    recurrence: "none",
    recurrenceAnchor: "due_date",
    requiresEvidence: false,
    checklistItems: [],
    ...presetValues,
  } satisfies Partial<ActivityFormValues>;
  return { ...(activity ?? newActivityValues), savedDueDate: activity?.dueDate ?? null, reason: "", moveSeries: false };
}

export async function saveActivityForm(
  context: CommandContext,
  values: z.output<typeof activityFormSchema>,
  activity: Activity | null,
): Promise<void> {
  const { processId, savedDueDate: _savedDueDate, reason, moveSeries, ...fields } = values;
  if (activity) {
    await updateActivity(context, activity, isDueDateChanged(values) ? { ...fields, reason, moveSeries } : fields);
  } else {
    await createActivity(context, { ...fields, processId });
  }
}
