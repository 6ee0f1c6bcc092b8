import { beforeEach, expect, it } from "vitest";

import {
  createAuthorization,
  createTemplate,
  fetchProcess,
  sendProcessUpdate,
} from "../../../../../tests/support/approvals";
import { createCompany } from "../../../../../tests/support/company";

let company;

beforeEach(async () => {
  company = await createCompany({ now: "2027-01-15T09:00:00Z" });
});

it("copies the steps of a template", async () => {
  const template = await createTemplate(company);

  expect((await createAuthorization(company, { templateId: template.id })).steps).toMatchObject([
    { order: 1, title: "Budget check", approverRole: "admin" },
    { order: 2, title: "Final approval", approverRole: "approver" },
  ]);
});

it("creates the default activities for the owner of the process", async () => {
  const activity = {
    title: "Check the invoice",
    dueInDays: 30,
    checklistItems: [{ text: "IBAN matches", mandatory: true }],
  };
  const template = await createTemplate(company, { activities: [activity] });

  await createAuthorization(company, { templateId: template.id });

  expect((await company.officer.get("/activities")).body.items).toMatchObject([
    {
      title: "Check the invoice",
      dueDate: "2027-02-14",
      assigneeId: company.officer.id,
      checklistItems: [{ text: "IBAN matches", mandatory: true, checked: false }],
    },
  ]);
});

it("gives an authorization template whose steps are removed the default step", async () => {
  const template = await createTemplate(company);

  const response = await company.admin.patch(`/process-templates/${template.id}`, { version: 1, steps: [] });

  expect(response.body.steps).toMatchObject([{ title: "Approval" }]);
});

it("leaves a process unchanged when its template changes", async () => {
  const template = await createTemplate(company);
  const process = await createAuthorization(company, { templateId: template.id });

  await company.admin.patch(`/process-templates/${template.id}`, { version: 1, steps: [] });

  expect((await fetchProcess(company, process.id)).steps).toHaveLength(2);
});

it("refuses an officer's own steps in a process from a template", async () => {
  const template = await createTemplate(company);

  await expect(createAuthorization(company, { templateId: template.id, steps: [] })).rejects.toThrow(
    "template_steps_locked",
  );
});

it.each([
  ["steps", { steps: [] }],
  ["type", { type: "administrative" }],
])("refuses an officer's change of the copied %s", async (_name, fields) => {
  const process = await createAuthorization(company, { templateId: (await createTemplate(company)).id });

  expect(await sendProcessUpdate(company.officer, process, fields)).toMatchObject({
    status: 403,
    body: { code: "template_steps_locked" },
  });
});

it("lets an admin change the copied steps", async () => {
  const process = await createAuthorization(company, { templateId: (await createTemplate(company)).id });

  const response = await sendProcessUpdate(company.admin, process, { steps: process.steps.slice(1) });

  expect(response.body.steps).toMatchObject([{ order: 1, title: "Final approval" }]);
});

it("refuses a process from an archived template", async () => {
  const template = await createTemplate(company);
  await company.admin.delete(`/process-templates/${template.id}?version=1`);

  await expect(createAuthorization(company, { templateId: template.id })).rejects.toThrow("record_archived");
});

it("refuses a default activity with a custom recurrence and no interval", async () => {
  const activities = [{ title: "Review", dueInDays: 1, recurrence: "custom" }];

  await expect(createTemplate(company, { activities })).rejects.toThrow("interval_required");
});
