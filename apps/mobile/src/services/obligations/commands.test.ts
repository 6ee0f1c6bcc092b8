import { findModule, getObligation } from "@ottempera/domain";
import { beforeEach, describe, expect, it } from "vitest";

import { adoptObligation, archiveObligationExclusion, excludeObligation } from "./commands";
import { getObligationDetail } from "./detail";
import { createCompany } from "../../../../../tests/support/company";
import { createDevice } from "../../../../../tests/support/device";
import { createAsset, createSite, createUnit } from "../../../../../tests/support/records";
import { completeActivity } from "../activities/commands";
import { getModuleHome } from "../modules/home";
import { switchModule } from "../modules/switching";
import { listRecords } from "../records";

const FIRE_SAFETY = findModule("fire_safety");
const INSPECTION = getObligation("extinguisher_periodic_inspection");

let company;
let site;
let device;

beforeEach(async () => {
  company = await createCompany({ now: "2027-01-15T09:00:00Z" });
  site = await createSite(company);
  device = await createDevice(company, company.admin);
  await device.runCommand(switchModule, FIRE_SAFETY, true);
});

function adoptInspection(adoptingDevice, fields) {
  return adoptingDevice.runCommand(adoptObligation, INSPECTION, {
    ownerId: company.officer.id,
    assigneeId: company.operator.id,
    dateType: "first_due",
    date: "2027-01-31",
    subjects: [{ siteId: site.id }],
    ...fields,
  });
}

function getInspectionDetail() {
  return device.runQuery(getObligationDetail, INSPECTION.key);
}

describe("before a sync", () => {
  it("shows an enabled module", () => {
    expect(device.getState().profile.enabledModuleKeys).toContain("fire_safety");
  });

  it("shows an adopted obligation with its deadline", async () => {
    await adoptInspection(device);

    expect(await getInspectionDetail()).toMatchObject({
      status: "adopted",
      nextActivities: [{ activity: { dueDate: "2027-01-31" } }],
    });
  });

  it("skips a subject that is already covered", async () => {
    await adoptInspection(device);

    expect(await adoptInspection(device)).toEqual({ addedCount: 0, skippedCount: 1 });
  });

  it("keeps a site covered after its activity is completed", async () => {
    await adoptInspection(device);
    const [round] = await device.runQuery(listRecords, "activities");

    await device.runCommand(completeActivity, round.id);

    expect(await getInspectionDetail()).toMatchObject({ status: "adopted", availableSites: [] });
  });

  it("refuses a read-only assignee", async () => {
    await expect(adoptInspection(device, { assigneeId: company.auditor.id })).rejects.toMatchObject({
      code: "assignee_read_only",
    });
  });
});

describe("after a sync", () => {
  it("keeps the ids of the activity and its checklist", async () => {
    await adoptInspection(device);
    const [{ id, processId, checklistItems }] = await device.runQuery(listRecords, "activities");

    await device.synchronize();

    expect((await company.officer.get("/activities")).body.items).toMatchObject([{ id, processId, checklistItems }]);
  });

  it("holds one record for each enabled module", async () => {
    await device.synchronize();

    expect(await device.runQuery(listRecords, "orgModules")).toHaveLength(2);
  });

  it("merges the adoptions of two devices", async () => {
    await device.synchronize();
    const otherDevice = await createDevice(company, company.officer);
    await adoptInspection(otherDevice, { date: "2027-02-10" });
    await adoptInspection(device);

    await otherDevice.synchronize();
    await device.synchronize();

    expect(await device.runQuery(getModuleHome, FIRE_SAFETY)).toMatchObject({
      processCount: 1,
      nextActivities: [{ activity: { dueDate: "2027-02-10" } }],
    });
  });

  it("returns an obligation to undecided when its exclusion is archived", async () => {
    await device.runCommand(excludeObligation, INSPECTION, "No extinguishers");
    await device.runCommand(archiveObligationExclusion, INSPECTION, (await getInspectionDetail()).exclusion);

    await device.synchronize();

    expect((await company.officer.pullChanges()).records.obligationExclusions).toMatchObject([
      { archivedAt: "2027-01-15T09:00:00.000Z" },
    ]);
    expect((await getInspectionDetail()).status).toBe("undecided");
  });

  it("reports as uncovered only the sites with assets of the category", async () => {
    await adoptInspection(device);
    await createAsset(company, { siteId: (await createSite(company, { name: "Depot" })).id });
    await createAsset(company, { siteId: (await createSite(company, { name: "Office" })).id, category: "lift" });

    await device.synchronize();

    expect((await getInspectionDetail()).uncoveredSites).toMatchObject([{ name: "Depot", assetCount: 1 }]);
  });

  it("tells apart units that share a name", async () => {
    const parent = await createUnit(company, { name: "Plant" });
    await createUnit(company, { name: "Quality" });
    await createUnit(company, { name: "Quality", parentId: parent.id });

    await device.synchronize();

    const { availableUnitNames } = await device.runQuery(getObligationDetail, "supervisory_information_flow");
    expect(availableUnitNames.sort()).toEqual(["Acme Srl", "Plant", "Quality (Acme Srl)", "Quality (Plant)"]);
  });

  it("gives an operator a status only for the obligations of their own work", async () => {
    await adoptInspection(device);
    await device.synchronize();
    const operatorDevice = await createDevice(company, company.operator);

    const { obligations } = await operatorDevice.runQuery(getModuleHome, FIRE_SAFETY);

    expect(obligations.filter(({ status }) => status !== null)).toMatchObject([
      { obligation: INSPECTION, status: "adopted" },
    ]);
  });
});
