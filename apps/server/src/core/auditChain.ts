import { hash, randomUUID } from "node:crypto";

import type { AuditEvent } from "@ottempera/domain";
import { and, desc, eq, getTableColumns, sql } from "drizzle-orm";

import { auditEvents, type AuditEventRow } from "../models";
import type { AuditedContext, OrganizationContext } from "./context";
import { cacheStatement } from "./database";
import { createPlaceholders } from "./placeholders";

export interface ChainPosition {
  sequence: number;
  hash: string;
}

/** The position before an organization's first event. */
export const CHAIN_START: ChainPosition = { sequence: 0, hash: "0".repeat(64) };

/** The field order is a stored format that external verifiers depend on. */
export function calculateEventHash(previousHash: string, event: Omit<AuditEventRow, "hash">): string {
  const { id, orgId, sequence, at, actorId, entityType, entityId, entityLabel, action, diff } = event;
  const hashedFields = [
    previousHash,
    id,
    orgId,
    sequence,
    at,
    actorId,
    entityType,
    entityId,
    entityLabel,
    action,
    diff,
  ];
  return hash("sha256", JSON.stringify(hashedFields));
}

const positionColumns = { sequence: auditEvents.sequence, hash: auditEvents.hash };
const isInOrganization = eq(auditEvents.orgId, sql.placeholder("orgId"));

// `get` stops at the first row, so the statement needs no LIMIT.
const getHeadStatement = cacheStatement((database) =>
  database
    .select(positionColumns)
    .from(auditEvents)
    .where(isInOrganization)
    .orderBy(desc(auditEvents.sequence))
    .prepare(),
);

const getPositionStatement = cacheStatement((database) =>
  database
    .select(positionColumns)
    .from(auditEvents)
    .where(and(isInOrganization, eq(auditEvents.sequence, sql.placeholder("sequence"))))
    .prepare(),
);

const getInsertStatement = cacheStatement((database) =>
  database
    .insert(auditEvents)
    .values(createPlaceholders(getTableColumns(auditEvents)))
    .prepare(),
);

export function getChainHead(context: OrganizationContext): ChainPosition {
  return getHeadStatement(context.database).get({ orgId: context.organization.id }) ?? CHAIN_START;
}

export function findEventHash(context: OrganizationContext, sequence: number): string | undefined {
  return getPositionStatement(context.database).get({ orgId: context.organization.id, sequence })?.hash;
}

export type NewAuditEvent = Pick<AuditEvent, "entityType" | "entityId" | "entityLabel" | "action" | "diff">;

/** Appends `event` to the organization's chain and returns its sequence number. */
export function appendAuditEvent(context: AuditedContext, event: NewAuditEvent): number {
  const head = getChainHead(context);
  const row = {
    id: randomUUID(),
    orgId: context.organization.id,
    sequence: head.sequence + 1,
    actorId: context.member?.id ?? null,
    entityType: event.entityType,
    entityId: event.entityId,
    action: event.action,
    // SQLite does not round-trip a lone surrogate, which would make the stored label differ from the hashed one.
    entityLabel: event.entityLabel.toWellFormed(),
    diff: JSON.stringify(event.diff),
    at: context.now.toISOString(),
  };
  getInsertStatement(context.database).run({ hash: calculateEventHash(head.hash, row), ...row });
  return row.sequence;
}
