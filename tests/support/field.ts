import { randomUUID } from "node:crypto";

import { getSuccessBody } from "./apiClient";
import { buildChecklistItem, createActivity, createAsset, createSite } from "./records";

/** Creates a site with extinguishers `EXT-001` onwards. */
export async function createSiteWithAssets(company, assetCount) {
  const site = await createSite(company);
  const codes = Array.from({ length: assetCount }, (_, index) => `EXT-${String(index + 1).padStart(3, "0")}`);
  return { site, assets: await Promise.all(codes.map((code) => createAsset(company, { siteId: site.id, code }))) };
}

/** Creates a site with extinguishers, and a round of them that is assigned to the operator. */
export async function createRound(company, assetCount, fields = {}) {
  const { site, assets } = await createSiteWithAssets(company, assetCount);
  const round = await createActivity(company, {
    title: "Extinguisher round",
    siteId: site.id,
    assetCategory: "fire_extinguisher",
    checklistItems: [buildChecklistItem({ text: "Seal intact", mandatory: true })],
    ...fields,
  });
  return { site, assets, round };
}

export function postSurvey(member, asset, fields) {
  return member.post("/surveys", { id: randomUUID(), assetId: asset.id, ...fields });
}

export async function fetchRecord({ officer }, path) {
  return getSuccessBody(await officer.get(path));
}

export async function fetchItems(company, path) {
  return (await fetchRecord(company, path)).items;
}
