import type { ChainPosition } from "../../core/auditChain";
import { verifyChain } from "../../core/auditVerification";
import type { AuditEventRow } from "../../models";
import { findUploadedHash, isAttachmentRemoval } from "../evidence/format";

export interface VerificationReport {
  /** What was confirmed. */
  facts: string[];
  faults: string[];
}

export interface TrailVerification extends VerificationReport {
  /** The last event that verified. */
  head: ChainPosition;
  hasExpectedHash: boolean;
  /** The files that the verified events added, by attachment id. */
  uploads: Map<string, { sha256: string; isRemoved: boolean }>;
}

/** Verifies one organization's `events`, which follow `start`, and searches for `expectedHash` among them. */
export async function verifyTrail(
  events: AsyncIterable<AuditEventRow>,
  start: ChainPosition,
  expectedHash: string | undefined,
): Promise<TrailVerification> {
  const uploads: TrailVerification["uploads"] = new Map();
  const hashFacts: string[] = [];
  const {
    isChainValid,
    eventCount: sequence,
    headHash: hash,
  } = await verifyChain(events, start, (event) => {
    const sha256 =
      findUploadedHash(event) ?? (isAttachmentRemoval(event) ? uploads.get(event.entityId)?.sha256 : undefined);
    if (sha256) {
      uploads.set(event.entityId, { sha256, isRemoved: isAttachmentRemoval(event) });
    }
    if (event.hash === expectedHash) {
      hashFacts.push(
        `the given head hash is that of sequence=${event.sequence} at=${event.at}; it does not cover later events`,
      );
    }
  });
  return {
    facts: [
      `${sequence - start.sequence} events after sequence=${start.sequence} form a chain with headHash=${hash}`,
      ...hashFacts,
    ],
    faults: isChainValid ? [] : [`the event with sequence=${sequence + 1} was changed or removed`],
    head: { sequence, hash },
    hasExpectedHash: hashFacts.length > 0,
    uploads,
  };
}

export function listHeadHashFaults(trails: TrailVerification[], expectedHash: string | undefined): string[] {
  return expectedHash === undefined || trails.some((trail) => trail.hasExpectedHash)
    ? []
    : [
        `no verified event has hash=${expectedHash}: events were removed or rewritten, or the hash is of another organization or period`,
      ];
}
