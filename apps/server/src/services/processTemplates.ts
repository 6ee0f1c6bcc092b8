import {
  buildNewProcessTemplate,
  getProcessTemplateChanges,
  type CreateProcessTemplateRequest,
  type ProcessTemplate,
  type UpdateProcessTemplateRequest,
} from "@ottempera/domain";

import { assertProcessReferences } from "./processes/references";
import type { WriteContext } from "../core/context";
import { getEditableRecord } from "../core/editableRecord";
import { generateRecordId } from "../core/recordId";
import { archiveRecord, insertRecord, updateRecord } from "../core/recordWrites";

export function createProcessTemplate(context: WriteContext, request: CreateProcessTemplateRequest): ProcessTemplate {
  const template = buildNewProcessTemplate(request, context.organization.language, generateRecordId);
  assertProcessReferences(context, template);
  return insertRecord(context, "processTemplates", template);
}

/** Processes that were created from the template keep their copies. */
export function updateProcessTemplate(
  context: WriteContext,
  templateId: string,
  { version, ...edit }: UpdateProcessTemplateRequest,
): ProcessTemplate {
  const template = getEditableRecord(context, "processTemplates", templateId, version);
  const changes = getProcessTemplateChanges(template, edit, context.organization.language, generateRecordId);
  assertProcessReferences(context, changes);
  return updateRecord(context, "processTemplates", template, changes);
}

export function archiveProcessTemplate(context: WriteContext, templateId: string, version: number): ProcessTemplate {
  const template = getEditableRecord(context, "processTemplates", templateId, version);
  return archiveRecord(context, "processTemplates", template);
}
