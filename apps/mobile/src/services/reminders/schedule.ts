// The operating system's schedule is the only state: each run compares it with the reminders that the caches call for.
import type { TFunction } from "i18next";

import { MAX_REMINDER_COUNT, planReminders } from "./planning";
import type { LocalNotification, PermissionStatus } from "../../adapters/notifications";
import { defineSetting } from "../../database/settings";
import { createContext } from "../context";
import type { AppRuntime } from "../runtime";

/** Android reports a first refusal as undetermined and would prompt again, so the device remembers the request. */
const permissionSetting = defineSetting("notificationPermission", { wasRequested: false });

export async function getReminderPermission({ adapters, deviceDatabase }: AppRuntime): Promise<PermissionStatus> {
  const status = await adapters.notifications.getPermissionStatus();
  return status === "undetermined" && (await permissionSetting.read(deviceDatabase)).wasRequested ? "denied" : status;
}

/** Requests the permission even when it is granted, because the request creates the Android channel. */
async function requestReminderPermission(runtime: AppRuntime, t: TFunction): Promise<boolean> {
  if ((await getReminderPermission(runtime)) === "denied") {
    return false;
  }
  const status = await runtime.adapters.notifications.requestPermission(t("settings.reminders.channelName"));
  await permissionSetting.write(runtime.deviceDatabase, { wasRequested: true });
  return status === "granted";
}

async function planAllReminders(runtime: AppRuntime, t: TFunction): Promise<LocalNotification[]> {
  const preferences = runtime.preferencesStore.getState();
  const accounts = runtime.sessionStore.getState().accounts.filter(({ store }) => store.getState().profile !== null);
  const plans = await Promise.all(accounts.map((account) => planReminders(createContext(account), preferences, t)));
  return plans
    .flat()
    .sort((first, second) => first.fireAt.getTime() - second.fireAt.getTime())
    .slice(0, MAX_REMINDER_COUNT);
}

/** Cancels the reminders that no longer apply, and returns those that are not scheduled yet. */
async function cancelObsoleteReminders(runtime: AppRuntime, t: TFunction): Promise<LocalNotification[]> {
  const { notifications } = runtime.adapters;
  const reminders = await planAllReminders(runtime, t);
  const scheduledIdentifiers = await notifications.listScheduledIdentifiers();
  for (const identifier of scheduledIdentifiers) {
    if (!reminders.some((reminder) => reminder.identifier === identifier)) {
      await notifications.cancelNotification(identifier);
    }
  }
  return reminders.filter(({ identifier }) => !scheduledIdentifiers.includes(identifier));
}

export async function reconcileReminders(runtime: AppRuntime, t: TFunction): Promise<void> {
  const missingReminders = await cancelObsoleteReminders(runtime, t);
  if (missingReminders.length === 0 || !(await requestReminderPermission(runtime, t))) {
    return;
  }
  // The session can end while the prompt is open, so the plan is made again where no sign-out can interleave.
  await runtime.sessionMutex.runExclusive(async () => {
    for (const reminder of await cancelObsoleteReminders(runtime, t)) {
      await runtime.adapters.notifications.scheduleNotification(reminder);
    }
  });
}

export async function cancelMemberReminders({ adapters }: AppRuntime, memberId: string): Promise<void> {
  for (const identifier of await adapters.notifications.listScheduledIdentifiers()) {
    if (identifier.startsWith(memberId)) {
      await adapters.notifications.cancelNotification(identifier);
    }
  }
}
