import { createFakeDownloads } from "./downloads";
import { createFakeFileSystem } from "./fileSystem";
import { createFakeLocation } from "./location";
import { createFakeMediaPicker } from "./mediaPicker";
import { createFakeNetwork } from "./network";
import { createFakeNotifications } from "./notifications";
import { createFakeSecureStore } from "./secureStore";
import { createFakeSystem } from "./system";
import type { Adapters } from "../../../apps/mobile/src/adapters";

export interface FakeAdapters {
  downloads: ReturnType<typeof createFakeDownloads>;
  files: ReturnType<typeof createFakeFileSystem>;
  http: Adapters["http"];
  location: ReturnType<typeof createFakeLocation>;
  mediaPicker: ReturnType<typeof createFakeMediaPicker>;
  network: ReturnType<typeof createFakeNetwork>;
  notifications: ReturnType<typeof createFakeNotifications>;
  secureStore: ReturnType<typeof createFakeSecureStore>;
  system: ReturnType<typeof createFakeSystem>;
}

/** The fakes that run in Node and in the browser alike. The caller adds SQLite, and the components if it renders. */
export function createFakeAdapters(
  http: Adapters["http"],
  systemOptions: Parameters<typeof createFakeSystem>[0],
): FakeAdapters {
  const files = createFakeFileSystem();
  return {
    downloads: createFakeDownloads(http),
    files,
    http,
    location: createFakeLocation(),
    mediaPicker: createFakeMediaPicker(files),
    network: createFakeNetwork(),
    notifications: createFakeNotifications(),
    secureStore: createFakeSecureStore(),
    system: createFakeSystem(systemOptions),
  };
}
