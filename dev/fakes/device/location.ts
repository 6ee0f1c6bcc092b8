import type { Coordinates, LocationAdapter } from "../../../apps/mobile/src/adapters/location";

/** With `pending`, `getCoordinates` never settles, as on a device without a GPS fix. */
type LocationResult = Coordinates | "permission_denied" | "unavailable" | "pending";

export interface FakeLocation extends LocationAdapter {
  setResult(result: LocationResult): void;
}

export function createFakeLocation(): FakeLocation {
  let result: LocationResult = { lat: 45.4642, lon: 9.19 };

  return {
    getCoordinates: () => (result === "pending" ? new Promise(() => {}) : Promise.resolve(result)),
    setResult(value) {
      result = value;
    },
  };
}
