import { expect, it } from "vitest";

import { parseCoordinates } from "./coordinates";

it.each(["45.464, -9.19", "45.464,-9.19", "45,464 -9,19", "45,464; -9,19", "45,464, -9,19"])("reads '%s'", (text) => {
  expect(parseCoordinates(text)).toEqual({ lat: 45.464, lon: -9.19 });
});

it.each(["", "45,46", "91.0, 9.1", "45.4, 181.0", "45.4, 9.1, 120", "Milano"])("refuses '%s'", (text) => {
  expect(parseCoordinates(text)).toBeNull();
});
