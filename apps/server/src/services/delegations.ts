import {
  assertCurrentVersion,
  assertValidDelegate,
  findRevocationError,
  getCalendarDate,
  resolveDelegationPeriod,
  type CreateDelegationRequest,
  type Delegation,
} from "@ottempera/domain";

import { buildDelegationMail } from "./approvals/mails";
import { queueMail } from "./mail/queue";
import type { WriteContext } from "../core/context";
import { getRecord, listRecords } from "../core/recordQueries";
import { archiveRecord, insertRecord } from "../core/recordWrites";

export function createDelegation(context: WriteContext, request: CreateDelegationRequest): Delegation {
  const delegatorId = context.member.id;
  const delegate = getRecord(context, "members", request.delegateId);
  const today = getCalendarDate(context.now, context.organization.timeZone);
  assertValidDelegate(context.member, delegate);
  const period = resolveDelegationPeriod(request, listRecords(context, "delegations", { delegatorId }), today);
  const delegation = insertRecord(context, "delegations", { ...request, ...period, delegatorId });
  queueMail(context, delegate, buildDelegationMail(delegation, context.member));
  return delegation;
}

export function revokeDelegation(context: WriteContext, delegationId: string, version: number): Delegation {
  const delegation = getRecord(context, "delegations", delegationId);
  const today = getCalendarDate(context.now, context.organization.timeZone);
  const revocationError = findRevocationError(context.member, delegation, today);
  if (revocationError) {
    throw revocationError;
  }
  assertCurrentVersion(delegation, version);
  return archiveRecord(context, "delegations", delegation);
}
