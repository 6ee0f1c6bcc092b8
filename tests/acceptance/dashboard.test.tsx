import { screen } from "@testing-library/react-native";

import { markOverdueActivities } from "../../apps/server/src/tasks/jobs/markOverdueActivities";
import { listDrawerEntries, openAppAs, pressControl } from "../support/app";
import { createCompany } from "../support/company";
import { createActivity } from "../support/records";

let company;

beforeEach(async () => {
  company = await createCompany({ now: "2027-01-15T09:00:00Z" });
});

it("invites the admin of an empty organization to create the first process", async () => {
  await openAppAs(company, company.admin);

  expect(screen.getByText("No activities yet")).toBeVisible();
  expect(screen.getByRole("button", { name: "Create first process" })).toBeVisible();
});

it("offers an operator no process creation", async () => {
  await openAppAs(company, company.operator);

  expect(screen.queryByRole("button", { name: "Create first process" })).toBeNull();
});

it("counts and lists yesterday's activity as overdue after the nightly job", async () => {
  await createActivity(company, { title: "Send the waste report", dueDate: "2027-01-15" });
  await createActivity(company, { title: "Later work", dueDate: "2027-03-01" });
  company.server.clock.setTime("2027-01-15T23:00:01Z");
  await markOverdueActivities(company.server);
  await openAppAs(company, company.officer);

  await pressControl("Overdue: 1");

  expect(await screen.findByRole("button", { name: "Send the waste report" })).toHaveTextContent(
    /Due yesterday.*Overdue/,
  );
  expect(screen.queryByText("Later work")).toBeNull();
});

it("gives each bar of the chart a text alternative", async () => {
  await createActivity(company, { dueDate: "2026-12-10" });

  await openAppAs(company, company.officer);

  expect(
    screen
      .getAllByRole("img")
      .map((bar) => bar.props["aria-label"])
      .slice(-2),
  ).toEqual(["Dec: 0%", "Jan: nothing due"]);
});

it("lists only what an operator can open in the drawer", async () => {
  await openAppAs(company, company.operator);

  expect(listDrawerEntries()).toEqual([
    "Dashboard",
    "Processes",
    "Activities",
    "Sites",
    "Assets",
    "Non-conformities",
    "231 controls",
    "Settings",
  ]);
});
