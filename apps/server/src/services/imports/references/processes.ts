import type { Process } from "@ottempera/domain";

import type { RecordIndex } from "./recordIndex";
import type { OrganizationContext } from "../../../core/context";
import { generateRecordId } from "../../../core/recordId";
import { getUnarchivedRecord } from "../../../core/recordQueries";
import { createProcess } from "../../processes/creation";
import { isRecordId } from "../cells/scalars";
import { CellError, requireValue, type RowValues } from "../cells/values";
import type { RowContext } from "../importer";
import { iterateRecords } from "../storedRecords";

export async function indexProcesses(context: OrganizationContext, index: RecordIndex): Promise<void> {
  for await (const { id, title, reference } of iterateRecords(context, "processes")) {
    index.addId(id, [
      ["processTitle", title],
      ["process", title, reference ?? id],
    ]);
  }
}

/** The reference only selects among processes of one title, because another organization's export has its own. */
export function findProcess(context: RowContext, values: RowValues): Process | undefined {
  const title = requireValue(values, "processId");
  const exactIds = isRecordId(title)
    ? [title]
    : context.index.listIds(["process", title, values.processReference ?? ""]);
  const [processId, ...otherIds] = exactIds.length > 0 ? exactIds : context.index.listIds(["processTitle", title]);
  if (otherIds.length > 0) {
    throw new CellError(
      "processId",
      "import_value_ambiguous",
      "several processes have this title; add processReference",
    );
  }
  return processId === undefined ? undefined : getUnarchivedRecord(context, "processes", processId);
}

/** Creates the process that an activity names. The importing member owns it. */
export function createReferencedProcess(context: RowContext, values: RowValues): Process {
  const title = requireValue(values, "processId");
  const type = values.processType ?? "legal_obligation";
  const process = createProcess(context, { id: generateRecordId(), title, type, ownerId: context.member.id });
  context.effects.indexEntries.push({ id: process.id, keys: [["processTitle", title]] });
  context.effects.newRecords.push({ collection: "processes", name: title });
  return process;
}
