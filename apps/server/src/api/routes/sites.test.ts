import { randomUUID } from "node:crypto";

import { beforeEach, describe, expect, it } from "vitest";

import { createCompany } from "../../../../../tests/support/company";
import { createActivity, createAsset, createSite, createUnit } from "../../../../../tests/support/records";

let company;

beforeEach(async () => {
  company = await createCompany({ now: "2027-01-15T09:00:00Z" });
});

it("creates a site in the caller's unit from a name alone", async () => {
  const { body } = await company.officer.post("/sites", { id: randomUUID(), name: " Depot " });

  expect(body).toMatchObject({ name: "Depot", addressText: "", lat: null, lon: null, unitId: company.rootUnitId });
});

it("refuses a latitude beyond the pole", async () => {
  const response = await company.officer.post("/sites", { id: randomUUID(), name: "Depot", lat: 90.1, lon: 9 });

  expect(response.status).toBe(400);
});

it.each(["approver", "auditor"])("forbids an %s to create a site", async (role) => {
  expect((await company[role].post("/sites", { id: randomUUID(), name: "Depot" })).status).toBe(403);
});

it("answers a stale update with the server's copy", async () => {
  const site = await createSite(company);
  await company.admin.patch(`/sites/${site.id}`, { version: 1, name: "South plant" });

  const response = await company.officer.patch(`/sites/${site.id}`, { version: 1, name: "West plant" });

  expect(response).toMatchObject({ status: 409, body: { serverRecord: { name: "South plant", version: 2 } } });
});

describe("an operator", () => {
  let operator;

  beforeEach(async () => {
    operator = await company.addMember("operator", { unitId: (await createUnit(company)).id });
  });

  it("creates a site in a unit below their own", async () => {
    const unit = await createUnit(company, { name: "Workshop", parentId: operator.unitId });

    expect((await operator.post("/sites", { id: randomUUID(), name: "Depot", unitId: unit.id })).status).toBe(200);
  });

  it("cannot create a site in a unit above their own", async () => {
    const response = await operator.post("/sites", { id: randomUUID(), name: "Depot", unitId: company.rootUnitId });

    expect(response.status).toBe(403);
  });

  it("cannot move a site out of their subtree", async () => {
    const site = await createSite(company, { unitId: operator.unitId });

    expect((await operator.patch(`/sites/${site.id}`, { version: 1, unitId: company.rootUnitId })).status).toBe(403);
  });

  it("cannot update a site outside their subtree", async () => {
    const site = await createSite(company);

    expect((await operator.patch(`/sites/${site.id}`, { version: 1, name: "Depot" })).status).toBe(404);
  });
});

describe("archiving", () => {
  it("archives a site whose assets are archived", async () => {
    const asset = await createAsset(company);
    await company.officer.delete(`/assets/${asset.id}?version=1`);

    const { body } = await company.officer.delete(`/sites/${asset.siteId}?version=1`);

    expect(body.archivedAt).toBe("2027-01-15T09:00:00.000Z");
  });

  it("is refused with the count of the site's assets", async () => {
    const asset = await createAsset(company);

    const response = await company.officer.delete(`/sites/${asset.siteId}?version=1`);

    expect(response).toMatchObject({ status: 422, body: { code: "site_has_assets", details: { count: 1 } } });
  });

  it("is refused with the count of the site's unfinished activities", async () => {
    const site = await createSite(company);
    await createActivity(company, { siteId: site.id });

    const response = await company.officer.delete(`/sites/${site.id}?version=1`);

    expect(response).toMatchObject({ status: 422, body: { code: "site_has_activities", details: { count: 1 } } });
  });
});
