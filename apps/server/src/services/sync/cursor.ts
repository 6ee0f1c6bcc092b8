import type { SyncResponse } from "@ottempera/domain";
import { z } from "zod";

import type { SyncContext } from "./cacheQueries";
import { CHAIN_START, findEventHash, type ChainPosition } from "../../core/auditChain";
import { decodeCursor } from "../../core/paging";
import { getScopeVersion } from "../../core/scopeVersion";

const syncCursorSchema = z.object({
  /** The device has every change up to this audit event. */
  sequence: z.int().nonnegative(),
  /** Hash of that event. It differs when the database was restored from a backup that lacks the event. */
  hash: z.string(),
  scopeVersion: z.string(),
  /** Head of the chain when the feed started. Earlier events cannot remove anything that the device received. */
  snapshotSequence: z.int().nonnegative(),
  retentionDate: z.string(),
});

interface StartingPoint {
  cursor: z.infer<typeof syncCursorSchema>;
  resetReason: SyncResponse["resetReason"];
}

/** Returns `encodedCursor` if the feed can continue from it, or else the start of the feed and the reason. */
export function resolveCursor(
  context: SyncContext,
  encodedCursor: string | undefined,
  head: ChainPosition,
): StartingPoint {
  const scopeVersion = getScopeVersion(context);
  const initialCursor = {
    ...CHAIN_START,
    scopeVersion,
    snapshotSequence: head.sequence,
    retentionDate: context.retentionDate,
  };
  if (!encodedCursor) {
    return { cursor: initialCursor, resetReason: null };
  }
  const cursor = decodeCursor(encodedCursor, syncCursorSchema);
  const storedHash = cursor.sequence === head.sequence ? head.hash : findEventHash(context, cursor.sequence);
  if (cursor.hash !== storedHash) {
    return { cursor: initialCursor, resetReason: "database_restored" };
  }
  if (cursor.scopeVersion !== scopeVersion) {
    return { cursor: initialCursor, resetReason: "scope_changed" };
  }
  return { cursor, resetReason: null };
}
