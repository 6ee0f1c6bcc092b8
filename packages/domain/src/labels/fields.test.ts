import { describe, expect, it } from "vitest";
import { z } from "zod";

import { findFieldLabel, formatFieldValue } from "./fieldChanges";
import { isInternalField } from "./fields";
import { COLLECTION_NAMES, ENTITY_TYPE_BY_COLLECTION, recordSchemas } from "../schemas";

const SAMPLE_BY_FORMAT = {
  uuid: "7f1c2d9e-0b5a-4c3e-9a41-52d6e8f0a1b2",
  date: "2027-01-31",
  "date-time": "2027-01-31T09:00:00.000Z",
};

/** Returns values of a JSON schema that users must never see as they are stored. */
function listEncodedValues(schema) {
  if (schema.anyOf) {
    return schema.anyOf.flatMap(listEncodedValues);
  }
  if (schema.type === "array") {
    return listEncodedValues(schema.items).map((value) => [value]);
  }
  return schema.enum ?? [schema.type === "boolean" || SAMPLE_BY_FORMAT[schema.format]].filter(Boolean);
}

describe.each(COLLECTION_NAMES)("%s", (collection) => {
  const entityType = ENTITY_TYPE_BY_COLLECTION[collection];
  const { properties } = z.toJSONSchema(recordSchemas[collection], { io: "input" });
  const fieldNames = Object.keys(properties).filter((fieldName) => !isInternalField(entityType, fieldName));

  it("has a label for every field that is not internal", () => {
    expect(fieldNames.filter((fieldName) => !findFieldLabel("en", entityType, fieldName))).toEqual([]);
  });

  it.each(["en", "it"])("shows no id, enum value, boolean or ISO date in %s", (language) => {
    const context = { language, timeZone: "Europe/Rome", getReferenceName: () => "Name" };

    const unformattedFieldNames = fieldNames.filter((fieldName) =>
      listEncodedValues(properties[fieldName]).some(
        (value) => formatFieldValue(context, entityType, fieldName, value) === String(value),
      ),
    );

    expect(unformattedFieldNames).toEqual([]);
  });
});

it.each([
  ["process", "amountCents", 1_250_050, "€12,500.50"],
  ["process", "offenseKeys", ["organized_crime"], "Organised crime"],
  ["process", "isoClauses", [{ standard: "iso9001", clause: "7.5" }], "ISO 9001:2015 § 7.5"],
  [
    "process",
    "steps",
    [{ title: "Sign-off", approverRole: "officer", approverId: null }],
    "Sign-off (Compliance officer)",
  ],
  ["process", "counterparty", null, "—"],
  ["activity", "completedAt", "2027-01-31T23:30:00.000Z", "1 Feb 2027, 00:30"],
  ["survey", "checklistOutcomes", [{ text: "Seal", outcome: "failed" }], "Seal (Failed)"],
  ["organization", "sector", "construction", "Construction"],
  [
    "process_template",
    "activities",
    [{ title: "Collect quotes", dueInDays: 5, recurrence: "none", checklistItems: [{ text: "Three quotes" }] }],
    "Collect quotes (days to the due date: 5, Does not repeat, “Three quotes”)",
  ],
])("formats %s.%s", (entityType, fieldName, value, expectedText) => {
  expect(formatFieldValue({ language: "en", timeZone: "Europe/Rome" }, entityType, fieldName, value)).toBe(
    expectedText,
  );
});
