import { MAX_IMPORT_BYTES } from "@ottempera/domain";
import { beforeEach, describe, expect, it } from "vitest";

import { createCompany } from "../../../../../tests/support/company";
import { listStoredRecords, postImport, readSample, runImport } from "../../../../../tests/support/imports";
import { createSite } from "../../../../../tests/support/records";
import { queuedMails } from "../../models";

let company;

beforeEach(async () => {
  company = await createCompany();
});

function importSample(entityType, fields = { skipInvalidRows: true }) {
  return runImport(company.admin, entityType, readSample(entityType), fields);
}

async function waitForJob(response) {
  return response.body.result === null ? waitForJob(await company.admin.get(`/imports/${response.body.id}`)) : response;
}

describe("the samples", () => {
  it("imports three sites from Windows-1252 with a title row", async () => {
    await importSample("sites", {});

    expect(await listStoredRecords(company, "sites")).toMatchObject([
      { name: "Città d’Arte", addressText: "Via Roma, 1 - Forlì", lat: 44.2227, lon: 12.0407 },
      { name: 'Deposito "Nord"', addressText: "Strada Statale 9\nkm 12", lat: null, lon: null },
      { name: "Centrale di Cefalù", lat: 38.0395, lon: 14.0228 },
    ]);
  });

  it("imports three assets on the existing sites and reports the duplicate code", async () => {
    await importSample("sites");

    const result = await importSample("assets");

    expect(result).toMatchObject({
      newRecords: { sites: { count: 0 } },
      rowErrors: [{ row: 5, column: "Matricola", code: "import_duplicate_row", details: { firstRow: 2 } }],
    });
    expect(await listStoredRecords(company, "assets")).toMatchObject([
      { code: "000123", category: "fire_extinguisher", condition: "good", position: "Piano terra" },
      { code: "12E3", condition: "fair" },
      { code: "ASC-1", condition: "out_of_service", position: null },
    ]);
  });

  it("invites two people into two new units and reports the invalid address", async () => {
    const result = await importSample("members");

    expect(result).toMatchObject({
      newRecords: { units: { count: 2, names: ["Manutenzione", "Qualità"] } },
      rowErrors: [{ row: 4, column: "E-mail", code: "import_email_invalid" }],
    });
    expect(company.server.database.select().from(queuedMails).all()).toMatchObject([
      { recipient: "operatore.uno@example.com" },
      { recipient: "responsabile.due@example.com" },
    ]);
  });

  it("imports three activities in two processes and reports the invalid date", async () => {
    await importSample("members");

    const result = await importSample("activities");

    expect(result).toMatchObject({
      newRecords: { processes: { count: 2, names: ["Antincendio", "Ascensori"] } },
      rowErrors: [{ row: 6, column: "Scadenza", code: "import_date_invalid", value: "31/02/2027" }],
    });
    expect(await listStoredRecords(company, "activities")).toMatchObject([
      { dueDate: "2027-04-03", recurrence: "custom", intervalMonths: 6 },
      { dueDate: "2027-04-03", recurrence: "yearly" },
      { dueDate: "2027-04-03", recurrence: "custom", intervalMonths: 24 },
    ]);
  });

  it("changes nothing when each is imported again", async () => {
    const entityTypes = ["sites", "assets", "members", "activities"];
    for (const entityType of entityTypes) {
      await importSample(entityType);
    }
    const events = company.listAuditEvents();

    for (const entityType of entityTypes) {
      await importSample(entityType);
    }

    expect(company.listAuditEvents()).toEqual(events);
  });

  it("gives each the result that its preview predicted", async () => {
    for (const entityType of ["sites", "assets", "members", "activities"]) {
      const preview = await importSample(entityType, { dryRun: true });

      expect(await importSample(entityType)).toEqual({ ...preview, isApplied: true });
    }
  });
});

describe("writing", () => {
  it("writes no record and queues no mail in a dry run", async () => {
    const events = company.listAuditEvents();

    await importSample("members", { dryRun: true, skipInvalidRows: true });

    expect(company.listAuditEvents()).toEqual(events);
    expect(company.server.database.select().from(queuedMails).all()).toEqual([]);
  });

  it("writes nothing while a row has an error", async () => {
    const result = await importSample("assets", {});

    expect(result).toMatchObject({ isApplied: false, createdCount: 0, rowErrors: [{ row: 5 }] });
    expect(await listStoredRecords(company, "sites")).toEqual([]);
  });

  it("does not create the site of a row that is skipped", async () => {
    await runImport(company.admin, "assets", ["Code,Category,Site", "A1,,Depot"], { skipInvalidRows: true });

    expect(await listStoredRecords(company, "sites")).toEqual([]);
  });

  it("audits each record and the file under the importing member", async () => {
    await runImport(company.officer, "sites", ["Name", "Depot"]);

    expect(company.listAuditEvents().slice(-2)).toMatchObject([
      { action: "create", entityLabel: "Depot", actorId: company.officer.id },
      { action: "import", entityLabel: "list.csv", actorId: company.officer.id },
    ]);
  });

  it("creates each record once when a file is sent twice at the same time", async () => {
    await Promise.all([importSample("sites"), importSample("sites")]);

    expect(await listStoredRecords(company, "sites")).toHaveLength(3);
  });

  it("finds a duplicate of a row from an earlier transaction", async () => {
    const lines = Array.from({ length: 500 }, (_, index) => `A${index},Lift,Depot`);

    const result = await runImport(company.admin, "assets", ["Code,Category,Site", ...lines, "a0,Lift,DEPOT"], {
      dryRun: true,
    });

    expect(result).toMatchObject({ createdCount: 500, newRecords: { sites: { count: 1 } }, rowErrors: [{ row: 502 }] });
  });
});

