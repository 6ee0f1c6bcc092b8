import { beforeEach, expect, it } from "vitest";

import { archiveUnit, createUnit, listUnitTree, updateUnit } from "./units";
import { createCompany } from "../../../../tests/support/company";
import { createDevice } from "../../../../tests/support/device";

let company;
let device;

beforeEach(async () => {
  company = await createCompany();
  device = await createDevice(company, company.admin);
});

function addUnit(name, parentId = company.rootUnitId) {
  return device.runCommand(createUnit, { name, parentId });
}

it("lists the tree depth first, with siblings by name", async () => {
  await addUnit("Sales");
  await addUnit("Welding", (await addUnit("Production")).id);

  const nodes = await device.runQuery(listUnitTree);

  expect(nodes.map(({ unit, depth }) => `${depth} ${unit.name}`)).toEqual([
    "0 Acme Srl",
    "1 Production",
    "2 Welding",
    "1 Sales",
  ]);
});

it("sends a queued creation, move and deletion in order", async () => {
  const parent = await addUnit("Production");
  const child = await addUnit("Welding", parent.id);
  await device.runCommand(updateUnit, child, { parentId: company.rootUnitId });
  await device.runCommand(archiveUnit, parent);

  await device.synchronize();

  const events = company.listAuditEvents().slice(-4);
  expect(events.map(({ action, entityLabel }) => `${action} ${entityLabel}`)).toEqual([
    "create Production",
    "create Welding",
    "update Welding",
    "archive Production",
  ]);
});

it("refuses to delete a unit with a child that is still queued", async () => {
  const parent = await addUnit("Production");
  await addUnit("Welding", parent.id);

  await expect(device.runCommand(archiveUnit, parent)).rejects.toMatchObject({
    code: "unit_has_children",
    details: { count: 1 },
  });
});

it("refuses to move a unit below its child", async () => {
  const parent = await addUnit("Production");
  const child = await addUnit("Welding", parent.id);

  await expect(device.runCommand(updateUnit, parent, { parentId: child.id })).rejects.toMatchObject({
    code: "unit_cycle",
  });
});

it("lists both units when a refused move forms a cycle with another admin's move", async () => {
  const production = await addUnit("Production");
  const sales = await addUnit("Sales");
  await device.synchronize();
  await device.runCommand(updateUnit, production, { parentId: sales.id });
  await company.admin.patch(`/units/${sales.id}`, { version: 1, parentId: production.id });

  await device.synchronize();

  expect((await device.runQuery(listUnitTree)).map(({ unit }) => unit.name)).toEqual([
    "Acme Srl",
    "Production",
    "Sales",
  ]);
});
