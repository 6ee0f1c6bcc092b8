import * as Notifications from "expo-notifications";

import type { NotificationsAdapter } from "../notifications";

const CHANNEL_ID = "reminders";

// Without a handler, a notification that fires while the app is in the foreground is not shown.
Notifications.setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({ shouldShowBanner: true, shouldShowList: true, shouldPlaySound: true, shouldSetBadge: false }),
});

export const notifications: NotificationsAdapter = {
  async getPermissionStatus() {
    // Android 13 reports `status` as denied before the first prompt, so `canAskAgain` decides instead.
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (granted) {
      return "granted";
    }
    return canAskAgain ? "undetermined" : "denied";
  },
  async requestPermission(channelName) {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: channelName,
      importance: Notifications.AndroidImportance.DEFAULT,
    });
    const { granted } = await Notifications.requestPermissionsAsync();
    return granted ? "granted" : "denied";
  },
  async listScheduledIdentifiers() {
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    return requests.map((request) => request.identifier);
  },
  async scheduleNotification({ identifier, title, body, fireAt, data }) {
    await Notifications.scheduleNotificationAsync({
      identifier,
      content: { title, body, data, sound: true },
      trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: fireAt, channelId: CHANNEL_ID },
    });
  },
  cancelNotification: Notifications.cancelScheduledNotificationAsync,
  cancelAllNotifications: Notifications.cancelAllScheduledNotificationsAsync,
  subscribeToTaps(listener) {
    function reportTap(response: Notifications.NotificationResponse): void {
      // The last response persists until it is cleared, and the next subscriber would receive it again.
      Notifications.clearLastNotificationResponse();
      listener(response.notification.request.content.data ?? {});
    }

    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) {
      reportTap(launchResponse);
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
    return () => subscription.remove();
  },
};
