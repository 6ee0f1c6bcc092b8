import { beforeEach, expect, it } from "vitest";

import { inviteMember, resendInvitation, updateMember } from "./commands";
import { updateOwnPreferences } from "./preferences";
import { createCompany } from "../../../../../tests/support/company";
import { createDevice } from "../../../../../tests/support/device";
import { getRecord } from "../records";

let company;
let device;

beforeEach(async () => {
  company = await createCompany();
  device = await createDevice(company, company.admin);
});

function inviteOperator(email) {
  return device.runCommand(inviteMember, {
    email,
    displayName: "New person",
    role: "operator",
    unitId: company.rootUnitId,
  });
}

async function updateOwnMember(edit) {
  return device.runCommand(updateMember, await device.runQuery(getRecord, "members", company.admin.id), edit);
}

it("sends a queued invitation, resend and change of role", async () => {
  const member = await inviteOperator("new@example.com");
  await device.runCommand(resendInvitation, member);
  await device.runCommand(updateMember, member, { role: "approver" });

  await device.synchronize();

  expect(company.listAuditEvents(member.id).map(({ action }) => action)).toEqual([
    "create",
    "resend_invitation",
    "update",
  ]);
});

it("refuses a duplicate address on the device", async () => {
  await expect(inviteOperator("officer@example.com")).rejects.toMatchObject({ code: "duplicate_member" });
});

it.each([
  [{ role: "officer" }, "last_admin"],
  [{ approvalLimitCents: 100 }, "own_approval_limit"],
])("refuses the only admin's own %o on the device", async (edit, expectedCode) => {
  await expect(updateOwnMember(edit)).rejects.toMatchObject({ code: expectedCode });
});

it("sends preferences between two edits of the same member without a conflict", async () => {
  await updateOwnMember({ displayName: "First name" });
  await device.runCommand(updateOwnPreferences, { isDigestEnabled: false });
  await updateOwnMember({ displayName: "Second name" });

  await device.synchronize();

  const { members } = (await company.admin.pullChanges()).records;
  expect(members.find(({ id }) => id === company.admin.id)).toMatchObject({
    displayName: "Second name",
    isDigestEnabled: false,
  });
});
