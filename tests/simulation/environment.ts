import { randomUUID } from "node:crypto";

import { createLedger } from "./ledger";
import { createCompany } from "../support/company";
import { createDevice } from "../support/device";
import {
  buildChecklistItem,
  createActivity,
  createAsset,
  createProcess,
  createSite,
  createUnit,
  switchModule,
} from "../support/records";

export const DEVICE_COUNT = 3;
export const START_TIME = "2027-01-31T09:00:00Z";
export const OPTIONAL_MODULE_KEY = "environment";

/** Each device answers the item at its own index, so every answer must survive. */
export function buildChecklist() {
  return Array.from({ length: DEVICE_COUNT }, () => buildChecklistItem());
}

/** Creates an organization on `server`, with two officers and an operator of a sub-unit, each on a device. */
export async function createEnvironment(server) {
  server.clock.setTime(START_TIME);
  const company = await createCompany({ server, emailDomain: `${randomUUID()}.example.com` });
  const unitIds = [company.rootUnitId, (await createUnit(company)).id];
  const members = [
    company.officer,
    await company.addMember("officer"),
    await company.addMember("operator", { unitId: unitIds[1] }),
  ];
  for (const [index, unitId] of unitIds.entries()) {
    const site = await createSite(company, { unitId, name: `Site ${index}` });
    await createAsset(company, { siteId: site.id, code: `EXT-${index}` });
  }

  await switchModule(company, OPTIONAL_MODULE_KEY, true);
  const { id: processId } = await createProcess(company, { title: "Emissions", moduleKey: OPTIONAL_MODULE_KEY });
  const activityFields = [
    { title: "Recurring", dueDate: "2027-01-31", recurrence: "monthly", processId },
    // Once it is finished, retention removes it at the start of February.
    { title: "Old", dueDate: "2025-12-15" },
  ];
  for (const fields of activityFields) {
    await createActivity(company, { ...fields, assigneeId: members[2].id, checklistItems: buildChecklist() });
  }

  const devices = await Promise.all(members.map((member) => createDevice(company, member)));
  return { company, unitIds, members, devices, ledgers: devices.map(createLedger) };
}

export function closeDevices({ devices }) {
  for (const device of devices) {
    device.adapters.sqlite.databaseByFileName.forEach((database) => database.close());
  }
}
