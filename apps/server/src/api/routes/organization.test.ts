import { expect, it } from "vitest";

import { createCompany } from "../../../../../tests/support/company";

it.each([
  ["name", "Acme SpA"],
  ["sector", "construction"],
  ["timeZone", "Pacific/Auckland"],
  ["language", "it"],
  ["whistleblowingUrl", "https://reports.example.com"],
])("saves %s=%s", async (fieldName, value) => {
  const { admin } = await createCompany();

  const response = await admin.patch("/organization", { version: 1, [fieldName]: value });

  expect(response.body).toMatchObject({ [fieldName]: value, version: 2 });
});

it.each([
  ["name", " "],
  ["timeZone", "Europe/Milan"],
  ["timeZone", "constructor"],
  ["whistleblowingUrl", "http://reports.example.com"],
])("refuses %s=%s", async (fieldName, value) => {
  const { admin } = await createCompany();

  expect((await admin.patch("/organization", { version: 1, [fieldName]: value })).status).toBe(400);
});

it("refuses a stale version", async () => {
  const { admin } = await createCompany();
  await admin.patch("/organization", { version: 1, name: "Acme SpA" });

  expect((await admin.patch("/organization", { version: 1, name: "Acme Sas" })).status).toBe(409);
});
