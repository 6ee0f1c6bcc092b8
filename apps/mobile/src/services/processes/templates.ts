import {
  buildNewProcessTemplate,
  getProcessTemplateChanges,
  type CreateProcessTemplateRequest,
  type ProcessTemplate,
  type ProcessTemplateEdit,
} from "@ottempera/domain";

import { processTemplates } from "../../database/schema";
import { matchSearch } from "../../database/search";
import { enqueueCreate, enqueueUpdate } from "../../sync/enqueue";
import type { CommandContext, QueryContext } from "../context";
import { listRecords } from "../records";

export function listTemplates(context: QueryContext, search?: string): Promise<ProcessTemplate[]> {
  return listRecords(context, "processTemplates", matchSearch(processTemplates, search));
}

export function createTemplate(
  context: CommandContext,
  fields: Omit<CreateProcessTemplateRequest, "id">,
): Promise<ProcessTemplate> {
  const { generateId } = context.adapters.system;
  const newRecord = buildNewProcessTemplate({ ...fields, id: generateId() }, context.organization.language, generateId);
  return enqueueCreate(context, "processTemplates", {
    label: newRecord.title,
    path: "/process-templates",
    body: newRecord,
    newRecord,
  });
}

export function updateTemplate(
  context: CommandContext,
  template: ProcessTemplate,
  edit: ProcessTemplateEdit,
): Promise<void> {
  const { organization, adapters } = context;
  const changedFields = getProcessTemplateChanges(template, edit, organization.language, adapters.system.generateId);
  return enqueueUpdate(context, "processTemplates", template, {
    action: "update",
    label: template.title,
    path: `/process-templates/${template.id}`,
    body: changedFields,
    changedFields,
  });
}

export function archiveTemplate(context: CommandContext, template: ProcessTemplate): Promise<void> {
  return enqueueUpdate(context, "processTemplates", template, {
    action: "archive",
    label: template.title,
    path: `/process-templates/${template.id}`,
  });
}
