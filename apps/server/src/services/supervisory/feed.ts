// Art. 6(2)(d): the supervisory body's feed. It is derived from the audit trail alone, so no later change can alter it.
import {
  listSupervisoryKinds,
  type AuditDiff,
  type ListSupervisoryEventsQuery,
  type Page,
  type SupervisoryEvent,
  type SupervisoryKind,
} from "@ottempera/domain";
import { and, desc, eq, gt, lte, sql } from "drizzle-orm";
import { z } from "zod";

import { getMemberAtEvent, getProcessAtEvent } from "./history";
import { getChainHead } from "../../core/auditChain";
import type { OrganizationContext } from "../../core/context";
import { cacheStatement } from "../../core/database";
import { buildPage, decodeCursor, iterateRows } from "../../core/paging";
import { limitPlaceholder } from "../../core/placeholders";
import { auditEvents } from "../../models";
import { isSupervisoryCandidate } from "../../models/supervisoryCandidates";
import type { SequenceRange } from "../sync/cacheQueries";

interface EventSelection extends SequenceRange {
  kind?: SupervisoryKind;
}

const getCandidatesStatement = cacheStatement((database) =>
  database
    .select()
    .from(auditEvents)
    .where(
      and(
        eq(auditEvents.orgId, sql.placeholder("orgId")),
        gt(auditEvents.sequence, sql.placeholder("afterSequence")),
        lte(auditEvents.sequence, sql.placeholder("lastSequence")),
        isSupervisoryCandidate,
      ),
    )
    .orderBy(desc(auditEvents.sequence))
    .limit(limitPlaceholder)
    .prepare(),
);

/** Returns the candidate events of `selection`, newest first. One that does not match has no `kinds`. */
export function readCandidateEvents(
  context: OrganizationContext,
  selection: EventSelection,
  limit: number,
): SupervisoryEvent[] {
  const rows = getCandidatesStatement(context.database).all({ ...selection, orgId: context.organization.id, limit });
  return rows.map((row) => {
    const event = { ...row, diff: JSON.parse(row.diff) as AuditDiff };
    const history = {
      getProcess: () => getProcessAtEvent(context, event),
      getMember: () => getMemberAtEvent(context, event),
    };
    return { ...event, kinds: listSupervisoryKinds(event, history, selection.kind) };
  });
}

/** Yields the reported events of `selection`, newest first. */
export async function* iterateSupervisoryEvents(
  context: OrganizationContext,
  selection: EventSelection,
): AsyncGenerator<SupervisoryEvent> {
  const candidates = iterateRows<SupervisoryEvent>((lastEvent, limit) =>
    readCandidateEvents(context, lastEvent ? { ...selection, lastSequence: lastEvent.sequence - 1 } : selection, limit),
  );
  for await (const event of candidates) {
    if (event.kinds.length > 0) {
      yield event;
    }
  }
}

export async function listSupervisoryEvents(
  context: OrganizationContext,
  { kind, cursor, limit }: ListSupervisoryEventsQuery,
): Promise<Page<SupervisoryEvent>> {
  const lastSequence = cursor ? decodeCursor(cursor, z.int()) - 1 : getChainHead(context).sequence;
  const events: SupervisoryEvent[] = [];
  for await (const event of iterateSupervisoryEvents(context, { afterSequence: 0, lastSequence, kind })) {
    events.push(event);
    if (events.length > limit) {
      break;
    }
  }
  return buildPage(events, limit, (event) => event.sequence);
}
