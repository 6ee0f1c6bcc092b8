import { screen, waitFor } from "@testing-library/react-native";

import { enterText, openAppAs, openDrawerEntry, pressControl, selectOption } from "../support/app";
import { createCompany } from "../support/company";
import { createActivity, createSite, createUnit } from "../support/records";

let company;

beforeEach(async () => {
  company = await createCompany();
});

async function openOrganization() {
  await openAppAs(company, company.admin);
  await openDrawerEntry("Organisation");
}

async function waitForLatestEvent(expectedEvent) {
  await waitFor(() => expect(company.listAuditEvents().at(-1)).toMatchObject(expectedEvent));
}

it("adds a unit below another", async () => {
  const parent = await createUnit(company, { name: "Production" });
  await openOrganization();

  await pressControl("Production");
  await pressControl("Add a unit below");
  await enterText("Name", "Welding");
  await pressControl("Save");

  expect(await screen.findByText("Welding")).toBeOnTheScreen();
  await waitForLatestEvent({ entityLabel: "Welding", diff: { parentId: { to: parent.id } } });
});

it("names everything that keeps a unit from being deleted", async () => {
  const { id: unitId } = await createUnit(company, { name: "Production" });
  await company.addMember("operator", { unitId });
  await company.addMember("approver", { unitId });
  await createSite(company, { unitId });
  await openOrganization();

  await pressControl("Production");
  await pressControl("Delete");

  expect(await screen.findByText(/^The unit still holds 2 people/)).toBeOnTheScreen();
  expect(screen.getByText("The unit still holds 1 site. Move it first.")).toBeOnTheScreen();
});

it("changes the time zone by searching for a city", async () => {
  await openOrganization();

  await pressControl("Organisation details");
  await pressControl("Time zone");
  await enterText("Search", "new york");
  await pressControl("America/New York");
  await pressControl("Save");

  expect(await screen.findByText(/America\/New_York/)).toBeOnTheScreen();
  await waitForLatestEvent({ diff: { timeZone: { from: "Europe/Rome", to: "America/New_York" } } });
});

it("invites a person with a role", async () => {
  await openOrganization();

  await pressControl("People");
  await pressControl("Invite a person");
  await enterText("E-mail", "New@Example.com");
  await enterText("Full name", "New person");
  await selectOption("Role", "Approver");
  await pressControl("Send invitation");

  expect(await screen.findByText("Invited")).toBeOnTheScreen();
  await waitForLatestEvent({ diff: { email: { to: "new@example.com" }, role: { to: "approver" } } });
});

it("offers the reassignment right after a deactivation", async () => {
  await createActivity(company);
  await openOrganization();
  await pressControl("People");
  await screen.findByText("5 people");
  await pressControl("Test operator");
  await screen.findByText("1 unfinished activity");

  await selectOption("More actions", "Deactivate");
  await pressControl("Deactivate");
  await selectOption("New assignee", "Test officer");
  await pressControl("Reassign");

  await screen.findByText("Work reassigned");
  await waitForLatestEvent({ action: "reassign", diff: { assigneeId: { to: company.officer.id } } });
});

it("leads an officer from the Dashboard to the reassignment", async () => {
  await createActivity(company);
  await company.admin.delete(`/members/${company.operator.id}?version=1`);
  await openAppAs(company, company.officer);

  await pressControl("Deactivated, but still holds work");
  await selectOption("New assignee", "Test admin");
  await pressControl("Reassign");

  await screen.findByText("Work reassigned");
  await waitForLatestEvent({ actorId: company.officer.id, diff: { assigneeId: { to: company.admin.id } } });
});

it("sets an approver's limit", async () => {
  await openOrganization();

  await pressControl("Approval limits");
  await pressControl("Test approver");
  await enterText("Limit in euros", "2500.50");
  await pressControl("Save");

  expect(await screen.findByRole("button", { name: /€2,500\.50/ })).toBeOnTheScreen();
  await waitForLatestEvent({ entityId: company.approver.id, diff: { approvalLimitCents: { from: 0, to: 250_050 } } });
});

it("lists only a unit's own sites from its sheet", async () => {
  const { id: unitId } = await createUnit(company, { name: "Production" });
  await createSite(company, { name: "North plant", unitId });
  await createSite(company, { name: "Head office" });
  await openOrganization();

  await selectOption("Production", "See its sites");

  expect(await screen.findByText("North plant")).toBeOnTheScreen();
  expect(screen.queryByText("Head office")).toBeNull();
});

it("warns that an operator whose unit has no site sees none", async () => {
  const { id: unitId } = await createUnit(company);
  await company.admin.patch(`/members/${company.operator.id}`, { version: 1, unitId });
  await createSite(company);
  await openOrganization();

  await selectOption("People", "Test operator");

  expect(await screen.findByText(/^None: an operator sees only/)).toBeOnTheScreen();
});
