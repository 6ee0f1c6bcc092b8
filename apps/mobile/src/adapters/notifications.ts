export type PermissionStatus = "granted" | "denied" | "undetermined";

export interface LocalNotification {
  identifier: string;
  title: string;
  body: string;
  fireAt: Date;
  data: Record<string, string>;
}

export interface NotificationsAdapter {
  getPermissionStatus(): Promise<PermissionStatus>;
  /** Creates the Android channel named `channelName`, which Android 13 needs before it shows the prompt. */
  requestPermission(channelName: string): Promise<PermissionStatus>;
  listScheduledIdentifiers(): Promise<string[]>;
  scheduleNotification(notification: LocalNotification): Promise<void>;
  cancelNotification(identifier: string): Promise<void>;
  cancelAllNotifications(): Promise<void>;
  /** Reports each tap once, including the one that launched the app. Returns the function that unsubscribes. */
  subscribeToTaps(listener: (data: Record<string, unknown>) => void): () => void;
}
