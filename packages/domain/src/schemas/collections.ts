import type { z } from "zod";

import { activitySchema } from "./activity";
import { approvalRequestSchema } from "./approvalRequest";
import { assetSchema } from "./asset";
import { attachmentSchema, type AttachmentOwnerType } from "./attachment";
import { delegationSchema } from "./delegation";
import { memberSchema } from "./member";
import { modelAcknowledgementSchema, modelVersionSchema } from "./modelVersion";
import { nonConformitySchema } from "./nonConformity";
import { obligationExclusionSchema } from "./obligation";
import { offenseExclusionSchema } from "./offenseExclusion";
import { organizationSchema, orgModuleSchema } from "./organization";
import { processSchema } from "./process";
import { processTemplateSchema } from "./processTemplate";
import { siteSchema } from "./site";
import { surveySchema } from "./survey";
import { unitSchema } from "./unit";

/** Every kind of business record, keyed by its collection name in the sync feed. */
export const recordSchemas = {
  organizations: organizationSchema,
  orgModules: orgModuleSchema,
  units: unitSchema,
  members: memberSchema,
  processTemplates: processTemplateSchema,
  processes: processSchema,
  activities: activitySchema,
  approvalRequests: approvalRequestSchema,
  delegations: delegationSchema,
  sites: siteSchema,
  assets: assetSchema,
  surveys: surveySchema,
  attachments: attachmentSchema,
  nonConformities: nonConformitySchema,
  obligationExclusions: obligationExclusionSchema,
  offenseExclusions: offenseExclusionSchema,
  modelVersions: modelVersionSchema,
  modelAcknowledgements: modelAcknowledgementSchema,
};

export type CollectionName = keyof typeof recordSchemas;
export type RecordByCollection = { [Name in CollectionName]: z.infer<(typeof recordSchemas)[Name]> };

export const COLLECTION_NAMES = Object.keys(recordSchemas) as CollectionName[];

export const COLLECTION_BY_OWNER_TYPE = {
  activity: "activities",
  survey: "surveys",
  approval: "approvalRequests",
  process: "processes",
  non_conformity: "nonConformities",
  model_version: "modelVersions",
} as const satisfies Record<AttachmentOwnerType, CollectionName>;
