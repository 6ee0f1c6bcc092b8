import { expect, it } from "vitest";

import { formatFieldChange, listFieldChanges } from "./fieldChanges";

const context = {
  language: "en",
  timeZone: "Europe/Rome",
  impliedYear: "2027",
  getReferenceName: (_collection, id) => `Site ${id}`,
};
const seal = { id: "1", text: "Seal intact", mandatory: false, checked: false, outcome: null };
const gauge = { ...seal, id: "2", text: "Gauge" };

function describeChange(fieldName, from, to, action = "update") {
  return listFieldChanges(context, { entityType: "activity", action, diff: { [fieldName]: { from, to } } }).map(
    formatFieldChange,
  );
}

it("shows the old and the new value", () => {
  expect(describeChange("dueDate", "2027-01-31", "2027-02-15")).toEqual(["Due date: 31 Jan → 15 Feb"]);
});

it("writes a year other than the implied one", () => {
  expect(describeChange("dueDate", "2027-01-31", "2028-01-31")).toEqual(["Due date: 31 Jan → 31 Jan 2028"]);
});

it("shows a cleared value", () => {
  expect(describeChange("subjectName", "Crane 2", null)).toEqual(["Subject: Crane 2 → —"]);
});

it("shows an earlier value of zero", () => {
  expect(describeChange("approvalLimitCents", 0, 100)).toEqual(["Approval limit: €0.00 → €1.00"]);
});

it("omits the empty fields of a new record", () => {
  expect(describeChange("checklistItems", null, [], "create")).toEqual([]);
});

it("omits an internal field", () => {
  expect(describeChange("seriesId", null, "1")).toEqual([]);
});

it.each([
  ["an answer", [{ ...seal, checked: true, outcome: "failed" }, gauge], "Seal intact: Not checked → Failed"],
  ["a new mandatory flag", [seal, { ...gauge, mandatory: true }], "Gauge: Not checked → Not checked, mandatory"],
  ["a new text", [seal, { ...gauge, text: "Pressure" }], "Checklist: Gauge (Not checked) → Pressure (Not checked)"],
  ["a removal", [seal], "Checklist (removed): Gauge (Not checked)"],
  ["an addition", [seal, gauge, { ...seal, id: "3", text: "Sign" }], "Checklist (added): Sign (Not checked)"],
])("shows only the checklist item with %s", (_description, items, expectedText) => {
  expect(describeChange("checklistItems", [seal, gauge], items)).toEqual([expectedText]);
});

it("names the records that enter and leave a list of ids", () => {
  expect(describeChange("siteIds", ["A", "B"], ["B", "C"])).toEqual([
    "Sites (removed): Site A",
    "Sites (added): Site C",
  ]);
});

it("shows a change of order", () => {
  const steps = [
    { id: "1", title: "Budget" },
    { id: "2", title: "Board" },
  ];

  expect(describeChange("steps", steps, steps.toReversed())).toEqual(["Steps (order): Budget, Board → Board, Budget"]);
});
