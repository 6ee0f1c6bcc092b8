import { MAX_IDEMPOTENCY_KEYS_PER_LOOKUP, type IdempotencyKeyList } from "@ottempera/domain";
import { eq } from "drizzle-orm";

import { commitAccountChange, type Account } from "./account";
import { rebaseLocalChanges } from "./localChanges";
import { listOutboxItems } from "./outboxQueries";
import { pullStateSetting } from "./pullState";
import { isInList } from "../database/conditions";
import { outbox } from "../database/schema";

async function fetchMissingItemIds({ api, database }: Account): Promise<string[]> {
  const itemIds = (await listOutboxItems(database, ["confirmed"])).map((item) => item.id);
  const missingIds: string[] = [];
  for (let offset = 0; offset < itemIds.length; offset += MAX_IDEMPOTENCY_KEYS_PER_LOOKUP) {
    const body = { idempotencyKeys: itemIds.slice(offset, offset + MAX_IDEMPOTENCY_KEYS_PER_LOOKUP) };
    const response = await api.sendRequest<IdempotencyKeyList>({ method: "POST", path: "/sync/missing-writes", body });
    missingIds.push(...response.idempotencyKeys);
  }
  return missingIds;
}

/**
 * An item that is still `sent` when a sync starts is newer than the cursor, because the pull after it failed. A restore
 * can lose it and leave the cursor valid, so the server would report no reset.
 */
export async function requireCheckOfSentItems({ database }: Account): Promise<void> {
  if ((await database.$count(outbox, eq(outbox.status, "sent"))) > 0) {
    await pullStateSetting.write(database, { ...(await pullStateSetting.read(database)), isRestoreUnchecked: true });
  }
}

/** After the server was restored from a backup, marks the confirmed items that it lost as needing attention. */
export async function flagWritesLostInRestore(account: Account): Promise<void> {
  const state = await pullStateSetting.read(account.database);
  if (!state.isRestoreUnchecked) {
    return;
  }
  const missingIds = await fetchMissingItemIds(account);
  await commitAccountChange(account, (database) =>
    rebaseLocalChanges(database, async () => {
      await database
        .update(outbox)
        .set({ status: "rejected", rejection: { code: "lost_in_restore" }, savedVersion: null })
        .where(isInList(outbox.id, missingIds));
      await pullStateSetting.write(database, { ...state, isRestoreUnchecked: false });
    }),
  );
}
