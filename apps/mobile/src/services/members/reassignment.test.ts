import { expect, it } from "vitest";

import { listMembersToReassign } from "./reassignment";
import { createCompany } from "../../../../../tests/support/company";
import { createDevice } from "../../../../../tests/support/device";
import { createActivity } from "../../../../../tests/support/records";

it.each([
  ["a deactivated assignee", "operator", { active: false }, ["Test operator"]],
  ["a process owner who became an auditor", "officer", { role: "auditor" }, ["Test officer"]],
  ["nobody for a deactivated member without work", "approver", { active: false }, []],
])("lists %s", async (_description, role, edit, expectedNames) => {
  const company = await createCompany();
  await createActivity(company);
  await company.admin.patch(`/members/${company[role].id}`, { version: 1, ...edit });
  const device = await createDevice(company, company.admin);

  const members = await device.runQuery(listMembersToReassign);

  expect(members.map(({ displayName }) => displayName)).toEqual(expectedNames);
});
