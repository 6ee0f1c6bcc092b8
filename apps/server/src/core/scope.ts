// Which records a member can see, as SQL conditions over the placeholders of `getScopeParameters`.
import { COLLECTION_BY_OWNER_TYPE, hasPermission, type CollectionName, type Member } from "@ottempera/domain";
import { eq, sql, type Column, type SQL } from "drizzle-orm";

import {
  activities,
  approvalRequests,
  assets,
  attachments,
  modelAcknowledgements,
  nonConformities,
  orgModules,
  processes,
  processTemplates,
  sites,
  surveys,
} from "../models";
import { getRecordTable } from "./recordTables";

type ConditionGetter = (collection: CollectionName) => SQL;

const memberId = sql.placeholder("memberId");

const subtreeUnitIds = sql`(
  with recursive subtree(id) as (
    select ${sql.placeholder("unitId")} union all select units.id from units join subtree on units.parent_id = subtree.id
  ) select id from subtree
)`;

function matchParent(collection: CollectionName, foreignKey: Column, getCondition: ConditionGetter): SQL {
  const table = getRecordTable(collection);
  return sql`exists (select 1 from ${table} where ${table.id} = ${foreignKey} and ${getCondition(collection)})`;
}

/** Matches an attachment whose owner satisfies the condition that `getCondition` gives for the owner's collection. */
export function matchAttachmentOwner(getCondition: ConditionGetter): SQL {
  const branches = Object.entries(COLLECTION_BY_OWNER_TYPE).map(
    ([ownerType, collection]) =>
      sql`when ${ownerType} then ${matchParent(collection, attachments.ownerId, getCondition)}`,
  );
  return sql`case ${attachments.ownerType} ${sql.join(branches, sql` `)} end`;
}

function getRestrictedCondition(collection: CollectionName): SQL {
  switch (collection) {
    case "organizations":
    case "orgModules":
    case "units":
    case "members":
    case "modelVersions":
      return sql`true`;
    case "processTemplates":
    case "approvalRequests":
    case "delegations":
    case "obligationExclusions":
    case "offenseExclusions":
      return sql`false`;
    case "activities":
      return eq(activities.assigneeId, memberId);
    case "processes":
      return sql`exists (select 1 from ${activities}
        where ${activities.processId} = ${processes.id} and ${getRestrictedCondition("activities")})`;
    case "sites":
      return sql`${sites.unitId} in ${subtreeUnitIds}`;
    case "assets":
      return matchParent("sites", assets.siteId, getRestrictedCondition);
    case "surveys":
      return matchParent("assets", surveys.assetId, getRestrictedCondition);
    case "nonConformities":
      return sql`(${nonConformities.assigneeId} is ${memberId} or ${nonConformities.openedBy} = ${memberId})`;
    case "modelAcknowledgements":
      return eq(modelAcknowledgements.memberId, memberId);
    case "attachments":
      return matchAttachmentOwner(getRestrictedCondition);
  }
}

/** Matches the records that belong to no module or to an enabled one. It uses no placeholder. */
export function getEnabledModuleCondition(collection: CollectionName): SQL {
  switch (collection) {
    case "processes":
    case "processTemplates": {
      const table = collection === "processes" ? processes : processTemplates;
      return sql`exists (select 1 from ${orgModules}
        where ${orgModules.orgId} = ${table.orgId} and ${orgModules.moduleKey} = ${table.moduleKey} and ${orgModules.enabled})`;
    }
    case "activities":
      return matchParent("processes", activities.processId, getEnabledModuleCondition);
    case "approvalRequests":
      return matchParent("processes", approvalRequests.processId, getEnabledModuleCondition);
    case "nonConformities":
      return sql`(${nonConformities.processId} is null
        or ${matchParent("processes", nonConformities.processId, getEnabledModuleCondition)})`;
    case "attachments":
      return matchAttachmentOwner(getEnabledModuleCondition);
    default:
      return sql`true`;
  }
}

export function hasRestrictedScope(member: Member): boolean {
  return !hasPermission(member.role, "records.readAll");
}

/** Matches the records of the member's organization and scope, whether or not their module is enabled. */
export function getScopeCondition(collection: CollectionName, isRestricted: boolean): SQL {
  const isInOrganization = eq(getRecordTable(collection).orgId, sql.placeholder("orgId"));
  return isRestricted ? sql`${isInOrganization} and ${getRestrictedCondition(collection)}` : isInOrganization;
}

/** Matches the records that belong in the member's lists. */
export function getVisibilityCondition(collection: CollectionName, isRestricted: boolean): SQL {
  return sql`${getScopeCondition(collection, isRestricted)} and ${getEnabledModuleCondition(collection)}`;
}

export function getScopeParameters(member: Member): { orgId: string; memberId: string; unitId: string } {
  return { orgId: member.orgId, memberId: member.id, unitId: member.unitId };
}
