import { getChangedFields, type Organization, type UpdateOrganizationRequest } from "@ottempera/domain";

import type { CommandContext } from "./context";
import { enqueueUpdate } from "../sync/enqueue";

/** `organization` is the copy that the user edited, which may be older than the cached one. */
export async function updateOrganization(
  context: CommandContext,
  organization: Organization,
  edit: Omit<UpdateOrganizationRequest, "version">,
): Promise<void> {
  const changedFields = getChangedFields(organization, edit);
  await enqueueUpdate(context, "organizations", organization, {
    action: "update",
    label: organization.name,
    path: "/organization",
    body: changedFields,
    changedFields,
  });
}
