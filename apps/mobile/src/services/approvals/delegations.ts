import type { CreateDelegationRequest, Delegation } from "@ottempera/domain";

import type { QueryContext, ServerContext } from "../context";
import { listRecords } from "../records";
import { getNameById } from "./state";
import { delegations, members } from "../../database/schema";
import { matchSearch } from "../../database/search";

export interface DelegationSummary {
  delegation: Delegation;
  delegatorName: string;
  delegateName: string;
}

/** Includes revoked delegations. The one that ends last comes first. `search` matches either member. */
export async function listDelegations(context: QueryContext, search?: string): Promise<DelegationSummary[]> {
  const nameById = getNameById(await listRecords(context, "members"));
  const matchingIds = (await listRecords(context, "members", matchSearch(members, search))).map(({ id }) => id);
  const rows = await context.database.select({ delegation: delegations.record }).from(delegations);
  return rows
    .filter(
      ({ delegation }) => matchingIds.includes(delegation.delegatorId) || matchingIds.includes(delegation.delegateId),
    )
    .map(({ delegation }) => ({
      delegation,
      delegatorName: nameById[delegation.delegatorId] ?? "",
      delegateName: nameById[delegation.delegateId] ?? "",
    }))
    .sort((first, second) => second.delegation.endDate.localeCompare(first.delegation.endDate));
}

export async function createDelegation(
  { api, adapters }: ServerContext,
  fields: Omit<CreateDelegationRequest, "id">,
): Promise<void> {
  await api.sendRequest({
    method: "POST",
    path: "/delegations",
    body: { ...fields, id: adapters.system.generateId() },
  });
}

export async function revokeDelegation({ api }: ServerContext, { id, version }: Delegation): Promise<void> {
  await api.sendRequest({ method: "DELETE", path: `/delegations/${id}`, query: { version } });
}