describe("mapping", () => {
  it("suggests fields from the headers", async () => {
    expect(await importSample("sites", { dryRun: true })).toMatchObject({
      columns: ["DENOMINAZIONE", "Indirizzo", "Latitudine", "Longitudine"],
      mapping: { name: ["DENOMINAZIONE"], addressText: ["Indirizzo"], lat: ["Latitudine"], lon: ["Longitudine"] },
    });
  });

  it("suggests joining a first name and a surname", async () => {
    const result = await runImport(company.admin, "members", [
      "Cognome;Nome;Mail;Ruolo",
      "Rossi;Anna;a@example.com;OdV",
    ]);

    expect(result.sampleRows).toMatchObject([{ values: { displayName: "Anna Rossi", role: "Supervisory body" } }]);
  });

  it("joins the columns of a field in the given order", async () => {
    await runImport(company.admin, "sites", ["A;B;C", "Depot;12;Via Po"], {
      mapping: { name: ["A"], addressText: ["C", "B"] },
    });

    expect(await listStoredRecords(company, "sites")).toMatchObject([{ name: "Depot", addressText: "Via Po 12" }]);
  });

  it("gives every row a fixed site", async () => {
    const site = await createSite(company);

    await runImport(company.admin, "assets", ["Code,Category", "A1,Lift"], { fixedValues: { siteId: site.id } });

    expect(await listStoredRecords(company, "assets")).toMatchObject([{ siteId: site.id }]);
  });

  it("reads an unknown value as its replacement, in any letter case", async () => {
    await runImport(company.admin, "assets", ["Code,Category,Site,Stato", "A1,Lift,Depot,ROTTO"], {
      valueMappings: { condition: { Rotto: "poor" } },
    });

    expect(await listStoredRecords(company, "assets")).toMatchObject([{ condition: "poor" }]);
  });

  it("names blank and repeated headers by their column number", async () => {
    const result = await runImport(company.admin, "sites", ["Name,Note,Note,", "Depot,a,b,c"], { dryRun: true });

    expect(result.columns).toEqual(["Name", "Note", "Note (3)", "(4)"]);
  });

  it("takes the headers from the given row", async () => {
    const result = await runImport(company.admin, "sites", ["x,y", "A;B", "Depot;Via Po"], {
      headerRow: 2,
      dryRun: true,
    });

    expect(result.columns).toEqual(["A", "B"]);
  });

  it.each([
    ["a column that the file lacks", { mapping: { name: ["Town"] } }, "import_column_unknown"],
    ["a field of another list", { mapping: { email: ["Name"] } }, "invalid_request"],
    ["malformed JSON", { mapping: "{" }, "invalid_request"],
  ])("refuses %s", async (_description, fields, code) => {
    expect(await postImport(company.admin, "sites", ["Name", "Depot"], fields)).toMatchObject({
      status: 400,
      body: { code },
    });
  });
});

describe("permissions", () => {
  it.each(["approver", "operator", "auditor"])("refuses an %s", async (role) => {
    expect((await postImport(company[role], "sites", ["Name", "Depot"])).status).toBe(403);
  });

  it("refuses people from an officer", async () => {
    expect((await postImport(company.officer, "members", readSample("members"), { dryRun: true })).status).toBe(403);
  });

  it("does not let an officer create a unit through a site", async () => {
    const result = await runImport(company.officer, "sites", ["Name,Unit", "Depot,Logistics"]);

    expect(result.rowErrors).toMatchObject([{ row: 2, column: "Unit", code: "import_unit_forbidden" }]);
  });

  it("does not find another organization's site by its id", async () => {
    const site = await createSite(await createCompany({ server: company.server, emailDomain: "example.org" }));

    const result = await runImport(company.admin, "assets", ["Code,Category,Site", `A1,Lift,${site.id}`], {
      skipInvalidRows: true,
    });

    expect(result.rowErrors).toMatchObject([{ code: "not_found" }]);
  });
});

describe("files that are refused", () => {
  it.each([
    ["an xlsx workbook", () => Buffer.from("504b030414000600", "hex"), 415, "import_workbook_unsupported"],
    ["an xls workbook", () => Buffer.from("d0cf11e0a1b11ae1", "hex"), 415, "import_workbook_unsupported"],
    ["an image", () => Buffer.from("ffd8ffe000104a46494600010100", "hex"), 415, "import_file_unreadable"],
    ["an empty file", () => [], 422, "import_file_empty"],
    ["a file over 20 MB", () => Buffer.alloc(MAX_IMPORT_BYTES + 1, "a"), 413, "import_too_large"],
    ["100,001 rows", () => ["Name", ...Array(100_001).fill("Depot")], 413, "import_too_many_rows"],
  ])("refuses %s", async (_description, buildContent, status, code) => {
    const response = await postImport(company.admin, "sites", buildContent(), { skipInvalidRows: true });

    expect(response).toMatchObject({ status, body: { code } });
    expect(await listStoredRecords(company, "sites")).toEqual([]);
  });
});

describe("a background import", () => {
  it("gives its result through the job", async () => {
    const response = await waitForJob(
      await postImport(company.admin, "sites", readSample("sites"), { background: true }),
    );

    expect(response.body).toMatchObject({
      progress: { phase: "writing", processedRowCount: 3, rowCount: 3 },
      result: { createdCount: 3 },
    });
  });

  it("answers with the error of a job that failed", async () => {
    const response = await waitForJob(await postImport(company.admin, "sites", [], { background: true }));

    expect(response).toMatchObject({ status: 422, body: { code: "import_file_empty" } });
  });

  it("hides the job from other members", async () => {
    const job = await importSample("sites", { background: true });

    expect((await company.officer.get(`/imports/${job.id}`)).status).toBe(404);
  });
});
