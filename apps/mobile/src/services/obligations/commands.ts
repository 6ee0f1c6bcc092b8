import {
  assertObligationUndecided,
  buildBaseRecord,
  buildNewProcess,
  findAssignmentError,
  planAdoption,
  type AdoptionSubject,
  type AdoptObligationRequest,
  type CollectionName,
  type Obligation,
  type ObligationExclusion,
} from "@ottempera/domain";

import type { LocalChange } from "../../database/schema";
import { enqueueCreate, enqueueRequest, enqueueUpdate } from "../../sync/enqueue";
import type { CommandContext } from "../context";
import { getRecord, listRecords, listRecordsByIds } from "../records";
import { getObligationState } from "./records";

export interface AdoptionFields extends Omit<AdoptObligationRequest, "id" | "subjects" | "checklistItemIds"> {
  subjects: Omit<AdoptionSubject, "id">[];
}

interface AdoptionCounts {
  addedCount: number;
  /** Subjects that were already covered, or listed twice. */
  skippedCount: number;
}

async function assertAssignable(context: CommandContext, { assigneeId, subjects }: AdoptionFields): Promise<void> {
  const assignee = await getRecord(context, "members", assigneeId);
  const sites = await listRecordsByIds(
    context,
    "sites",
    subjects.flatMap(({ siteId }) => siteId ?? []),
  );
  const units = await listRecords(context, "units");
  const [assignmentError] = [null, ...sites].flatMap((site) => findAssignmentError(assignee, site, units) ?? []);
  if (assignmentError) {
    throw assignmentError;
  }
}

function buildCreation(
  { organization, now }: CommandContext,
  collection: CollectionName,
  newRecord: { id: string },
): LocalChange {
  return {
    collection,
    baseRecord: { ...newRecord, ...buildBaseRecord(newRecord.id, organization.id, now) },
    changedFields: {},
  };
}

/** Queues one request, whose local changes are the process and activities that the server will store. */
export async function adoptObligation(
  context: CommandContext,
  obligation: Obligation,
  fields: AdoptionFields,
): Promise<AdoptionCounts> {
  const { generateId } = context.adapters.system;
  const state = await getObligationState(context, obligation);
  const body = {
    ...fields,
    id: state.process?.id ?? generateId(),
    subjects: fields.subjects.map((subject) => ({ ...subject, id: generateId() })),
    checklistItemIds: obligation.checklist.map(() => generateId()),
  };
  const { processRequest, newActivities } = planAdoption(context, state, body, generateId);
  const counts = { addedCount: newActivities.length, skippedCount: fields.subjects.length - newActivities.length };
  const [firstActivity] = newActivities;
  if (!firstActivity) {
    return counts;
  }
  await assertAssignable(context, fields);

  const localChanges = newActivities.map((activity) => buildCreation(context, "activities", activity));
  if (state.process) {
    localChanges.push({
      collection: "processes",
      baseRecord: state.process,
      changedFields: { siteIds: processRequest.siteIds },
    });
  } else {
    const owner = await getRecord(context, "members", fields.ownerId);
    const process = {
      ...buildNewProcess(context, processRequest, { owner, template: null }, generateId),
      obligationKey: obligation.key,
    };
    localChanges.push(buildCreation(context, "processes", process));
  }
  if (state.exclusion) {
    const changedFields = { archivedAt: context.now.toISOString() };
    localChanges.push({ collection: "obligationExclusions", baseRecord: state.exclusion, changedFields });
  }
  await enqueueRequest(context, {
    action: "create",
    collection: state.process ? "activities" : "processes",
    recordId: state.process ? firstActivity.id : body.id,
    label: processRequest.title,
    method: "POST",
    path: `/obligations/${obligation.key}/adopt`,
    body,
    localChanges,
  });
  return counts;
}

export async function excludeObligation(
  context: CommandContext,
  obligation: Obligation,
  reason: string,
): Promise<void> {
  assertObligationUndecided(await getObligationState(context, obligation));
  const body = { id: context.adapters.system.generateId(), obligationKey: obligation.key, reason };
  const label = obligation.title[context.member.language];
  await enqueueCreate(context, "obligationExclusions", {
    label,
    path: "/obligation-exclusions",
    body,
    newRecord: body,
  });
}

export function archiveObligationExclusion(
  context: CommandContext,
  obligation: Obligation,
  exclusion: ObligationExclusion,
): Promise<void> {
  return enqueueUpdate(context, "obligationExclusions", exclusion, {
    action: "archive",
    label: obligation.title[context.member.language],
    path: `/obligation-exclusions/${exclusion.id}`,
  });
}
