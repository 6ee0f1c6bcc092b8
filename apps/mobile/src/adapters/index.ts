import type { AxiosAdapter } from "axios";
import type { ComponentType } from "react";

import type { CameraAdapter } from "./camera";
import type { DatePickerProps } from "./datePicker";
import type { DownloadsAdapter } from "./downloads";
import type { FilesAdapter } from "./files";
import type { LocationAdapter } from "./location";
import type { MediaPickerAdapter } from "./mediaPicker";
import type { NetworkAdapter } from "./network";
import type { NotificationsAdapter } from "./notifications";
import type { SecureStoreAdapter } from "./secureStore";
import type { SqliteAdapter } from "./sqlite";
import type { SystemAdapter } from "./system";

/** Every device capability that the app uses. An entry point hands them to `App`. */
export interface Adapters {
  camera: CameraAdapter;
  DatePicker: ComponentType<DatePickerProps>;
  downloads: DownloadsAdapter;
  files: FilesAdapter;
  http: AxiosAdapter | "xhr";
  location: LocationAdapter;
  mediaPicker: MediaPickerAdapter;
  network: NetworkAdapter;
  notifications: NotificationsAdapter;
  secureStore: SecureStoreAdapter;
  sqlite: SqliteAdapter;
  system: SystemAdapter;
}
