import { ApiError, type CreateSiteRequest, type Member, type OrgUnit, type Site } from "../../schemas";
import type { NewRecord } from "../records";
import { isUnitInScope } from "../units";

export function buildNewSite(request: CreateSiteRequest, unitId: string): NewRecord<Site> {
  const { id, name, addressText = "", lat = null, lon = null } = request;
  return { id, unitId, name, addressText, lat, lon };
}

/** An operator cannot create a site outside their unit subtree, or move one out of it. */
export function assertUnitInScope(member: Member, unitId: string, units: OrgUnit[]): void {
  if (!isUnitInScope(member, unitId, units)) {
    throw new ApiError("forbidden", `unitId=${unitId} is outside the unit subtree of memberId=${member.id}`);
  }
}

/** The counts are of the site's unarchived assets and unfinished activities. */
export function assertSiteArchivable(site: Site, assetCount: number, activityCount: number): void {
  if (assetCount > 0) {
    const message = `siteId=${site.id} has ${assetCount} unarchived assets`;
    throw new ApiError("site_has_assets", message, { count: assetCount });
  }
  if (activityCount > 0) {
    const message = `siteId=${site.id} has ${activityCount} unfinished activities`;
    throw new ApiError("site_has_activities", message, { count: activityCount });
  }
}
