import fc from "fast-check";
import { beforeEach, expect, it } from "vitest";

import { createCompany } from "../../../../../tests/support/company";
import { runImport } from "../../../../../tests/support/imports";
import {
  createActivity,
  createAsset,
  createProcess,
  createSite,
  createUnit,
} from "../../../../../tests/support/records";

const ENTITY_TYPES = ["members", "sites", "assets", "activities"];

let company;

beforeEach(async () => {
  company = await createCompany();
});

async function exportText({ auditor }, entityType, language = "en") {
  return (await auditor.get(`/exports/${entityType}?language=${language}`)).bytes.toString();
}

it("writes Italian with a BOM, semicolons, decimal commas and CRLF", async () => {
  await createSite(company, { name: 'Conformità; "unità"', lat: -33.5, lon: 12.25 });

  expect(await exportText(company, "sites", "it")).toBe(
    '\ufeffNome;Indirizzo;Latitudine;Longitudine;Unità\r\n"Conformità; ""unità""";Via Roma 1;-33,5;12,25;Acme Srl\r\n',
  );
});

it("keeps a spreadsheet from evaluating a title", async () => {
  await createActivity(company, { title: "=1+1" });

  expect(await exportText(company, "activities")).toContain("Waste register,'=1+1,2027-01-31");
});

it("leaves out finished activities", async () => {
  const activity = await createActivity(company);
  await company.operator.post(`/activities/${activity.id}/complete`, { version: 1 });

  expect(await exportText(company, "activities")).not.toContain("Check the register");
});

it("leaves out another organization's records", async () => {
  await createSite(await createCompany({ server: company.server, emailDomain: "example.org" }));

  expect(await exportText(company, "sites")).toBe("\ufeffName,Address,Latitude,Longitude,Unit\r\n");
});

it("reads the export of an empty list back as no rows", async () => {
  const result = await runImport(company.admin, "sites", [await exportText(company, "sites")]);

  expect(result).toMatchObject({ rowCount: 0, rowErrors: [] });
});

it("audits an export", async () => {
  await exportText(company, "members");

  expect(company.listAuditEvents().at(-1)).toMatchObject({
    action: "export",
    entityLabel: "members-2027-01-15.csv",
    actorId: company.auditor.id,
  });
});

it.each(["approver", "operator"])("refuses an %s", async (role) => {
  expect((await company[role].get("/exports/sites")).status).toBe(403);
});

const textArbitrary = fc
  .array(
    fc.constantFrom(
      "a",
      "Z",
      "000",
      "12E3",
      "à",
      "’",
      "€",
      "中",
      "🔧",
      " ",
      "\n",
      ",",
      ";",
      '"',
      "'",
      "=",
      "+",
      "-",
      "@",
    ),
    { minLength: 3, maxLength: 6 },
  )
  .map((parts) => parts.join("").trim())
  // The importer refuses a cell that has both a line break and a row's worth of delimiters, as an unclosed quote.
  .filter((text) => [...text].length >= 3 && !(text.includes("\n") && /[,;]/.test(text)));

const buildCoordinateArbitrary = (limit) =>
  fc.integer({ min: -limit * 1e7, max: limit * 1e7 }).map((value) => value / 1e7);

const recordsArbitrary = fc.record({
  language: fc.constantFrom("en", "it"),
  unitName: textArbitrary,
  displayName: textArbitrary,
  role: fc.constantFrom("admin", "officer", "approver", "operator"),
  processTitle: textArbitrary,
  site: fc.record({
    name: textArbitrary,
    addressText: fc.oneof(textArbitrary, fc.constant("")),
    lat: buildCoordinateArbitrary(90),
    lon: buildCoordinateArbitrary(180),
  }),
  asset: fc.record({
    code: textArbitrary,
    category: fc.oneof(textArbitrary, fc.constant("fire_extinguisher")),
    condition: fc.constantFrom("good", "fair", "poor", "out_of_service"),
    name: fc.option(textArbitrary),
    position: fc.option(textArbitrary),
    serialNumber: fc.option(textArbitrary),
  }),
  activity: fc.record({
    title: textArbitrary,
    subjectName: fc.option(textArbitrary),
    dueDate: fc
      .date({ min: new Date("2020-01-01"), max: new Date("2099-12-31"), noInvalidDate: true })
      .map((date) => date.toISOString().slice(0, 10)),
    recurrence: fc.constantFrom("none", "monthly", "quarterly", "yearly", "custom"),
    intervalMonths: fc.integer({ min: 1, max: 240 }),
    requiresEvidence: fc.boolean(),
  }),
});

async function createPopulatedCompany(records) {
  const source = await createCompany();
  const unit = await createUnit(source, { name: records.unitName, parentId: (await createUnit(source)).id });
  const member = await source.addMember(records.role, { displayName: records.displayName, unitId: unit.id });
  const site = await createSite(source, { ...records.site, unitId: unit.id });
  const asset = await createAsset(source, { ...records.asset, siteId: site.id });
  const process = await createProcess(source, { title: records.processTitle });
  await createActivity(source, {
    ...records.activity,
    processId: process.id,
    assetId: asset.id,
    assigneeId: member.id,
  });
  return source;
}

it("reads every export back as unchanged", async () => {
  const property = fc.asyncProperty(recordsArbitrary, async (records) => {
    const source = await createPopulatedCompany(records);
    for (const entityType of ENTITY_TYPES) {
      const result = await runImport(source.admin, entityType, [
        await exportText(source, entityType, records.language),
      ]);

      expect(result).toMatchObject({ rowErrors: [], unchangedCount: entityType === "members" ? 6 : 1 });
    }
  });
  await fc.assert(property, { numRuns: 25, seed: 231 });
});

it("reproduces every list in an empty organization", async () => {
  const property = fc.asyncProperty(recordsArbitrary, async (records) => {
    const source = await createPopulatedCompany(records);
    const target = await createCompany();
    for (const entityType of ENTITY_TYPES) {
      const exportedText = await exportText(source, entityType, records.language);
      await runImport(target.admin, entityType, [exportedText]);

      expect(await exportText(target, entityType, records.language)).toBe(exportedText);
    }
  });
  await fc.assert(property, { numRuns: 25, seed: 2001 });
});
