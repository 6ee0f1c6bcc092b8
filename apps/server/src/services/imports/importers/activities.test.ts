import { beforeEach, expect, it } from "vitest";

import { createCompany } from "../../../../../../tests/support/company";
import { listStoredRecords, runImport } from "../../../../../../tests/support/imports";
import { createActivity } from "../../../../../../tests/support/records";

let company;

beforeEach(async () => {
  company = await createCompany();
});

function importDrill(dueDate, recurrence = "Monthly") {
  const lines = [
    "Process,Activity,Due date,Recurrence,Assignee",
    `Fire safety,Drill,${dueDate},${recurrence},Test operator`,
  ];
  return runImport(company.officer, "activities", lines);
}

async function completeFirstActivity() {
  const [activity] = await listStoredRecords(company, "activities");
  await company.operator.post(`/activities/${activity.id}/complete`, { version: activity.version });
}

it("leaves a series alone when the file's occurrence has been completed", async () => {
  await importDrill("31/01/2027");
  await completeFirstActivity();

  await importDrill("31/01/2027");

  expect((await company.officer.get("/activities")).body.items).toMatchObject([
    { status: "done", dueDate: "2027-01-31" },
    { status: "open", dueDate: "2027-02-28" },
  ]);
});

it("does not create a completed one-off activity again", async () => {
  await importDrill("31/01/2027", "");
  await completeFirstActivity();

  expect(await importDrill("31/01/2027", "")).toMatchObject({ createdCount: 0, unchangedCount: 1 });
});

it("creates a later deadline after a completed one-off activity", async () => {
  await importDrill("31/01/2027", "");
  await completeFirstActivity();

  expect(await importDrill("31/01/2028", "")).toMatchObject({ createdCount: 1 });
});

it("does not bring back the activity of an archived process", async () => {
  await importDrill("31/01/2027");
  const [process] = await listStoredRecords(company, "processes");
  expect((await company.officer.delete(`/processes/${process.id}?version=1`)).status).toBe(200);

  expect(await importDrill("31/01/2027")).toMatchObject({ unchangedCount: 1, newRecords: { processes: { count: 0 } } });
});

it("keeps a due date that was moved after the file was imported", async () => {
  await importDrill("31/01/2027");
  const [activity] = await listStoredRecords(company, "activities");
  await company.officer.patch(`/activities/${activity.id}`, { version: 1, dueDate: "2027-02-10", reason: "Closed" });

  await importDrill("31/01/2027");

  expect(await listStoredRecords(company, "activities")).toMatchObject([{ dueDate: "2027-02-10" }]);
});

it("records the file as the reason for a new due date", async () => {
  await importDrill("31/01/2027");

  await importDrill("15/02/2027");

  expect(await listStoredRecords(company, "activities")).toMatchObject([
    { dueDate: "2027-02-15", originalDueDate: "2027-01-31", dueDateChangeReason: "Imported from the file list.csv" },
  ]);
});

it("keeps the recurrence when its cell is blank", async () => {
  await importDrill("31/01/2027");

  await importDrill("31/01/2027", "");

  expect(await listStoredRecords(company, "activities")).toMatchObject([{ recurrence: "monthly" }]);
});

it("creates one activity for each subject", async () => {
  const lines = [
    "Process,Activity,Due date,Subject",
    "Training,Refresher,1/3/27,Anna",
    "Training,Refresher,1/3/27,Luca",
  ];

  const result = await runImport(company.officer, "activities", lines, {
    fixedValues: { assigneeId: company.operator.id },
  });

  expect(result.createdCount).toBe(2);
});

it("reports an assignee that the form would refuse on its column", async () => {
  const lines = ["Process,Activity,Due date,Assignee", "Training,Refresher,1/3/27,auditor@example.com"];

  const result = await runImport(company.officer, "activities", lines);

  expect(result.rowErrors).toMatchObject([{ row: 2, column: "Assignee", code: "assignee_read_only" }]);
});

it("tells two processes of one title apart by their reference", async () => {
  await createActivity(company);
  await createActivity(company);

  const result = await runImport(
    company.officer,
    "activities",
    (await company.officer.get("/exports/activities")).bytes,
  );

  expect(result).toMatchObject({ rowErrors: [], unchangedCount: 2 });
});
