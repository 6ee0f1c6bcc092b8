import type { CollectionName, RecordByCollection } from "@ottempera/domain";

import type { OrganizationContext } from "./context";
import { getLinkedRecord } from "./recordQueries";

const LABEL_GETTERS: {
  [Name in CollectionName]: (record: RecordByCollection[Name], context: OrganizationContext) => string;
} = {
  organizations: (organization) => organization.name,
  orgModules: (orgModule) => orgModule.moduleKey,
  units: (unit) => unit.name,
  members: (member) => member.displayName,
  processTemplates: (template) => template.title,
  processes: (process) => process.title,
  activities: (activity) => activity.title,
  approvalRequests: (request, context) =>
    `${getLinkedRecord(context, "processes", request.processId).title}: ${request.stepTitle}`,
  delegations: (delegation, context) => getLinkedRecord(context, "members", delegation.delegatorId).displayName,
  sites: (site) => site.name,
  assets: (asset) => asset.code,
  surveys: (survey, context) => getLinkedRecord(context, "assets", survey.assetId).code,
  attachments: (attachment) => attachment.fileName,
  nonConformities: (nonConformity) => nonConformity.reference ?? "",
  obligationExclusions: (exclusion) => exclusion.obligationKey,
  offenseExclusions: (exclusion) => exclusion.offenseKey,
  modelVersions: (modelVersion) => modelVersion.title,
  modelAcknowledgements: (acknowledgement, context) =>
    getLinkedRecord(context, "modelVersions", acknowledgement.modelVersionId).title,
};

/** Returns the `entityLabel` of an audit event. For catalog entries it is the key, which the reader translates. */
export function getRecordLabel<Name extends CollectionName>(
  context: OrganizationContext,
  collection: Name,
  record: RecordByCollection[Name],
): string {
  return LABEL_GETTERS[collection](record, context);
}
