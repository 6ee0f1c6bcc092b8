import { and, asc, eq, gt } from "drizzle-orm";

import { auditEvents, type AuditEventRow } from "../models";
import { calculateEventHash, CHAIN_START } from "./auditChain";
import type { Database } from "./database";
import { iterateRows } from "./paging";

export interface ChainVerification {
  isChainValid: boolean;
  /** Number of events that verified; in an invalid chain, the next one is the first faulty event. */
  eventCount: number;
  /** Hash of the last event that verified. */
  headHash: string;
}

export function iterateAuditEvents(database: Database, orgId: string): AsyncIterable<AuditEventRow> {
  return iterateRows<AuditEventRow>((lastEvent, limit) =>
    database
      .select()
      .from(auditEvents)
      .where(and(eq(auditEvents.orgId, orgId), gt(auditEvents.sequence, lastEvent?.sequence ?? 0)))
      .orderBy(asc(auditEvents.sequence))
      .limit(limit)
      .all(),
  );
}

/** Recomputes the chain of `events`, which are one organization's events from the first, in sequence order. */
export async function verifyChain(events: AsyncIterable<AuditEventRow>): Promise<ChainVerification> {
  let head = CHAIN_START;
  for await (const event of events) {
    if (event.sequence !== head.sequence + 1 || event.hash !== calculateEventHash(head.hash, event)) {
      return { isChainValid: false, eventCount: head.sequence, headHash: head.hash };
    }
    head = event;
  }
  return { isChainValid: true, eventCount: head.sequence, headHash: head.hash };
}
