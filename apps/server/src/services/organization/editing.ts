import { assertCurrentVersion, type Organization, type UpdateOrganizationRequest } from "@ottempera/domain";

import type { WriteContext } from "../../core/context";
import { updateRecord } from "../../core/recordWrites";

export function updateOrganization(
  context: WriteContext,
  { version, ...edit }: UpdateOrganizationRequest,
): Organization {
  assertCurrentVersion(context.organization, version);
  return updateRecord(context, "organizations", context.organization, edit);
}
