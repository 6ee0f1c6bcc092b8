import {
  CORE_MODULE_KEY,
  createProcessSchema,
  formatAmountInput,
  hasPermission,
  type Language,
  type Member,
  type Process,
  type ProcessEdit,
} from "@ottempera/domain";
import { z } from "zod";

import { getStepValues } from "./StepsEditor";
import { createAmountSchema } from "../../components/processes/AmountField";
import type { CommandContext } from "../../services/context";
import { createProcess, updateProcess } from "../../services/processes/commands";

const fieldsSchema = createProcessSchema
  .omit({ id: true, status: true, amountCents: true })
  .extend({ isDraft: z.boolean() });

export type ProcessFormValues = z.input<typeof fieldsSchema> & { amountCents: string };
type ProcessFormOutput = z.output<typeof fieldsSchema> & { amountCents: number | null };

/** `language` decides how an ambiguous amount is read. */
export function createProcessFormSchema(language: Language): z.ZodType<ProcessFormOutput, ProcessFormValues> {
  return fieldsSchema.extend({ amountCents: createAmountSchema(language) });
}

export type ProcessPreset = Partial<Pick<Process, "type" | "moduleKey" | "offenseKeys">>;

export function getNewProcessValues(
  member: Member,
  { type, moduleKey = CORE_MODULE_KEY, offenseKeys = [] }: ProcessPreset,
): Partial<ProcessFormValues> {
  return {
    title: "",
    type: hasPermission(member.role, "processes.write") ? type : "authorization",
    ownerId: member.id,
    moduleKey,
    riskLevel: "medium",
    steps: [],
    isoClauses: [],
    offenseKeys,
    amountCents: "",
    isDraft: false,
  };
}

export function getProcessValues(process: Process, language: Language): ProcessFormValues {
  const amountCents = formatAmountInput(process.amountCents, language);
  return { ...process, steps: getStepValues(process.steps), amountCents, isDraft: false };
}

export function getProcessEdit({
  isDraft: _isDraft,
  templateId: _templateId,
  ...edit
}: ProcessFormOutput): ProcessEdit {
  return edit;
}

export function hasLockedSteps(member: Member, templateId: string | null | undefined): boolean {
  return !!templateId && !hasPermission(member.role, "organization.write");
}

/** Resolves with the id of the process. */
export async function saveProcessForm(
  context: CommandContext,
  values: ProcessFormOutput,
  process: Process | null,
): Promise<string> {
  if (process) {
    await updateProcess(context, process, getProcessEdit(values));
    return process.id;
  }
  const { isDraft, steps, ...fields } = values;
  const newProcess = await createProcess(context, {
    ...fields,
    steps: hasLockedSteps(context.member, fields.templateId) ? undefined : steps,
    status: isDraft ? "draft" : undefined,
  });
  return newProcess.id;
}
