import { act, screen, waitFor } from "@testing-library/react-native";

import { TEST_PASSWORD } from "../../dev/logins";
import { sendRequest } from "../support/apiClient";
import {
  enterText,
  launchApp,
  openAppAs,
  openDrawerEntry,
  pressControl,
  selectOption,
  setSwitch,
  signIn,
} from "../support/app";
import { createCompany } from "../support/company";
import { createActivity } from "../support/records";
import { getServerRecord, UNREACHABLE } from "../support/sync";

let company;

beforeEach(async () => {
  company = await createCompany({ now: "2027-01-15T09:00:00Z" });
  await createActivity(company, { title: "Fire drill", dueDate: "2027-01-31" });
});

async function openSettings() {
  const phone = await openAppAs(company, company.operator);
  await openDrawerEntry("Settings");
  return phone;
}

function waitForReminders({ adapters }, expectedBodies) {
  return waitFor(() =>
    expect([...adapters.notifications.scheduled.values()].map(({ body }) => body)).toEqual(expectedBodies),
  );
}

async function tapReminder({ adapters: { notifications } }, body) {
  const findReminder = () => [...notifications.scheduled.values()].find((reminder) => reminder.body === body);
  await waitFor(() => expect(findReminder()).toBeDefined());
  await act(async () => notifications.tapNotification(findReminder().identifier));
}

async function submitPasswordChange(currentPassword) {
  await openSettings();
  await pressControl("Change password");
  await enterText("Current password", currentPassword);
  await enterText("New password", "a-longer-passphrase");
  await pressControl("Save");
}

it("counts a pending change and sends it on Sync now", async () => {
  const phone = await openSettings();
  phone.transport.setFaultSelector(() => UNREACHABLE);
  await setSwitch("E-mail digest", false);
  await screen.findByText("No connection to the server");
  expect(screen.getByText("1 change to send")).toBeOnTheScreen();

  phone.transport.setFaultSelector(null);
  await pressControl("Sync now");

  expect(await screen.findByText("Up to date")).toBeOnTheScreen();
});

it("stores the mail preferences on the server", async () => {
  await openSettings();

  await setSwitch("E-mail digest", false);
  await selectOption("Language of e-mails", "Italiano");

  await waitFor(async () =>
    expect(await getServerRecord(company, "members", company.operator.id)).toMatchObject({
      isDigestEnabled: false,
      language: "it",
    }),
  );
});

it("keeps the chosen language and theme after a restart without a network", async () => {
  const phone = await openSettings();
  await selectOption("Theme", "Dark");
  await selectOption("Language of the app", "Italiano");
  await phone.setAirplaneMode(true);

  await phone.restartApp();
  await openDrawerEntry("Impostazioni");

  expect(await screen.findByText("Scuro")).toBeOnTheScreen();
});

it("changes the password", async () => {
  await submitPasswordChange(TEST_PASSWORD);
  await screen.findByText("Password changed");

  const credentials = { email: company.operator.email, password: "a-longer-passphrase" };
  await waitFor(async () =>
    expect((await sendRequest(company.server, "POST", "/auth/login", credentials)).status).toBe(200),
  );
});

it("names an incorrect current password and keeps what was typed", async () => {
  await submitPasswordChange("not-the-password");

  expect(await screen.findByText("The current password is incorrect.")).toBeOnTheScreen();
  expect(screen.getByLabelText("New password")).toHaveDisplayValue("a-longer-passphrase");
});

it("warns of a pending change before it signs out", async () => {
  const phone = await openSettings();
  await phone.setAirplaneMode(true);
  await setSwitch("E-mail digest", false);
  await screen.findByText("1 change to send");

  await pressControl("Sign out");
  await screen.findByText(/^1 change has not been sent/);
  await pressControl("Sign out");

  expect(await screen.findByLabelText("Sign in")).toBeOnTheScreen();
});

describe("reminders", () => {
  it("follow their toggles", async () => {
    const phone = await openSettings();
    await waitForReminders(phone, ["Due in 3 days: Fire drill", "Due today: Fire drill"]);

    await setSwitch("3 days before the due date", false);

    await waitForReminders(phone, ["Due today: Fire drill"]);
  });

  it("link to the system settings when the permission is denied", async () => {
    const { adapters } = await launchApp(company);
    adapters.notifications.setPermissionResponse("denied");
    await signIn(company.operator);
    await waitFor(async () => expect(await adapters.notifications.getPermissionStatus()).toBe("denied"));
    await openDrawerEntry("Settings");

    await screen.findByText(/reminders appear only on the Dashboard/);
    await pressControl("Open system settings");

    expect(adapters.system.getSettingsOpenCount()).toBe(1);
  });

  it("open the member's list when they cover several activities", async () => {
    await createActivity(company, { title: "Boiler check", dueDate: "2027-01-31" });
    const phone = await openAppAs(company, company.operator);

    await tapReminder(phone, "2 activities are due today");

    expect(await screen.findByTestId("screen-ActivityList")).toBeOnTheScreen();
  });

  it("open their activity, in another organization too", async () => {
    const otherCompany = await createCompany({
      server: company.server,
      name: "Beta Spa",
      emailDomain: "beta.example.com",
    });
    const member = await otherCompany.addMember("operator", { email: company.operator.email });
    await createActivity(otherCompany, { title: "Boiler check", assigneeId: member.id });
    const phone = await launchApp(company);
    await signIn(company.operator);
    await pressControl("Acme Srl");

    await tapReminder(phone, "Due today: Boiler check");

    await waitFor(() => expect(screen.getByTestId("screen-ActivityDetail")).toHaveTextContent(/Boiler check/));
  });
});
