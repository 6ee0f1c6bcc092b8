// Entry point of the browser preview: the phone app with stand-ins for the device. A reload starts from a new device.
// `?server=` sets the API address; `?language=`, `?fontScale=` and `?now=` set the device's language, text size and clock.
import { registerRootComponent } from "expo";
import { createElement } from "react";

import { applyFontScale, applyNativeControlStyles } from "./phoneStyles";
import type { Adapters } from "../../apps/mobile/src/adapters";
import { sqlite } from "../../apps/mobile/src/adapters/expo/sqlite";
import { App } from "../../apps/mobile/src/App";
import { routes } from "../../apps/mobile/src/navigation/routes";
import { createFakeAdapters } from "../fakes/device/adapters";
import { createFakeCamera } from "../fakes/device/camera";
import { FakeDatePicker } from "../fakes/device/DatePicker";

const parameters = new URLSearchParams(location.search);
const startTime = parameters.get("now");
const clockOffsetMs = startTime === null ? 0 : Date.parse(startTime) - Date.now();

const adapters = {
  ...createFakeAdapters("xhr", {
    serverUrl: parameters.get("server") ?? "http://localhost:3000",
    languageCode: parameters.get("language") ?? navigator.language.slice(0, 2),
    getCurrentTime: () => new Date(Date.now() + clockOffsetMs),
    generateId: () => crypto.randomUUID(),
  }),
  camera: createFakeCamera(),
  DatePicker: FakeDatePicker,
  sqlite: { openConnection: () => sqlite.openConnection(":memory:") },
} satisfies Adapters;

const previewControls = { adapters, routeNames: Object.keys(routes) };

declare global {
  /** Lets the screenshot scenes, or the browser console, operate the stand-ins. */
  var preview: typeof previewControls;
}
globalThis.preview = previewControls;

applyNativeControlStyles();
applyFontScale(Number(parameters.get("fontScale") ?? 1));
registerRootComponent(() => createElement(App, { adapters }));
