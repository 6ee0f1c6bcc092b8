// The demo history runs the real services, so it holds the details that they add to audit events.
import { findFieldLabel, isInternalField } from "@ottempera/domain";
import { parse } from "csv-parse";
import { beforeAll, expect, it } from "vitest";

import { seedDemoData } from "./seed";
import { auditEvents } from "../../apps/server/src/models";
import { createAuditCsvStream } from "../../apps/server/src/services/audit/csvExport";
import { listOrganizations } from "../../apps/server/src/services/organization/system";
import { createInMemoryApi } from "../fakes/inMemoryApi";

const UNREADABLE_PATTERN = /[\da-f]{8}-[\da-f]{4}-|[a-z]_[a-z]|[{[]|undefined|null\b|NaN/;

let server;

beforeAll(async () => {
  server = await createInMemoryApi({ now: "2027-01-15T09:00:00Z" });
  await seedDemoData(server);
});

it("labels every field of every event", () => {
  const unlabeledFieldNames = server.database
    .select()
    .from(auditEvents)
    .all()
    .flatMap(({ entityType, diff }) =>
      Object.keys(JSON.parse(diff)).filter(
        (name) => !isInternalField(entityType, name) && !findFieldLabel("en", entityType, name),
      ),
    );

  expect(new Set(unlabeledFieldNames)).toEqual(new Set());
});

it("exports no id, key or JSON as a record's name or change", async () => {
  const organization = listOrganizations(server.database).find(({ name }) => name === "Officine Esempio S.p.A.");

  const rows = await createAuditCsvStream({ ...server, organization }, {}, "en")
    .pipe(parse({ bom: true, columns: true }))
    .toArray();

  expect(rows.length).toBeGreaterThan(1000);
  expect(rows.flatMap((row) => [row.Record, row.Changes]).filter((text) => UNREADABLE_PATTERN.test(text))).toEqual([]);
});
