import { getChangedFields, type UpdatePreferencesRequest } from "@ottempera/domain";

import { enqueueRequest } from "../../sync/enqueue";
import type { CommandContext } from "../context";
import { getRecord } from "../records";

/** Queues nothing when the member already has `preferences`. */
export async function updateOwnPreferences(
  context: CommandContext,
  preferences: UpdatePreferencesRequest,
): Promise<void> {
  const member = await getRecord(context, "members", context.member.id);
  const changedFields = getChangedFields(member, preferences);
  if (Object.keys(changedFields).length === 0) {
    return;
  }
  await enqueueRequest(context, {
    action: "update",
    collection: "members",
    recordId: member.id,
    label: member.displayName,
    method: "PUT",
    path: "/preferences",
    body: changedFields,
    localChanges: [{ collection: "members", baseRecord: member, changedFields }],
  });
}
