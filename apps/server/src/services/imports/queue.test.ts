import { beforeEach, expect, it, onTestFinished } from "vitest";

import { createImportQueue } from "./queue";
import { createCompany } from "../../../../../tests/support/company";

let queue;
let fileImport;

beforeEach(async () => {
  const company = await createCompany();
  queue = createImportQueue(company.server);
  fileImport = {
    member: company.admin,
    request: { entityType: "sites", dryRun: true },
    content: Buffer.from("Name\nDepot"),
  };
  onTestFinished(() => queue.stopImports());
});

function fillQueue() {
  return Array.from({ length: 8 }, () => queue.enqueueImport(fileImport));
}

it("refuses a ninth unfinished import", () => {
  fillQueue();

  expect(() => queue.enqueueImport(fileImport)).toThrow("8 imports are unfinished");
});

it("accepts an import again once one has ended", async () => {
  await fillQueue()[0].result;

  expect(await queue.enqueueImport(fileImport).result).toMatchObject({ createdCount: 1 });
});

it("ends an import as interrupted when the server stops", async () => {
  const job = queue.enqueueImport(fileImport);

  await queue.stopImports();

  await expect(job.result).rejects.toMatchObject({ code: "import_interrupted" });
});
