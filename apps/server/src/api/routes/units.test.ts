import { randomUUID } from "node:crypto";

import { beforeEach, describe, expect, it } from "vitest";

import { createCompany } from "../../../../../tests/support/company";
import { createProcess, createSite, createUnit } from "../../../../../tests/support/records";

let company;

beforeEach(async () => {
  company = await createCompany();
});

function updateUnit(unit, fields) {
  return company.admin.patch(`/units/${unit.id}`, { version: unit.version, ...fields });
}

function deleteUnit(unit) {
  return company.admin.delete(`/units/${unit.id}?version=${unit.version}`);
}

/** The root unit is at depth 1. */
async function createUnitAtDepth(depth) {
  return createUnit(company, depth === 2 ? {} : { parentId: (await createUnitAtDepth(depth - 1)).id });
}

describe("POST /units", () => {
  it.each([undefined, null])("adds a unit with parentId=%s below the root unit", async (parentId) => {
    expect((await createUnit(company, { parentId })).parentId).toBe(company.rootUnitId);
  });

  it("refuses a unit at depth 21", async () => {
    const parent = await createUnitAtDepth(20);

    const response = await company.admin.post("/units", { id: randomUUID(), name: "Night shift", parentId: parent.id });

    expect(response).toMatchObject({ status: 422, body: { code: "unit_too_deep", details: { maxDepth: 20 } } });
  });

  it("refuses a parent from another organization", async () => {
    const otherCompany = await createCompany({ server: company.server, emailDomain: "other.example.com" });

    const response = await company.admin.post("/units", {
      id: randomUUID(),
      name: "Sales",
      parentId: otherCompany.rootUnitId,
    });

    expect(response.status).toBe(404);
  });

  it("refuses a deleted parent", async () => {
    const parent = await createUnit(company);
    await deleteUnit(parent);

    const response = await company.admin.post("/units", { id: randomUUID(), name: "Sales", parentId: parent.id });

    expect(response.body.code).toBe("record_archived");
  });
});

describe("PATCH /units/:id", () => {
  it("renames a unit", async () => {
    const response = await updateUnit(await createUnit(company), { name: "Workshop" });

    expect(response.body).toMatchObject({ name: "Workshop", version: 2 });
  });

  it("refuses a stale version", async () => {
    const unit = await createUnit(company);
    await updateUnit(unit, { name: "Workshop" });

    expect(await updateUnit(unit, { name: "Stores" })).toMatchObject({
      status: 409,
      body: { serverRecord: { name: "Workshop" } },
    });
  });

  it("refuses to make a unit its own parent", async () => {
    const unit = await createUnit(company);

    expect((await updateUnit(unit, { parentId: unit.id })).body.code).toBe("unit_cycle");
  });

  it("refuses to move a unit below its descendant", async () => {
    const descendant = await createUnitAtDepth(3);

    const response = await updateUnit({ id: company.rootUnitId, version: 1 }, { parentId: descendant.id });

    expect(response).toMatchObject({ status: 422, body: { code: "unit_cycle" } });
  });

  it.each([
    [18, 200],
    [19, 422],
  ])("answers a move of two levels below depth %i with %i", async (parentDepth, expectedStatus) => {
    const parent = await createUnitAtDepth(parentDepth);
    const unit = await createUnit(company);
    await createUnit(company, { parentId: unit.id });

    expect((await updateUnit(unit, { parentId: parent.id })).status).toBe(expectedStatus);
  });
});

describe("DELETE /units/:id", () => {
  it("archives an empty unit", async () => {
    expect((await deleteUnit(await createUnit(company))).body.archivedAt).toBe("2027-01-15T09:00:00.000Z");
  });

  it("refuses the root unit", async () => {
    expect((await deleteUnit({ id: company.rootUnitId, version: 1 })).body.code).toBe("unit_is_root");
  });

  it("counts the child units that block it", async () => {
    const unit = await createUnit(company);
    await createUnit(company, { parentId: unit.id });

    expect((await deleteUnit(unit)).body).toMatchObject({ code: "unit_has_children", details: { count: 1 } });
  });

  it("counts the people who block it, deactivated or not", async () => {
    const unit = await createUnit(company);
    await company.addMember("operator", { unitId: unit.id });
    const formerMember = await company.addMember("operator", { unitId: unit.id });
    await company.admin.delete(`/members/${formerMember.id}?version=1`);

    expect((await deleteUnit(unit)).body).toMatchObject({ code: "unit_has_members", details: { count: 2 } });
  });

  it("counts the sites that block it", async () => {
    const unit = await createUnit(company);
    await createSite(company, { unitId: unit.id });

    expect((await deleteUnit(unit)).body).toMatchObject({ code: "unit_has_sites", details: { count: 1 } });
  });

  it("moves the unit's processes to its parent", async () => {
    const unit = await createUnit(company);
    await createProcess(company, { unitId: unit.id });

    await deleteUnit(unit);

    expect((await company.admin.pullChanges()).records.processes).toMatchObject([{ unitId: company.rootUnitId }]);
  });
});

describe("with a model version in force", () => {
  it.each([
    ["a new unit", () => createUnit(company), 1],
    ["a new name", (unit) => updateUnit(unit, { name: "Workshop" }), 1],
    ["a deletion", deleteUnit, 1],
    ["an update that changes nothing", (unit) => updateUnit(unit, { name: unit.name }), 0],
  ])("counts the review activities after %s", async (_description, changeTree, expectedCount) => {
    const unit = await createUnit(company);
    const modelVersion = { id: randomUUID(), title: "First edition", resolutionDate: "2027-01-01" };
    await company.admin.post("/model-versions", modelVersion);

    await changeTree(unit);

    expect((await company.admin.get("/activities")).body.items).toHaveLength(expectedCount);
  });
});
