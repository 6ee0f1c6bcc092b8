import type { Adapters } from "..";
import { camera } from "./camera";
import { DatePicker } from "./DatePicker";
import { downloads } from "./downloads";
import { files } from "./files";
import { location } from "./location";
import { mediaPicker } from "./mediaPicker";
import { network } from "./network";
import { notifications } from "./notifications";
import { secureStore } from "./secureStore";
import { sqlite } from "./sqlite";
import { system } from "./system";

export const expoAdapters: Adapters = {
  camera,
  DatePicker,
  downloads,
  files,
  // Expo's global fetch rejects the `{ uri }` form parts that uploads use.
  http: "xhr",
  location,
  mediaPicker,
  network,
  notifications,
  secureStore,
  sqlite,
  system,
};
