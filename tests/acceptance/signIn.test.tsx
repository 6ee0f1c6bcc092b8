import { screen } from "@testing-library/react-native";

import { deliverMail } from "../../apps/server/src/tasks/jobs/deliverMail";
import { enterText, launchApp, openDrawerEntry, pressControl, signIn } from "../support/app";
import { createCompany } from "../support/company";
import { createActivity } from "../support/records";

let company;

beforeEach(async () => {
  company = await createCompany();
});

async function addSecondMembership() {
  const otherCompany = await createCompany({
    server: company.server,
    name: "Beta Spa",
    emailDomain: "beta.example.com",
  });
  await otherCompany.addMember("auditor", { email: company.officer.email });
}

it("reports wrong credentials", async () => {
  await launchApp(company);

  await signIn(company.officer, "incorrect-password");

  expect(await screen.findByText("E-mail or password incorrect")).toBeVisible();
});

it("reports an unreachable server", async () => {
  const phone = await launchApp(company);
  await phone.setAirplaneMode(true);

  await signIn(company.officer);

  expect(await screen.findByText("The server cannot be reached. Check your connection.")).toBeVisible();
});

it("sends a reset link to the entered address", async () => {
  await launchApp(company);
  await enterText("E-mail", " Officer@Example.com ");

  await pressControl("Forgot your password?");
  await screen.findByText(/a reset link is on its way/);
  await deliverMail(company.server);

  expect(company.server.mailer.sentMails).toMatchObject([{ to: "officer@example.com" }]);
});

it("lists each organization with the user's role in it", async () => {
  await addSecondMembership();
  await launchApp(company);

  await signIn(company.officer);

  expect(await screen.findByRole("button", { name: "Acme Srl" })).toHaveTextContent(/Compliance officer/);
  expect(screen.getByRole("button", { name: "Beta Spa" })).toHaveTextContent(/Supervisory body/);
});

it("shows none of the previous organization's records after a switch", async () => {
  await addSecondMembership();
  await createActivity(company, { title: "Acme work" });
  await launchApp(company);
  await signIn(company.officer);
  await pressControl("Acme Srl");
  await screen.findByText("Acme work");

  await openDrawerEntry("Switch organisation");
  await pressControl("Beta Spa");

  expect(await screen.findByText("No activities yet")).toBeVisible();
});
