import { expect, it } from "vitest";

import { importFile } from "./fileImport";
import { createCompany } from "../../../../../tests/support/company";
import { listStoredRecords } from "../../../../../tests/support/imports";

it("completes an interrupted import when the file is imported again", async () => {
  const company = await createCompany();
  const fileImport = {
    member: company.admin,
    request: { entityType: "sites", fileName: "sites.csv", dryRun: false, skipInvalidRows: true },
    content: Buffer.from(["Name", ...Array.from({ length: 300 }, (_, index) => `Site ${index}`)].join("\n")),
  };
  const interruptedImport = importFile(company.server, {
    ...fileImport,
    onProgress: () => Promise.reject(new Error("stopped")),
  });
  await expect(interruptedImport).rejects.toThrow("stopped");

  const result = await importFile(company.server, { ...fileImport, onProgress: () => undefined });

  expect(result.unchangedCount).toBeGreaterThan(0);
  expect(await listStoredRecords(company, "sites")).toHaveLength(300);
});
