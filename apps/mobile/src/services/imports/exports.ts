import type { AssetLabelsQuery, ImportEntityType, InspectionRegisterQuery, Language, Site } from "@ottempera/domain";

import type { ServerContext } from "../context";
import { shareDownload } from "../downloads";

const MAX_SITE_NAME_CHARACTERS = 40;

/** Returns the site's name as a part of a file name. */
function buildSiteSlug({ name }: Site): string {
  return [...name.replace(/[^\p{L}\p{N}]+/gu, "-")].slice(0, MAX_SITE_NAME_CHARACTERS).join("");
}

export function shareListExport(
  context: ServerContext,
  entityType: ImportEntityType,
  language: Language,
  baseName: string,
): Promise<void> {
  const fileName = `${baseName}-${context.today}.csv`;
  return shareDownload(context, { path: `/exports/${entityType}`, query: { language }, fileName, mime: "text/csv" });
}

export function shareAssetLabels(
  context: ServerContext,
  site: Site,
  query: AssetLabelsQuery,
  baseName: string,
): Promise<void> {
  const fileName = `${baseName}-${buildSiteSlug(site)}.pdf`;
  return shareDownload(context, { path: `/sites/${site.id}/labels`, query, fileName, mime: "application/pdf" });
}

export function shareInspectionRegister(
  context: ServerContext,
  site: Site,
  query: InspectionRegisterQuery,
  baseName: string,
): Promise<void> {
  const fileName = `${baseName}-${buildSiteSlug(site)}-${query.from}-${query.to}.pdf`;
  return shareDownload(context, {
    path: `/sites/${site.id}/inspection-register`,
    query,
    fileName,
    mime: "application/pdf",
  });
}
