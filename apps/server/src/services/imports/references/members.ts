import type { IndexKey, RecordIndex } from "./recordIndex";
import type { OrganizationContext } from "../../../core/context";
import { CellError } from "../cells/values";
import type { RowContext } from "../importer";
import { iterateRecords } from "../storedRecords";

export function buildEmailKey(email: string): IndexKey {
  return ["memberEmail", email];
}

export async function indexMembers(context: OrganizationContext, index: RecordIndex): Promise<void> {
  for await (const { id, email, displayName } of iterateRecords(context, "members")) {
    index.addId(id, [buildEmailKey(email), ["member", displayName], ["member", id]]);
  }
}

/** `text` is a member's e-mail address, name or id. */
export function getAssigneeId({ index }: RowContext, text: string): string {
  const idsByEmail = index.listIds(buildEmailKey(text));
  const [memberId, ...otherIds] = idsByEmail.length > 0 ? idsByEmail : index.listIds(["member", text]);
  if (memberId === undefined) {
    throw new CellError("assigneeId", "import_value_unknown", "no member has this e-mail address or name");
  }
  if (otherIds.length > 0) {
    throw new CellError(
      "assigneeId",
      "import_value_ambiguous",
      "several members have this name; use the e-mail address",
    );
  }
  return memberId;
}
