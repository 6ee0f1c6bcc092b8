import {
  CORE_MODULE_KEY,
  createProcessTemplateSchema,
  templateActivitySchema,
  type ProcessTemplate,
} from "@ottempera/domain";
import { z } from "zod";

import { getStepValues } from "./StepsEditor";
import { withMessage } from "../../locales/validation";
import type { CommandContext } from "../../services/context";
import { createTemplate, updateTemplate } from "../../services/processes/templates";

export const templateFormSchema = createProcessTemplateSchema.omit({ id: true }).extend({
  activities: z.array(
    templateActivitySchema.refine(
      (activity) => activity.recurrence !== "custom" || activity.intervalMonths,
      withMessage("common.validation.required", "intervalMonths"),
    ),
  ),
});

export type TemplateFormValues = z.input<typeof templateFormSchema>;

export function getTemplateValues(template: ProcessTemplate | null): TemplateFormValues {
  return template
    ? { ...template, steps: getStepValues(template.steps) }
    : { title: "", type: "authorization", moduleKey: CORE_MODULE_KEY, riskLevel: "medium", steps: [], activities: [] };
}

export async function saveTemplateForm(
  context: CommandContext,
  values: z.output<typeof templateFormSchema>,
  template: ProcessTemplate | null,
): Promise<void> {
  await (template ? updateTemplate(context, template, values) : createTemplate(context, values));
}
