import { randomUUID } from "node:crypto";

import { expect, it } from "vitest";

import { createCompany } from "../../../../tests/support/company";

it.each([
  ["coordinates with 17 digits", { lat: 45.123456789012344, lon: 0.30000000000000004 }],
  ["text that JSON escapes", { addressText: 'Via "Po" \\ 2\n\u0000\u2028 Forlì 😀' }],
  ["text that looks like JSON", { addressText: '{"name":[1]}' }],
])("reads back %s exactly", async (_description, fields) => {
  const { officer } = await createCompany();
  const id = randomUUID();
  await officer.post("/sites", { id, name: "Depot", ...fields });

  expect((await officer.get(`/sites/${id}`)).body).toMatchObject(fields);
});
