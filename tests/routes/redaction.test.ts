import { expect, it } from "vitest";

import { updateMemberAsAdmin } from "../support/approvals";
import { createCompany } from "../support/company";
import { createUnit } from "../support/records";

it("sends an operator colleagues who differ only in id and name", async () => {
  const company = await createCompany();
  company.server.clock.advanceMinutes(1);
  const { id: unitId } = await createUnit(company);
  await updateMemberAsAdmin(company, company.approver, { unitId, approvalLimitCents: 5000, active: false });

  const { members } = (await company.operator.pullChanges()).records;

  const admin = members.find(({ id }) => id === company.admin.id);
  expect(members).toContainEqual({ ...admin, id: company.approver.id, displayName: "Test approver" });
});
