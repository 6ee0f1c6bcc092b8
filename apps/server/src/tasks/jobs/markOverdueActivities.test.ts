import { beforeEach, expect, it } from "vitest";

import { markOverdueActivities } from "./markOverdueActivities";
import { getSuccessBody } from "../../../../../tests/support/apiClient";
import { createCompany } from "../../../../../tests/support/company";
import { createActivity, createProcess, switchModule } from "../../../../../tests/support/records";

const AFTER_MIDNIGHT_IN_ROME = "2027-01-31T23:00:01Z";

let company;
let activity;

beforeEach(async () => {
  company = await createCompany({ now: "2027-01-15T09:00:00Z" });
  activity = await createActivity(company, { dueDate: "2027-01-31" });
});

function runJobAt(time) {
  company.server.clock.setTime(time);
  return markOverdueActivities(company.server);
}

async function getActivity({ id }) {
  return getSuccessBody(await company.officer.get(`/activities/${id}`));
}

function listActions({ id }) {
  return company.listAuditEvents(id).map((event) => event.action);
}

it.each([
  ["Europe/Rome", "2027-01-31T22:59:59Z", "open"],
  ["Europe/Rome", "2027-01-31T23:00:00Z", "overdue"],
  ["America/Los_Angeles", "2027-02-01T07:59:59Z", "open"],
  ["Pacific/Auckland", "2027-01-31T11:00:00Z", "overdue"],
])("in %s at %s, leaves an activity due on 31 January %s", async (timeZone, time, expectedStatus) => {
  getSuccessBody(await company.admin.patch("/organization", { version: 1, timeZone }));

  await runJobAt(time);

  expect((await getActivity(activity)).status).toBe(expectedStatus);
});

it("audits the change once, with the system as the actor", async () => {
  await runJobAt(AFTER_MIDNIGHT_IN_ROME);
  await runJobAt("2027-02-05T09:00:00Z");

  expect(company.listAuditEvents(activity.id).slice(1)).toMatchObject([
    { action: "mark_overdue", actorId: null, diff: { status: { from: "open", to: "overdue" } } },
  ]);
});

it("sends the change to devices without raising the version", async () => {
  const { cursor } = await company.operator.pullChanges();

  await runJobAt(AFTER_MIDNIGHT_IN_ROME);

  expect((await company.operator.pullChanges(cursor)).records.activities).toMatchObject([
    { status: "overdue", version: 1 },
  ]);
});

it("accepts as on time a completion made offline on the due date and sent two days later", async () => {
  await runJobAt(AFTER_MIDNIGHT_IN_ROME);
  company.server.clock.setTime("2027-02-02T08:00:00Z");

  const request = { version: 1, completedAt: "2027-01-31T23:59:00+01:00" };

  expect((await company.operator.post(`/activities/${activity.id}/complete`, request)).body).toMatchObject({
    status: "done",
    isLate: false,
    completedAt: "2027-01-31T22:59:00.000Z",
    receivedAt: "2027-02-02T08:00:00.000Z",
  });
});

it.each([
  ["complete", {}, "done"],
  ["cancel", { reason: "Plant closed" }, "cancelled"],
])("does not change an overdue activity after %s", async (action, fields, expectedStatus) => {
  await runJobAt(AFTER_MIDNIGHT_IN_ROME);
  const { body } = await company.officer.post(`/activities/${activity.id}/${action}`, { version: 1, ...fields });

  await runJobAt("2027-02-01T23:00:01Z");
  await runJobAt("2027-02-02T23:00:01Z");

  expect(await getActivity(activity)).toEqual({ ...body, status: expectedStatus });
});

it("leaves an activity open once its due date has moved to the future", async () => {
  await runJobAt(AFTER_MIDNIGHT_IN_ROME);
  await company.officer.patch(`/activities/${activity.id}`, { version: 1, dueDate: "2027-03-01", reason: "Extension" });

  await runJobAt("2027-02-01T23:00:01Z");

  expect((await getActivity(activity)).status).toBe("open");
});

it("skips the activities of a disabled module", async () => {
  await switchModule(company, "environment", true);
  const process = await createProcess(company, { moduleKey: "environment" });
  const moduleActivity = await createActivity(company, { processId: process.id });
  await switchModule(company, "environment", false);

  await runJobAt(AFTER_MIDNIGHT_IN_ROME);

  expect(listActions(moduleActivity)).toEqual(["create"]);
});

it("marks more activities than one transaction holds, in every organization", async () => {
  const otherCompany = await createCompany({ server: company.server, emailDomain: "other.example.com" });
  const process = await createProcess(otherCompany);
  await Promise.all(Array.from({ length: 150 }, () => createActivity(otherCompany, { processId: process.id })));

  await runJobAt(AFTER_MIDNIGHT_IN_ROME);

  expect((await otherCompany.officer.get("/activities?status=overdue&limit=200")).body.items).toHaveLength(150);
});
