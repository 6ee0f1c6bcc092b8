import {
  findAcknowledgementError,
  findVersionInForce,
  getChangedFields,
  hasPermission,
  sortModelVersions,
  type CreateModelVersionRequest,
  type Member,
  type ModelVersion,
  type ModelVersionState,
  type Timestamp,
} from "@ottempera/domain";
import { sql } from "drizzle-orm";

import type { StoredFile } from "../../adapters/files";
import { modelAcknowledgements } from "../../database/schema";
import { enqueueCreate, enqueueUpdate } from "../../sync/enqueue";
import { attachFiles, listAttachments } from "../attachments";
import type { CommandContext, QueryContext } from "../context";
import { getRecord, listRecords } from "../records";

export interface ModelVersionDetail extends ModelVersionState {
  isInForce: boolean;
  /** The members who have acknowledged the version, and the active ones who can. */
  recipients: { member: Member; acknowledgedAt: Timestamp | null }[];
  isAcknowledgementDue: boolean;
}

export async function listModelVersions(context: QueryContext): Promise<ModelVersion[]> {
  return sortModelVersions(await listRecords(context, "modelVersions"));
}

export async function getModelVersionDetail(
  context: QueryContext,
  modelVersionId: string,
): Promise<ModelVersionDetail> {
  const isOfVersion = sql`${modelAcknowledgements.record} ->> 'modelVersionId' = ${modelVersionId}`;
  const state = {
    modelVersion: await getRecord(context, "modelVersions", modelVersionId),
    attachments: await listAttachments(context, modelVersionId),
    acknowledgements: await listRecords(context, "modelAcknowledgements", isOfVersion),
  };
  const timeByMemberId = new Map(state.acknowledgements.map(({ memberId, createdAt }) => [memberId, createdAt]));
  const isInForce = findVersionInForce(await listModelVersions(context), context.today)?.id === modelVersionId;
  return {
    ...state,
    isInForce,
    recipients: (await listRecords(context, "members"))
      .filter(({ id, active, role }) => timeByMemberId.has(id) || (active && hasPermission(role, "model.acknowledge")))
      .map((member) => ({ member, acknowledgedAt: timeByMemberId.get(member.id) ?? null })),
    isAcknowledgementDue:
      isInForce &&
      hasPermission(context.member.role, "model.acknowledge") &&
      findAcknowledgementError(state, context.member.id, context.today) === null,
  };
}

export async function createModelVersion(
  context: CommandContext,
  fields: Omit<CreateModelVersionRequest, "id">,
  files: StoredFile[],
): Promise<void> {
  const body = { ...fields, id: context.adapters.system.generateId() };
  await enqueueCreate(context, "modelVersions", { label: body.title, path: "/model-versions", body, newRecord: body });
  await attachFiles(context, { ownerType: "model_version", ownerId: body.id }, files);
}

export function updateModelVersion(
  context: CommandContext,
  modelVersion: ModelVersion,
  fields: Omit<CreateModelVersionRequest, "id">,
): Promise<void> {
  const changedFields = getChangedFields(modelVersion, fields);
  return enqueueUpdate(context, "modelVersions", modelVersion, {
    action: "update",
    label: modelVersion.title,
    path: `/model-versions/${modelVersion.id}`,
    body: changedFields,
    changedFields,
  });
}

export function archiveModelVersion(context: CommandContext, modelVersion: ModelVersion): Promise<void> {
  return enqueueUpdate(context, "modelVersions", modelVersion, {
    action: "archive",
    label: modelVersion.title,
    path: `/model-versions/${modelVersion.id}`,
  });
}

export async function acknowledgeModelVersion(context: CommandContext, modelVersionId: string): Promise<void> {
  const detail = await getModelVersionDetail(context, modelVersionId);
  const error = findAcknowledgementError(detail, context.member.id, context.today);
  if (error) {
    throw error;
  }
  const body = { id: context.adapters.system.generateId(), modelVersionId };
  await enqueueCreate(context, "modelAcknowledgements", {
    label: detail.modelVersion.title,
    path: "/model-acknowledgements",
    body,
    newRecord: { ...body, memberId: context.member.id },
  });
}
