import { addCalendarDays } from "@ottempera/domain";
import { beforeEach, expect, it, vi } from "vitest";

import { reconcileReminders } from "./schedule";
import { createCompany } from "../../../../../tests/support/company";
import { createDevice } from "../../../../../tests/support/device";
import { createActivity, createProcess } from "../../../../../tests/support/records";
import { updateOnServer } from "../../../../../tests/support/sync";
import { createI18n } from "../../locales/i18n";
import { synchronizeAccount } from "../../sync/synchronize";
import { completeActivity } from "../activities/commands";
import { updatePreferences } from "../runtime";

const { t } = createI18n("en");
let company;
let activity;
let device;
let notifications;

beforeEach(async () => {
  company = await createCompany({ now: "2027-01-15T09:00:00Z" });
  activity = await createActivity(company, { title: "Fire drill", dueDate: "2027-01-31" });
  device = await createDevice(company, company.operator);
  notifications = device.adapters.notifications;
});

function listScheduledReminders() {
  return [...notifications.scheduled.values()]
    .map(({ fireAt, body }) => `${fireAt.toISOString().slice(0, 16)} ${body}`)
    .sort();
}

async function synchronizeReminders() {
  await device.synchronize();
  await reconcileReminders(device.runtime, t);
  return listScheduledReminders();
}

async function addSecondMembership() {
  const otherCompany = await createCompany({
    server: company.server,
    name: "Beta Spa",
    emailDomain: "beta.example.com",
  });
  const member = await otherCompany.addMember("operator", { email: company.operator.email });
  await createActivity(otherCompany, { title: "Boiler check", dueDate: "2027-01-16", assigneeId: member.id });
  // The device learns of the membership from its next token refresh.
  company.server.clock.advanceMinutes(16);
  await device.synchronize();
  await Promise.all((await device.getSessionState()).accounts.map(synchronizeAccount));
}

it("reminds at 08:00 in the organization's time zone, 3 days before and on the due date", async () => {
  await updateOnServer(company, "activities", activity.id, { dueDate: "2027-03-29", reason: "Summer time" });

  expect(await synchronizeReminders()).toEqual([
    "2027-03-26T07:00 Due in 3 days: Fire drill",
    "2027-03-29T06:00 Due today: Fire drill",
  ]);
});

it("groups the reminders of one day in one notification", async () => {
  await createActivity(company, { dueDate: "2027-01-31" });
  await createActivity(company, { title: "Boiler check", dueDate: "2027-02-03" });

  expect(await synchronizeReminders()).toEqual([
    "2027-01-28T07:00 2 activities are due in 3 days",
    "2027-01-31T07:00 2 activities are due today\nDue in 3 days: Boiler check",
    "2027-02-03T07:00 Due today: Boiler check",
  ]);
});

it("schedules nothing in the past", async () => {
  company.server.clock.setTime("2027-01-28T07:01:00Z");

  expect(await synchronizeReminders()).toEqual(["2027-01-31T07:00 Due today: Fire drill"]);
});

it("schedules each reminder once when the schedule is empty and the app opens twice", async () => {
  const scheduleNotification = vi.spyOn(notifications, "scheduleNotification");

  await synchronizeReminders();
  await device.restartApp();
  await synchronizeReminders();

  expect(scheduleNotification).toHaveBeenCalledTimes(2);
});

it("schedules the earliest 60 reminders of fifty activities", async () => {
  const { id: processId } = await createProcess(company);
  for (let weekCount = 1; weekCount < 50; weekCount += 1) {
    await createActivity(company, {
      processId,
      title: "Weekly",
      dueDate: addCalendarDays("2027-01-31", weekCount * 7),
    });
  }

  const reminders = await synchronizeReminders();

  expect(reminders).toHaveLength(60);
  expect([reminders[0], reminders[59]]).toEqual([
    "2027-01-28T07:00 Due in 3 days: Fire drill",
    "2027-08-22T06:00 Due today: Weekly",
  ]);
});

it.each([
  ["completed", () => company.officer.post(`/activities/${activity.id}/complete`, { version: 1 }), []],
  ["reassigned", () => updateOnServer(company, "activities", activity.id, { assigneeId: company.officer.id }), []],
  [
    "moved",
    () => updateOnServer(company, "activities", activity.id, { dueDate: "2027-01-17", reason: "Inspection" }),
    ["2027-01-17T07:00 Due today: Fire drill"],
  ],
])("follows an activity that is %s on another device", async (_name, changeActivity, expected) => {
  await synchronizeReminders();

  await changeActivity();

  expect(await synchronizeReminders()).toEqual(expected);
});

it("cancels the reminders of an activity that is completed offline", async () => {
  await synchronizeReminders();
  device.setAirplaneMode(true);

  await device.runCommand(completeActivity, activity.id);

  expect(await synchronizeReminders()).toEqual([]);
});

it.each([
  ["remindsBeforeDueDate", "2027-01-31T07:00 Due today: Fire drill"],
  ["remindsOnDueDate", "2027-01-28T07:00 Due in 3 days: Fire drill"],
])("keeps only the other reminder when %s is off", async (preferenceName, expected) => {
  await updatePreferences(device.runtime, { [preferenceName]: false });

  expect(await synchronizeReminders()).toEqual([expected]);
});

it("does not ask for the permission while the member has no activity of their own", async () => {
  await device.signOut();
  await device.signIn(company.officer);

  await synchronizeReminders();

  expect(await notifications.getPermissionStatus()).toBe("undetermined");
});

it("schedules nothing and does not ask again after a refusal that Android reports as undetermined", async () => {
  const requestPermission = vi.spyOn(notifications, "requestPermission").mockResolvedValue("denied");
  await synchronizeReminders();
  await device.restartApp();

  expect(await synchronizeReminders()).toEqual([]);
  expect(requestPermission).toHaveBeenCalledTimes(1);
});

it("creates the channel when the permission was granted without a prompt", async () => {
  vi.spyOn(notifications, "getPermissionStatus").mockResolvedValue("granted");
  const requestPermission = vi.spyOn(notifications, "requestPermission");

  await synchronizeReminders();

  expect(requestPermission).toHaveBeenCalledWith("Due date reminders");
});

it("removes the reminders on sign-out", async () => {
  await synchronizeReminders();

  await device.signOut();

  expect(listScheduledReminders()).toEqual([]);
});

it("schedules nothing when the session ends while the permission prompt is open", async () => {
  vi.spyOn(notifications, "requestPermission").mockImplementation(() => device.signOut().then(() => "granted"));

  expect(await synchronizeReminders()).toEqual([]);
});

it("reminds of the activities of every membership", async () => {
  await addSecondMembership();

  await synchronizeReminders();

  expect([...notifications.scheduled.values()].map(({ title }) => title)).toEqual(["Beta Spa", "Acme Srl", "Acme Srl"]);
});

it("removes only the deactivated membership's reminders", async () => {
  await addSecondMembership();
  await synchronizeReminders();
  await updateOnServer(company, "members", company.operator.id, { active: false });

  await device.synchronize();
  await device.getSessionState();

  expect(listScheduledReminders()).toEqual(["2027-01-16T07:00 Due today: Boiler check"]);
});
