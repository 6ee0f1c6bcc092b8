import { beforeEach, expect, it } from "vitest";

import { createCompany } from "../../../../../../tests/support/company";
import { runImport } from "../../../../../../tests/support/imports";
import { queuedMails } from "../../../models";

let company;

beforeEach(async () => {
  company = await createCompany();
});

function listQueuedMails() {
  return company.server.database.select().from(queuedMails).all();
}

it("adds and invites nobody when the file comes again in upper case", async () => {
  const lines = ["Nome;E-mail;Ruolo;Unità", "Anna Rossi;anna@example.com;Operatore;Qualità"];
  await runImport(company.admin, "members", lines);

  const result = await runImport(
    company.admin,
    "members",
    lines.map((line) => line.toUpperCase()),
  );

  expect(result).toMatchObject({ createdCount: 0, updatedCount: 0, unchangedCount: 1 });
  expect(listQueuedMails()).toHaveLength(1);
});

it("refuses to demote the only admin", async () => {
  const result = await runImport(company.admin, "members", ["E-mail,Role", "admin@example.com,operator"]);

  expect(result.rowErrors).toMatchObject([{ row: 2, column: "Role", code: "last_admin" }]);
});

it("previews the demotion of the admin that an earlier row left alone as an error", async () => {
  await company.addMember("admin", { email: "second@example.com" });
  const lines = ["E-mail,Role", "second@example.com,operator", "admin@example.com,operator"];

  const result = await runImport(company.admin, "members", lines, { dryRun: true });

  expect(result).toMatchObject({ updatedCount: 1, rowErrors: [{ row: 3, code: "last_admin" }] });
});

it("refuses the rows after the one that demotes the importing admin", async () => {
  await company.addMember("admin");
  const lines = ["E-mail,Role", "admin@example.com,officer", "anna@example.com,admin"];

  const result = await runImport(company.admin, "members", lines, { skipInvalidRows: true });

  expect(result.rowErrors).toMatchObject([{ row: 3, code: "forbidden" }]);
});

it("refuses to deactivate the importing admin", async () => {
  await company.addMember("admin");

  const result = await runImport(company.admin, "members", ["E-mail,Active", "admin@example.com,No"]);

  expect(result.rowErrors).toMatchObject([{ row: 2, column: "Active", code: "forbidden" }]);
});

it("does not invite a person who is listed as inactive", async () => {
  const result = await runImport(company.admin, "members", ["E-mail,Role,Active", "anna@example.com,operator,No"]);

  expect(result.sampleRows).toMatchObject([{ outcome: "created", values: { active: "No" } }]);
  expect(listQueuedMails()).toEqual([]);
});
