import type {
  LocalNotification,
  NotificationsAdapter,
  PermissionStatus,
} from "../../../apps/mobile/src/adapters/notifications";

export interface FakeNotifications extends NotificationsAdapter {
  /** Scheduled notifications by identifier. */
  scheduled: Map<string, LocalNotification>;
  /** Sets the result of `requestPermission`; the status is `undetermined` until that is called. */
  setPermissionResponse(status: PermissionStatus): void;
  /** Without a subscriber, the tap is reported to the next one, like a tap that launches the app. */
  tapNotification(identifier: string): void;
}

export function createFakeNotifications(): FakeNotifications {
  const scheduled = new Map<string, LocalNotification>();
  const listeners = new Set<(data: Record<string, unknown>) => void>();
  let permissionStatus: PermissionStatus = "undetermined";
  let permissionResponse: PermissionStatus = "granted";
  let launchNotification: LocalNotification | null = null;

  return {
    scheduled,
    getPermissionStatus: async () => permissionStatus,
    async requestPermission() {
      permissionStatus = permissionResponse;
      return permissionStatus;
    },
    listScheduledIdentifiers: async () => [...scheduled.keys()],
    async scheduleNotification(notification) {
      scheduled.set(notification.identifier, notification);
    },
    async cancelNotification(identifier) {
      scheduled.delete(identifier);
    },
    cancelAllNotifications: async () => scheduled.clear(),
    subscribeToTaps(listener) {
      listeners.add(listener);
      if (launchNotification !== null) {
        listener(launchNotification.data);
        launchNotification = null;
      }
      return () => {
        listeners.delete(listener);
      };
    },
    setPermissionResponse(status) {
      permissionResponse = status;
    },
    tapNotification(identifier) {
      const notification = scheduled.get(identifier);
      if (notification === undefined) {
        throw new Error(`no notification is scheduled with identifier=${identifier}`);
      }
      launchNotification = listeners.size === 0 ? notification : null;
      listeners.forEach((listener) => listener(notification.data));
    },
  };
}
