export interface Coordinates {
  lat: number;
  lon: number;
}

export interface LocationAdapter {
  /** Asks for the foreground location permission when it is first needed. It can stay pending without a GPS fix. */
  getCoordinates(): Promise<Coordinates | "permission_denied" | "unavailable">;
}
