// Reads the PDFs with Poppler and ZBar, as a printer and a scanner would.
import { execFileSync } from "node:child_process";
import { join } from "node:path";

import { parseAssetLabelPayload } from "@ottempera/domain";
import { beforeEach, expect, it } from "vitest";

import { createCompany } from "../support/company";
import { createSiteWithAssets, postSurvey } from "../support/field";
import { createAsset } from "../support/records";
import { createTemporaryDirectory } from "../support/temporaryDirectory";

let company;

beforeEach(async () => {
  company = await createCompany();
});

async function fetchPdf(path) {
  return (await company.officer.get(path)).bytes;
}

/** Scans the area of one 70 × 37 mm label, rendered at 10 pixels a millimetre. */
function scanAssetId(pdf, labelIndex) {
  const imagePath = join(createTemporaryDirectory(), "label");
  const pageNumber = Math.floor(labelIndex / 24) + 1;
  const area = ["-x", (labelIndex % 3) * 700, "-y", Math.floor((labelIndex % 24) / 3) * 371, "-W", 700, "-H", 371];
  const renderArguments = ["-gray", "-r", 254, "-f", pageNumber, ...area, "-singlefile", "-", imagePath];
  execFileSync("pdftoppm", renderArguments.map(String), { input: pdf });
  const scanArguments = ["--quiet", "--raw", "--nodbus", "-Sdisable", "-Sqrcode.enable", `${imagePath}.pgm`];
  return parseAssetLabelPayload(execFileSync("zbarimg", scanArguments, { encoding: "utf8" }).trim());
}

function extractText(pdf) {
  return execFileSync("pdftotext", ["-layout", "-", "-"], { input: pdf, encoding: "utf8" });
}

it("decodes each of a full sheet's 24 labels to its asset", async () => {
  const { site, assets } = await createSiteWithAssets(company, 24);

  const pdf = await fetchPdf(`/sites/${site.id}/labels`);

  expect(assets.map((_, index) => scanAssetId(pdf, index))).toEqual(assets.map((asset) => asset.id));
});

it("puts the 25th label on a second sheet", async () => {
  const { site, assets } = await createSiteWithAssets(company, 25);

  expect(scanAssetId(await fetchPdf(`/sites/${site.id}/labels`), 24)).toBe(assets[24].id);
});

it("prints only the labels of the chosen category", async () => {
  const { site } = await createSiteWithAssets(company, 2);
  const ladder = await createAsset(company, { siteId: site.id, code: "L-1", category: "Step ladder" });

  expect(scanAssetId(await fetchPdf(`/sites/${site.id}/labels?category=Step%20ladder`), 0)).toBe(ladder.id);
});

it("prints every entry of a register that spans several pages", async () => {
  const { site, assets } = await createSiteWithAssets(company, 60);
  await Promise.all(
    assets.map((asset) => postSurvey(company.operator, asset, { condition: "good", notes: "Ștefan, Иван" })),
  );

  const text = extractText(await fetchPdf(`/sites/${site.id}/inspection-register?from=2027-01-01&to=2027-01-31`));

  expect(text.match(/Ștefan, Иван/g)).toHaveLength(60);
});

it("prints every word of a register that exceeds the font layout cache", async () => {
  const { site, assets } = await createSiteWithAssets(company, 40);
  for (const [assetIndex, asset] of assets.entries()) {
    const notes = Array.from({ length: 100 }, (_, wordIndex) => `w${assetIndex * 100 + wordIndex}`).join(" ");
    await postSurvey(company.operator, asset, { condition: "good", notes });
  }

  const text = extractText(await fetchPdf(`/sites/${site.id}/inspection-register?from=2027-01-01&to=2027-01-31`));

  expect(new Set(text.match(/\bw\d+/g)).size).toBe(4000);
});
