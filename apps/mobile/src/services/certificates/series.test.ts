import { beforeEach, describe, expect, it } from "vitest";

import { groupCertificates } from "./grouping";
import { fetchCertificateDocuments, listCertificates } from "./series";
import { getSuccessBody } from "../../../../../tests/support/apiClient";
import { createCompany } from "../../../../../tests/support/company";
import { createDevice } from "../../../../../tests/support/device";
import { adoptObligation, performActivity, satisfyPrerequisites } from "../../../../../tests/support/obligations";
import { createSite, switchModule } from "../../../../../tests/support/records";
import { completeActivity } from "../activities/commands";

let company;

beforeEach(async () => {
  company = await createCompany({ now: "2027-01-15T09:00:00Z" });
  await switchModule(company, "health_safety", true);
});

async function adoptTraining(fields, subjectName = "Test worker", obligationKey = "worker_training_refresher") {
  return (await adoptObligation(company, obligationKey, { subjects: [{ subjectName }], ...fields })).activities[0];
}

async function listCachedCertificates() {
  const device = await createDevice(company, company.officer);
  device.setAirplaneMode(true);
  return device.runQuery(listCertificates, {});
}

it("reports a subject with nothing on record as missing, however distant its deadline", async () => {
  await adoptTraining({ date: "2030-01-01" });

  expect(await listCachedCertificates()).toMatchObject([{ status: "missing", certificate: null }]);
});

it.each([
  ["2022-01-14", "expired"],
  ["2022-01-15", "expiring"],
  ["2022-04-15", "expiring"],
  ["2022-04-16", "valid"],
])("reports a five-year certificate of %s as %s", async (date, status) => {
  await adoptTraining({ dateType: "last_completion", date });

  expect(await listCachedCertificates()).toMatchObject([{ status }]);
});

it("keeps a certificate expired when its renewal is cancelled", async () => {
  const renewal = await adoptTraining({ dateType: "last_completion", date: "2021-06-01" });

  getSuccessBody(await company.officer.post(`/activities/${renewal.id}/cancel`, { version: 1, reason: "On leave" }));

  expect(await listCachedCertificates()).toMatchObject([{ status: "expired", renewal: { dueDate: "2031-06-01" } }]);
});

it("omits a subject whose series has ended", async () => {
  const renewal = await adoptTraining();

  await company.officer.post(`/activities/${renewal.id}/cancel`, { version: 1, reason: "Left", endSeries: true });

  expect(await listCachedCertificates()).toEqual([]);
});

it("replaces a declared certificate with that of a completion", async () => {
  await performActivity(company, await adoptTraining({ dateType: "last_completion", date: "2022-01-10" }));

  expect(await listCachedCertificates()).toMatchObject([
    { status: "valid", certificate: { expiryDate: "2032-01-15" } },
  ]);
});

it("shows the certificate of a completion that is not sent yet", async () => {
  const renewal = await adoptTraining({ dateType: "last_completion", date: "2022-01-10" });
  await satisfyPrerequisites(company, renewal);
  const device = await createDevice(company, company.officer);

  await device.runCommand(completeActivity, renewal.id, "2031-12-03");

  expect(await device.runQuery(listCertificates, {})).toMatchObject([{ certificate: { expiryDate: "2031-12-03" } }]);
});

it("keeps a permit in force between its filing deadline and its expiry", async () => {
  await switchModule(company, "environment", true);
  const subjects = [{ siteId: (await createSite(company)).id }];

  await adoptObligation(company, "aua_renewal", { subjects, dateType: "document_expiry", date: "2027-06-30" });

  expect(await listCachedCertificates()).toMatchObject([
    {
      subjectName: "North plant",
      status: "expiring",
      certificate: { expiryDate: "2027-06-30" },
      renewal: { dueDate: "2026-12-30" },
    },
  ]);
});

it("groups certificates by subject, most urgent first", async () => {
  await adoptTraining({ dateType: "last_completion", date: "2026-01-01" }, "Anna");
  await adoptTraining({ dateType: "last_completion", date: "2026-01-01" }, "Bruno");
  await adoptTraining({ dateType: "last_completion", date: "2020-01-01" }, "Bruno", "first_aid_refresher");

  expect(groupCertificates(await listCachedCertificates(), {})).toMatchObject([
    { subjectName: "Bruno", certificates: [{ status: "expired" }, { status: "valid" }] },
    { subjectName: "Anna", certificates: [{ status: "valid" }] },
  ]);
});

describe("a completion older than the cache", () => {
  let activity;

  beforeEach(async () => {
    activity = await adoptTraining();
    await performActivity(company, activity);
    company.server.clock.setTime("2029-06-01T09:00:00Z");
  });

  it("has its dates available offline", async () => {
    expect(await listCachedCertificates()).toMatchObject([
      { status: "valid", certificate: { completion: { date: "2027-01-15" }, expiryDate: "2032-01-15" } },
    ]);
  });

  it("has its documents read from the server", async () => {
    const device = await createDevice(company, company.officer);

    expect(await device.runQuery(fetchCertificateDocuments, activity.id)).toMatchObject([{ fileName: "report.pdf" }]);
  });
});
