import { beforeEach, describe, expect, it } from "vitest";

import { groupCertificates } from "./grouping";
import {
  fetchCertificateDocuments,
  fetchPastOccurrences,
  listCertificateSeries,
  listProcessIdsNeedingHistory,
  summarizeCertificates,
} from "./series";
import { getSuccessBody } from "../../../../../tests/support/apiClient";
import { createCompany } from "../../../../../tests/support/company";
import { createDevice } from "../../../../../tests/support/device";
import { adoptObligation, performActivity } from "../../../../../tests/support/obligations";
import { createSite, switchModule } from "../../../../../tests/support/records";

let company;

beforeEach(async () => {
  company = await createCompany({ now: "2027-01-15T09:00:00Z" });
  await switchModule(company, "health_safety", true);
});

async function adoptTraining(fields, subjectName = "Test worker", obligationKey = "worker_training_refresher") {
  return (await adoptObligation(company, obligationKey, { subjects: [{ subjectName }], ...fields })).activities[0];
}

async function listCertificates({ includesHistory = true } = {}) {
  const device = await createDevice(company, company.officer);
  const seriesList = await device.runQuery(listCertificateSeries, {});
  const history = includesHistory
    ? await device.runQuery(fetchPastOccurrences, listProcessIdsNeedingHistory(seriesList))
    : undefined;
  return device.runQuery(summarizeCertificates, seriesList, history);
}

it("reports a subject with nothing on record as missing, however distant its deadline", async () => {
  await adoptTraining({ date: "2030-01-01" });

  expect(await listCertificates()).toMatchObject([{ status: "missing", certificate: null }]);
});

it.each([
  ["2022-01-14", "expired"],
  ["2022-01-15", "expiring"],
  ["2022-04-15", "expiring"],
  ["2022-04-16", "valid"],
])("reports a five-year certificate of %s as %s", async (date, status) => {
  await adoptTraining({ dateType: "last_completion", date });

  expect(await listCertificates()).toMatchObject([{ status }]);
});

it("keeps a certificate expired when its renewal is cancelled", async () => {
  const renewal = await adoptTraining({ dateType: "last_completion", date: "2021-06-01" });

  getSuccessBody(await company.officer.post(`/activities/${renewal.id}/cancel`, { version: 1, reason: "On leave" }));

  expect(await listCertificates()).toMatchObject([{ status: "expired", renewal: { dueDate: "2031-06-01" } }]);
});

it("omits a subject whose series has ended", async () => {
  const renewal = await adoptTraining();

  await company.officer.post(`/activities/${renewal.id}/cancel`, { version: 1, reason: "Left", endSeries: true });

  expect(await listCertificates()).toEqual([]);
});

it("replaces a declared certificate with that of a completion", async () => {
  await performActivity(company, await adoptTraining({ dateType: "last_completion", date: "2022-01-10" }));

  expect(await listCertificates()).toMatchObject([{ status: "valid", certificate: { expiryDate: "2032-01-15" } }]);
});

it("keeps a permit in force between its filing deadline and its expiry", async () => {
  await switchModule(company, "environment", true);
  const subjects = [{ siteId: (await createSite(company)).id }];

  await adoptObligation(company, "aua_renewal", { subjects, dateType: "document_expiry", date: "2027-06-30" });

  expect(await listCertificates()).toMatchObject([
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

  expect(groupCertificates(await listCertificates(), {})).toMatchObject([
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

  it("has its dates read from the server", async () => {
    expect(await listCertificates()).toMatchObject([
      { status: "valid", certificate: { completion: { date: "2027-01-15" }, expiryDate: "2032-01-15" } },
    ]);
  });

  it("is unknown until the history is loaded", async () => {
    expect(await listCertificates({ includesHistory: false })).toMatchObject([{ status: "unknown" }]);
  });

  it("has its documents read from the server", async () => {
    const device = await createDevice(company, company.officer);

    expect(await device.runQuery(fetchCertificateDocuments, activity.id)).toMatchObject([{ fileName: "report.pdf" }]);
  });
});
