import { useEffect, useState } from "react";

import { useAdapters } from "./useRuntime";
import type { Coordinates } from "../adapters/location";

export type LocationState = Coordinates | "pending" | "permission_denied" | "unavailable";

/** Looks for a GPS fix while the component is mounted. Saving takes whatever has arrived, and never waits for it. */
export function useCurrentLocation(): { state: LocationState; coordinates: Coordinates | null } {
  const { location } = useAdapters();
  const [state, setState] = useState<LocationState>("pending");
  useEffect(() => void location.getCoordinates().then(setState), [location]);
  return { state, coordinates: typeof state === "string" ? null : state };
}
