import {
  addCalendarDays,
  buildNewProcess,
  buildUncheckedItem,
  getCalendarDate,
  type CreateProcessRequest,
  type Process,
  type ProcessTemplate,
} from "@ottempera/domain";

import { assertProcessReferences } from "./references";
import type { AuditedContext } from "../../core/context";
import { generateReference } from "../../core/counters";
import { generateRecordId } from "../../core/recordId";
import { getRecord, getUnarchivedRecord } from "../../core/recordQueries";
import { insertRecord } from "../../core/recordWrites";
import { createActivity } from "../activities/editing";

function createDefaultActivities(context: AuditedContext, process: Process, template: ProcessTemplate): void {
  const today = getCalendarDate(context.now, context.organization.timeZone);
  for (const { dueInDays, checklistItems, ...fields } of template.activities) {
    createActivity(context, {
      ...fields,
      id: generateRecordId(),
      processId: process.id,
      assigneeId: process.ownerId,
      dueDate: addCalendarDays(today, dueInDays),
      checklistItems: checklistItems.map((item) => buildUncheckedItem(generateRecordId(), item)),
    });
  }
}

/** `obligationKey` names the catalog obligation that the process adopts. */
export function createProcess(
  context: AuditedContext,
  request: CreateProcessRequest,
  obligationKey: string | null = null,
): Process {
  const owner = getRecord(context, "members", request.ownerId);
  const template = request.templateId ? getUnarchivedRecord(context, "processTemplates", request.templateId) : null;
  const newProcess = buildNewProcess(context, request, { owner, template }, generateRecordId);
  assertProcessReferences(context, newProcess);
  const reference = generateReference(context, "PR");
  const process = insertRecord(context, "processes", { ...newProcess, obligationKey, reference });
  if (template) {
    createDefaultActivities(context, process, template);
  }
  return process;
}
